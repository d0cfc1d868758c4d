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
import { enqueueWrite, refetchAfter, writeLiveData } from './writes';

export type EndCommand = 'SAVE' | 'DISCARD';
export type BoardCommand = Exclude<MatchCommand, { type: EndCommand }>;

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
  const result = enqueueWrite(store, {
    optimisticMatch: next,
    task: async (sql) => {
      await updateMatch(sql, shown, next);
      return next;
    },
  });
  // An edit also renames the saved games of the series.
  return command.type === 'EDIT' ? refetchAfter(store, result) : result;
}

async function applyEndCommand(sql: Sql, endCommand: EndCommand, at: string): Promise<void> {
  const match = await loadUnfinishedMatch(sql);
  const next = match && applyCommand(match, { type: endCommand }, at);
  if (!next) return;
  await (endCommand === 'SAVE' ? updateMatch(sql, match, next) : deleteMatch(sql, match.id));
}

export function endMatch(store: Store, endCommand: EndCommand): StorageResult<void> {
  return writeLiveData(store, (sql) => applyEndCommand(sql, endCommand, getTimestamp(store)));
}

/** Starts a match. An unfinished one needs an `endCommand`, which is part of the same transaction. */
export function startMatch(
  store: Store,
  setup: MatchSetup,
  endCommand?: EndCommand,
): StorageResult<void> {
  const { gameType, scoring, bestOf } = setup;
  const match = createMatch(setup, getTimestamp(store), store.device.createId);
  return writeLiveData(store, async (sql) => {
    if (endCommand) await applyEndCommand(sql, endCommand, match.startedAt);
    await insertMatches(sql, [match], match.series ? [match.series.id] : []);
    const { optionsByGame } = await loadSettings(sql);
    await updateSettings(sql, {
      lastGameType: gameType,
      optionsByGame: { ...optionsByGame, [gameType]: { scoring, bestOf } },
    });
  });
}
