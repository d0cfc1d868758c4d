import { err, ok, type Result } from 'neverthrow';

import type { Match } from './match';

export const MAX_TARGET = 999;

function parseInteger(text: string, min: number, max: number): Result<number, string> {
  // NFKC maps the full-width digits of East Asian keyboards to ASCII.
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max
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
  const { scores, scoring } = match;
  const highScore = Math.max(scores[1], scores[2]);
  if (target <= highScore) {
    return err(`The target must stay above both scores: ${highScore + 1} or more.`);
  }
  if (scoring.kind === 'rounds' && scoring.dropScore !== null && target <= scoring.dropScore) {
    return err(`The target must stay above ${scoring.dropScore}, the score you drop back to.`);
  }
  return ok(target);
}
