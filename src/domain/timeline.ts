import { getScoresAfterRounds } from './games/cornhole';
import { getLegs } from './games/darts';
import { isScoredByVisits, type Match } from './match';
import { getLeader, getOpponent, PLAYERS, type ByPlayer, type Player } from './player';
import { addWin } from './series';
import { getStandingPoints } from './tally';

/** Both players' running totals after each step: a point, round, leg or match. */
export type Timeline = readonly ByPlayer<number>[];

/** Consecutive gains by one player with none by the opponent. */
export type Run = Readonly<{ player: Player; length: number }>;

export function accumulateWins(winners: readonly Player[]): Timeline {
  let totals: ByPlayer<number> = { 1: 0, 2: 0 };
  return winners.map((winner) => {
    totals = addWin(totals, winner);
    return totals;
  });
}

export function getMatchTimeline(match: Match): Timeline {
  if (isScoredByVisits(match)) {
    return accumulateWins(getLegs(match).flatMap((leg) => leg.winner ?? []));
  }
  if (match.scoring.kind === 'rounds') return getScoresAfterRounds(match);
  return accumulateWins(getStandingPoints(match.events));
}

/** Counts how often the lead passed from one player to the other. A tie changes nothing. */
export function countLeadChanges(timeline: Timeline): number {
  const leaders = timeline.flatMap((totals) => getLeader(totals) ?? []);
  return leaders.filter((leader, index) => index > 0 && leader !== leaders[index - 1]).length;
}

export function getLargestLead(timeline: Timeline, player: Player): number {
  const opponent = getOpponent(player);
  return timeline.reduce((lead, totals) => Math.max(lead, totals[player] - totals[opponent]), 0);
}

/** Returns the latest run and the longest one (the earliest, if several are equal). */
export function findRuns(timeline: Timeline): { current: Run; longest: Run } {
  let previous: ByPlayer<number> = { 1: 0, 2: 0 };
  let current: Run = { player: 1, length: 0 };
  let longest = current;
  for (const totals of timeline) {
    for (const player of PLAYERS) {
      const gain = totals[player] - previous[player];
      if (gain <= 0) continue;
      current = { player, length: gain + (player === current.player ? current.length : 0) };
      if (current.length > longest.length) longest = current;
    }
    previous = totals;
  }
  return { current, longest };
}
