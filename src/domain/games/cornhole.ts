import type { Bags, Match, Round } from '../match';
import { getLeader, mapPlayers, PLAYERS, type ByPlayer, type Player } from '../player';
import { adjustScore, getLastScorer } from '../tally';

export const BAGS_PER_ROUND = 4;

export function getBagPoints(bags: Bags): number {
  return 3 * bags.in + bags.on;
}

export function isLegalRound(bags: ByPlayer<Bags>): boolean {
  return PLAYERS.every((player) => bags[player].in + bags[player].on <= BAGS_PER_ROUND);
}

type Cancellation = Readonly<{ points: ByPlayer<number>; scorer: Player | null; net: number }>;

/** Applies cancellation scoring. `scorer` is null for a wash. */
export function cancelPoints(bags: ByPlayer<Bags>): Cancellation {
  const points = mapPlayers((player) => getBagPoints(bags[player]));
  return { points, scorer: getLeader(points), net: Math.abs(points[1] - points[2]) };
}

export function getDropScore({ scoring }: Match): number | null {
  return scoring.kind === 'rounds' ? scoring.dropScore : null;
}

/** Returns `bags` as the next round of `match`, with the house rule evaluated. */
export function createRound(match: Match, bags: ByPlayer<Bags>): Round {
  const { scorer, net } = cancelPoints(bags);
  const passesTarget = scorer !== null && match.scores[scorer] + net > match.target;
  return { bags, dropped: passesTarget && getDropScore(match) !== null };
}

export function getScoresAfterRounds(match: Match): ByPlayer<number>[] {
  let scores: ByPlayer<number> = { 1: 0, 2: 0 };
  return match.rounds.map((round) => {
    const { scorer, net } = cancelPoints(round.bags);
    const dropScore = round.dropped ? getDropScore(match) : null;
    if (scorer) scores = { ...scores, [scorer]: dropScore ?? scores[scorer] + net };
    return scores;
  });
}

/** Replaces the rounds and appends the events that bring the tally to their result. */
function replaceRounds(match: Match, rounds: readonly Round[]): Match {
  let result: Match = { ...match, rounds };
  const scores = getScoresAfterRounds(result).at(-1) ?? { 1: 0, 2: 0 };
  for (const player of PLAYERS) {
    result = adjustScore(result, player, scores[player] - match.scores[player]);
  }
  return result;
}

export function addRound(match: Match, bags: ByPlayer<Bags>): Match {
  return replaceRounds(match, [...match.rounds, createRound(match, bags)]);
}

export function undoRound(match: Match): Match {
  return replaceRounds(match, match.rounds.slice(0, -1));
}

export function getFirstThrower(match: Match): Player {
  const lastScorer =
    match.scoring.kind === 'rounds'
      ? match.rounds.flatMap((round) => cancelPoints(round.bags).scorer ?? []).at(-1)
      : getLastScorer(match);
  return lastScorer ?? match.starter;
}
