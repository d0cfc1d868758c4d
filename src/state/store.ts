import { notifyManager, QueryClient } from '@tanstack/react-query';
import { createActor, type Actor } from 'xstate';

import type { Device } from '@/device/device';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { openMigratedConnection } from '@/storage/connection';
import { createDatabase, type Database, type StorageResult } from '@/storage/database';
import { loadUnfinishedMatch } from '@/storage/match-reads';
import { loadSettings } from '@/storage/settings';
import type { StorageError } from '@/storage/storage-error';

import { liveMatchMachine } from './live-match';

export type { StorageError, StorageResult };

export const SETTINGS_QUERY_KEY = ['settings'] as const;

export type Store = Readonly<{
  device: Device;
  database: Database;
  liveMatch: Actor<typeof liveMatchMachine>;
  queryClient: QueryClient;
}>;

function createQueryClient(settings: Settings): QueryClient {
  // The default, a zero timeout, delivers each result after the next frame.
  notifyManager.setScheduler((notify) => queueMicrotask(notify));
  const queryClient = new QueryClient({
    defaultOptions: {
      // The default networkMode would pause these local queries while the device is offline.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(SETTINGS_QUERY_KEY, { gcTime: Infinity });
  queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
  return queryClient;
}

/** `onCorruption` is called whenever a statement finds the database file corrupt. */
export function openStore(
  device: Device,
  onCorruption: (error: StorageError) => void,
): StorageResult<Store> {
  return openMigratedConnection(device).andThen((connection) => {
    const database = createDatabase(connection, onCorruption);
    return database
      .runQuery((sql) => Promise.all([loadUnfinishedMatch(sql), loadSettings(sql)]))
      .map(([stored, settings]) => ({
        device,
        database,
        liveMatch: createActor(liveMatchMachine, { input: { database, stored } }).start(),
        queryClient: createQueryClient(settings),
      }));
  });
}

export function getSettings({ queryClient }: Store): Settings {
  return queryClient.getQueryData(SETTINGS_QUERY_KEY) ?? DEFAULT_SETTINGS;
}

export function getTimestamp({ device }: Store): string {
  return device.getTime().toISOString();
}
