import { err, ok, ResultAsync, type Result } from 'neverthrow';

import type { Connection, Device } from '@/device/device';

import { MIGRATIONS } from './migrations';
import { selectRow } from './sql';
import { createStorageError, type StorageError } from './storage-error';

async function configureConnection(
  connection: Connection | 'locked',
): Promise<Result<Connection, StorageError>> {
  if (connection === 'locked') return err({ kind: 'locked', message: 'The database is locked' });

  // Must precede the first read: without shared memory, a browser opens WAL only in this mode.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');

  // Read before any write, so that a corrupt or newer file stays untouched.
  const { user_version: version } = await selectRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    const message = `user_version is ${version}; the highest supported is ${MIGRATIONS.length}`;
    return err({ kind: 'newer_version', message });
  }

  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA cache_size = -32000;
    PRAGMA journal_size_limit = 4194304;
  `);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
  return ok(connection);
}

/**
 * Opens the device's database and migrates it to the current schema. A connection is never closed:
 * closing checkpoints the WAL, which would write to a corrupt or newer file.
 */
export function openMigratedConnection(
  device: Pick<Device, 'openConnection'>,
): ResultAsync<Connection, StorageError> {
  return ResultAsync.fromPromise(
    device.openConnection().then(configureConnection),
    createStorageError,
  ).andThen((result) => result);
}
