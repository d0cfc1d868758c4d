import type { Result } from 'neverthrow';

import type { Match } from '@/domain/match';
import type { ByPlayer } from '@/domain/player';
import { renameInMatches } from '@/domain/rename';
import { loadSavedMatch } from '@/storage/match-reads';
import { deleteMatch, insertMatches } from '@/storage/match-writes';
import { listMatchesOfPlayer, updateMatchNames, updateNames } from '@/storage/player-names';
import { closeSeries } from '@/storage/series';

import type { StorageResult, Store } from './store';
import { writeLiveData, writeSavedData } from './writes';

/** Deletes immediately, and returns the whole match so that `reinsertMatch` can undo it. */
export function deleteSavedMatch(store: Store, id: string): StorageResult<Match | null> {
  return writeSavedData(store, async (sql) => {
    const match = await loadSavedMatch(sql, id);
    if (match) await deleteMatch(sql, id);
    return match;
  });
}

export function reinsertMatch(store: Store, match: Match): StorageResult<void> {
  return writeSavedData(store, (sql) => insertMatches(sql, [match]));
}

export function leaveSeries(store: Store, seriesId: string): StorageResult<void> {
  return writeSavedData(store, (sql) => closeSeries(sql, seriesId));
}

export function correctNames(
  store: Store,
  match: Match,
  names: ByPlayer<string>,
): StorageResult<void> {
  return writeLiveData(store, (sql) => updateMatchNames(sql, match, names));
}

/** Counts the matches that a rename would change. The inner error is the count of conflicts. */
export function previewRename(
  store: Store,
  oldName: string,
  newName: string,
): StorageResult<Result<number, number>> {
  return store.database
    .runQuery((sql) => listMatchesOfPlayer(sql, oldName))
    .map((matches) => renameInMatches(matches, oldName, newName).map(({ length }) => length));
}

export function renamePlayer(store: Store, oldName: string, newName: string): StorageResult<void> {
  return writeLiveData(store, async (sql) => {
    const renamed = renameInMatches(await listMatchesOfPlayer(sql, oldName), oldName, newName);
    if (renamed.isErr()) throw new Error(`newName is the opponent in ${renamed.error} matches`);
    await updateNames(sql, renamed.value);
  });
}
