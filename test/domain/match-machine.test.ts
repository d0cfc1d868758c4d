import * as fc from 'fast-check';

import { getCurrentLeg } from '@/domain/games/darts';
import { applyCommand } from '@/domain/match-machine';
import { getMatchTimeline } from '@/domain/timeline';
import { getActivePlayer } from '@/domain/turn';

import {
  continueMatch,
  CORNHOLE_HOUSE_RULE,
  CORNHOLE_ROUNDS,
  DARTS_501,
  formatPair,
  parseScript,
  playMatch,
  PROPERTY_OPTIONS,
  TIMESTAMP,
} from '../support/matches';

describe('a match to 3', () => {
  test.each([
    ['1', '1-0 in_progress'],
    ['11 -1', '1-0 in_progress'],
    ['12122', '2-3 won'],
    ['1111', '3-0 won'],
    ['111 undo-win', '2-0 in_progress'],
    ['111 save', '3-0 saved'],
    ['112 undo', '2-0 in_progress'],
    ['112 -2 undo', '1-0 in_progress'],
    ['121 -1 undo', '1-0 in_progress'],
    ['1212 undo undo undo undo', '0-0 in_progress'],
    ['11 target=5 11', '4-0 in_progress'],
    ['1 swap', '1-0 in_progress'],
  ])('"%s" gives %s', (script, expected) => {
    const match = playMatch(script, { target: 3 });
    expect(`${formatPair(match.scores)} ${match.status}`).toBe(expected);
  });

  test.each([
    ['', '-1'],
    ['', 'undo'],
    ['', 'v60'],
    ['', 'r10:00'],
    ['11', 'save'],
    ['11', 'undo-win'],
    ['11', 'target=2'],
    ['111', '2'],
    ['111', '-1'],
    ['111', 'undo'],
    ['111 save', '1'],
    ['111 save', 'undo-win'],
    ['111 save', 'discard'],
  ])('after "%s" refuses "%s"', (script, word) => {
    const [command] = parseScript(word);
    expect(applyCommand(playMatch(script, { target: 3 }), command, TIMESTAMP)).toBeNull();
  });

  test('the winning point sets the winner and the end time', () => {
    expect(playMatch('222', { target: 3 })).toMatchObject({ winner: 2, endedAt: TIMESTAMP });
  });

  test('undoing the win clears the winner and the end time', () => {
    expect(playMatch('222 undo-win', { target: 3 })).toMatchObject({ winner: null, endedAt: null });
  });
});

const tapWord = fc.constantFrom('1', '2');
const visitWord = fc.constantFrom(
  'v180',
  'v180',
  'v180',
  'v141/3',
  'v141/3',
  'v101',
  'v40/1',
  'v0',
  'bust',
);
const bagsWord = fc.constantFrom('00', '01', '10', '13', '22', '31', '40');
const roundWord = fc.tuple(bagsWord, bagsWord).map((sides) => `r${sides.join(':')}`);
const correctionWord = fc.constantFrom(
  '-1',
  '-2',
  'undo',
  'undo-win',
  'raise',
  'switch',
  'target=16',
);

function getBoard(match) {
  const { scores, target, status } = match;
  const leg = match.scoring.kind === 'visits' && getCurrentLeg(match);
  return {
    scores,
    target,
    status,
    leg,
    turn: getActivePlayer(match),
    timeline: getMatchTimeline(match),
  };
}

describe.each([
  ['table tennis', { target: 5 }, tapWord],
  ['darts legs', { gameType: 'darts', target: 5 }, tapWord],
  ['darts 501', DARTS_501, visitWord],
  ['cornhole taps', { gameType: 'cornhole' }, tapWord],
  ['cornhole rounds', CORNHOLE_ROUNDS, roundWord],
  ['cornhole with the house rule', CORNHOLE_HOUSE_RULE, roundWord],
])('any play of %s', (_name, setup, entryWord) => {
  const anyMatch = fc
    .array(fc.oneof({ arbitrary: entryWord, weight: 3 }, correctionWord), {
      maxLength: 40,
      size: 'max',
    })
    .map((words) => playMatch(words.join(' '), setup));

  function assertForAll(predicate) {
    fc.assert(fc.property(anyMatch, entryWord, predicate), PROPERTY_OPTIONS);
  }

  test('keeps each score equal to the sum of its events', () => {
    assertForAll((match) => {
      const sums = { 1: 0, 2: 0 };
      for (const { player, delta } of match.events) sums[player] += delta;
      expect(match.scores).toEqual(sums);
    });
  });

  test('is won exactly when a score has reached the target', () => {
    assertForAll(({ scores, target, status }) => {
      expect(status === 'won').toBe(Math.max(scores[1], scores[2]) >= target);
    });
  });

  test('shows the same board after an entry and its undo', () => {
    assertForAll((match, word) => {
      const entered = continueMatch(match, word);
      fc.pre(entered !== match);
      const undone = continueMatch(entered, entered.status === 'won' ? 'undo-win' : 'undo');
      expect(getBoard(undone)).toEqual(getBoard(match));
    });
  });
});
