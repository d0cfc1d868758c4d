export type StorageError = Readonly<{
  kind: 'corrupt' | 'newer_version' | 'locked' | 'failed';
  /** Technical detail. After a failed transaction it may describe the rollback, not the cause. */
  message: string;
}>;

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|not a database/;

export function createStorageError(cause: unknown): StorageError {
  const message = cause instanceof Error ? cause.message : String(cause);
  return { kind: CORRUPTION_PATTERN.test(message) ? 'corrupt' : 'failed', message };
}
