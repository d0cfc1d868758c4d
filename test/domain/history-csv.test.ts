import { parse } from 'papaparse';

import { formatHistoryCsv } from '@/domain/history-csv';

import { playMatch } from '../support/matches';

function exportRow(name) {
  const match = playMatch('1 save', { target: 1, names: { 1: name, 2: 'Jo' } });
  return parse(formatHistoryCsv([match]), { header: true }).data[0];
}

test('the file starts with a byte-order mark', () => {
  expect(formatHistoryCsv([])).toMatch(/^\uFEFFStarted,Ended,Game,/);
});

test('a row has the result and a local time', () => {
  expect(exportRow('Sam')).toMatchObject({
    Ended: expect.stringMatching(/^2027-01-0[56] \d\d:\d\d:00$/),
    Game: 'Table tennis',
    'Score 1': '1',
    'Score 2': '0',
    Winner: 'Sam',
  });
});

test.each(['Émile', 'Sam, Jr', 'The "Power"', '🏓', '2Pac'])('the name %s is unchanged', (name) => {
  expect(exportRow(name)['Player 1']).toBe(name);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '007', '1/2'])(
  'the name %s is marked as text',
  (name) => {
    expect(exportRow(name)['Player 1']).toBe(`'${name}`);
  },
);
