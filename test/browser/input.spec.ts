import { expect } from '@playwright/test';

import { expectScore, test } from './fixtures';

async function doubleTap(app, testID) {
  const center = await app.findCenter(testID);
  await Promise.all([app.tapPoint(center), app.tapPoint(center)]);
}

test('two fingers on the two halves score two points', async ({ app }) => {
  await app.startMatch();
  await app.sendTouch(
    'touchStart',
    await app.findCenter('plus-1'),
    await app.findCenter('score-2'),
  );
  await app.sendTouch('touchEnd');
  await expectScore(app, 1, 1);
});

test('the gap around −1 does nothing', async ({ app }) => {
  await app.startMatch();
  await app.tapControl('score-1');
  const { x, y, width, height } = await app.findControl('minus-1').boundingBox();
  await app.page.mouse.click(x + width + 12, y + height / 2);
  await app.page.mouse.click(x + width / 2, y - 5);
  await expectScore(app, 1, 0);
});

test('a double tap on +1 is two points', async ({ app }) => {
  await app.startMatch();
  await doubleTap(app, 'plus-2');
  await expectScore(app, 0, 2);
});

test('a double tap does not press the control that takes the first one’s position', async ({
  app,
}) => {
  await doubleTap(app, 'new-match');
  await doubleTap(app, 'start');
  await app.tapControl('plus-1');
  await expectScore(app, 1, 0);
});

test('a double tap on a darts total is one visit', async ({ app }) => {
  await app.startMatch(['game-darts', 'scoring-501']);
  await doubleTap(app, 'total-60');
  await expect(app.findControl('remaining-1')).toHaveText('441');
  await expect(app.findControl('remaining-2')).toHaveText('501');
});

test('taps that continue after the win press nothing on the sheet', async ({ app }) => {
  await app.startMatch([], { target: '2' });
  const center = await app.findCenter('plus-2');
  for (let count = 0; count < 15; count += 1) {
    await app.tapPoint(center);
    await app.page.waitForTimeout(60);
  }
  await expect(app.findControl('win-save')).toBeEnabled();
  await expect(app.findControl('win-score')).toHaveText('0 – 2');
});

test('arrow keys and a clicker score for each side, and Backspace undoes', async ({ app }) => {
  await app.startMatch();
  for (const key of [
    'ArrowLeft',
    'ArrowUp',
    'PageUp',
    'ArrowRight',
    'ArrowDown',
    'PageDown',
    'Backspace',
  ]) {
    await app.page.keyboard.press(key);
  }
  await expectScore(app, 3, 2);
});

for (const key of ['ArrowUp', 'Enter']) {
  test(`a held ${key} key counts once`, async ({ app }) => {
    await app.startMatch();
    await app.findControl('plus-1').focus();
    for (let count = 0; count < 4; count += 1) await app.page.keyboard.down(key);
    await expectScore(app, 1, 0);
  });
}

test('keys do not score while a dialog is open', async ({ app }) => {
  await app.startMatch();
  await app.tapControls('board-menu', 'edit-match');
  await app.findControl('name-1').press('ArrowLeft');
  await app.tapControl('cancel');
  await expectScore(app, 0, 0);
});

test('number keys enter a darts visit', async ({ app }) => {
  await app.startMatch(['game-darts', 'scoring-501']);
  await app.page.keyboard.type('140\n');
  await expect(app.findControl('remaining-1')).toHaveText('361');
});

test("the browser's Back goes from History to Home after Save", async ({ app }) => {
  await app.startMatch([], { target: '1' });
  await app.tapControls('plus-1', 'win-save');
  await app.findCenter('history-row');
  await app.page.goBack();
  await expect(app.findControl('play-again')).toBeVisible();
});
