import { screen } from 'expo-router/testing-library';

import { expectText, renderApp, renderBoard, tapControls, typeText } from '../support/app';
import { openTestStore, saveWin } from '../support/store';

async function renderWithSavedMatch() {
  const store = await openTestStore();
  await saveWin(store);
  await renderApp(store.device);
}

test('cancelling the discard question keeps the current match', async () => {
  const device = await renderBoard('112');
  await tapControls('back', 'new-match', 'start', 'cancel');
  expect(device.dumpTables().match).toMatchObject([{ score1: 2, score2: 1 }]);
});

test('Setup opens on the game last played', async () => {
  await renderBoard('', { gameType: 'cornhole' });
  await tapControls('back', 'new-match');
  expect(screen.getByTestId('game-cornhole')).toBeChecked();
});

test('options are remembered per game', async () => {
  await renderApp();
  await tapControls('shortcut-darts', 'scoring-301', 'start', 'back');
  await tapControls('new-match', 'game-cornhole', 'start', 'confirm', 'back');
  await tapControls('new-match', 'game-darts');
  expect(screen.getByTestId('scoring-301')).toBeChecked();
});

test('recent names fill the blank fields', async () => {
  await renderWithSavedMatch();
  await tapControls('new-match', 'recent-name', 'recent-name');
  expect(screen.getByTestId('name-1')).toHaveDisplayValue('Sam');
  expect(screen.getByTestId('name-2')).toHaveDisplayValue('Jo');
});

test("the pair's record shows whichever side they take", async () => {
  await renderWithSavedMatch();
  await tapControls('new-match');
  await typeText('name-1', 'jo');
  await typeText('name-2', 'SAM');
  expect(await screen.findByTestId('pair-record')).toHaveTextContent(/SAM leads 1 – 0/);
});

test('the first point is two taps from launch', async () => {
  await renderWithSavedMatch();
  await tapControls('play-again', 'plus-2');
  expectText('win-title', 'Jo wins');
});
