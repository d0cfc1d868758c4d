export type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export type Connection = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
};

export type TextFile = Readonly<{ name: string; mimeType: string; text: string }>;

export type PickedFile = Readonly<{ byteCount: number; readText: () => Promise<string> }>;

/** Everything that the app needs from the platform. An entry point passes one to Root. */
export type Device = Readonly<{
  /** Resolves to 'locked' while another browser tab has the database open. */
  openConnection: () => Promise<Connection | 'locked'>;
  /** Makes `openConnection` use a new, empty file from now on. The current file is kept. */
  switchToNewDatabase: () => Promise<void>;
  getTime: () => Date;
  createId: () => string;
  triggerHaptic: () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Resolves to false if the user cancels the picker. */
  saveFile: (file: TextFile) => Promise<boolean>;
  /** Resolves to null if the user cancels the picker. */
  pickFile: () => Promise<PickedFile | null>;
}>;
