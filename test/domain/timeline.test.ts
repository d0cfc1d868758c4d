import { formatDuration } from '@/domain/time';
import { countLeadChanges, findRuns, getLargestLead, getMatchTimeline } from '@/domain/timeline';
import { getChartGeometry } from '@/screens/shared/lead-chart-geometry';

import { CORNHOLE_ROUNDS, createTieScript, formatPair, playMatch } from '../support/matches';

const createTimeline = (script, setup?) => getMatchTimeline(playMatch(script, setup));

test('points taken back are not in the timeline', () => {
  expect(createTimeline('1122 -1 1 undo').map(formatPair)).toEqual(['1-0', '1-1', '1-2']);
});

test('a round is one step', () => {
  expect(createTimeline('r20:00 r00:00 r00:02', CORNHOLE_ROUNDS).map(formatPair)).toEqual([
    '6-0',
    '6-0',
    '6-2',
  ]);
});

test.each([
  ['111', 0],
  ['121', 0],
  ['122', 1],
  ['12211', 2],
])('"%s" has %i lead changes', (script, expected) => {
  expect(countLeadChanges(createTimeline(script))).toBe(expected);
});

test('a run ends when the opponent scores', () => {
  expect(findRuns(createTimeline('1222122'))).toEqual({
    current: { player: 2, length: 2 },
    longest: { player: 2, length: 3 },
  });
});

test('the largest lead is found anywhere in the match', () => {
  expect(getLargestLead(createTimeline('122222111111'), 2)).toBe(4);
});

test.each([
  ['1-0', '1', 1],
  ['999-998', `${createTieScript(998)}1`, 63],
])('the chart of %s has a legible number of bars', (_score, script, expected) => {
  const { paths } = getChartGeometry(createTimeline(script, { target: 999 }));
  expect(paths[1].match(/M/g)).toHaveLength(expected);
});

test.each([
  ['19:00:42', '42 s'],
  ['19:07:10', '7 min'],
  ['20:05:00', '1 h 5 min'],
  ['18:00:00', '0 s'],
])('a match from 19:00 to %s lasted %s', (endTime, expected) => {
  expect(formatDuration('2027-01-05T19:00:00Z', `2027-01-05T${endTime}Z`)).toBe(expected);
});
