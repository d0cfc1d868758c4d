import * as fc from 'fast-check';

import { accumulateWins, findRuns } from '@/domain/timeline';
import { importBackup } from '@/storage/bulk-data';
import {
  countPairWins,
  listRivalries,
  loadRivalryRecord,
  loadRivalryTotals,
} from '@/storage/rivalries';

import { createSampleMatches } from '../../dev/sample-matches';
import { PROPERTY_OPTIONS, TIMESTAMP } from '../support/matches';
import { openTestStore, runQuery } from '../support/store';

const NAMES = { 1: 'Sam', 2: 'Jo' };

const SAMPLE_MATCHES = createSampleMatches(200, 5, new Date(TIMESTAMP)).map((match, index) =>
  index % 3 === 0
    ? { ...match, names: { 1: match.names[1].toUpperCase(), 2: match.names[2] } }
    : match,
);

const findSide = (match, name) =>
  [1, 2].find((side) => match.names[side].toUpperCase() === name.toUpperCase());
const filterPair = (matches, names) =>
  matches.filter((match) => findSide(match, names[1]) && findSide(match, names[2]));
const filterWins = (matches, name) =>
  matches.filter((match) => match.winner === findSide(match, name));
const mapNames = (getValue, names = NAMES) => ({ 1: getValue(names[1]), 2: getValue(names[2]) });
const countWins = (matches, names?) => mapNames((name) => filterWins(matches, name).length, names);
const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

/** Calls `check` with a store of a random subset of the sample, and that subset oldest first. */
function assertForAnyHistory(check) {
  const property = fc.asyncProperty(
    fc.subarray(SAMPLE_MATCHES, { minLength: 60 }),
    async (matches) => {
      const store = await openTestStore();
      await runQuery(store, importBackup, { matches: matches.toReversed(), openSeriesIds: [] });
      await check({ store, matches, pairMatches: filterPair(matches, NAMES) });
      store.device.sqlite.close();
    },
  );
  return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10 });
}

describe('a naive recount agrees with', () => {
  test('the list of rivalries, across pages', () =>
    assertForAnyHistory(async ({ store, matches }) => {
      const firstPage = await runQuery(store, listRivalries, 5);
      const rest = await runQuery(store, listRivalries, 100, firstPage.at(-1));
      const latestMatches = matches.filter(
        (match) => filterPair(matches, match.names).at(-1) === match,
      );
      expect([...firstPage, ...rest]).toEqual(
        latestMatches.toReversed().map(({ id, endedAt, names }) => ({
          latestMatchId: id,
          lastPlayedAt: endedAt,
          names,
          wins: countWins(filterPair(matches, names), names),
        })),
      );
    }));

  test('the overall record', () =>
    assertForAnyHistory(async ({ store, pairMatches }) => {
      expect(await runQuery(store, countPairWins, NAMES)).toEqual(countWins(pairMatches));
    }));

  test('the record per game', () =>
    assertForAnyHistory(async ({ store, pairMatches }) => {
      const { winsByGame } = await runQuery(store, loadRivalryRecord, NAMES);
      const entries = pairMatches.map(({ gameType }) => [
        gameType,
        countWins(pairMatches.filter((match) => match.gameType === gameType)),
      ]);
      expect(winsByGame).toEqual(Object.fromEntries(entries));
    }));

  test('the series won', () =>
    assertForAnyHistory(async ({ store, pairMatches }) => {
      const countSeries = (name) => {
        const wins = filterWins(pairMatches, name).flatMap((match) => match.series ?? []);
        const decided = wins.filter(
          ({ id, bestOf }) => wins.filter((win) => win.id === id).length > bestOf / 2,
        );
        return new Set(decided.map(({ id }) => id)).size;
      };
      expect((await runQuery(store, loadRivalryRecord, NAMES)).seriesWins).toEqual(
        mapNames(countSeries),
      );
    }));

  test('the streaks', () =>
    assertForAnyHistory(async ({ store, pairMatches }) => {
      const { winners } = await runQuery(store, loadRivalryRecord, NAMES);
      const results = pairMatches.map((match) => (match.winner === findSide(match, 'Sam') ? 1 : 2));
      const streaks = results
        .join('')
        .match(/1+|2+/g)
        .map((run) => ({ player: Number(run[0]), length: run.length }));
      expect(findRuns(accumulateWins(winners))).toEqual({
        current: streaks.at(-1),
        longest: streaks.toSorted((a, b) => b.length - a.length)[0],
      });
    }));

  test('the biggest win', () =>
    assertForAnyHistory(async ({ store, pairMatches }) => {
      const getMargin = ({ scores }) => Math.abs(scores[1] - scores[2]);
      const expected = pairMatches.toSorted((a, b) => getMargin(a) - getMargin(b)).at(-1);
      expect((await runQuery(store, loadRivalryRecord, NAMES)).biggestWin.id).toBe(expected.id);
    }));

  test('the darts totals', () =>
    assertForAnyHistory(async ({ store, pairMatches }) => {
      const sumVisits = (name) => {
        const visits = pairMatches.flatMap((match) =>
          match.visits.filter(({ player }) => player === findSide(match, name)),
        );
        return { scored: sumField(visits, 'scored'), darts: sumField(visits, 'darts') };
      };
      expect((await runQuery(store, loadRivalryTotals, NAMES)).darts).toEqual(mapNames(sumVisits));
    }));

  test('the cornhole totals', () =>
    assertForAnyHistory(async ({ store, pairMatches }) => {
      const sumBags = (name) => {
        const bags = pairMatches.flatMap((match) =>
          match.rounds.map((round) => round.bags[findSide(match, name)]),
        );
        return { in: sumField(bags, 'in'), on: sumField(bags, 'on'), roundCount: bags.length };
      };
      expect((await runQuery(store, loadRivalryTotals, NAMES)).bags).toEqual(mapNames(sumBags));
    }));
});
