import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  chromium,
  expect,
  type BrowserContext,
  type CDPSession,
  type Page,
} from '@playwright/test';

import { getLaunchOptions } from '../../scripts/chromium';
import type { Driver } from '../acceptance/driver';

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
};

/** The web build in a Chromium of its own, with a profile on disk that survives a force-quit. */
export class BrowserApp implements Driver {
  /** Console errors, uncaught exceptions and requests to another origin. */
  violations: string[] = [];
  profileDirectory = mkdtempSync(join(tmpdir(), 'scorekeeper-profile-'));
  context: BrowserContext;
  page: Page;
  session: CDPSession;

  constructor(
    readonly url: string,
    private readonly contextOptions = {},
  ) {}

  async launchBrowser() {
    this.context = await chromium.launchPersistentContext(this.profileDirectory, {
      ...getLaunchOptions(),
      ...PHONE_OPTIONS,
      ...this.contextOptions,
    });
    this.context.on('console', (message) => {
      if (message.type() === 'error') this.violations.push(`Console error: ${message.text()}`);
    });
    this.context.on('weberror', (event) => this.violations.push(String(event.error())));
    this.context.on('request', (request) => {
      if (new URL(request.url()).origin !== this.url)
        this.violations.push(`Request to ${request.url()}`);
    });
    [this.page] = this.context.pages();
    this.session = await this.context.newCDPSession(this.page);
  }

  async launchApp() {
    await this.launchBrowser();
    await this.page.goto(this.url);
    await this.findControl('new-match').waitFor();
  }

  /** Returns a function that sends SIGKILL to every process of this browser. */
  async prepareKill() {
    const browserSession = await this.context.browser().newBrowserCDPSession();
    const { processInfo } = await browserSession.send('SystemInfo.getProcessInfo');
    return async () => {
      const closed = this.context.waitForEvent('close');
      for (const { id } of processInfo) {
        try {
          process.kill(id, 'SIGKILL');
        } catch (error) {
          if (error.code !== 'ESRCH') throw error;
        }
      }
      await closed;
    };
  }

  async relaunchApp() {
    const killBrowser = await this.prepareKill();
    await killBrowser();
    await this.launchApp();
  }

  async closeAndDeleteProfile() {
    await this.context.close();
    rmSync(this.profileDirectory, { recursive: true, maxRetries: 5 });
  }

  findControls(testID: string) {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  findControl(testID: string) {
    return this.findControls(testID).first();
  }

  /** Waits until the control is enabled, and returns its centre. */
  async findCenter(testID: string) {
    await expect(this.findControl(testID)).toBeEnabled({ timeout: 30_000 });
    const { x, y, width, height } = await this.findControl(testID).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  sendTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', ...points) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async tapPoint(point) {
    await Promise.all([this.sendTouch('touchStart', point), this.sendTouch('touchEnd')]);
  }

  tapControl(testID: string) {
    return this.findControl(testID).tap();
  }

  async tapControls(...testIDs: string[]) {
    for (const testID of testIDs) await this.tapControl(testID);
  }

  async tapDisabledControl(testID: string) {
    await expect(this.findControl(testID)).toBeDisabled();
    await this.findControl(testID).tap({ force: true });
  }

  typeText(testID: string, text: string) {
    return this.findControl(testID).fill(text);
  }

  readTexts(testID: string) {
    return this.findControls(testID).evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.value || element.ariaLabel || element.textContent),
    );
  }

  async swipeLeft(testID: string) {
    const { x, y } = await this.findCenter(testID);
    await this.sendTouch('touchStart', { x, y });
    for (const distance of [20, 60, 100, 140])
      await this.sendTouch('touchMove', { x: x - distance, y });
    await this.sendTouch('touchEnd');
  }

  async waitForOfflineCache() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  async goOffline() {
    await this.waitForOfflineCache();
    await this.context.setOffline(true);
  }

  /** From Home, starts a match after tapping `options` and filling `fields` on Setup. */
  async startMatch(options: string[] = [], fields: Record<string, string> = {}) {
    await this.tapControls('new-match', ...options);
    for (const [testID, text] of Object.entries(fields)) await this.typeText(testID, text);
    await this.tapControl('start');
    await this.findCenter('board-menu');
  }

  /** On Settings, offers `text` to Restore as a file. */
  async chooseBackup(text: string) {
    const path = join(this.profileDirectory, 'backup.json');
    writeFileSync(path, text);
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapControl('backup-restore');
    await (await chooser).setFiles(path);
  }

  /** From Home, restores `text` and returns to Home. */
  async restoreBackup(text: string) {
    await this.tapControl('open-settings');
    await this.chooseBackup(text);
    await this.tapControls('confirm', 'back');
  }

  async downloadText(testID: string) {
    const download = this.page.waitForEvent('download');
    await this.tapControl(testID);
    return readFileSync(await (await download).path(), 'utf8');
  }
}
