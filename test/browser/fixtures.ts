import { expect, test as baseTest } from '@playwright/test';

import { serveDirectory } from '../../scripts/static-server';
import { BrowserApp } from '../support/browser-app';

/** Gives each test a fresh install, and fails it on any console error or cross-origin request. */
export const test = baseTest.extend({
  buildDirectory: 'dist',

  server: async ({ buildDirectory }, runTest) => {
    const server = await serveDirectory(buildDirectory);
    await runTest(server);
    server.close();
  },

  app: async ({ server }, runTest) => {
    const app = new BrowserApp(server.url);
    await app.launchApp();
    await runTest(app);
    await app.closeAndDeleteProfile();
    expect(app.violations).toEqual([]);
  },
});

export async function expectScore(app: BrowserApp, score1: number, score2: number) {
  await expect(app.findControl('score-1')).toHaveText(String(score1));
  await expect(app.findControl('score-2')).toHaveText(String(score2));
}
