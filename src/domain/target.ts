import { err, ok, type Result } from 'neverthrow';

import { getDropScore, getScoresAfterRounds } from './games/cornhole';
import type { Match } from './match';

export const MAX_TARGET = 999;

function parseInteger(text: string, min: number, max: number): Result<number, string> {
  // NFKC maps the full-width digits of East Asian keyboards to ASCII.
  const value = Number(text.normalize('NFKC'));
  return /^[\d０-９]+$/.test(text.trim()) && value >= min && value <= max
    ? ok(value)
    : err(`must be a whole number from ${min} to ${max}.`);
}

export function parseTarget(text: string): Result<number, string> {
  return parseInteger(text, 1, MAX_TARGET).mapErr((reason) => `The target ${reason}`);
}

export function parseDropScore(text: string, target: number): Result<number, string> {
  return parseInteger(text, 0, target - 1).mapErr(
    (reason) => `The score to drop back to ${reason}`,
  );
}

/** Validates `target` as the new target of a match in progress. */
export function validateTargetChange(match: Match, target: number): Result<number, string> {
  const highScore = Math.max(match.scores[1], match.scores[2]);
  if (target <= highScore) {
    return err(`The target must stay above both scores: ${highScore + 1} or more.`);
  }
  const dropScore = getDropScore(match);
  if (dropScore === null) return ok(target);
  if (target <= dropScore) {
    return err(`The target must stay above ${dropScore}, the score you drop back to.`);
  }
  // Undo can return to the higher score from before a drop.
  const peakScore = Math.max(...getScoresAfterRounds(match).flatMap((past) => [past[1], past[2]]));
  return target > peakScore
    ? ok(target)
    : err(`The target must stay above ${peakScore}, the highest score so far.`);
}
