import { readFileSync } from 'node:fs';

import { parseBackup } from '@/domain/backup/parse';
import { getCurrentLeg } from '@/domain/games/darts';
import { restoreBackup } from '@/state/data-actions';
import { getLiveMatch } from '@/state/match-actions';
import { getSettings } from '@/state/store';
import { listHistory } from '@/storage/history';
import { loadSavedMatch } from '@/storage/match-reads';
import { listOpenSeries } from '@/storage/series';

import { FakeDevice } from '../support/fake-device';
import { formatPair } from '../support/matches';
import { openSqlite } from '../support/sqlite-connection';
import { openTestStore, runQuery, unwrapResult } from '../support/store';

// The fixtures are what users of that format version have. They are never regenerated.

async function openDatabaseFixture() {
  return openTestStore(
    new FakeDevice(await openSqlite(readFileSync('test/fixtures/version-1.db'))),
  );
}

async function restoreBackupFixture() {
  const store = await openTestStore();
  const backup = await unwrapResult(
    parseBackup(readFileSync('test/fixtures/version-1.json', 'utf8')),
  );
  await unwrapResult(restoreBackup(store, backup));
  return store;
}

function describeMatch({
  gameType,
  names,
  scores,
  startingTarget,
  series,
  events,
  visits,
  rounds,
}) {
  const counts = `${events.length} events, ${visits.length} visits, ${rounds.length} rounds`;
  return `${gameType} ${formatPair(names)} ${formatPair(scores)} to ${startingTarget} of ${series?.bestOf ?? 1}: ${counts}`;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_kind, openFixture) => {
  test('has every kind of match', async () => {
    const store = await openFixture();
    const history = await runQuery(store, listHistory, {});
    const matches = await Promise.all(history.map(({ id }) => runQuery(store, loadSavedMatch, id)));
    expect(matches.toReversed().map(describeMatch)).toEqual([
      'table_tennis Sam-Jo 12-10 to 11 of 1: 24 events, 0 visits, 0 rounds',
      'table_tennis Émile-Дима 3-1 to 3 of 3: 4 events, 0 visits, 0 rounds',
      'table_tennis Émile-Дима 3-0 to 3 of 3: 3 events, 0 visits, 0 rounds',
      'darts Sam-Jo 1-3 to 3 of 1: 4 events, 0 visits, 0 rounds',
      'darts Sam-Jo 2-0 to 2 of 1: 2 events, 11 visits, 0 rounds',
      'darts Sam-🎯 1-0 to 1 of 1: 1 events, 3 visits, 0 rounds',
      'cornhole Sam-Jo 1-5 to 5 of 1: 6 events, 0 visits, 0 rounds',
      'cornhole Sam-Jo 21-0 to 21 of 1: 29 events, 0 visits, 4 rounds',
      'cornhole Sam-Jo 24-2 to 21 of 5: 26 events, 0 visits, 4 rounds',
    ]);
  });

  test('has the unfinished series', async () => {
    const openSeries = await runQuery(await openFixture(), listOpenSeries);
    expect(openSeries).toMatchObject([{ series: { bestOf: 5 }, gamesWon: { 1: 1, 2: 0 } }]);
  });
});

test('the version 1 database resumes mid-leg', async () => {
  const match = getLiveMatch(await openDatabaseFixture());
  expect(getCurrentLeg(match).remaining).toEqual({ 1: 441, 2: 401 });
});

test('the version 1 database keeps its settings', async () => {
  expect(getSettings(await openDatabaseFixture())).toMatchObject({
    theme: 'dark',
    hapticsEnabled: false,
  });
});
