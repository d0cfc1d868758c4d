import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, expectText, renderApp, tapControls, typeText } from '../support/app';
import { DARTS_501, NINE_DART_LEG } from '../support/matches';
import { openTestStore, playStoredMatch, saveWin } from '../support/store';

/** Each result is "winner loser". The last one is the newest. */
async function renderWithResults(...results) {
  const store = await openTestStore();
  for (const result of results) await saveWin(store, ...result.split(' '));
  return renderApp(store.device);
}

async function renderDetail(script, setup) {
  const store = await openTestStore();
  await playStoredMatch(store, `${script} save`, setup);
  await renderApp(store.device);
  await tapControls('open-history', 'history-row');
}

async function deleteFirstRowByAccessibilityAction() {
  const [row] = screen.getAllByTestId('history-row');
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();
}

const countRows = () => screen.queryAllByTestId('history-row').length;

describe('History', () => {
  test('names the game when a filter has no results', async () => {
    await renderWithResults('Sam Jo');
    await tapControls('open-history', 'filter-darts');
    expectText('notice-title', 'No darts matches yet');
  });

  test('can undo two deletes, even after leaving the screen', async () => {
    await renderWithResults('Sam Jo', 'Mei Ola');
    await tapControls('open-history', 'row-delete', 'row-delete');
    expect(countRows()).toBe(0);
    await tapControls('back', 'toast-undo', 'toast-undo', 'open-history');
    expect(countRows()).toBe(2);
  });

  test('offers Undo again when it fails', async () => {
    const device = await renderWithResults('Sam Jo');
    await tapControls('open-history', 'row-delete');
    device.failNextCommit();
    await tapControls('toast-undo', 'toast-undo');
    expect(countRows()).toBe(1);
  });

  test('deletes through an accessibility action', async () => {
    const device = await renderWithResults('Sam Jo');
    await tapControls('open-history');
    await deleteFirstRowByAccessibilityAction();
    expect(device.dumpTables().match).toEqual([]);
  });
});

describe('Match detail', () => {
  test('counts every +1, and says how many were taken back', async () => {
    await renderDetail('1 -1 211', { target: 2 });
    expectText('point-count', '4');
    expect(screen.getByText('1 taken back')).toBeOnTheScreen();
  });

  test('describes its chart for a screen reader', async () => {
    await renderDetail('22111', { target: 3 });
    expect(screen.getByTestId('lead-chart')).toHaveAccessibleName(
      'The lead after each point: Sam led by up to 1, and Jo led by up to 2.',
    );
  });

  test('shows darts averages', async () => {
    await renderDetail(NINE_DART_LEG, { ...DARTS_501, target: 1 });
    expectText('detail-average-1', '167.00');
  });
});

describe('a rivalry', () => {
  test('updates when its latest match is deleted', async () => {
    await renderWithResults('Sam Jo', 'Sam Jo', 'Jo Sam');
    await tapControls('open-rivalries', 'rivalry-row');
    expect(await screen.findByTestId('rivalry-record')).toHaveTextContent('2 – 1');
    await deleteFirstRowByAccessibilityAction();
    expectText('rivalry-record', '2 – 0');
  });

  test('merges a misspelt player after saying how many matches change', async () => {
    await renderWithResults('Sam Jo', 'Sma Mei', 'Sma Jo');
    await tapControls('open-rivalries', 'rivalry-row', 'rename-player');
    await typeText('new-name', 'Sam');
    await tapControls('confirm');
    expectText('dialog-message', /changes 2 matches/);
    await tapControls('confirm');
    expect(await screen.findByText('2 – 0')).toBeOnTheScreen();
  });

  test('refuses a rename that would have someone play themselves', async () => {
    await renderWithResults('Sma Sam', 'Sma Jo');
    await tapControls('open-rivalries', 'rivalry-row', 'rename-player');
    await typeText('new-name', 'Sam');
    await tapControls('confirm');
    expectText('name-error', 'Sam would be playing themselves in 1 match.');
  });
});
