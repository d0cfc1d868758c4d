import assert from 'node:assert/strict';
import { setTimeout as waitForDuration } from 'node:timers/promises';

import type { Driver } from './driver';

const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 50;
const COMMIT_TIMEOUT_MS = 1000;

/** Waits until the controls with `testID` show exactly the `expected` texts, in order. */
async function expectTexts(driver: Driver, testID: string, ...expected: (string | RegExp)[]) {
  const isMatch = (text, index) =>
    typeof expected[index] === 'string' ? text === expected[index] : expected[index].test(text);
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    const texts = await driver.readTexts(testID);
    if (texts.length === expected.length && texts.every(isMatch)) return;
    assert(Date.now() < deadline, `${testID}: expected [${expected}], received [${texts}]`);
    await waitForDuration(POLL_INTERVAL_MS);
  }
}

const expectAbsent = (driver: Driver, testID: string) => expectTexts(driver, testID);

async function tapControls(driver: Driver, ...testIDs: string[]) {
  for (const testID of testIDs) await driver.tapControl(testID);
}

async function startMatch(driver: Driver, gameType: string, fields = {}) {
  await tapControls(driver, 'new-match', `game-${gameType}`);
  for (const [testID, text] of Object.entries(fields)) await driver.typeText(testID, text);
  await driver.tapControl('start');
}

/** Adds player 2's points first, so that player 1's last point can win. */
function addPoints(driver: Driver, count1: number, count2: number) {
  return tapControls(driver, ...Array(count2).fill('plus-2'), ...Array(count1).fill('plus-1'));
}

async function expectScore(driver: Driver, score1: string, score2: string) {
  await expectTexts(driver, 'score-1', score1);
  await expectTexts(driver, 'score-2', score2);
}

/** Saves a 2–1 win, and ends on History. */
async function saveMatch(driver: Driver, gameType: string, name1: string, name2: string) {
  await startMatch(driver, gameType, { 'name-1': name1, 'name-2': name2, target: '2' });
  await addPoints(driver, 2, 1);
  await driver.tapControl('win-save');
}

export const ACCEPTANCE_CHECKS: Record<string, (driver: Driver) => Promise<void>> = {
  '1. Default targets': async (driver) => {
    await driver.tapControl('new-match');
    for (const [game, target] of Object.entries({
      table_tennis: '11',
      darts: '3',
      cornhole: '21',
    })) {
      await driver.tapControl(`game-${game}`);
      await expectTexts(driver, 'target', target);
    }
  },

  '2. Name validation': async (driver) => {
    await driver.tapControl('new-match');
    await driver.typeText('name-1', 'Sam');
    await driver.typeText('name-2', 'sam');
    await driver.tapDisabledControl('start');
    await expectTexts(driver, 'name-error', /different names/);
    await driver.tapControl('back');
    await expectTexts(driver, 'new-match', 'New match');
    await expectAbsent(driver, 'resume-match');
  },

  '3. Adding a point': async (driver) => {
    await startMatch(driver, 'table_tennis');
    await driver.tapControl('plus-1');
    await expectScore(driver, '1', '0');
  },

  '4. Floor at zero': async (driver) => {
    await startMatch(driver, 'table_tennis');
    await driver.tapControl('minus-2');
    await expectScore(driver, '0', '0');
    await driver.tapControl('plus-2');
    await expectScore(driver, '0', '1');
  },

  '5. Winner call': async (driver) => {
    await startMatch(driver, 'cornhole');
    await addPoints(driver, 21, 15);
    await expectTexts(driver, 'win-title', 'Player 1 wins');
    await driver.tapDisabledControl('plus-1');
    await expectTexts(driver, 'win-score', '21 – 15');
  },

  '6. Undo the winning point': async (driver) => {
    await startMatch(driver, 'cornhole');
    await addPoints(driver, 21, 15);
    await driver.tapControl('win-undo');
    await expectScore(driver, '20', '15');
    await driver.tapControl('plus-2');
    await expectScore(driver, '20', '16');
  },

  '7. Save and order': async (driver) => {
    await saveMatch(driver, 'table_tennis', 'Sam', 'Jo');
    await expectTexts(driver, 'history-row', /Sam/);
    await driver.tapControl('back');
    await saveMatch(driver, 'darts', 'Mei', 'Ola');
    await expectTexts(
      driver,
      'history-row',
      /^Mei 2 – 1 Ola Darts.*Mei won/,
      /^Sam 2 – 1 Jo Table tennis.*Sam won/,
    );
  },

  '8. Resume after restart': async (driver) => {
    await startMatch(driver, 'table_tennis');
    await addPoints(driver, 7, 4);
    await waitForDuration(COMMIT_TIMEOUT_MS);
    await driver.relaunchApp();
    await driver.tapControl('resume-match');
    await expectScore(driver, '7', '4');
  },

  '9. Offline use': async (driver) => {
    await driver.goOffline();
    await startMatch(driver, 'darts');
    await addPoints(driver, 3, 2);
    await driver.tapControl('win-save');
    await expectTexts(driver, 'history-row', /^Player 1 3 – 2 Player 2 Darts/);
  },

  '10. Delete with undo': async (driver) => {
    await saveMatch(driver, 'darts', 'Sam', 'Jo');
    await driver.swipeLeft('history-row');
    await driver.tapControl('row-delete');
    await expectAbsent(driver, 'history-row');
    await driver.tapControl('toast-undo');
    await expectTexts(driver, 'history-row', /^Sam 2 – 1 Jo/);

    await driver.swipeLeft('history-row');
    await driver.tapControl('row-delete');
    await expectTexts(driver, 'toast-undo', 'Undo');
    await expectAbsent(driver, 'toast-undo');
    await expectTexts(driver, 'notice-title', 'No saved matches yet');
  },

  '11. Rules from the board': async (driver) => {
    await startMatch(driver, 'darts');
    await addPoints(driver, 2, 1);
    await driver.tapControl('board-rules');
    await expectTexts(driver, 'rules-darts', /Double out/);
    await driver.tapControl('back');
    await expectScore(driver, '2', '1');
  },

  '12. Rematch': async (driver) => {
    await saveMatch(driver, 'cornhole', 'Sam', 'Jo');
    await tapControls(driver, 'history-row', 'rematch');
    await expectTexts(driver, 'scoring-rounds', 'Rounds');
    await expectTexts(driver, 'name-1', 'Sam');
    await expectTexts(driver, 'name-2', 'Jo');
    await expectTexts(driver, 'target', '2');
  },
};
