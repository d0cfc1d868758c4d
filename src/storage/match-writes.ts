import type { Match } from '@/domain/match';

import { getNameColumns, updateMatchNames } from './player-names';
import { closeDecidedSeries, insertSeries } from './series';
import { insertRows, updateRows, type Row, type Sql } from './sql';

function createMatchRow(match: Match): Row & { id: string } {
  return {
    id: match.id,
    gameType: match.gameType,
    ...getNameColumns(match.names),
    target: match.target,
    startingTarget: match.startingTarget,
    score1: match.scores[1],
    score2: match.scores[2],
    status: match.status,
    winner: match.winner,
    startedAt: match.startedAt,
    endedAt: match.endedAt,
    updatedAt: match.updatedAt,
    sidesSwapped: Number(match.sidesSwapped),
    starter: match.starter,
    scoring: JSON.stringify(match.scoring),
    seriesId: match.series?.id ?? null,
    gameNumber: match.series?.gameNumber ?? null,
  };
}

function createEventRows({ id, events }: Match, startIndex = 0): Row[] {
  return events
    .slice(startIndex)
    .map(({ player, delta, at }) => ({ matchId: id, player, delta, at }));
}

function createVisitRows({ id, visits }: Match, startIndex = 0): Row[] {
  return visits.slice(startIndex).map(({ player, scored, darts, bust }, offset) => ({
    matchId: id,
    position: startIndex + offset,
    player,
    scored,
    darts,
    bust: Number(bust),
  }));
}

function createRoundRows({ id, rounds }: Match, startIndex = 0): Row[] {
  return rounds.slice(startIndex).map(({ bags, dropped }, offset) => ({
    matchId: id,
    position: startIndex + offset,
    in1: bags[1].in,
    on1: bags[1].on,
    in2: bags[2].in,
    on2: bags[2].on,
    dropped: Number(dropped),
  }));
}

/** A series that is new to the database is inserted as open if it is in `openSeriesIds`. */
export async function insertMatches(
  sql: Sql,
  matches: readonly Match[],
  openSeriesIds: readonly string[] = [],
): Promise<void> {
  await insertSeries(
    sql,
    matches.flatMap((match) => match.series ?? []),
    openSeriesIds,
  );
  await insertRows(sql, 'match', matches.map(createMatchRow));
  await insertRows(
    sql,
    'score_event',
    matches.flatMap((match) => createEventRows(match)),
  );
  await insertRows(
    sql,
    'visit',
    matches.flatMap((match) => createVisitRows(match)),
  );
  await insertRows(
    sql,
    'round',
    matches.flatMap((match) => createRoundRows(match)),
  );
  if (matches.some((match) => match.status === 'saved')) await closeDecidedSeries(sql);
}

/** Writes the difference that one command made between `stored` and `next`. */
export async function updateMatch(sql: Sql, stored: Match, next: Match): Promise<void> {
  await updateRows(sql, 'match', [createMatchRow(next)]);
  await insertRows(sql, 'score_event', createEventRows(next, stored.events.length));
  await insertRows(sql, 'visit', createVisitRows(next, stored.visits.length));
  await insertRows(sql, 'round', createRoundRows(next, stored.rounds.length));
  if (next.visits.length < stored.visits.length) {
    await deleteEntry(sql, 'visit', next.id, next.visits.length);
  }
  if (next.rounds.length < stored.rounds.length) {
    await deleteEntry(sql, 'round', next.id, next.rounds.length);
  }
  if (next.names !== stored.names) await updateMatchNames(sql, next, next.names);
  if (next.status === 'saved') await closeDecidedSeries(sql);
}

async function deleteEntry(
  sql: Sql,
  table: 'visit' | 'round',
  matchId: string,
  position: number,
): Promise<void> {
  await sql.runAsync(`DELETE FROM ${table} WHERE matchId = ? AND position = ?`, [
    matchId,
    position,
  ]);
}

export async function deleteMatch(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM match WHERE id = ?', [id]);
}
