import type { SqlValue } from '@/device/device';
import type { GameId } from '@/domain/games/catalog';
import type { BagTotals } from '@/domain/games/cornhole-statistics';
import type { DartTotals } from '@/domain/games/darts-statistics';
import { mapPlayers, type ByPlayer, type Player } from '@/domain/player';
import {
  getPairing,
  type RivalryRecord,
  type RivalrySummary,
  type RivalryTotals,
} from '@/domain/rivalry';

import { loadSummary } from './history';
import { NEWEST_FIRST, selectMatches } from './match-reads';
import { HAS_SERIES_MAJORITY } from './series';
import { selectRow, type Sql } from './sql';

/**
 * The pair's saved matches, for the parameters of `getPairParams`. `isMirrored` is true where the
 * players took the opposite sides to `names`, and `pairWinner` is the winner's index in `names`.
 */
const WITH_PAIR_MATCHES = `WITH pair_match AS (
  SELECT id, endedAt, updatedAt, gameType, seriesId, abs(score1 - score2) AS margin,
    lowPlayer <> ?3 AS isMirrored, iif(lowPlayer = ?3, winner, 3 - winner) AS pairWinner
  FROM match INDEXED BY match_by_pair WHERE status = 'saved' AND lowKey = ?1 AND highKey = ?2
)`;

const WIN_COUNTS = `
  count(*) FILTER (WHERE pairWinner = 1) AS "1", count(*) FILTER (WHERE pairWinner = 2) AS "2"`;

function getPairParams(names: ByPlayer<string>): SqlValue[] {
  const { lowKey, highKey, lowPlayer } = getPairing(names);
  return [lowKey, highKey, lowPlayer];
}

type RivalryRow = ByPlayer<string> &
  Pick<RivalrySummary, 'latestMatchId' | 'lastPlayedAt'> & {
    lowPlayer: Player;
    lowWins: number;
    highWins: number;
  };

/** Lists up to `limit` pairs, most recently played first, continuing from the row `after`. */
export async function listRivalries(
  sql: Sql,
  limit: number,
  after?: RivalrySummary,
): Promise<RivalrySummary[]> {
  // With a single max() aggregate, SQLite takes the bare column `id` from the row of that maximum.
  const rows = await sql.getAllAsync<RivalryRow>(
    `SELECT pair.*, lowPlayer, player1Name AS "1", player2Name AS "2" FROM (
       SELECT id AS latestMatchId, max(endedAt) AS lastPlayedAt,
         sum(winner = lowPlayer) AS lowWins, sum(winner <> lowPlayer) AS highWins
       FROM match WHERE status = 'saved' GROUP BY lowKey, highKey
       HAVING ?1 IS NULL OR (lastPlayedAt, latestMatchId) < (?1, ?2)
       ORDER BY lastPlayedAt DESC, latestMatchId DESC LIMIT ?3
     ) AS pair JOIN match ON match.id = latestMatchId
     ORDER BY lastPlayedAt DESC, latestMatchId DESC`,
    [after?.lastPlayedAt ?? null, after?.latestMatchId ?? null, limit],
  );
  return rows.map((row) => ({
    latestMatchId: row.latestMatchId,
    lastPlayedAt: row.lastPlayedAt,
    names: mapPlayers((player) => row[player]),
    wins: mapPlayers((player) => (player === row.lowPlayer ? row.lowWins : row.highWins)),
  }));
}

export function countPairWins(sql: Sql, names: ByPlayer<string>): Promise<ByPlayer<number>> {
  const source = `${WITH_PAIR_MATCHES} SELECT ${WIN_COUNTS} FROM pair_match`;
  return selectRow(sql, source, getPairParams(names));
}

export async function loadRivalryRecord(sql: Sql, names: ByPlayer<string>): Promise<RivalryRecord> {
  const params = getPairParams(names);
  // One character per match: streaks and the chart need the sequence, but not the rows.
  const { winners, biggestWinId } = await selectRow<{
    winners: string | null;
    biggestWinId: string | null;
  }>(
    sql,
    `SELECT
       (${WITH_PAIR_MATCHES} SELECT group_concat(pairWinner, '')
        FROM (SELECT pairWinner FROM pair_match ORDER BY endedAt, updatedAt, id)) AS winners,
       (${WITH_PAIR_MATCHES} SELECT id FROM pair_match
        ORDER BY margin DESC, ${NEWEST_FIRST} LIMIT 1) AS biggestWinId`,
    params,
  );
  const games = await sql.getAllAsync<ByPlayer<number> & { gameType: GameId }>(
    `${WITH_PAIR_MATCHES} SELECT gameType, ${WIN_COUNTS} FROM pair_match GROUP BY gameType`,
    params,
  );
  const seriesWins = await selectRow<ByPlayer<number>>(
    sql,
    `${WITH_PAIR_MATCHES} SELECT ${WIN_COUNTS} FROM (
       SELECT pairWinner FROM pair_match WHERE seriesId IS NOT NULL GROUP BY seriesId, pairWinner
       HAVING ${HAS_SERIES_MAJORITY}
     )`,
    params,
  );
  const [latestMatch = null] = await selectMatches(
    sql,
    `id = (${WITH_PAIR_MATCHES} SELECT id FROM pair_match ORDER BY ${NEWEST_FIRST} LIMIT 1)`,
    params,
  );
  return {
    latestMatch,
    winners: Array.from(winners ?? '', (digit): Player => (digit === '1' ? 1 : 2)),
    winsByGame: Object.fromEntries(games.map(({ gameType, ...wins }) => [gameType, wins])),
    seriesWins,
    biggestWin: biggestWinId === null ? null : await loadSummary(sql, biggestWinId),
  };
}

export async function loadRivalryTotals(sql: Sql, names: ByPlayer<string>): Promise<RivalryTotals> {
  const params = getPairParams(names);
  const darts = await selectRow<Record<`${keyof DartTotals}${Player}`, number>>(
    sql,
    `${WITH_PAIR_MATCHES} SELECT
       total(scored * isPlayer1) AS scored1, total(darts * isPlayer1) AS darts1,
       total(scored * NOT isPlayer1) AS scored2, total(darts * NOT isPlayer1) AS darts2
     FROM (
       SELECT scored, darts, (player = 1) <> isMirrored AS isPlayer1
       FROM pair_match JOIN visit ON matchId = id WHERE gameType = 'darts'
     )`,
    params,
  );
  const bags = await selectRow<Record<`${'in' | 'on'}${Player}` | 'roundCount', number>>(
    sql,
    `${WITH_PAIR_MATCHES} SELECT count(*) AS roundCount,
       total(iif(isMirrored, in2, in1)) AS in1, total(iif(isMirrored, on2, on1)) AS on1,
       total(iif(isMirrored, in1, in2)) AS in2, total(iif(isMirrored, on1, on2)) AS on2
     FROM pair_match JOIN round ON matchId = id WHERE gameType = 'cornhole'`,
    params,
  );
  return {
    darts: mapPlayers((player) => ({
      scored: darts[`scored${player}`],
      darts: darts[`darts${player}`],
    })),
    bags: mapPlayers<BagTotals>((player) => ({
      in: bags[`in${player}`],
      on: bags[`on${player}`],
      roundCount: bags.roundCount,
    })),
  };
}
