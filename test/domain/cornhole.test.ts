import { getFirstThrower } from '@/domain/games/cornhole';
import { getCornholeStatistics } from '@/domain/games/cornhole-statistics';

import { CORNHOLE_HOUSE_RULE, CORNHOLE_ROUNDS, formatPair, playMatch } from '../support/matches';

const TO_19 = 'r40:00 r21:00';

function describeMatch(match) {
  return `${formatPair(match.scores)} after ${match.rounds.length}, ${match.status}`;
}

test.each([
  ['r21:11', '3-0 after 1, in_progress'],
  ['r10:03', '0-0 after 1, in_progress'],
  ['r32:00', '0-0 after 0, in_progress'],
  [`${TO_19} r11:00`, '23-0 after 3, won'],
  [`${TO_19} r40:40`, '19-0 after 3, in_progress'],
  [`${TO_19} r11:00 undo-win`, '19-0 after 2, in_progress'],
  ['r10:00 r00:00 undo', '3-0 after 1, in_progress'],
])('"%s" gives %s', (script, expected) => {
  expect(describeMatch(playMatch(script, CORNHOLE_ROUNDS))).toBe(expected);
});

describe('the house rule', () => {
  test.each([
    [`${TO_19} r02:00`, '21-0 after 3, won'],
    [`${TO_19} r10:00`, '15-0 after 3, in_progress'],
    [`${TO_19} r10:00 undo`, '19-0 after 2, in_progress'],
    ['r31:00 r40:00', '15-0 after 2, in_progress'],
    [`${TO_19} r10:00 target=30 r01:00`, '16-0 after 4, in_progress'],
  ])('"%s" gives %s', (script, expected) => {
    expect(describeMatch(playMatch(script, CORNHOLE_HOUSE_RULE))).toBe(expected);
  });

  test('keeps the target above the drop score', () => {
    expect(playMatch('target=15', CORNHOLE_HOUSE_RULE).target).toBe(21);
  });

  test('keeps the target above every score that Undo can return to', () => {
    expect(playMatch(`${TO_19} r10:00 target=19`, CORNHOLE_HOUSE_RULE).target).toBe(21);
  });
});

test.each([
  ['', 1],
  ['switch', 2],
  ['r00:01', 2],
  ['r00:01 r22:22', 2],
  ['r00:01 r01:00 undo', 2],
  [`${TO_19} r00:01 r10:00`, 1],
])('after "%s", player %i throws first', (script, expected) => {
  expect(getFirstThrower(playMatch(script, CORNHOLE_HOUSE_RULE))).toBe(expected);
});

test('statistics count points before cancellation', () => {
  const { rounds } = playMatch('r40:40 r12:30', CORNHOLE_ROUNDS);
  expect(getCornholeStatistics(rounds, 1)).toEqual({
    pointsPerRound: 8.5,
    bagsInShare: 0.63,
    fourBaggerCount: 1,
  });
});
