import type { Connection, Device } from '@/device/device';
import { openExpoConnection } from '@/device/expo-connection';
import { expoDevice } from '@/device/expo-device';
import { importBackup } from '@/storage/bulk-data';
import { openMigratedConnection } from '@/storage/connection';

import { createSampleMatches } from './sample-matches';

const SAMPLE_MATCH_COUNT = 5000;
const SAMPLE_SEED = 1;

let shouldFailWrites = false;

export function setWriteFailure(isEnabled: boolean): void {
  shouldFailWrites = isEnabled;
}

async function openSampleConnection(): Promise<Connection> {
  const database = await openExpoConnection(':memory:');
  const migration = await openMigratedConnection({
    openConnection: () => Promise.resolve(database),
  });
  if (migration.isErr()) throw new Error(migration.error.message);
  const matches = createSampleMatches(SAMPLE_MATCH_COUNT, SAMPLE_SEED, new Date());
  await importBackup(database, { matches, openSeriesIds: [] });

  return {
    ...database,
    withTransactionAsync: (task) =>
      database.withTransactionAsync(async () => {
        await task();
        if (shouldFailWrites) throw new Error('Injected write failure');
      }),
  };
}

export const demoDevice: Device = {
  ...expoDevice,
  openConnection: openSampleConnection,
  // The real device would redirect the real app to a new file.
  switchToNewDatabase: () => Promise.resolve(),
};
