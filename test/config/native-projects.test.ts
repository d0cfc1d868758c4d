import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { dependencies } from '../../package.json';

const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

/** Runs `expo prebuild`, which needs no phone SDK, on a copy, and returns the text of `paths`. */
function generateFiles(variant, paths) {
  const directory = mkdtempSync(join(tmpdir(), 'scorekeeper-prebuild-'));
  try {
    for (const file of PROJECT_FILES) cpSync(file, join(directory, file), { recursive: true });
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: directory,
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', CI: '1' },
      stdio: 'pipe',
    });
    return paths.map((path) => readFileSync(join(directory, path), 'utf8'));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Lists the permissions left after merging the app's manifest with those of its dependencies. */
function listMergedPermissions(appManifest) {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const tags = [appManifest, ...libraryManifests].join('').match(/<uses-permission[^>]+>/g);
  const getName = (tag) => tag.match(/android:name="[\w.]*\.(\w+)"/)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removed.includes(name)).sort();
}

describe('the default build', () => {
  let manifest, infoPlist, privacyManifest, appDelegate, expoPlist;

  beforeAll(() => {
    [manifest, infoPlist, privacyManifest, appDelegate, expoPlist] = generateFiles('', [
      MANIFEST_PATH,
      'ios/Scorekeeper/Info.plist',
      'ios/Scorekeeper/PrivacyInfo.xcprivacy',
      'ios/Scorekeeper/AppDelegate.swift',
      'ios/Scorekeeper/Supporting/Expo.plist',
    ]);
  });

  test('has only the VIBRATE permission on Android', () => {
    expect(listMergedPermissions(manifest)).toEqual(['VIBRATE']);
  });

  test('is excluded from Android cloud backup', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('has no iOS usage descriptions', () => {
    expect(infoPlist).not.toContain('UsageDescription');
  });

  test('declares no data collection and no tracking', () => {
    expect(privacyManifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  test('excludes the database directory from iCloud backup before React Native starts', () => {
    expect(appDelegate).toMatch(
      /"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  test('has over-the-air updates disabled', () => {
    expect(manifest).toMatch(/updates\.ENABLED" android:value="false"/);
    expect(expoPlist).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
  });
});

test('the development variant adds only INTERNET', () => {
  const [manifest] = generateFiles('development', [MANIFEST_PATH]);
  expect(listMergedPermissions(manifest)).toEqual(['INTERNET', 'VIBRATE']);
});
