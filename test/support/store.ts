import type { MatchSetup } from '@/domain/setup';
import { endMatch, getLiveMatch, sendCommand, startMatch } from '@/state/match-actions';
import { openStore, type Store } from '@/state/store';

import { FakeDevice } from './fake-device';
import { createSetup, parseScript } from './matches';

export async function unwrapResult(resultPromise) {
  const result = await resultPromise;
  if (result.isErr()) throw new Error(`Expected Ok, received ${JSON.stringify(result.error)}`);
  return result.value;
}

export function openTestStore(device = new FakeDevice()): Promise<Store & { device: FakeDevice }> {
  return unwrapResult(openStore(device, () => undefined));
}

/** Calls a storage function with the store's connection and `args`. */
export function runQuery(store: Store, query, ...args) {
  return unwrapResult(store.database.runQuery((sql) => query(sql, ...args)));
}

async function sendScript(store: Store, script: string) {
  for (const command of parseScript(script)) {
    const isEndCommand = command.type === 'SAVE' || command.type === 'DISCARD';
    await unwrapResult(isEndCommand ? endMatch(store, command.type) : sendCommand(store, command));
  }
}

/** Starts a match, sends `script`, and returns the match as it was at the start. */
export async function playStoredMatch(
  store: Store,
  script: string,
  setup: Partial<MatchSetup> = {},
) {
  await unwrapResult(startMatch(store, createSetup(setup)));
  const match = getLiveMatch(store);
  await sendScript(store, script);
  return match;
}

/** Saves a one-point match that `winnerName` wins as player 1. */
export function saveWin(store: Store, winnerName = 'Sam', loserName = 'Jo', setup = {}) {
  return playStoredMatch(store, '1 save', {
    target: 1,
    names: { 1: winnerName, 2: loserName },
    ...setup,
  });
}
