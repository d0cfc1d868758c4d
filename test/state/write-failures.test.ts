import { QueryObserver } from '@tanstack/react-query';

import { deleteAllData, restoreBackup } from '@/state/data-actions';
import {
  correctNames,
  deleteSavedMatch,
  leaveSeries,
  reinsertMatch,
  renamePlayer,
} from '@/state/history-actions';
import { endMatch, getLiveMatch, sendCommand, startMatch } from '@/state/match-actions';
import { changeSettings } from '@/state/settings-actions';
import { SETTINGS_QUERY_KEY } from '@/state/store';
import { listHistory } from '@/storage/history';
import { loadUnfinishedMatch } from '@/storage/match-reads';
import { loadSettings } from '@/storage/settings';

import { createSampleMatches } from '../../dev/sample-matches';
import {
  CORNHOLE_ROUNDS,
  createSetup,
  DARTS_501,
  NINE_DART_LEG,
  parseScript,
  TIMESTAMP,
} from '../support/matches';
import { openTestStore, playStoredMatch, runQuery, saveWin, unwrapResult } from '../support/store';

const SAMPLE_MATCHES = createSampleMatches(12, 1, new Date(TIMESTAMP));

const createCommandWrite = (word) => (store) => sendCommand(store, parseScript(word)[0]);

/** Each write runs after one saved game of a series and after `script` in a live match to 2. */
const WRITES = [
  { name: '+1', write: createCommandWrite('1') },
  { name: '−1', script: '1', write: createCommandWrite('-1') },
  { name: 'the winning point', script: '1', write: createCommandWrite('1') },
  { name: 'undo', script: '1', write: createCommandWrite('undo') },
  { name: 'undoing a win', script: '11', write: createCommandWrite('undo-win') },
  { name: 'raising the target', script: '12', write: createCommandWrite('raise') },
  { name: 'playing on', script: '121', write: createCommandWrite('raise') },
  { name: 'an edit', write: createCommandWrite('target=5') },
  { name: 'swapping sides', write: createCommandWrite('swap') },
  { name: 'changing the starter', write: createCommandWrite('switch') },
  {
    name: 'a finishing visit',
    setup: DARTS_501,
    script: 'v180 v0 v180 v0',
    write: createCommandWrite('v141/3'),
  },
  {
    name: 'undoing a visit',
    setup: DARTS_501,
    script: NINE_DART_LEG,
    write: createCommandWrite('undo'),
  },
  { name: 'a round', setup: CORNHOLE_ROUNDS, write: createCommandWrite('r21:00') },
  {
    name: 'undoing a round',
    setup: CORNHOLE_ROUNDS,
    script: 'r21:00',
    write: createCommandWrite('undo'),
  },
  { name: 'saving', script: '11', write: (store) => endMatch(store, 'SAVE') },
  { name: 'discarding', script: '1', write: (store) => endMatch(store, 'DISCARD') },
  { name: 'starting', script: 'discard', write: (store) => startMatch(store, createSetup()) },
  {
    name: 'discarding and starting',
    write: (store) => startMatch(store, createSetup(), 'DISCARD'),
  },
  {
    name: 'saving and starting',
    script: '11',
    write: (store) => startMatch(store, createSetup({ bestOf: 3 }), 'SAVE'),
  },
  { name: 'deleting', write: (store, saved) => deleteSavedMatch(store, saved.id) },
  { name: 'undoing a delete', write: (store) => reinsertMatch(store, SAMPLE_MATCHES[0]) },
  { name: 'leaving a series', write: (store, saved) => leaveSeries(store, saved.series.id) },
  {
    name: 'correcting names',
    write: (store, saved) => correctNames(store, saved, { 1: 'A', 2: 'B' }),
  },
  { name: 'renaming', write: (store) => renamePlayer(store, 'Sam', 'Samuel') },
  { name: 'a setting', write: (store) => changeSettings(store, { theme: 'dark' }) },
  {
    name: 'restoring',
    write: (store) => restoreBackup(store, { matches: SAMPLE_MATCHES, openSeriesIds: [] }),
  },
  { name: 'deleting all data', write: deleteAllData },
];

/** Subscribes to a query as a mounted screen does, and returns a getter for its data. */
function observeQuery(store, queryKey, queryFn) {
  const observer = new QueryObserver(store.queryClient, { queryKey, queryFn });
  observer.subscribe(() => undefined);
  return () => observer.getCurrentResult().data;
}

const waitForRefetches = () => new Promise(setImmediate);

describe.each(WRITES)('$name', ({ setup, script = '', write }) => {
  async function prepareWrite() {
    const store = await openTestStore();
    const saved = await saveWin(store, 'Sam', 'Jo', { bestOf: 3 });
    await playStoredMatch(store, script, { target: 2, ...setup });
    const loadHistory = () => runQuery(store, listHistory, {});
    const getShownHistory = observeQuery(store, ['history'], loadHistory);
    const getShownSettings = observeQuery(store, SETTINGS_QUERY_KEY, () =>
      runQuery(store, loadSettings),
    );
    await waitForRefetches();

    // Constant ids and times make a retried write identical to a first attempt.
    store.device.getTime = () => new Date(TIMESTAMP);
    store.device.createId = () => 'new-id';

    async function expectScreensToMatchDatabase() {
      await waitForRefetches();
      expect(getLiveMatch(store)).toEqual(await runQuery(store, loadUnfinishedMatch));
      expect(getShownHistory()).toEqual(await loadHistory());
      expect(getShownSettings()).toEqual(await runQuery(store, loadSettings));
    }
    return {
      device: store.device,
      runWrite: () => write(store, saved),
      expectScreensToMatchDatabase,
    };
  }

  async function recordSuccessfulWrite() {
    const { device, runWrite } = await prepareWrite();
    const before = device.dumpTables();
    const sources = device.recordStatements();
    await unwrapResult(runWrite());
    const after = device.dumpTables();
    expect(after).not.toEqual(before);
    return { before, after, statementCount: sources.indexOf('COMMIT') + 1 };
  }

  test('changes nothing if any one statement fails, and works on retry', async () => {
    const { before, after, statementCount } = await recordSuccessfulWrite();
    expect(statementCount).toBeGreaterThanOrEqual(3);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      const { device, runWrite, expectScreensToMatchDatabase } = await prepareWrite();
      device.injectFailure((_source, index) => index === failingIndex);
      expect((await runWrite()).isErr()).toBe(true);
      expect(device.dumpTables()).toEqual(before);
      await expectScreensToMatchDatabase();

      await unwrapResult(runWrite());
      expect(device.dumpTables()).toEqual(after);
    }
  });

  test('is shown if the commit succeeds but reports failure', async () => {
    const { after } = await recordSuccessfulWrite();
    const { device, runWrite, expectScreensToMatchDatabase } = await prepareWrite();
    device.injectFailure((source) => source === 'COMMIT', { afterExecuting: true });
    await runWrite();
    expect(device.dumpTables()).toEqual(after);
    await expectScreensToMatchDatabase();
  });
});
