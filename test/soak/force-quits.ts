import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as waitForDuration } from 'node:timers/promises';

import { createRandom } from '../../dev/random';
import { formatSampleBackup } from '../../dev/sample-backup';
import { createSampleMatches } from '../../dev/sample-matches';
import { serveDirectory } from '../../scripts/static-server';
import { BrowserApp } from '../support/browser-app';
import { findStoredFile, HEADER_BYTE_COUNT } from '../support/browser-storage';

const DURABILITY_DEADLINE_MS = 200;
const RESTORED_MATCH_COUNT = 1200;
const KILLS_PER_PROFILE = 20;

const INSPECTION_SQL = `SELECT
  (SELECT group_concat(integrity_check) FROM pragma_integrity_check) AS integrity,
  (SELECT count(*) FROM pragma_foreign_key_check) AS orphanCount,
  (SELECT count(*) FROM match WHERE (score1, score2) <> (
    SELECT total(delta * (player = 1)), total(delta * (player = 2))
    FROM score_event WHERE matchId = match.id)) AS inconsistentCount,
  (SELECT count(*) FROM match WHERE status = 'saved') AS savedCount,
  (SELECT coalesce(group_concat(player, ''), '') FROM score_event
    WHERE matchId = (SELECT id FROM match WHERE status = 'in_progress')) AS points`;

/** Checks a copy of the killed browser's files with the sqlite3 program, independently of the app. */
function inspectDatabase(app: BrowserApp) {
  const directory = mkdtempSync(join(tmpdir(), 'scorekeeper-soak-'));
  for (const name of ['scorekeeper.db', 'scorekeeper.db-wal']) {
    const bytes = readFileSync(findStoredFile(app.profileDirectory, name));
    writeFileSync(join(directory, name), bytes.subarray(HEADER_BYTE_COUNT));
  }
  const output = execFileSync('sqlite3', ['-json', 'scorekeeper.db', INSPECTION_SQL], {
    cwd: directory,
  });
  rmSync(directory, { recursive: true });

  const [{ savedCount, points, ...checks }] = JSON.parse(String(output));
  assert.deepEqual(checks, { integrity: 'ok', orphanCount: 0, inconsistentCount: 0 });
  return { savedCount, points };
}

async function killDuringPlay(app: BrowserApp, random, before, totals) {
  await app.tapControl('resume-match');
  const centers = { 1: await app.findCenter('plus-1'), 2: await app.findCenter('plus-2') };
  for (const player of ['1', '2']) {
    const storedScore = [...before.points].filter((point) => point === player).length;
    assert.deepEqual(await app.readTexts(`score-${player}`), [String(storedScore)]);
  }

  const killBrowser = await app.prepareKill();
  const taps = [];
  for (let count = 1 + random.getInteger(15); count > 0; count -= 1) {
    const player = random.pickItem([1, 2]);
    taps.push({ player, time: performance.now() });
    await app.tapPoint(centers[player]);
    await waitForDuration(random.getInteger(random.pickItem([10, 250])));
  }
  const killTime = performance.now();
  await killBrowser();

  const after = inspectDatabase(app);
  const storedTaps = taps.slice(0, after.points.length - before.points.length);
  assert.equal(after.points, before.points + storedTaps.map(({ player }) => player).join(''));
  const lostTapAge = Math.round(killTime - (taps[storedTaps.length]?.time ?? killTime));
  assert(lostTapAge < DURABILITY_DEADLINE_MS, `Lost a tap from ${lostTapAge} ms before the kill`);

  totals.playKills += 1;
  totals.taps += taps.length;
  totals.lostTaps += taps.length - storedTaps.length;
  totals.oldestLostTapMs = Math.max(totals.oldestLostTapMs, lostTapAge);
  return after;
}

async function killDuringRestore(app: BrowserApp, random, before, totals) {
  const matches = createSampleMatches(RESTORED_MATCH_COUNT, random.getInteger(2 ** 31), new Date());
  await app.tapControl('open-settings');
  await app.chooseBackup(formatSampleBackup(matches));
  const killBrowser = await app.prepareKill();
  await app.tapControl('confirm');
  await waitForDuration(random.getInteger(800));
  await killBrowser();

  const after = inspectDatabase(app);
  const addedCount = after.savedCount - before.savedCount;
  assert([0, RESTORED_MATCH_COUNT].includes(addedCount), `A restore added ${addedCount} matches`);
  assert.equal(after.points, before.points);
  totals[addedCount === 0 ? 'restoresRolledBack' : 'restoresCommitted'] += 1;
  return after;
}

/** Kills Chromium `killCount` times, and throws at the first lost or partly written data. */
export async function runForceQuits(seed: number, killCount: number) {
  const random = createRandom(seed);
  const server = await serveDirectory('dist');
  const totals = {
    playKills: 0,
    taps: 0,
    lostTaps: 0,
    oldestLostTapMs: 0,
    restoresRolledBack: 0,
    restoresCommitted: 0,
  };

  for (let remaining = killCount; remaining > 0; remaining -= KILLS_PER_PROFILE) {
    const app = new BrowserApp(server.url);
    await app.launchApp();
    await app.startMatch([], { target: '999' });
    await app.tapControl('back');
    let stored = { savedCount: 0, points: '' };
    for (let index = 0; index < Math.min(remaining, KILLS_PER_PROFILE); index += 1) {
      const runTrial = random.getBoolean(0.75) ? killDuringPlay : killDuringRestore;
      stored = await runTrial(app, random, stored, totals);
      await app.launchApp();
    }
    assert.deepEqual(app.violations, []);
    await app.closeAndDeleteProfile();
  }
  server.close();
  return totals;
}
