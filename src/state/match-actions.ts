import { okAsync } from 'neverthrow';

import type { Match } from '@/domain/match';
import { applyCommand, type MatchCommand } from '@/domain/match-machine';
import { createMatch, type MatchSetup } from '@/domain/setup';
import { loadUnfinishedMatch } from '@/storage/match-reads';
import { deleteMatch, insertMatches, updateMatch } from '@/storage/match-writes';
import { loadSettings, updateSettings } from '@/storage/settings';
import type { Sql } from '@/storage/sql';

import { selectAcceptsCommands, selectShownMatch } from './live-match';
import { getSettings, getTimestamp, type StorageResult, type Store } from './store';
import { enqueueWrite, writeLiveData } from './writes';

export type Ending = 'SAVE' | 'DISCARD';
export type BoardCommand = Exclude<MatchCommand, { type: Ending }>;

const SCORING_COMMAND_TYPES: readonly BoardCommand['type'][] = [
  'SCORE',
  'UNSCORE',
  'ADD_VISIT',
  'ADD_ROUND',
  'UNDO',
  'UNDO_WIN',
];

export function getLiveMatch({ liveMatch }: Store): Match | null {
  return selectShownMatch(liveMatch.getSnapshot());
}

/** Shows the result of `command` at once and queues its write. A refused command is a no-op. */
export function sendCommand(store: Store, command: BoardCommand): StorageResult<void> {
  const shown = selectAcceptsCommands(store.liveMatch.getSnapshot()) ? getLiveMatch(store) : null;
  const next = shown && applyCommand(shown, command, getTimestamp(store));
  if (!next) return okAsync();

  if (SCORING_COMMAND_TYPES.includes(command.type) && getSettings(store).hapticsEnabled) {
    store.device.triggerHaptic();
  }
  return enqueueWrite(store, {
    optimisticMatch: next,
    task: async (sql) => {
      await updateMatch(sql, shown, next);
      return next;
    },
  });
}

async function applyEnding(sql: Sql, ending: Ending, at: string): Promise<void> {
  const match = await loadUnfinishedMatch(sql);
  const next = match && applyCommand(match, { type: ending }, at);
  if (!next) return;
  await (ending === 'SAVE' ? updateMatch(sql, match, next) : deleteMatch(sql, match.id));
}

export function endMatch(store: Store, ending: Ending): StorageResult<void> {
  return writeLiveData(store, (sql) => applyEnding(sql, ending, getTimestamp(store)));
}

/** Starts a match. An unfinished one needs an `ending`, which is part of the same transaction. */
export function startMatch(store: Store, setup: MatchSetup, ending?: Ending): StorageResult<void> {
  const { gameType, scoring, bestOf } = setup;
  const match = createMatch(setup, getTimestamp(store), store.device.createId);
  return writeLiveData(store, async (sql) => {
    if (ending) await applyEnding(sql, ending, match.startedAt);
    await insertMatches(sql, [match], match.series ? [match.series.id] : []);
    const { optionsByGame } = await loadSettings(sql);
    await updateSettings(sql, {
      lastGameType: gameType,
      optionsByGame: { ...optionsByGame, [gameType]: { scoring, bestOf } },
    });
  });
}
