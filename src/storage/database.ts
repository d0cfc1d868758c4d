import { ResultAsync } from 'neverthrow';

import type { Connection } from '@/device/device';

import type { Sql } from './sql';
import { createStorageError, type StorageError } from './storage-error';

export type Task<T> = (sql: Sql) => Promise<T>;
export type StorageResult<T> = ResultAsync<T, StorageError>;

export type Database = Readonly<{
  runQuery: <T>(task: Task<T>) => StorageResult<T>;
  runTransaction: <T>(task: Task<T>) => StorageResult<T>;
}>;

/**
 * Runs all work on `connection` one task at a time. withTransactionAsync is not exclusive, so a
 * concurrent statement would join an open transaction.
 */
export function createDatabase(
  connection: Connection,
  onCorruption: (error: StorageError) => void,
): Database {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<T>(task: Task<T>): StorageResult<T> {
    const promise = lastTask.then(() => task(connection));
    const result = ResultAsync.fromPromise(promise, createStorageError).orTee((error) => {
      if (error.kind === 'corrupt') onCorruption(error);
    });
    lastTask = Promise.resolve(result);
    return result;
  }

  function runTransaction<T>(task: Task<T>): StorageResult<T> {
    return enqueueTask(async (sql) => {
      let value!: T;
      await connection.withTransactionAsync(async () => {
        value = await task(sql);
      });
      return value;
    });
  }

  return { runQuery: enqueueTask, runTransaction };
}
