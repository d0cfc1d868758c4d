import type { Match, ScoreEvent } from './match';
import { PLAYERS, type Player } from './player';

/** Changes a score by `change`, appending one event per point, timestamped `match.updatedAt`. */
export function adjustScore(match: Match, player: Player, change: number): Match {
  const event: ScoreEvent = { player, delta: change > 0 ? 1 : -1, at: match.updatedAt };
  return {
    ...match,
    scores: { ...match.scores, [player]: match.scores[player] + change },
    events: [...match.events, ...Array<ScoreEvent>(Math.abs(change)).fill(event)],
  };
}

/** The only win rule: a score at or above the target. */
export function findWinner({ scores, target }: Pick<Match, 'scores' | 'target'>): Player | null {
  return PLAYERS.find((player) => scores[player] >= target) ?? null;
}

/** Lists who scored each point that still counts. A −1 cancels that player's latest point. */
export function getStandingPoints(events: readonly ScoreEvent[]): Player[] {
  const points: Player[] = [];
  for (const { player, delta } of events) {
    if (delta === 1) points.push(player);
    else points.splice(points.lastIndexOf(player), 1);
  }
  return points;
}

export function getLastScorer(match: Match): Player | undefined {
  return getStandingPoints(match.events).at(-1);
}
