import { MAX_BACKUP_BYTES } from '@/domain/backup/format';
import { deleteAllData, planRestore, restoreBackup, saveBackup } from '@/state/data-actions';
import { renamePlayer } from '@/state/history-actions';
import { getSettings } from '@/state/store';
import { selectMatches } from '@/storage/match-reads';

import { formatSampleBackup } from '../../dev/sample-backup';
import { createSampleMatches } from '../../dev/sample-matches';
import { createPickedFile } from '../support/fake-device';
import { TIMESTAMP } from '../support/matches';
import { openTestStore, playStoredMatch, runQuery, saveWin, unwrapResult } from '../support/store';

const SAMPLE_MATCHES = createSampleMatches(600, 2, new Date(TIMESTAMP));

let store;

beforeEach(async () => {
  store = await openTestStore();
});

async function restoreText(targetStore, text) {
  const plan = await unwrapResult(planRestore(targetStore, createPickedFile(text)));
  await unwrapResult(restoreBackup(targetStore, plan.backup));
  return plan;
}

async function createBackupText() {
  await unwrapResult(saveBackup(store));
  return store.device.savedFiles[0].text;
}

test('a round trip keeps every match whole', async () => {
  await restoreText(store, formatSampleBackup(SAMPLE_MATCHES));
  const newStore = await openTestStore();
  await restoreText(newStore, await createBackupText());
  expect(await runQuery(newStore, selectMatches, 'true ORDER BY startedAt')).toEqual(
    SAMPLE_MATCHES,
  );
});

test('a backup omits the unfinished match', async () => {
  await playStoredMatch(store, '1');
  expect(JSON.parse(await createBackupText()).matches).toEqual([]);
});

test('a cancelled backup is not recorded as the last one', async () => {
  store.device.saveFile = async () => false;
  await unwrapResult(saveBackup(store));
  expect(getSettings(store).lastBackupAt).toBeNull();
});

test('the plan counts new and existing matches', async () => {
  await restoreText(store, formatSampleBackup(SAMPLE_MATCHES.slice(0, 2)));
  const plan = await restoreText(store, formatSampleBackup(SAMPLE_MATCHES.slice(0, 5)));
  expect(plan).toMatchObject({ newCount: 3, existingCount: 2 });
});

test('a restore leaves a corrected match as it is', async () => {
  await saveWin(store, 'Sma');
  const text = await createBackupText();
  await renamePlayer(store, 'Sma', 'Sam');
  await restoreText(store, text);
  expect(store.device.dumpTables().match).toMatchObject([{ player1Name: 'Sam' }]);
});

test('a restore leaves the unfinished match as it is, even if the file has its id', async () => {
  const { id } = await playStoredMatch(store, '112');
  const before = store.device.dumpTables();
  await restoreText(store, formatSampleBackup([{ ...SAMPLE_MATCHES[0], id }]));
  expect(store.device.dumpTables()).toEqual(before);
});

test('an oversized file is refused without being read', async () => {
  const readText = jest.fn();
  const result = await planRestore(store, { byteCount: MAX_BACKUP_BYTES + 1, readText });
  expect(result.error).toMatch(/too large.*250 MB/);
  expect(readText).not.toHaveBeenCalled();
});

test('deleting all data leaves no name in the file', async () => {
  await saveWin(store, 'Priya');
  await playStoredMatch(store, '1', { names: { 1: 'Priya', 2: 'Jo' } });
  await deleteAllData(store);
  expect(await runQuery(store, selectMatches, 'true')).toEqual([]);
  expect(Buffer.from(store.device.sqlite.export()).includes('Priya')).toBe(false);
});
