import { deleteSavedMatch } from '@/state/history-actions';
import { startMatch } from '@/state/match-actions';
import { openStore } from '@/state/store';

import { FakeDevice } from '../support/fake-device';
import { CORNHOLE_ROUNDS, createSetup, DARTS_501, NINE_DART_LEG } from '../support/matches';
import { openSqlite } from '../support/sqlite-connection';
import { openTestStore, playStoredMatch } from '../support/store';

test('the database is in WAL mode', async () => {
  const { device } = await openTestStore();
  expect(device.selectRows('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
});

test.each([
  ['in progress', ''],
  ['won', '1'],
])('a second match is refused while one is %s', async (_status, script) => {
  const store = await openTestStore();
  await playStoredMatch(store, script, { target: 1 });
  expect((await startMatch(store, createSetup())).error.message).toMatch(/match_one_unfinished/);
});

test.each(['score1 = -1', 'score2 = -1', 'target = 1000', "status = 'won'", 'highKey = lowKey'])(
  'a match with %s is refused',
  async (assignment) => {
    const store = await openTestStore();
    await playStoredMatch(store, '');
    expect(() => store.device.selectRows(`UPDATE match SET ${assignment}`)).toThrow(/CHECK/);
  },
);

test.each([
  ['score_event', '1 save', {}],
  ['visit', `${NINE_DART_LEG} save`, DARTS_501],
  ['round', 'r10:00 save', CORNHOLE_ROUNDS],
])('deleting a match deletes its %s rows', async (table, script, setup) => {
  const store = await openTestStore();
  const { id } = await playStoredMatch(store, script, { ...setup, target: 1 });
  expect(store.device.dumpTables()[table]).not.toEqual([]);
  await deleteSavedMatch(store, id);
  expect(store.device.dumpTables()[table]).toEqual([]);
});

describe('an unusable file', () => {
  async function createNewerFile() {
    const sqlite = await openSqlite();
    sqlite.run('CREATE TABLE future (id); PRAGMA user_version = 99');
    return sqlite.export();
  }

  async function createTruncatedFile() {
    const { device } = await openTestStore();
    return device.sqlite.export().slice(0, 5000);
  }

  test.each([
    ['corrupt', 'is not a database', async () => new Uint8Array(8192).fill(7)],
    ['corrupt', 'is truncated', createTruncatedFile],
    ['newer_version', 'has a later schema', createNewerFile],
  ])('is reported as %s before any write if it %s', async (kind, _cause, createBytes) => {
    const device = new FakeDevice(await openSqlite(await createBytes()));
    const sources = device.recordStatements();
    const result = await openStore(device, () => undefined);
    expect(result.error.kind).toBe(kind);
    expect(sources).toEqual(['PRAGMA locking_mode = EXCLUSIVE', 'PRAGMA user_version']);
  });
});
