import type { BrowserApp } from '../support/browser-app';

/** Opens every screen and dialog from a fresh Home, calling `inspectScreen` on each. */
export async function visitEveryScreen(
  app: BrowserApp,
  [name1, name2]: string[],
  inspectScreen: (name: string) => Promise<void>,
) {
  async function visitScreen(name: string, taps: string[], readyTestID: string) {
    await app.tapControls(...taps);
    await app.findCenter(readyTestID);
    await inspectScreen(name);
  }

  await visitScreen('fresh Home', [], 'new-match');
  await visitScreen('empty History', ['open-history'], 'empty-new-match');
  await visitScreen('empty Rivalries', ['back', 'open-rivalries'], 'empty-new-match');
  await visitScreen('Settings', ['back', 'open-settings'], 'backup-save');
  await app.tapControls('back', 'new-match');
  await app.typeText('name-1', name1);
  await app.typeText('name-2', name2);
  await app.typeText('target', '0');
  await visitScreen('Setup with an error', ['best-of-3'], 'first-toss');
  await app.typeText('target', '2');
  await visitScreen('deuce', ['start', 'plus-1', 'plus-2'], 'raise-target');
  await visitScreen('Rules', ['board-rules'], 'tab-darts');
  await visitScreen('menu', ['back', 'board-menu'], 'swap-sides');
  await visitScreen('edit', ['edit-match'], 'confirm');
  await visitScreen('log', ['cancel', 'board-menu', 'open-log'], 'cancel');
  await visitScreen('Home with a match', ['cancel', 'back'], 'resume-match');
  await visitScreen('Win sheet', ['resume-match', 'plus-1'], 'win-save');
  await visitScreen('History', ['win-save'], 'history-row');
  await visitScreen('Match detail', ['history-row'], 'rematch');
  await visitScreen('darts Setup', ['rematch', 'game-darts', 'scoring-301'], 'out-double');
  await app.typeText('target', '1');
  await visitScreen(
    'darts',
    ['start', 'key-1', 'key-8', 'key-0', 'key-enter', 'total-100'],
    'key-bust',
  );
  await visitScreen('finish', ['key-1', 'key-2', 'key-1', 'key-enter'], 'finish-3');
  await visitScreen('darts detail', ['finish-3', 'win-save', 'history-row'], 'rematch');
  await visitScreen(
    'cornhole Setup',
    ['rematch', 'game-cornhole', 'scoring-rounds', 'drop-rule', 'best-of-3'],
    'start',
  );
  await visitScreen('cornhole', ['start', 'in-1-4', 'round-enter', 'in-1-4'], 'round-enter');
  await visitScreen('Home with a series', ['board-menu', 'abandon-match', 'confirm'], 'play-again');
  await visitScreen('Rivalries', ['open-rivalries'], 'rivalry-row');
  await visitScreen('rivalry', ['rivalry-row'], 'biggest-win');
  await visitScreen('rename', ['rename-player'], 'cancel');
}
