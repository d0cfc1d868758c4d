import assert from 'node:assert/strict';

import { getCurrentLeg } from '@/domain/games/darts';
import { getActivePlayer } from '@/domain/turn';
import { planRestore, saveBackup } from '@/state/data-actions';
import { deleteSavedMatch, reinsertMatch } from '@/state/history-actions';
import { endMatch, getLiveMatch, sendCommand, startMatch } from '@/state/match-actions';
import { listHistory } from '@/storage/history';

import { createPickedFile } from './fake-device';
import { applyToModel, createModel, getModelWinner } from './match-model';
import { createSetup } from './matches';
import { openTestStore, runQuery, unwrapResult } from './store';
import { createRandom } from '../../dev/random';

const FAILURE_PROBABILITY = 0.08;
const MAX_SAVED_COUNT = 8;

const SETUPS = [
  { target: 3 },
  { target: 4, bestOf: 3 },
  { gameType: 'darts', target: 2 },
  { gameType: 'darts', target: 2, scoring: { kind: 'visits', startScore: 301, doubleOut: true } },
  { gameType: 'darts', target: 1, scoring: { kind: 'visits', startScore: 501, doubleOut: false } },
  { gameType: 'cornhole', target: 5 },
  { gameType: 'cornhole', target: 21, scoring: { kind: 'rounds', dropScore: null } },
  { gameType: 'cornhole', target: 9, scoring: { kind: 'rounds', dropScore: 6 } },
];

function pickCommand(random, model) {
  const player = random.pickItem([1, 2]);
  if (random.getBoolean(0.25)) {
    return random.pickItem([
      { type: 'UNDO' },
      { type: 'UNDO_WIN' },
      { type: 'RAISE_TARGET' },
      { type: 'SWAP_SIDES' },
      {
        type: 'EDIT',
        names: { 1: random.pickItem(['Sam', 'Émile']), 2: 'Jo' },
        target: Math.min(25, model.target + random.pickItem([-2, -1, 0, 1, 2])),
      },
    ]);
  }
  if (model.scoring.kind === 'visits') {
    const total = random.pickItem([model.remaining[model.thrower], random.getInteger(183)]);
    return { type: 'ADD_VISIT', entry: random.getBoolean(0.05) ? 'bust' : { total, darts: 3 } };
  }
  if (model.scoring.kind === 'rounds') {
    const pickBags = () => ({ in: random.getInteger(5), on: random.getInteger(3) });
    return { type: 'ADD_ROUND', bags: { 1: pickBags(), 2: pickBags() } };
  }
  return { type: random.getBoolean(0.2) ? 'UNSCORE' : 'SCORE', player };
}

// Each step returns the changes to the expected state if all of its writes succeed.

async function startNewMatch({ store, random }) {
  const setup = createSetup({ ...random.pickItem(SETUPS), starter: random.pickItem([1, 2]) });
  await startMatch(store, setup, 'DISCARD');
  return { live: createModel(setup) };
}

async function sendBurst({ store, random, live }) {
  const writes = [];
  let model = live;
  for (let count = random.pickItem([1, 1, 1, 3]); count > 0; count -= 1) {
    const command = pickCommand(random, model);
    model = applyToModel(model, command);
    writes.push(sendCommand(store, command));
  }
  await Promise.all(writes);
  return { live: model };
}

async function saveMatch({ store, live, saved }) {
  const { id } = getLiveMatch(store);
  await endMatch(store, 'SAVE');
  const summary = { id, names: live.names, scores: live.scores, winner: getModelWinner(live) };
  return { live: null, saved: [summary, ...saved] };
}

async function deleteMatch({ store, random, saved }) {
  const { id } = random.pickItem(saved);
  const deletion = await deleteSavedMatch(store, id);
  store.device.resetInterceptor();
  if (deletion.isOk() && random.getBoolean()) {
    await reinsertMatch(store, deletion.value);
    return {};
  }
  return { saved: saved.filter((match) => match.id !== id) };
}

async function restartApp({ store }) {
  store.device.resetInterceptor();
  return { store: await openTestStore(store.device) };
}

async function checkBackup({ store, saved }) {
  store.device.resetInterceptor();
  await unwrapResult(saveBackup(store));
  const file = createPickedFile(store.device.savedFiles.pop().text);
  const plan = await unwrapResult(planRestore(store, file));
  assert.equal(plan.existingCount, saved.length);
  return {};
}

function pickStep({ random, live, saved }) {
  if (random.getBoolean(0.05)) return restartApp;
  if (random.getBoolean(0.005)) return checkBackup;
  if (saved.length > MAX_SAVED_COUNT) return deleteMatch;
  if (!live || random.getBoolean(0.005)) return startNewMatch;
  return getModelWinner(live) && random.getBoolean(0.2) ? saveMatch : sendBurst;
}

function assertBoardMatches(match, model) {
  assert.equal(match === null, model === null);
  if (!model) return;
  const winner = getModelWinner(model);
  assert.deepEqual(
    [match.names, match.scores, match.target, match.winner],
    [model.names, model.scores, model.target, winner],
  );
  if (winner || model.scoring.kind === 'taps') return;
  assert.equal(getActivePlayer(match), model.thrower);
  if (model.scoring.kind === 'visits')
    assert.deepEqual(getCurrentLeg(match).remaining, model.remaining);
}

async function assertHistoryMatches({ store, saved }) {
  const history = await runQuery(store, listHistory, {});
  assert.deepEqual(
    history.map(({ id, names, scores, winner }) => ({ id, names, scores, winner })),
    saved,
  );
}

/** Plays `stepCount` random steps, and throws at the first difference from the model. */
export async function runSimulation(seed: number, stepCount: number) {
  const random = createRandom(seed);
  let state = { random, store: await openTestStore(), live: null, saved: [] };
  const { device } = state.store;
  const stepCounts = {};

  for (let index = 0; index < stepCount; index += 1) {
    const runStep = pickStep(state);
    const failureCountBefore = device.injectedFailureCount;
    if (random.getBoolean(FAILURE_PROBABILITY)) {
      // Always within the step's first transaction, so that the whole step is rolled back.
      const failingIndex = random.getInteger(6);
      device.injectFailure(
        (source, statementIndex) => statementIndex === failingIndex || source === 'COMMIT',
      );
    }
    try {
      const changes = await runStep(state);
      device.resetInterceptor();
      if (device.injectedFailureCount === failureCountBefore) state = { ...state, ...changes };
      assertBoardMatches(getLiveMatch(state.store), state.live);
      if (runStep !== sendBurst) await assertHistoryMatches(state);
    } catch (cause) {
      throw new Error(`Seed ${seed}, step ${index} (${runStep.name}): ${cause.message}`, { cause });
    }
    stepCounts[runStep.name] = (stepCounts[runStep.name] ?? 0) + 1;
  }
  return { ...stepCounts, injectedFailures: device.injectedFailureCount };
}
