import initSqlJs from 'sql.js';

import type { Connection } from '@/device/device';

/** Opens a real, in-memory SQLite database, optionally from the bytes of a database file. */
export async function openSqlite(bytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  return new Database(bytes);
}

export function selectRows(sqlite, source: string, params = []) {
  const statement = sqlite.prepare(source, params);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

export type Statement = { source: string; params: unknown[]; execute: () => unknown };

/** Adapts `sqlite` to Connection. Every statement, BEGIN and COMMIT too, goes through `intercept`. */
export function createConnection(sqlite, intercept: (statement: Statement) => unknown): Connection {
  const execAsync = async (source) => {
    await intercept({ source, params: [], execute: () => sqlite.run(source) });
  };
  const getAllAsync = async (source, params) =>
    intercept({ source, params, execute: () => selectRows(sqlite, source, params) });

  return {
    execAsync,
    getAllAsync,
    runAsync: getAllAsync,
    withTransactionAsync: (task) =>
      execAsync('BEGIN')
        .then(task)
        .then(() => execAsync('COMMIT'))
        .catch(async (error) => {
          await execAsync('ROLLBACK');
          throw error;
        }),
  };
}
