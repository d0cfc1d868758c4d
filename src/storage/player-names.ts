import type { Match } from '@/domain/match';
import { getFallbackName, getNameKey } from '@/domain/names';
import { PLAYERS, type ByPlayer } from '@/domain/player';
import type { MatchNames } from '@/domain/rename';
import { getPairing } from '@/domain/rivalry';

import { NEWEST_FIRST } from './match-reads';
import { updateRows, type Row, type Sql } from './sql';

const RECENT_MATCH_COUNT = 100;

export function getNameColumns(names: ByPlayer<string>): Row {
  return { player1Name: names[1], player2Name: names[2], ...getPairing(names) };
}

async function selectNames(
  sql: Sql,
  condition: string,
  param: string | number,
): Promise<MatchNames[]> {
  const rows = await sql.getAllAsync<ByPlayer<string> & { id: string }>(
    `SELECT id, player1Name AS "1", player2Name AS "2" FROM match WHERE ${condition}`,
    [param],
  );
  return rows.map(({ id, ...names }) => ({ id, names }));
}

/** Lists distinct names from recent saved matches, newest first, without the fallback names. */
export async function listRecentNames(sql: Sql): Promise<string[]> {
  const matches = await selectNames(
    sql,
    `status = 'saved' ORDER BY ${NEWEST_FIRST} LIMIT ?`,
    RECENT_MATCH_COUNT,
  );
  const namesByKey = new Map<string, string>();
  for (const name of matches.flatMap(({ names }) => [names[1], names[2]])) {
    const key = getNameKey(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  for (const player of PLAYERS) namesByKey.delete(getNameKey(getFallbackName(player)));
  return [...namesByKey.values()];
}

/** Lists every match of the player called `name`, including an unfinished one. */
export function listMatchesOfPlayer(sql: Sql, name: string): Promise<MatchNames[]> {
  return selectNames(sql, '? IN (lowKey, highKey)', getNameKey(name));
}

export function updateNames(sql: Sql, matches: readonly MatchNames[]): Promise<void> {
  const rows = matches.map(({ id, names }) => ({ id, ...getNameColumns(names) }));
  return updateRows(sql, 'match', rows);
}

/** Sets the names of `match`, and of every other game of its series. */
export async function updateMatchNames(
  sql: Sql,
  match: Match,
  names: ByPlayer<string>,
): Promise<void> {
  const games = match.series ? await selectNames(sql, 'seriesId = ?', match.series.id) : [match];
  await updateNames(
    sql,
    games.map(({ id }) => ({ id, names })),
  );
}
