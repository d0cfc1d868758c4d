import { err, ok, type Result } from 'neverthrow';

import type { Match } from './match';
import { isSameName } from './names';
import { mapPlayers } from './player';

export type MatchNames = Pick<Match, 'id' | 'names'>;

/**
 * Replaces `oldName` with `newName` in each of `matches`. The error is the number of matches in
 * which the player would face themselves.
 */
export function renameInMatches(
  matches: readonly MatchNames[],
  oldName: string,
  newName: string,
): Result<MatchNames[], number> {
  const renamed = matches.map(({ id, names }) => ({
    id,
    names: mapPlayers((player) => (isSameName(names[player], oldName) ? newName : names[player])),
  }));
  const conflictCount = renamed.filter(({ names }) => isSameName(names[1], names[2])).length;
  return conflictCount > 0 ? err(conflictCount) : ok(renamed);
}
