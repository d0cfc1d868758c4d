import { createDatabaseName, DEFAULT_DATABASE_NAME } from './database-name';
import type { Connection } from './device';
import { openExpoConnection } from './expo-connection';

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

/** Has an empty file per later database. localStorage can lose a write to a force-quit. */
async function getNameDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('database-names', { create: true });
}

async function readDatabaseName(): Promise<string> {
  const names: string[] = [];
  for await (const name of (await getNameDirectory()).keys()) names.push(name);
  return names.sort().at(-1) ?? DEFAULT_DATABASE_NAME;
}

export async function openConnection(): Promise<Connection | 'locked'> {
  if (!isSecureContext) throw new Error('Browser storage requires HTTPS or localhost.');
  // expo-sqlite's worker never retries a failed initialization; only a new page gets a new worker.
  if (hasWorkerFailed) return reloadPage();
  tabLock ??= acquireTabLock();
  const [hasLock, name] = await Promise.all([tabLock, readDatabaseName()]);
  if (!hasLock) return 'locked';
  // Firefox prompts for persistent storage; other browsers decide silently.
  if (!navigator.userAgent.includes('Firefox')) void navigator.storage.persist();
  try {
    return await openExpoConnection(name);
  } catch (error) {
    hasWorkerFailed = true;
    throw error;
  }
}

export async function switchToNewDatabase(): Promise<void> {
  await (await getNameDirectory()).getFileHandle(createDatabaseName(), { create: true });
}
