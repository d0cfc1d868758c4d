import type { Device, PickedFile, TextFile } from '@/device/device';

import { createConnection, openSqlite, selectRows, type Statement } from './sqlite-connection';

const START_TIME = Date.parse('2027-01-05T19:00:00Z');
const TABLES = ['series', 'match', 'score_event', 'visit', 'round', 'settings'];

const executeStatement = (statement: Statement) => statement.execute();

/** A Device on a real SQLite that records its effects and can delay or fail statements. */
export class FakeDevice implements Device {
  hapticCount = 0;
  isScreenAwake = false;
  savedFiles: TextFile[] = [];
  pickedFile: PickedFile | null = null;
  injectedFailureCount = 0;
  interceptStatement: (statement: Statement) => unknown = executeStatement;
  sqlite;
  private idCount = 0;
  private time = START_TIME;

  constructor(sqlite?) {
    this.sqlite = sqlite;
  }

  openConnection = async () => {
    this.sqlite ??= await openSqlite();
    return createConnection(this.sqlite, (statement) => this.interceptStatement(statement));
  };

  switchToNewDatabase = async () => {
    this.sqlite = undefined;
  };

  /** Advances by one second per call. */
  getTime = () => {
    this.time += 1000;
    return new Date(this.time);
  };

  createId = () => `id-${++this.idCount}`;

  triggerHaptic = () => {
    this.hapticCount += 1;
  };

  keepScreenAwake = () => {
    this.isScreenAwake = true;
    return () => {
      this.isScreenAwake = false;
    };
  };

  saveFile = async (file: TextFile) => {
    this.savedFiles.push(file);
    return true;
  };

  pickFile = async () => this.pickedFile;

  selectRows(source: string, params = []) {
    return selectRows(this.sqlite, source, params);
  }

  dumpTables() {
    return Object.fromEntries(
      TABLES.map((table) => [table, this.selectRows(`SELECT * FROM ${table}`)]),
    );
  }

  /** Fails the first statement for which `shouldFail(source, index)` is true, once. */
  injectFailure(
    shouldFail: (source: string, index: number) => boolean,
    { afterExecuting = false, message = 'disk I/O error' } = {},
  ) {
    let index = 0;
    this.interceptStatement = (statement) => {
      if (!shouldFail(statement.source, index++)) return statement.execute();
      this.resetInterceptor();
      this.injectedFailureCount += 1;
      if (afterExecuting) statement.execute();
      throw new Error(message);
    };
  }

  failNextCommit() {
    this.injectFailure((source) => source === 'COMMIT');
  }

  /** Holds back every statement until the returned function is called. */
  pauseStatements() {
    const intercept = this.interceptStatement;
    let resolvePause;
    const pause = new Promise((resolve) => {
      resolvePause = resolve;
    });
    this.interceptStatement = (statement) => pause.then(() => intercept(statement));
    return () => {
      this.interceptStatement = intercept;
      resolvePause();
    };
  }

  /** Returns an array that receives the source of every later statement. */
  recordStatements() {
    const sources = [];
    this.interceptStatement = ({ source, execute }) => {
      sources.push(source);
      return execute();
    };
    return sources;
  }

  resetInterceptor() {
    this.interceptStatement = executeStatement;
  }
}

export function createPickedFile(text: string): PickedFile {
  return { byteCount: Buffer.byteLength(text), readText: async () => text };
}
