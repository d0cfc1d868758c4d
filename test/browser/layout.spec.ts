import { expect } from '@playwright/test';

import { expectScore, test } from './fixtures';
import { visitEveryScreen } from './screen-tour';

const WIDE_NAMES = ['W'.repeat(20), '🏓'.repeat(20)];

/** Runs in the page. Lists cut-off text, and controls that are small, off screen or overlapping. */
function findLayoutFaults() {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const findVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[inert], [role=status]'),
    );
  const findScroller = (element) =>
    !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : findScroller(element.parentElement);
  const faults = [];
  const addFault = (fault, element) =>
    faults.push(`${fault}: ${element.dataset.testid ?? element.textContent}`);

  const texts = findVisible('[dir=auto]:not(input)');
  const controls = findVisible('button, input, [role=radio], [role=tab], [role=switch]');
  for (const text of texts) {
    const isClamped =
      getComputedStyle(text).overflowY !== 'visible' && text.scrollHeight > text.clientHeight + 4;
    if (text.scrollWidth > text.clientWidth + 1 || isClamped) addFault('truncated', text);
  }
  for (const element of [...texts, ...controls]) {
    const box = element.getBoundingClientRect();
    const isBelowScreen = !findScroller(element) && box.bottom > innerHeight + 1;
    if (box.left < -1 || box.right > innerWidth + 1 || isBelowScreen)
      addFault('off screen', element);
  }
  for (const control of controls) {
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < 43.5) addFault('smaller than 44', control);
    const hasOverlap = controls.some((other) => {
      const { left, right, top, bottom } = other.getBoundingClientRect();
      const intersects =
        left < box.right - 1 &&
        right > box.left + 1 &&
        top < box.bottom - 1 &&
        bottom > box.top + 1;
      return other !== control && findScroller(other) === findScroller(control) && intersects;
    });
    if (hasOverlap) addFault('overlapping', control);
  }
  return faults;
}

function expectCleanLayout(app, name?: string) {
  return expect
    .configure({ soft: true })
    .poll(() => app.page.evaluate(findLayoutFaults), { message: name, timeout: 3000 })
    .toEqual([]);
}

function measureInkHeight(app, testID) {
  return app.findControl(testID).evaluate(async (element) => {
    await document.fonts.ready;
    const context = document.createElement('canvas').getContext('2d');
    context.font = getComputedStyle(element).font;
    const metrics = context.measureText(element.textContent);
    return metrics.actualBoundingBoxAscent + metrics.actualBoundingBoxDescent;
  });
}

async function pressKeyRepeatedly(app, key, count) {
  await app.page.evaluate(
    ([key, count]) => {
      for (let index = 0; index < count; index += 1)
        document.dispatchEvent(new KeyboardEvent('keydown', { key }));
    },
    [key, count],
  );
}

for (const [width, height] of [
  [320, 568],
  [568, 320],
  [844, 390],
  [820, 1180],
  [1440, 900],
]) {
  test(`every screen fits ${width}×${height} with the widest names`, async ({ app }) => {
    await app.page.setViewportSize({ width, height });
    await visitEveryScreen(app, WIDE_NAMES, (name) => expectCleanLayout(app, name));
  });
}

for (const [width, height, expected] of [
  [390, 844, 250],
  [844, 390, 240],
]) {
  test(`11 has at least ${expected} px of ink after rotating to ${width}×${height}`, async ({
    app,
  }) => {
    await app.startMatch(['game-cornhole']);
    await pressKeyRepeatedly(app, 'ArrowUp', 11);
    await app.page.setViewportSize({ width, height });
    await expectScore(app, 11, 0);
    await expectCleanLayout(app);
    await expect.poll(() => measureInkHeight(app, 'score-1')).toBeGreaterThanOrEqual(expected);
  });
}

test('a remaining darts score has at least 85 px of ink', async ({ app }) => {
  await app.startMatch(['game-darts', 'scoring-501']);
  expect(await measureInkHeight(app, 'remaining-1')).toBeGreaterThanOrEqual(85);
});

test('digits keep their size from 9 to 10', async ({ app }) => {
  await app.startMatch();
  await pressKeyRepeatedly(app, 'ArrowUp', 9);
  const fontSize = await app.findControl('score-1').evaluate((element) => element.style.fontSize);
  await app.tapControl('plus-1');
  await expectScore(app, 10, 0);
  await expect(app.findControl('score-1')).toHaveCSS('font-size', fontSize);
});

test('888–888 fits the smallest phone on one line', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.startMatch([], { target: '999' });
  await pressKeyRepeatedly(app, 'ArrowUp', 888);
  await pressKeyRepeatedly(app, 'ArrowDown', 888);
  await expectScore(app, 888, 888);
  const lineCount = await app.findControl('score-1').evaluate((element) => {
    const range = new Range();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  });
  expect(lineCount).toBe(1);
});

test('the board stays clear of a notch and a home bar', async ({ app }) => {
  await app.session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 47, bottom: 34 },
  });
  await app.page.reload();
  await app.startMatch();
  const plusButton = await app.findControl('plus-2').boundingBox();
  expect((await app.findControl('back').boundingBox()).y).toBeGreaterThanOrEqual(47);
  expect(plusButton.y + plusButton.height).toBeLessThanOrEqual(844 - 34);
});

test('a Setup field fits above the keyboard in landscape', async ({ app }) => {
  await app.tapControl('new-match');
  await app.page.setViewportSize({ width: 844, height: 150 });
  await expect(async () => {
    await app.findControl('name-2').scrollIntoViewIfNeeded();
    await expect(app.findControl('name-2')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 10_000 });
});
