import { getDropScore, getScoresAfterRounds, isLegalRound } from '../games/cornhole';
import { createVisit, getLegs, type Leg } from '../games/darts';
import { isScoredByVisits, type Match } from '../match';
import { PLAYERS, type ByPlayer } from '../player';
import { getMatchTimeline } from '../timeline';

function hasScores(match: Match, scores: ByPlayer<number> | undefined): boolean {
  return PLAYERS.every((player) => match.scores[player] === scores?.[player]);
}

function findOptionError(match: Match): string | null {
  const { gameType, scoring, scores, target, startingTarget } = match;
  const fitsGame =
    gameType === 'darts'
      ? scoring.kind !== 'rounds' && match.series === null
      : scoring.kind === 'taps' || (gameType === 'cornhole' && scoring.kind === 'rounds');
  if (!fitsGame) return "Its options don't belong to its game.";
  if ((getDropScore(match) ?? 0) >= target) return "Its drop score isn't below the target.";

  const wasRaisedAtDeuce =
    gameType === 'table_tennis' &&
    startingTarget < target &&
    Math.min(scores[1], scores[2]) >= target - 2;
  return startingTarget === target || wasRaisedAtDeuce
    ? null
    : "Its target doesn't follow from its starting target.";
}

function findResultError({ scores, scoring, target, winner }: Match): string | null {
  for (const player of PLAYERS) {
    const score = scores[player];
    if (player !== winner) {
      if (score >= target) return `The loser's score, ${score}, isn't below the target.`;
    } else if (score < target || (score > target && scoring.kind !== 'rounds')) {
      return `The winner's score, ${score}, isn't the target, ${target}.`;
    }
  }
  return null;
}

function findEventError(match: Match): string | null {
  const sums = { 1: 0, 2: 0 };
  for (const { player, delta } of match.events) {
    sums[player] += delta;
    if (sums[player] < 0) return 'Its events take a score below 0.';
  }
  return hasScores(match, sums)
    ? null
    : `Its events add up to ${sums[1]} – ${sums[2]}, which isn't its score.`;
}

function isLegalLeg(leg: Leg, doubleOut: boolean): boolean {
  return leg.visits.every(({ player, scored, darts, bust, remaining }, index) => {
    const expected = createVisit(
      { player, remaining: remaining + scored, doubleOut },
      bust ? 'bust' : { total: scored, darts },
    );
    const isInTurn = leg.visits[index - 1]?.player !== player;
    return (
      isInTurn && expected?.scored === scored && expected.darts === darts && expected.bust === bust
    );
  });
}

function findVisitError(match: Match): string | null {
  if (!isScoredByVisits(match)) {
    return match.visits.length > 0 ? "It has visits but isn't scored by visits." : null;
  }
  if (!getLegs(match).every((leg) => leg.winner && isLegalLeg(leg, match.scoring.doubleOut))) {
    return "It has a leg that can't have been thrown.";
  }
  return hasScores(match, getMatchTimeline(match).at(-1))
    ? null
    : "Its visits don't add up to its score.";
}

function findRoundError(match: Match): string | null {
  if (match.scoring.kind !== 'rounds') {
    return match.rounds.length > 0 ? "It has rounds but isn't scored by rounds." : null;
  }
  if (!match.rounds.every((round) => isLegalRound(round.bags))) {
    return 'It has a round with more than four bags for one side.';
  }
  return hasScores(match, getScoresAfterRounds(match).at(-1))
    ? null
    : "Its rounds don't add up to its score.";
}

/** Returns the user-facing reason why the fields of a saved `match` disagree, or null. */
export function findConsistencyError(match: Match): string | null {
  return (
    findResultError(match) ??
    findOptionError(match) ??
    findEventError(match) ??
    findVisitError(match) ??
    findRoundError(match)
  );
}
