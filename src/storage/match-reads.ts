import type { SqlValue } from '@/device/device';
import { groupPlayerFields, type MatchRecord } from '@/domain/backup/format';
import type { FinishedMatch, Match } from '@/domain/match';

import type { Sql } from './sql';

/** History's order. `id` makes it total, which keyset pagination requires. */
export const NEWEST_FIRST = 'endedAt DESC, updatedAt DESC, id DESC';

/** Serializes the Series of the current `match` row. NULL if it has none. */
export const SERIES_JSON = `(
  SELECT json_object('id', id, 'bestOf', bestOf, 'gameNumber', gameNumber)
  FROM series WHERE id = seriesId
)`;

function formatJsonBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}

/**
 * Serializes the current `match` row with its child rows as a MatchRecord, which is also the
 * backup format. Without json(), newer SQLite versions quote a subquery's result as a string.
 */
const MATCH_RECORD_JSON = `json_object(
  'id', id, 'gameType', gameType, 'player1Name', player1Name, 'player2Name', player2Name,
  'target', target, 'score1', score1, 'score2', score2, 'status', status, 'winner', winner,
  'sidesSwapped', ${formatJsonBoolean('sidesSwapped')},
  'startedAt', startedAt, 'endedAt', endedAt, 'updatedAt', updatedAt,
  'startingTarget', startingTarget, 'starter', starter, 'scoring', json(scoring),
  'series', json(${SERIES_JSON}),
  'events', json((
    SELECT json_group_array(json_object('player', player, 'delta', delta, 'at', at) ORDER BY id)
    FROM score_event WHERE matchId = match.id
  )),
  'visits', json((
    SELECT json_group_array(json_object(
      'player', player, 'scored', scored, 'darts', darts, 'bust', ${formatJsonBoolean('bust')}
    ) ORDER BY position)
    FROM visit WHERE matchId = match.id
  )),
  'rounds', json((
    SELECT json_group_array(json_object(
      'bags', json_object(
        '1', json_object('in', in1, 'on', on1), '2', json_object('in', in2, 'on', on2)
      ),
      'dropped', ${formatJsonBoolean('dropped')}
    ) ORDER BY position)
    FROM round WHERE matchId = match.id
  ))
)`;

/** Returns the serialized MatchRecord of each match that satisfies the SQL `condition`. */
export async function selectRecordsJson(
  sql: Sql,
  condition: string,
  params: SqlValue[] = [],
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ json: string }>(
    `SELECT ${MATCH_RECORD_JSON} AS json FROM match WHERE ${condition}`,
    params,
  );
  return rows.map((row) => row.json);
}

export async function selectMatches(
  sql: Sql,
  condition: string,
  params: SqlValue[] = [],
): Promise<Match[]> {
  const records = await selectRecordsJson(sql, condition, params);
  return records.map((json) => groupPlayerFields(JSON.parse(json) as MatchRecord));
}

export async function loadUnfinishedMatch(sql: Sql): Promise<Match | null> {
  const [match] = await selectMatches(sql, `status IN ('in_progress', 'won')`);
  return match ?? null;
}

export async function loadSavedMatch(sql: Sql, id: string): Promise<FinishedMatch | null> {
  const [match] = await selectMatches(sql, `id = ? AND status = 'saved'`, [id]);
  return (match as FinishedMatch | undefined) ?? null;
}

export async function loadLatestSavedMatch(sql: Sql): Promise<Match | null> {
  const [match] = await selectMatches(sql, `status = 'saved' ORDER BY ${NEWEST_FIRST} LIMIT 1`);
  return match ?? null;
}
