import { formatBackup, type Backup } from '@/domain/backup/format';
import type { Match } from '@/domain/match';

import { NEWEST_FIRST, selectRecordsJson } from './match-reads';
import { insertMatches } from './match-writes';
import { listOpenSeries } from './series';
import type { Sql } from './sql';

const INSERT_BATCH_SIZE = 500;

export type Progress = Readonly<{ doneCount: number; totalCount: number }>;

export async function exportBackup(sql: Sql): Promise<string> {
  const records = await selectRecordsJson(sql, `status = 'saved' ORDER BY ${NEWEST_FIRST}`);
  const openSeriesIds = (await listOpenSeries(sql)).map(({ series }) => series.id);
  return formatBackup(records, openSeriesIds);
}

/** Returns those of `matches` whose id is not in the database. */
export async function filterNewMatches(sql: Sql, matches: readonly Match[]): Promise<Match[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    'SELECT id FROM match WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(matches.map((match) => match.id))],
  );
  const existingIds = new Set(rows.map((row) => row.id));
  return matches.filter((match) => !existingIds.has(match.id));
}

/** Inserts the matches of `backup` that are new, and returns their count. */
export async function importBackup(
  sql: Sql,
  backup: Backup,
  onProgress?: (progress: Progress) => void,
): Promise<number> {
  const matches = await filterNewMatches(sql, backup.matches);
  for (let start = 0; start < matches.length; start += INSERT_BATCH_SIZE) {
    onProgress?.({ doneCount: start, totalCount: matches.length });
    await insertMatches(sql, matches.slice(start, start + INSERT_BATCH_SIZE), backup.openSeriesIds);
  }
  return matches.length;
}

export function deleteAllRows(sql: Sql): Promise<void> {
  return sql.execAsync('DELETE FROM match; DELETE FROM series; DELETE FROM settings;');
}

/** Removes deleted content from the database file and its WAL. Must run outside a transaction. */
export function compactDatabase(sql: Sql): Promise<void> {
  return sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
