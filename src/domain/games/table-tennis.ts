import type { Match } from '../match';
import { alternatePlayer, getOpponent, type ByPlayer, type Player } from '../player';
import { isLastPossibleGame } from '../series';
import { getLastScorer } from '../tally';
import { MAX_TARGET } from '../target';

function getLowScore({ scores }: Match): number {
  return Math.min(scores[1], scores[2]);
}

export function getServer(match: Match): Player {
  const { scores, starter, startingTarget } = match;
  const servesPerTurn = startingTarget === 21 ? 5 : 2;
  const pointCount = scores[1] + scores[2];
  const pointsBeforeDeuce = Math.min(pointCount, 2 * (startingTarget - 1));
  const pointsSinceDeuce = pointCount - pointsBeforeDeuce;
  return alternatePlayer(starter, Math.floor(pointsBeforeDeuce / servesPerTurn) + pointsSinceDeuce);
}

function canRaiseTarget(match: Match): boolean {
  return (
    match.gameType === 'table_tennis' &&
    match.target < MAX_TARGET &&
    getLowScore(match) === match.target - 1
  );
}

/** True when both players are one point short of a target that can be raised. */
export function isDeuce(match: Match): boolean {
  return match.status === 'in_progress' && canRaiseTarget(match);
}

/** True when the match was won by a single point. */
export function canPlayOn(match: Match): boolean {
  return match.status === 'won' && canRaiseTarget(match);
}

/** Reverts a raise whose tie was taken back: a tie at n supports a target of at most n + 2. */
export function revertUnneededRaise(match: Match): Match {
  const supportedTarget = Math.max(match.startingTarget, getLowScore(match) + 2);
  return { ...match, target: Math.min(match.target, supportedTarget) };
}

/** True directly after the point that first takes a player halfway in the last possible game. */
export function shouldChangeEnds(match: Match, gamesWon: ByPlayer<number>): boolean {
  const { gameType, series, scores } = match;
  if (gameType !== 'table_tennis' || !series || !isLastPossibleGame(series, gamesWon)) return false;
  const halfway = Math.floor(match.startingTarget / 2);
  const scorer = getLastScorer(match);
  return (
    scorer !== undefined && scores[scorer] === halfway && scores[getOpponent(scorer)] < halfway
  );
}
