import type { SqlValue } from '@/device/device';
import { groupPlayerFields } from '@/domain/backup/format';
import type { HistoryFilter, MatchSummary } from '@/domain/history';
import type { Series } from '@/domain/match';
import { getNameKey } from '@/domain/names';

import { NEWEST_FIRST, SERIES_JSON } from './match-reads';
import type { Sql } from './sql';

/** SQLite treats a negative LIMIT as unbounded. */
const NO_LIMIT = -1;

type SummaryRow = Omit<MatchSummary, 'names' | 'scores' | 'series'> & {
  player1Name: string;
  player2Name: string;
  score1: number;
  score2: number;
  series: string | null;
};

async function selectSummaries(
  sql: Sql,
  condition: string,
  params: SqlValue[],
): Promise<MatchSummary[]> {
  const rows = await sql.getAllAsync<SummaryRow>(
    `SELECT id, gameType, player1Name, player2Name, score1, score2, target, winner,
       startedAt, endedAt, updatedAt, ${SERIES_JSON} AS series
     FROM match WHERE ${condition}`,
    params,
  );
  return rows.map(({ series, ...row }) => ({
    ...groupPlayerFields(row),
    series: series === null ? null : (JSON.parse(series) as Series),
  }));
}

export async function loadSummary(sql: Sql, id: string): Promise<MatchSummary | null> {
  const [summary] = await selectSummaries(sql, `id = ? AND status = 'saved'`, [id]);
  return summary ?? null;
}

/** Lists up to `limit` saved matches, newest first, continuing from the row `after`. */
export function listHistory(
  sql: Sql,
  { gameType, search = '', pair }: HistoryFilter,
  limit: number = NO_LIMIT,
  after?: MatchSummary,
): Promise<MatchSummary[]> {
  const conditions = [`status = 'saved'`];
  const params: SqlValue[] = [];
  const addCondition = (condition: string, ...values: SqlValue[]): void => {
    conditions.push(condition);
    params.push(...values);
  };

  const searchKey = getNameKey(search);
  if (gameType) addCondition('gameType = ?', gameType);
  if (pair) addCondition('lowKey = ? AND highKey = ?', pair.lowKey, pair.highKey);
  // instr has no wildcards, unlike LIKE.
  if (searchKey) addCondition('(instr(lowKey, ?) OR instr(highKey, ?))', searchKey, searchKey);
  if (after) {
    addCondition('(endedAt, updatedAt, id) < (?, ?, ?)', after.endedAt, after.updatedAt, after.id);
  }
  return selectSummaries(sql, `${conditions.join(' AND ')} ORDER BY ${NEWEST_FIRST} LIMIT ?`, [
    ...params,
    limit,
  ]);
}
