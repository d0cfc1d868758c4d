import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';

// A scoreboard that reads 1 0, on a 100 × 100 grid.
const LEFT_PANEL = 'M48.5 16H12a10 10 0 0 0-10 10v48a10 10 0 0 0 10 10h36.5z';
const RIGHT_PANEL = 'M51.5 16H88a10 10 0 0 1 10 10v48a10 10 0 0 1-10 10H51.5z';
const DIGIT_ONE = 'M23 29h9v42h-9.5V39l-7 2v-8.5z';
const DIGIT_ZERO =
  'M61.5 41.5a13.25 13.25 0 0 1 26.5 0v17a13.25 13.25 0 0 1-26.5 0z' +
  'M70.75 41.5v17a4 4 0 0 0 8 0v-17a4 4 0 0 0-8 0z';

const COLOR_MARK = `
  <path d="${LEFT_PANEL}" fill="#FFB000"/><path d="${DIGIT_ONE}" fill="#14161C"/>
  <path d="${RIGHT_PANEL}" fill="#2450E0"/><path d="${DIGIT_ZERO}" fill="#FFFFFF"/>`;
const MONOCHROME_MARK = `<path d="${LEFT_PANEL}${DIGIT_ONE}${RIGHT_PANEL}${DIGIT_ZERO}" fill-rule="evenodd"/>`;
const BACKGROUND = '#14161C';

/** `scale` is the mark's share of the width. At 0.52 it fits Android's adaptive-icon safe zone. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, scale: 0.76, mark: COLOR_MARK, background: BACKGROUND },
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.52, mark: COLOR_MARK },
  { path: 'assets/monochrome-icon.png', size: 1024, scale: 0.52, mark: MONOCHROME_MARK },
  { path: 'assets/favicon.png', size: 96, scale: 1, mark: COLOR_MARK },
  { path: 'public/icon-192.png', size: 192, scale: 0.68, mark: COLOR_MARK, background: BACKGROUND },
  { path: 'public/icon-512.png', size: 512, scale: 0.68, mark: COLOR_MARK, background: BACKGROUND },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { path, size, scale, mark, background } of ICONS) {
    const extent = 100 / scale;
    const origin = (100 - extent) / 2;
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; background: ${background ?? 'transparent'}">
        <svg display="block" viewBox="${origin} ${origin} ${extent} ${extent}">${mark}</svg>
      </body>`);
    await page.screenshot({ path, omitBackground: background === undefined });
  }
  await browser.close();
}

void drawIcons();
