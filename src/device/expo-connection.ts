import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Connection, SqlValue } from './device';

// When Android recreates the activity, Root opens the database again and gets a second wrapper of
// the same native handle. Garbage-collecting the first wrapper would close that handle.
const retainedDatabases: unknown[] = [];

/**
 * Opens the database `name` and prepares each statement once. Besides saving two round trips per
 * statement, this keeps SQLite's error, which finalizing a failed statement replaces in a browser.
 */
export async function openExpoConnection(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name);
  const statements = new Map<string, SQLiteStatement>();
  retainedDatabases.push(database);

  async function getStatement(source: string): Promise<SQLiteStatement> {
    const statement = statements.get(source) ?? (await database.prepareAsync(source));
    statements.set(source, statement);
    return statement;
  }

  async function getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    const statement = await getStatement(source);
    const result = await statement.executeAsync<Row>(params);
    return result.getAllAsync();
  }

  return {
    getAllAsync,
    runAsync: async (source, params) => (await getStatement(source)).executeAsync(params),
    execAsync: (source) => database.execAsync(source),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
  };
}
