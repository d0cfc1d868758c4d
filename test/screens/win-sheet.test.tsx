import { screen } from 'expo-router/testing-library';

import { expectAbsent, expectText, renderBoard, tapControls } from '../support/app';
import { createTieScript } from '../support/matches';

test('going back leaves the match won, and Home reopens the sheet', async () => {
  await renderBoard('1', { target: 1 });
  await tapControls('back');
  expectText('resume-match', /Sam won · Not saved yet/);
  await tapControls('resume-match');
  expectText('win-title', 'Sam wins');
});

test('a failed Save keeps the sheet and says so', async () => {
  const device = await renderBoard('1', { target: 1 });
  device.failNextCommit();
  await tapControls('win-save');
  expectText('toast', "Couldn't save the match — try again");
  expectText('win-score', '1 – 0');
});

test('11–10 can be played on', async () => {
  await renderBoard(`${createTieScript(10)}1`);
  await tapControls('win-play-on');
  expectText('subtitle', 'First to 12');
});

test('playing again alternates the starter', async () => {
  await renderBoard('11', { target: 2 });
  await tapControls('win-again');
  expectText('score-1', '0');
  expectText('turn-2', 'Serve');
});

test("the pair's record counts this win", async () => {
  await renderBoard('1', { target: 1 });
  await tapControls('win-again', 'plus-1');
  expectText('pair-record', /Sam leads 2 – 0/);
});

test('starting another match offers to save the won one', async () => {
  const device = await renderBoard('1', { target: 1 });
  await tapControls('back', 'new-match', 'start');
  expect(screen.getByText('Discard current match?')).toBeOnTheScreen();
  await tapControls('save-current');
  expect(device.dumpTables().match.map(({ status }) => status)).toEqual(['saved', 'in_progress']);
});

describe('in a series', () => {
  test('the last game names the series winner', async () => {
    await renderBoard('2', { target: 1, bestOf: 3 });
    expectText('win-again', 'Save and next game');
    await tapControls('win-again', 'plus-2');
    expectText('win-series', 'Jo wins the series 2 – 0');
  });

  test('Home continues with the next game', async () => {
    await renderBoard('11', { target: 2, bestOf: 3 });
    await tapControls('win-save', 'back', 'continue-series');
    expectText('games-1', '1');
    expectText('subtitle', 'First to 2 · Game 2 of 3');
  });

  test('the reminder to change ends goes once it is used', async () => {
    await renderBoard('11', { target: 2, bestOf: 3 });
    await tapControls('win-again', 'plus-2', 'plus-2', 'win-again', 'plus-1', 'change-ends');
    expectAbsent('change-ends');
  });
});
