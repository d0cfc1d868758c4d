import { getFinishDartCounts, isPossibleTotal } from '@/domain/games/dartboard';
import { classifyTotal, getCurrentLeg, getLegs } from '@/domain/games/darts';
import { getCheckoutHint } from '@/domain/games/darts-checkout';
import { getDartsStatistics, getThreeDartAverage } from '@/domain/games/darts-statistics';
import { getActivePlayer } from '@/domain/turn';

import { DARTS_501, formatPair, NINE_DART_LEG, playMatch } from '../support/matches';

const createRange = (min, max) => Array.from({ length: max - min + 1 }, (_, index) => min + index);

test('three darts cannot make these totals', () => {
  expect(createRange(0, 181).filter((total) => !isPossibleTotal(total))).toEqual([
    163, 166, 169, 172, 173, 175, 176, 178, 179, 181,
  ]);
});

test.each([
  [100, 60, true, 'score'],
  [40, 41, true, 'bust'],
  [40, 39, true, 'bust'],
  [40, 39, false, 'score'],
  [159, 159, true, 'bust'],
  [159, 159, false, 'finish'],
  [170, 170, true, 'finish'],
  [40, 179, true, 'impossible'],
])('from %i, a total of %i with doubleOut %s is: %s', (remaining, total, doubleOut, expected) => {
  expect(classifyTotal({ player: 1, remaining, doubleOut }, total)).toBe(expected);
});

test.each([
  [40, true, [1, 2, 3]],
  [50, true, [1, 2, 3]],
  [3, true, [2, 3]],
  [60, true, [2, 3]],
  [60, false, [1, 2, 3]],
  [99, true, [3]],
  [110, true, [2, 3]],
  [180, false, [3]],
])('%i with doubleOut %s can be finished with %j darts', (remaining, doubleOut, expected) => {
  expect(getFinishDartCounts(remaining, doubleOut)).toEqual(expected);
});

test.each([
  ['v60 v45', 'legs 0-0, left 441-456, turn 1'],
  ['v179', 'legs 0-0, left 501-501, turn 1'],
  ['v180 v0 v180 v0 v140', 'legs 0-0, left 141-501, turn 2'],
  ['v180 v0 v180 v0 v141', 'legs 0-0, left 141-501, turn 1'],
  ['v180 v0 v180 v0 v141/2', 'legs 0-0, left 141-501, turn 1'],
  ['v60 switch', 'legs 0-0, left 441-501, turn 2'],
  ['1', 'legs 0-0, left 501-501, turn 1'],
  [NINE_DART_LEG, 'legs 1-0, left 501-501, turn 2'],
  [`${NINE_DART_LEG} undo`, 'legs 0-0, left 141-449, turn 1'],
  [`${NINE_DART_LEG} switch`, 'legs 1-0, left 501-501, turn 1'],
  [`${NINE_DART_LEG} switch v0 ${NINE_DART_LEG}`, 'legs 1-1, left 501-501, turn 2'],
  [`${NINE_DART_LEG} switch undo undo undo undo undo`, 'legs 0-0, left 501-501, turn 1'],
])('501: "%s" gives %s', (script, expected) => {
  const match = playMatch(script, DARTS_501);
  const remaining = formatPair(getCurrentLeg(match).remaining);
  expect(
    `legs ${formatPair(match.scores)}, left ${remaining}, turn ${getActivePlayer(match)}`,
  ).toBe(expected);
});

test('when counting legs, the starter alternates whoever won', () => {
  const starters = ['', '1', '11'].map((script) =>
    getActivePlayer(playMatch(script, { gameType: 'darts' })),
  );
  expect(starters).toEqual([1, 2, 1]);
});

describe('checkout hints', () => {
  function sumRoute(hint) {
    const getPoints = (dart) =>
      ({ BULL: 50, 25: 25 })[dart] ?? { S: 1, D: 2, T: 3 }[dart[0]] * dart.slice(1);
    return hint.split(' ').reduce((sum, dart) => sum + getPoints(dart), 0);
  }

  const listFinishes = (doubleOut) =>
    createRange(1, 180).filter((score) => getFinishDartCounts(score, doubleOut).length > 0);

  test('are missing only for the scores that have no finish', () => {
    expect(createRange(1, 171).filter((score) => !getCheckoutHint(score, true))).toEqual([
      1, 159, 162, 163, 165, 166, 168, 169, 171,
    ]);
  });

  test.each([true, false])('add up to the score with doubleOut %s', (doubleOut) => {
    const scores = listFinishes(doubleOut);
    expect(scores.map((score) => sumRoute(getCheckoutHint(score, doubleOut)))).toEqual(scores);
  });

  test('end on a double within three darts', () => {
    for (const score of listFinishes(true)) {
      expect(getCheckoutHint(score, true)).toMatch(/^(\w+ ){0,2}(D\d+|BULL)$/);
    }
  });

  test.each([
    [170, 'T20 T20 BULL'],
    [129, 'T19 T16 D12'],
    [100, 'T20 D20'],
    [61, 'T15 D8'],
    [60, 'S20 D20'],
    [32, 'D16'],
    [3, 'S1 D1'],
  ])('for %i suggest %s', (score, expected) => {
    expect(getCheckoutHint(score, true)).toBe(expected);
  });
});

test('statistics count a bust as three darts, and a finish as the darts used', () => {
  const match = playMatch('v180 v0 v140 v0 v100 v0 bust v0 v81/2', DARTS_501);
  expect(getDartsStatistics(getLegs(match), 1)).toEqual({
    average: 107.36,
    firstNineAverage: 140,
    bestLeg: 14,
    highestFinish: 81,
    count100: 1,
    count140: 1,
    count180: 1,
  });
});

test('an average of exactly 33.125 rounds up', () => {
  expect(getThreeDartAverage({ scored: 265, darts: 24 })).toBe(33.13);
});
