import {
  isScoredByVisits,
  type DartCount,
  type Match,
  type Visit,
  type VisitMatch,
} from '../match';
import { alternatePlayer, getOpponent, type ByPlayer, type Player } from '../player';
import { adjustScore } from '../tally';
import { getFinishDartCounts, isPossibleTotal } from './dartboard';

/** What the scorer enters. `darts` is required when `total` finishes the leg. */
export type VisitEntry = 'bust' | Readonly<{ total: number; darts?: DartCount }>;

export type DartsTurn = Readonly<{ player: Player; remaining: number; doubleOut: boolean }>;

/** A visit with the thrower's remaining score after it. */
export type LegVisit = Visit & Readonly<{ remaining: number }>;

export type Leg = Readonly<{
  visits: readonly LegVisit[];
  remaining: ByPlayer<number>;
  winner: Player | null;
}>;

function createLeg({ scoring }: VisitMatch): Leg {
  return { visits: [], remaining: { 1: scoring.startScore, 2: scoring.startScore }, winner: null };
}

function extendLeg(leg: Leg, visit: Visit): Leg {
  const remaining = leg.remaining[visit.player] - visit.scored;
  return {
    visits: [...leg.visits, { ...visit, remaining }],
    remaining: { ...leg.remaining, [visit.player]: remaining },
    winner: remaining === 0 ? visit.player : null,
  };
}

/** Splits the visits into legs. Every returned leg has at least one visit. */
export function getLegs(match: VisitMatch): Leg[] {
  const legs: Leg[] = [];
  let leg = createLeg(match);
  for (const visit of match.visits) {
    leg = extendLeg(leg, visit);
    if (leg.winner) {
      legs.push(leg);
      leg = createLeg(match);
    }
  }
  return leg.visits.length > 0 ? [...legs, leg] : legs;
}

/** Returns the leg being played, or the deciding leg of a finished match. */
export function getCurrentLeg(match: VisitMatch): Leg {
  const lastLeg = getLegs(match).at(-1);
  const isBetweenLegs = !lastLeg || (lastLeg.winner !== null && match.status === 'in_progress');
  return isBetweenLegs ? createLeg(match) : lastLeg;
}

export function getLegStarter({ starter, scores }: Match): Player {
  return alternatePlayer(starter, scores[1] + scores[2]);
}

export function getDartsTurn(match: VisitMatch): DartsTurn {
  const leg = getCurrentLeg(match);
  const lastVisit = leg.visits.at(-1);
  const player = lastVisit ? getOpponent(lastVisit.player) : getLegStarter(match);
  return { player, remaining: leg.remaining[player], doubleOut: match.scoring.doubleOut };
}

export function classifyTotal(
  { remaining, doubleOut }: DartsTurn,
  total: number,
): 'impossible' | 'bust' | 'finish' | 'score' {
  if (!isPossibleTotal(total)) return 'impossible';
  if (total === remaining) {
    return getFinishDartCounts(remaining, doubleOut).length > 0 ? 'finish' : 'bust';
  }
  const lowestFinish = doubleOut ? 2 : 1;
  return remaining - total < lowestFinish ? 'bust' : 'score';
}

/** Returns the visit that `entry` amounts to, or null if three darts cannot produce it. */
export function createVisit(turn: DartsTurn, entry: VisitEntry): Visit | null {
  const { player, remaining, doubleOut } = turn;
  const bust: Visit = { player, scored: 0, darts: 3, bust: true };
  if (entry === 'bust') return bust;
  switch (classifyTotal(turn, entry.total)) {
    case 'impossible':
      return null;
    case 'bust':
      return bust;
    case 'score':
      return { player, scored: entry.total, darts: 3, bust: false };
    case 'finish':
      return entry.darts && getFinishDartCounts(remaining, doubleOut).includes(entry.darts)
        ? { player, scored: entry.total, darts: entry.darts, bust: false }
        : null;
  }
}

export function isLegalEntry(match: Match, entry: VisitEntry): boolean {
  return isScoredByVisits(match) && createVisit(getDartsTurn(match), entry) !== null;
}

export function addVisit(match: Match, entry: VisitEntry): Match {
  if (!isScoredByVisits(match)) return match;
  const turn = getDartsTurn(match);
  const visit = createVisit(turn, entry);
  if (!visit) return match;
  const result = { ...match, visits: [...match.visits, visit] };
  return visit.scored === turn.remaining ? adjustScore(result, visit.player, 1) : result;
}

export function undoVisit(match: VisitMatch): Match {
  const legs = getLegs(match);
  const leg = legs.at(-1);
  if (!leg?.visits[0]) return match;
  const result = {
    ...match,
    visits: match.visits.slice(0, -1),
    // Discards a change of starter made for a later leg, so that this leg keeps its order.
    starter: alternatePlayer(leg.visits[0].player, legs.length - 1),
  };
  return leg.winner ? adjustScore(result, leg.winner, -1) : result;
}
