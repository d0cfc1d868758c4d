import { getServer, isDeuce, shouldChangeEnds } from '@/domain/games/table-tennis';

import { createTieScript, formatPair, playMatch } from '../support/matches';

/** Returns the server of each of the first `pointCount` points of a game that stays level. */
function listServers(pointCount, setup) {
  return Array.from({ length: pointCount }, (_, index) => {
    const script = [...createTieScript(pointCount).slice(0, index)].join(' raise ');
    return getServer(playMatch(script, setup));
  }).join('');
}

describe('the serve', () => {
  test('passes every 2 points, then every point from 10-10', () => {
    expect(listServers(25, {})).toBe('1122112211221122112212121');
  });

  test('passes every 5 points in a game to 21, then every point from 20-20', () => {
    expect(listServers(44, { target: 21, starter: 2 })).toBe(`${'2222211111'.repeat(4)}2121`);
  });

  test('passes every point when a game to 11 is raised to 21', () => {
    expect(listServers(42, {}).slice(36)).toBe('121212');
  });

  test('can be corrected mid-game', () => {
    expect(getServer(playMatch('112 switch'))).toBe(1);
  });
});

describe('from 10-10', () => {
  test.each([
    ['1', '11-10 to 11 from 11, won'],
    ['raise 1', '11-10 to 12 from 11, in_progress'],
    ['raise 11', '12-10 to 12 from 11, won'],
    ['raise raise', '10-10 to 12 from 11, in_progress'],
    ['raise 12 raise', '11-11 to 13 from 11, in_progress'],
    ['1 raise', '11-10 to 12 from 11, in_progress'],
    ['raise 11 raise', '12-10 to 12 from 11, won'],
    ['raise -2', '10-9 to 11 from 11, in_progress'],
    ['raise undo', '10-9 to 11 from 11, in_progress'],
    ['raise 1 -2', '11-9 to 11 from 11, won'],
    ['raise 1 -2 undo-win', '10-9 to 11 from 11, in_progress'],
    ['raise 12 raise -2', '11-10 to 12 from 11, in_progress'],
    ['target=12', '10-10 to 12 from 11, in_progress'],
    ['target=15 -2', '10-9 to 15 from 15, in_progress'],
    ['raise target=12', '10-10 to 12 from 11, in_progress'],
    ['-2 target=12', '10-9 to 12 from 12, in_progress'],
  ])('"%s" gives %s', (script, expected) => {
    const { scores, target, startingTarget, status } = playMatch(
      `${createTieScript(10)} ${script}`,
    );
    expect(`${formatPair(scores)} to ${target} from ${startingTarget}, ${status}`).toBe(expected);
  });
});

test('cornhole has no deuce', () => {
  expect(isDeuce(playMatch(createTieScript(10), { gameType: 'cornhole' }))).toBe(false);
});

test('a target of 999 cannot be raised', () => {
  expect(isDeuce(playMatch(createTieScript(998), { target: 999 }))).toBe(false);
});

test.each([
  { script: '121111', gamesWon: { 1: 1, 2: 1 }, target: 11, expected: true },
  { script: '1111', gamesWon: { 1: 1, 2: 1 }, target: 11, expected: false },
  { script: '1111122222', gamesWon: { 1: 1, 2: 1 }, target: 11, expected: false },
  { script: '11111', gamesWon: { 1: 1, 2: 0 }, target: 11, expected: false },
  { script: '11111', gamesWon: { 1: 1, 2: 1 }, target: 21, expected: false },
  { script: '2222222222', gamesWon: { 1: 1, 2: 1 }, target: 21, expected: true },
])(
  'changing ends after $script to $target at $gamesWon games is $expected',
  ({ script, gamesWon, target, expected }) => {
    expect(shouldChangeEnds(playMatch(script, { bestOf: 3, target }), gamesWon)).toBe(expected);
  },
);
