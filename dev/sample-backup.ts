import { formatBackup, type MatchRecord } from '@/domain/backup/format';
import type { Match } from '@/domain/match';

export function convertMatchToRecord({ names, scores, ...fields }: Match): MatchRecord {
  return {
    ...fields,
    player1Name: names[1],
    player2Name: names[2],
    score1: scores[1],
    score2: scores[2],
  };
}

/** Serializes `matches` as a backup file without going through a database. */
export function formatSampleBackup(matches: readonly Match[]): string {
  return formatBackup(
    matches.map((match) => JSON.stringify(convertMatchToRecord(match))),
    [],
  );
}
