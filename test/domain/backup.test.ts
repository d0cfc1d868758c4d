import { parseBackup } from '@/domain/backup/parse';

import { convertMatchToRecord } from '../../dev/sample-backup';
import {
  CORNHOLE_ROUNDS,
  DARTS_501,
  NINE_DART_LEG,
  playMatch,
  TIMESTAMP,
} from '../support/matches';

const POINT = { player: 1, delta: 1, at: TIMESTAMP };

const MINIMAL_MATCH = {
  id: 'first',
  gameType: 'darts',
  player1Name: 'Sam',
  player2Name: 'Jo',
  target: 1,
  score1: 1,
  score2: 0,
  status: 'saved',
  winner: 1,
  sidesSwapped: false,
  startedAt: TIMESTAMP,
  endedAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  events: [POINT],
};

const VISIT_MATCH = convertMatchToRecord(
  playMatch(`${NINE_DART_LEG} save`, { ...DARTS_501, target: 1 }),
);
const ROUND_MATCH = convertMatchToRecord(playMatch('r40:00 r40:00 save', CORNHOLE_ROUNDS));

const createFile = (...matches) => ({ format: 'scorekeeper-backup', version: 1, matches });
const parseMatches = (...matches) => parseBackup(JSON.stringify(createFile(...matches)));
const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse());

const CLEAN_TEXT = JSON.stringify(createFile(MINIMAL_MATCH));

test('a match without optional fields gets their defaults', () => {
  expect(parseBackup(CLEAN_TEXT).value.matches).toMatchObject([
    {
      startingTarget: 1,
      starter: 1,
      scoring: { kind: 'taps' },
      series: null,
      visits: [],
      rounds: [],
    },
  ]);
});

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
  [
    'indentation and CRLF',
    JSON.stringify(createFile(MINIMAL_MATCH), null, 2).replaceAll('\n', '\r\n'),
  ],
  ['another key order', JSON.stringify(reverseKeys(createFile(reverseKeys(MINIMAL_MATCH))))],
  ['spaces around a name', CLEAN_TEXT.replace('"Sam"', '" Sam "')],
  ['a time zone offset', CLEAN_TEXT.replace(TIMESTAMP, '2027-01-05T20:00:00+01:00')],
])('a file with %s parses the same', (_change, text) => {
  expect(parseBackup(text).value).toEqual(parseBackup(CLEAN_TEXT).value);
});

test.each([
  ['empty', ' \n', /is empty/],
  ['cut', CLEAN_TEXT.slice(0, -20), /cut short/],
  ['not JSON', 'Game,Winner', /isn't a Scorekeeper backup/],
  ['foreign JSON', '{"matches":[]}', /isn't a Scorekeeper backup/],
  ['null', 'null', /isn't a Scorekeeper backup/],
  ['newer', CLEAN_TEXT.replace('"version":1', '"version":2'), /newer version/],
  ['without matches', '{"format":"scorekeeper-backup","version":1}', /“matches” is missing/],
])('a file that is %s is refused', (_kind, text, expected) => {
  expect(parseBackup(text).error).toMatch(expected);
});

test.each([
  [/“gameType” can't be "chess"/, { gameType: 'chess' }],
  [/“status” can't be "won"/, { status: 'won' }],
  [/“endedAt” is missing/, { endedAt: undefined }],
  [/“endedAt” can't be/, { endedAt: '05/01/2027' }],
  [/“endedAt” can't be/, { endedAt: '2027-02-30T10:00:00Z' }],
  [/different names/, { player2Name: 'SAM' }],
  [/at most 20 characters/, { player1Name: 'x'.repeat(21) }],
  [/whole number from 1 to 999/, { target: 1.5 }],
  [/winner's score, 1, isn't the target, 2/, { target: 2 }],
  [/winner's score, 2, isn't the target, 1/, { score1: 2, events: [POINT, POINT] }],
  [/loser's score, 1, isn't below/, { score2: 1 }],
  [/events add up to 0 – 0/, { events: [] }],
  [/below 0/, { events: [{ ...POINT, delta: -1 }, POINT, POINT] }],
  [/starting target/, { startingTarget: 2 }],
  [/don't belong to its game/, { series: { id: 'series', bestOf: 3, gameNumber: 1 } }],
  [/leg that can't have been thrown/, { ...VISIT_MATCH, visits: VISIT_MATCH.visits.slice(1) }],
  [/visits don't add up/, { ...VISIT_MATCH, visits: [] }],
  [/rounds don't add up/, { ...ROUND_MATCH, rounds: ROUND_MATCH.rounds.slice(1) }],
])('a bad match is refused with %s', (expected, changes) => {
  expect(parseMatches({ ...MINIMAL_MATCH, ...changes }).error).toMatch(expected);
});

test('the error names the bad match', () => {
  expect(parseMatches(MINIMAL_MATCH, { ...MINIMAL_MATCH, player1Name: 'Priya' }).error).toBe(
    'Match 2 (Priya v Jo): It has the same id as an earlier match.',
  );
});

test('a winner may pass the target with rounds', () => {
  expect(parseMatches(ROUND_MATCH).value.matches[0].scores).toEqual({ 1: 24, 2: 0 });
});
