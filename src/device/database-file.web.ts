import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseName, DEFAULT_DATABASE_NAME } from './database-name';
import type { Connection } from './device';

const NAME_STORAGE_KEY = 'scorekeeper-database-name';
const TAB_LOCK_NAME = 'scorekeeper-database';

let tabLock: Promise<boolean> | undefined;
let hasWorkerFailed = false;

function waitForUnload(): Promise<never> {
  return new Promise(() => undefined);
}

function reloadPage(): Promise<never> {
  location.reload();
  return waitForUnload();
}

/** Holds the lock until the page unloads. If another tab has it, reloads when it is released. */
function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(TAB_LOCK_NAME, { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock ? waitForUnload() : navigator.locks.request(TAB_LOCK_NAME, reloadPage);
      })
      .catch(reject);
  });
}

export async function openConnection(): Promise<Connection | 'locked'> {
  if (!isSecureContext) throw new Error('Browser storage requires HTTPS or localhost.');
  // expo-sqlite's worker never retries a failed initialization; only a new page gets a new worker.
  if (hasWorkerFailed) return reloadPage();
  tabLock ??= acquireTabLock();
  if (!(await tabLock)) return 'locked';
  try {
    return await openDatabaseAsync(localStorage.getItem(NAME_STORAGE_KEY) ?? DEFAULT_DATABASE_NAME);
  } catch (error) {
    hasWorkerFailed = true;
    throw error;
  }
}

export function switchToNewDatabase(): void {
  localStorage.setItem(NAME_STORAGE_KEY, createDatabaseName());
}
