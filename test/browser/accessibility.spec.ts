import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { test } from './fixtures';
import { visitEveryScreen } from './screen-tour';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const colorScheme of ['light', 'dark']) {
  test(`no ${colorScheme} screen violates WCAG A or AA`, async ({ app }) => {
    await app.page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await app.page.evaluate(axeSource);
    await visitEveryScreen(app, ['Sam', 'Jo'], async (name) => {
      const { violations } = await app.page.evaluate(
        (runOnly) => window.axe.run({ runOnly }),
        WCAG_TAGS,
      );
      expect
        .soft(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          name,
        )
        .toEqual([]);
    });
  });
}

for (const [name, testID, readyTestID] of [
  ['menu', 'board-menu', 'cancel'],
  ['Win sheet', 'plus-1', 'win-save'],
]) {
  test(`the focus stays inside the ${name}`, async ({ app }) => {
    await app.startMatch([], { target: '1' });
    await app.tapControl(testID);
    await app.findCenter(readyTestID);
    for (let count = 0; count < 12; count += 1) {
      await app.page.keyboard.press('Tab');
      await expect(app.page.locator('[role=dialog] :focus')).toHaveCount(1);
    }
  });
}

test('the score is in a live region', async ({ app }) => {
  await app.startMatch();
  await app.tapControl('plus-2');
  await expect(app.page.getByRole('status')).toHaveText(/^Player 1 0, Player 2 1/);
});

for (const [reducedMotion, expected] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with reducedMotion ${reducedMotion}, confetti appears: ${expected}`, async ({ app }) => {
    await app.page.emulateMedia({ reducedMotion });
    await app.startMatch([], { target: '1' });
    await app.page.evaluate(() => {
      new MutationObserver(() => {
        window.hasConfetti ||= document.querySelector('[data-testid=confetti]') !== null;
      }).observe(document.body, { childList: true, subtree: true });
    });
    await app.tapControls('plus-1', 'win-save');
    expect(await app.page.evaluate(() => window.hasConfetti)).toBe(expected);
  });
}

test('the theme chosen in Settings overrides the system', async ({ app }) => {
  await app.tapControls('open-settings', 'theme-dark', 'back');
  await app.startMatch();
  await expect(app.findControl('score-2')).toHaveCSS('color', 'rgb(141, 180, 255)');
});
