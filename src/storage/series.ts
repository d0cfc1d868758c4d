import type { Match, Series } from '@/domain/match';
import type { ByPlayer } from '@/domain/player';

import { NEWEST_FIRST, selectMatches } from './match-reads';
import { insertRows, selectRow, type Sql } from './sql';

export type OpenSeries = Readonly<{ series: Series; lastGame: Match; gamesWon: ByPlayer<number> }>;

/** SQL for findSeriesWinner, over a group of one player's wins in the series `seriesId`. */
export const HAS_SERIES_MAJORITY = 'count(*) * 2 > (SELECT bestOf FROM series WHERE id = seriesId)';

/** Leaves an existing series unchanged, so that a finished or left one never reopens. */
export function insertSeries(
  sql: Sql,
  seriesList: readonly Series[],
  openIds: readonly string[],
): Promise<void> {
  const rows = seriesList.map(({ id, bestOf }) => ({
    id,
    bestOf,
    isOpen: Number(openIds.includes(id)),
  }));
  return insertRows(sql, 'series', rows, 'IGNORE');
}

export async function closeSeries(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('UPDATE series SET isOpen = 0 WHERE id = ?', [id]);
}

export function closeDecidedSeries(sql: Sql): Promise<void> {
  return sql.execAsync(`
    UPDATE series SET isOpen = 0 WHERE isOpen = 1 AND EXISTS (
      SELECT 1 FROM match WHERE seriesId = series.id AND status = 'saved'
      GROUP BY winner HAVING ${HAS_SERIES_MAJORITY}
    )`);
}

export function countGamesWon(sql: Sql, seriesId: string): Promise<ByPlayer<number>> {
  return selectRow(
    sql,
    `SELECT count(*) FILTER (WHERE winner = 1) AS "1", count(*) FILTER (WHERE winner = 2) AS "2"
     FROM match WHERE seriesId = ? AND status = 'saved'`,
    [seriesId],
  );
}

/** Lists the open series that have a saved game, most recently played first. */
export async function listOpenSeries(sql: Sql): Promise<OpenSeries[]> {
  const lastGames = await selectMatches(
    sql,
    `id IN (
       SELECT (
         SELECT id FROM match WHERE seriesId = series.id AND status = 'saved'
         ORDER BY ${NEWEST_FIRST} LIMIT 1
       ) FROM series WHERE isOpen = 1
     ) ORDER BY ${NEWEST_FIRST}`,
  );
  const openSeries: OpenSeries[] = [];
  for (const lastGame of lastGames) {
    const { series } = lastGame;
    if (series)
      openSeries.push({ series, lastGame, gamesWon: await countGamesWon(sql, series.id) });
  }
  return openSeries;
}
