import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/storage/settings';

import { getSettings, SETTINGS_QUERY_KEY, type StorageResult, type Store } from './store';
import { writeSavedData } from './writes';

/** Applies `changes` at once. If the write fails, the refetch that follows reverts them. */
export function changeSettings(store: Store, changes: Partial<Settings>): StorageResult<void> {
  store.queryClient.setQueryData(SETTINGS_QUERY_KEY, { ...getSettings(store), ...changes });
  return writeSavedData(store, (sql) => updateSettings(sql, changes));
}
