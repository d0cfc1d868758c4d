import { importBackup } from '@/storage/bulk-data';
import { listHistory } from '@/storage/history';
import { listRecentNames } from '@/storage/player-names';

import { playMatch } from '../support/matches';
import { openTestStore, playStoredMatch, runQuery, saveWin } from '../support/store';

let store;

beforeEach(async () => {
  store = await openTestStore();
});

async function listWinners(filter) {
  return (await runQuery(store, listHistory, filter)).map((match) => match.names[1]);
}

function importMatches(...overrides) {
  const matches = overrides.map((fields) => ({ ...playMatch('1 save', { target: 1 }), ...fields }));
  return runQuery(store, importBackup, { matches, openSeriesIds: [] });
}

test('a won match is not listed until it is saved', async () => {
  await playStoredMatch(store, '1', { target: 1 });
  expect(await listWinners({})).toEqual([]);
});

test('matches are ordered by endedAt, then updatedAt, descending', async () => {
  await importMatches(
    { id: 'c', endedAt: '2027-01-01', updatedAt: '2027-01-09' },
    { id: 'a', endedAt: '2027-01-02', updatedAt: '2027-01-04' },
    { id: 'b', endedAt: '2027-01-02', updatedAt: '2027-01-03' },
  );
  expect((await runQuery(store, listHistory, {})).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('paging loses no match among equal timestamps', async () => {
  await importMatches({ id: 'a' }, { id: 'b' }, { id: 'c' });
  const firstPage = await runQuery(store, listHistory, {}, 2);
  const secondPage = await runQuery(store, listHistory, {}, 2, firstPage.at(-1));
  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

test.each([
  ['MIL', ['Émile']],
  [' éM ', ['Émile']],
  ['дИ', ['Дима']],
  ['ΟΔΥΣ', ['Οδυσσέας']],
  ['%', ['100%']],
  ['_', ['a_b']],
  ["'", ["O'Neil"]],
  ['🏓', ['🏓 Mei']],
  ['nobody', []],
])('searching for "%s" finds %j', async (search, expected) => {
  for (const name of ['Émile', 'Дима', 'Οδυσσέας', '100%', 'a_b', "O'Neil", '🏓 Mei'])
    await saveWin(store, name);
  expect(await listWinners({ search })).toEqual(expected);
});

test('search combines with the game filter', async () => {
  await saveWin(store, 'Sam', 'Jo', { gameType: 'darts' });
  await saveWin(store, 'Priya', 'Ola', { gameType: 'darts' });
  await saveWin(store, 'Mei', 'Jo');
  expect(await listWinners({ search: 'jo', gameType: 'darts' })).toEqual(['Sam']);
});

test('recent names are distinct, newest first, and omit the fallbacks', async () => {
  await saveWin(store, 'sam', 'Jo');
  await saveWin(store, 'Player 1', 'Sam');
  expect(await runQuery(store, listRecentNames)).toEqual(['Sam', 'Jo']);
});
