import { getNextGameSetup } from '@/domain/setup';
import {
  correctNames,
  deleteSavedMatch,
  leaveSeries,
  reinsertMatch,
} from '@/state/history-actions';
import { getLiveMatch, sendCommand } from '@/state/match-actions';
import { listHistory } from '@/storage/history';
import { listOpenSeries } from '@/storage/series';

import { formatPair } from '../support/matches';
import { openTestStore, playStoredMatch, runQuery, saveWin, unwrapResult } from '../support/store';

let store;
let firstGame;

beforeEach(async () => {
  store = await openTestStore();
  firstGame = await saveWin(store, 'Sam', 'Jo', { bestOf: 3 });
});

const playNextGame = (script) => playStoredMatch(store, script, getNextGameSetup(firstGame));

async function listOpenScores() {
  return (await runQuery(store, listOpenSeries)).map(({ gamesWon }) => formatPair(gamesWon));
}

test.each([
  ['2 save', ['1-1']],
  ['2', ['1-0']],
  ['2 discard', ['1-0']],
  ['1 save', []],
])('after a second game of "%s", the open series are %j', async (script, expected) => {
  await playNextGame(script);
  expect(await listOpenScores()).toEqual(expected);
});

test('another match in between leaves the series open', async () => {
  await saveWin(store);
  expect(await listOpenScores()).toEqual(['1-0']);
});

test('deleting a game does not reopen a finished series', async () => {
  const { id } = await playNextGame('1 save');
  await deleteSavedMatch(store, id);
  expect(await listOpenScores()).toEqual([]);
});

test("undoing the deletion of an open series' only game brings the series back", async () => {
  await reinsertMatch(store, await unwrapResult(deleteSavedMatch(store, firstGame.id)));
  expect(await listOpenScores()).toEqual(['1-0']);
});

test('leaving a series keeps its games', async () => {
  await leaveSeries(store, firstGame.series.id);
  expect(await listOpenScores()).toEqual([]);
  expect(await runQuery(store, listHistory, {})).toHaveLength(1);
});

test('a game keeps its number when an earlier one is deleted', async () => {
  await playNextGame('1 save');
  await deleteSavedMatch(store, firstGame.id);
  expect(await runQuery(store, listHistory, {})).toMatchObject([{ series: { gameNumber: 2 } }]);
});

test('correcting names reaches every game of the series and no other match', async () => {
  await saveWin(store);
  await playNextGame('2 save');
  await playNextGame('');
  await correctNames(store, firstGame, { 1: 'Priya', 2: 'Jo' });
  const matches = [getLiveMatch(store), ...(await runQuery(store, listHistory, {}))];
  expect(matches.map((match) => match.names[1])).toEqual(['Priya', 'Priya', 'Sam', 'Priya']);
});

test('editing names on the board reaches the saved games of the series', async () => {
  await playNextGame('');
  await sendCommand(store, { type: 'EDIT', names: { 1: 'Priya', 2: 'Jo' }, target: 1 });
  expect(await runQuery(store, listHistory, {})).toMatchObject([{ names: { 1: 'Priya' } }]);
});
