import { screen } from 'expo-router/testing-library';

import { expectText, renderApp, renderBoard, tapControls } from '../support/app';
import { FakeDevice } from '../support/fake-device';
import { selectRows } from '../support/sqlite-connection';
import { openTestStore, playStoredMatch, saveWin } from '../support/store';

test('a database that does not open shows the cause, and Retry opens it', async () => {
  const device = new FakeDevice();
  device.injectFailure(() => true);
  await renderApp(device);
  expect(screen.getByText('disk I/O error')).toBeOnTheScreen();
  await tapControls('retry');
  expect(screen.getByTestId('new-match')).toBeOnTheScreen();
});

test('starting afresh leaves a newer database as it is', async () => {
  const store = await openTestStore();
  await saveWin(store);
  const { sqlite } = store.device;
  sqlite.run('PRAGMA user_version = 99');
  await renderApp(store.device);
  expectText('notice-title', /newer version/);
  await tapControls('start-afresh', 'confirm', 'open-history');
  expectText('notice-title', 'No saved matches yet');
  expect(selectRows(sqlite, 'SELECT id FROM match')).toHaveLength(1);
});

test('corruption found during play is reported as such', async () => {
  const device = await renderBoard();
  device.injectFailure((source) => source === 'COMMIT', {
    message: 'database disk image is malformed',
  });
  await tapControls('plus-1');
  expectText('notice-title', 'Your saved data is damaged');
});

test('a crashed screen leads back to the match', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const store = await openTestStore();
  await saveWin(store);
  await playStoredMatch(store, '111');
  store.device.selectRows("UPDATE match SET endedAt = 'invalid' WHERE status = 'saved'");
  await renderApp(store.device);
  await tapControls('open-history', 'return-to-match');
  expectText('score-1', '3');
  consoleError.mockRestore();
});

test.each([
  ['/board', 'No match is being played'],
  ['/match/unknown', "This match isn't here"],
  ['/unknown', "This page doesn't exist"],
])('%s says "%s" and leads Home', async (url, expected) => {
  await renderApp(undefined, url);
  expect(await screen.findByTestId('notice-title')).toHaveTextContent(expected);
  await tapControls('go-home');
  expect(screen.getByTestId('new-match')).toBeOnTheScreen();
});
