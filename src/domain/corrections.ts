import { undoRound } from './games/cornhole';
import { undoVisit } from './games/darts';
import { isDeuce, revertUnneededRaise } from './games/table-tennis';
import { isScoredByVisits, type Match } from './match';
import type { ByPlayer, Player } from './player';
import { adjustScore, getLastScorer } from './tally';

export function removePoint(match: Match, player: Player): Match {
  return revertUnneededRaise(adjustScore(match, player, -1));
}

export function canUndo({ scores, visits, rounds }: Match): boolean {
  return scores[1] + scores[2] > 0 || visits.length > 0 || rounds.length > 0;
}

/** Takes back the last visit, round or standing point. After a win, the point is the winner's. */
export function undoLastEntry(match: Match): Match {
  if (isScoredByVisits(match)) return undoVisit(match);
  if (match.scoring.kind === 'rounds') return undoRound(match);
  const player = match.winner ?? getLastScorer(match);
  return player ? removePoint(match, player) : match;
}

/** A changed `target` becomes the starting target, unless it is a raise by one at deuce. */
export function editMatch(match: Match, names: ByPlayer<string>, target: number): Match {
  const isRaise = isDeuce(match) && target === match.target + 1;
  const startingTarget = isRaise || target === match.target ? match.startingTarget : target;
  return { ...match, names, target, startingTarget };
}
