import { errAsync, ResultAsync } from 'neverthrow';

import type { PickedFile, TextFile } from '@/device/device';
import { MAX_BACKUP_BYTES, type Backup } from '@/domain/backup/format';
import { parseBackup } from '@/domain/backup/parse';
import { formatHistoryCsv } from '@/domain/history-csv';
import { formatLocalTimestamp } from '@/domain/time';
import {
  compactDatabase,
  deleteAllRows,
  exportBackup,
  filterNewMatches,
  importBackup,
  type Progress,
} from '@/storage/bulk-data';
import { listHistory } from '@/storage/history';
import { createStorageError } from '@/storage/storage-error';

import { changeSettings } from './settings-actions';
import { getTimestamp, type StorageResult, type Store } from './store';
import { writeLiveData, writeSavedData } from './writes';

export type { Progress };

export type RestorePlan = Readonly<{ backup: Backup; newCount: number; existingCount: number }>;

/** Includes the time, because iOS refuses to create a file whose name is taken. */
function createFileName(store: Store, label: string, extension: string): string {
  const timestamp = formatLocalTimestamp(getTimestamp(store)).replace(' ', '-').replaceAll(':', '');
  return `scorekeeper-${label}-${timestamp}.${extension}`;
}

function saveFile({ device }: Store, file: TextFile): StorageResult<boolean> {
  return ResultAsync.fromPromise(device.saveFile(file), createStorageError);
}

/** Resolves to false if the user cancels. */
export function saveBackup(store: Store): StorageResult<boolean> {
  const name = createFileName(store, 'backup', 'json');
  return store.database
    .runQuery(exportBackup)
    .andThen((text) => saveFile(store, { name, mimeType: 'application/json', text }))
    .andTee((isSaved) => isSaved && changeSettings(store, { lastBackupAt: getTimestamp(store) }));
}

/** Resolves to false if the user cancels. */
export function saveHistoryCsv(store: Store): StorageResult<boolean> {
  const name = createFileName(store, 'history', 'csv');
  return store.database
    .runQuery((sql) => listHistory(sql, {}))
    .map(formatHistoryCsv)
    .andThen((text) => saveFile(store, { name, mimeType: 'text/csv', text }));
}

/** Validates `file` and counts its new matches, without writing. The error is user-facing. */
export function planRestore(store: Store, file: PickedFile): ResultAsync<RestorePlan, string> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    return errAsync(`This file is too large. A backup can be up to ${MAX_BACKUP_BYTES / 1e6} MB.`);
  }
  return ResultAsync.fromPromise(file.readText(), () => "This file couldn't be read.")
    .andThen(parseBackup)
    .andThen((backup) =>
      store.database
        .runQuery((sql) => filterNewMatches(sql, backup.matches))
        .map(({ length }) => ({
          backup,
          newCount: length,
          existingCount: backup.matches.length - length,
        }))
        .mapErr(() => "The matches on this device couldn't be read."),
    );
}

/** Resolves to the number of matches added. */
export function restoreBackup(
  store: Store,
  backup: Backup,
  onProgress?: (progress: Progress) => void,
): StorageResult<number> {
  return writeSavedData(store, (sql) => importBackup(sql, backup, onProgress));
}

export function deleteAllData(store: Store): StorageResult<void> {
  return writeLiveData(store, deleteAllRows).andTee(() => store.database.runQuery(compactDatabase));
}
