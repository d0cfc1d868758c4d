import { ResultAsync } from 'neverthrow';

import type { Task } from '@/storage/database';
import { loadUnfinishedMatch } from '@/storage/match-reads';

import type { PendingWrite } from './live-match';
import type { StorageResult, Store } from './store';

export function enqueueWrite(
  { liveMatch }: Store,
  write: Omit<PendingWrite, 'onSettled'>,
): StorageResult<void> {
  return new ResultAsync(
    new Promise((onSettled) => liveMatch.send({ type: 'ENQUEUE', write: { ...write, onSettled } })),
  );
}

/** Refetches after a failure too, because a commit can report failure after reaching the disk. */
export function refetchAfter<T>(
  { queryClient }: Store,
  result: StorageResult<T>,
): StorageResult<T> {
  const refetchQueries = (): void => void queryClient.invalidateQueries();
  return result.andTee(refetchQueries).orTee(refetchQueries);
}

/** Runs a transaction that leaves the unfinished match alone. */
export function writeSavedData<T>(store: Store, task: Task<T>): StorageResult<T> {
  return refetchAfter(store, store.database.runTransaction(task));
}

/** Runs a transaction that may change the unfinished match, after all pending commands. */
export function writeLiveData(store: Store, task: Task<void>): StorageResult<void> {
  const result = enqueueWrite(store, {
    task: async (sql) => {
      await task(sql);
      return loadUnfinishedMatch(sql);
    },
  });
  return refetchAfter(store, result);
}
