import type { Match } from '../match';

export const BACKUP_FORMAT = 'scorekeeper-backup';
export const BACKUP_VERSION = 1;

/** Below the longest string that Hermes can hold, 256 Mi code units. */
export const MAX_BACKUP_BYTES = 250_000_000;

type PlayerFields = Readonly<{
  player1Name: string;
  player2Name: string;
  score1: number;
  score2: number;
}>;

/** A match as it is serialized: per-player values are flat fields. */
export type MatchRecord = Omit<Match, 'names' | 'scores'> & PlayerFields;

export type Backup = Readonly<{ matches: readonly Match[]; openSeriesIds: readonly string[] }>;

/** Replaces the flat per-player fields of `record` with `names` and `scores`. */
export function groupPlayerFields<T extends PlayerFields>(
  record: T,
): Omit<T, keyof PlayerFields> & Pick<Match, 'names' | 'scores'> {
  const { player1Name, player2Name, score1, score2, ...fields } = record;
  return { ...fields, names: { 1: player1Name, 2: player2Name }, scores: { 1: score1, 2: score2 } };
}

/** Wraps already serialized `MatchRecord`s in the file's envelope, one match per line. */
export function formatBackup(recordsJson: readonly string[], openSeriesIds: string[]): string {
  return [
    `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},`,
    `"openSeriesIds":${JSON.stringify(openSeriesIds)},"matches":[`,
    recordsJson.join(',\n'),
    ']}\n',
  ].join('\n');
}
