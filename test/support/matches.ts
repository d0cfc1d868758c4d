import type { Match } from '@/domain/match';
import { applyCommand, type MatchCommand } from '@/domain/match-machine';
import { createMatch, type MatchSetup } from '@/domain/setup';

export const TIMESTAMP = '2027-01-05T19:00:00.000Z';
export const PROPERTY_OPTIONS = { seed: 20270105, numRuns: 200 };

export const DARTS_501 = {
  gameType: 'darts',
  target: 2,
  scoring: { kind: 'visits', startScore: 501, doubleOut: true },
} as const;

export const CORNHOLE_ROUNDS = {
  gameType: 'cornhole',
  target: 21,
  scoring: { kind: 'rounds', dropScore: null },
} as const;

export const CORNHOLE_HOUSE_RULE = {
  ...CORNHOLE_ROUNDS,
  scoring: { kind: 'rounds', dropScore: 15 },
} as const;

/** A 501 leg that its starter wins in nine darts. */
export const NINE_DART_LEG = 'v180 v26 v180 v26 v141/3';

const COMMAND_TYPES = {
  undo: 'UNDO',
  'undo-win': 'UNDO_WIN',
  raise: 'RAISE_TARGET',
  swap: 'SWAP_SIDES',
  switch: 'SWITCH_STARTER',
  save: 'SAVE',
  discard: 'DISCARD',
};

function parseWord(word: string): MatchCommand[] {
  const numbers = (word.match(/\d+/g) ?? []).map(Number);
  const digits = (word.match(/\d/g) ?? []).map(Number);
  if (word in COMMAND_TYPES) return [{ type: COMMAND_TYPES[word] }];
  if (word === 'bust') return [{ type: 'ADD_VISIT', entry: 'bust' }];
  if (/^[12]+$/.test(word)) return digits.map((player) => ({ type: 'SCORE', player }));
  if (/^-[12]$/.test(word)) return [{ type: 'UNSCORE', player: digits[0] }];
  if (word.startsWith('v'))
    return [{ type: 'ADD_VISIT', entry: { total: numbers[0], darts: numbers[1] } }];
  if (word.startsWith('target='))
    return [{ type: 'EDIT', names: { 1: 'Sam', 2: 'Jo' }, target: numbers[0] }];
  if (/^r\d\d:\d\d$/.test(word)) {
    const [in1, on1, in2, on2] = digits;
    return [{ type: 'ADD_ROUND', bags: { 1: { in: in1, on: on1 }, 2: { in: in2, on: on2 } } }];
  }
  throw new Error(`Unknown script word: ${word}`);
}

/**
 * Parses space-separated words: `1121` (points), `-1` (−1 for player 1), `v60` (a visit),
 * `v40/2` (a finish with two darts), `bust`, `r21:11` (bags in and on for each player),
 * `target=15`, and the keys of COMMAND_TYPES.
 */
export function parseScript(script: string): MatchCommand[] {
  return script.split(' ').filter(Boolean).flatMap(parseWord);
}

/** Returns the script that reaches `score` for both players. */
export function createTieScript(score: number) {
  return '12'.repeat(score);
}

export function createSetup(overrides: Partial<MatchSetup> = {}): MatchSetup {
  return {
    gameType: 'table_tennis',
    names: { 1: 'Sam', 2: 'Jo' },
    target: 11,
    starter: 1,
    scoring: { kind: 'taps' },
    bestOf: 1,
    ...overrides,
  };
}

/** Applies `script`, skipping the commands that the machine refuses. */
export function continueMatch(match: Match, script: string): Match {
  return parseScript(script).reduce(
    (current, command) => applyCommand(current, command, TIMESTAMP) ?? current,
    match,
  );
}

export function playMatch(script: string, overrides: Partial<MatchSetup> = {}): Match {
  return continueMatch(
    createMatch(createSetup(overrides), TIMESTAMP, () => 'id'),
    script,
  );
}

export function formatPair(values) {
  return `${values[1]}-${values[2]}`;
}
