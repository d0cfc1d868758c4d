import { cpSync, readFileSync, writeFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { expectScore, test } from './fixtures';
import { visitEveryScreen } from './screen-tour';

test('the app is installable', async ({ app }) => {
  expect(await app.session.send('Page.getInstallabilityErrors')).toEqual({
    installabilityErrors: [],
  });
});

test('after one visit, every screen works with the server gone', async ({ app, server }) => {
  await app.waitForOfflineCache();
  await app.context.close();
  server.close();
  await app.launchApp();
  await visitEveryScreen(app, ['Sam', 'Jo'], async () => expect(app.violations).toEqual([]));
});

test('a second tab says that the app is open elsewhere, and works once the first closes', async ({
  app,
}) => {
  await app.startMatch();
  const secondTab = await app.context.newPage();
  await secondTab.goto(app.url);
  await expect(secondTab.getByText('Scorekeeper is open in another tab')).toBeVisible();
  await app.page.close();
  await expect(secondTab.getByTestId('resume-match')).toBeVisible();
});

const testWithOwnBuild = test.extend({
  buildDirectory: async ({ buildDirectory }, runTest, testInfo) => {
    cpSync(buildDirectory, testInfo.outputPath('build'), { recursive: true });
    await runTest(testInfo.outputPath('build'));
  },
});

function replaceInFile(path, pattern, replacement) {
  writeFileSync(path, readFileSync(path, 'utf8').replace(pattern, replacement));
}

testWithOwnBuild(
  'a new version applies at the next load, not mid-match',
  async ({ app, buildDirectory }) => {
    await app.waitForOfflineCache();
    await app.startMatch();
    replaceInFile(`${buildDirectory}/index.html`, '<title>Scorekeeper', '<title>New version');
    replaceInFile(`${buildDirectory}/sw.js`, /(index\.html",revision:")\w+/, '$1new');

    await app.page.evaluate(async () => {
      const activation = new Promise((resolve) =>
        navigator.serviceWorker.addEventListener('controllerchange', resolve),
      );
      await (await navigator.serviceWorker.ready).update();
      await activation;
    });
    await app.tapControl('plus-1');
    await expectScore(app, 1, 0);
    await expect(app.page).toHaveTitle('Scorekeeper');

    await app.page.reload();
    await expect(app.page).toHaveTitle('New version');
  },
);
