import type { GameId } from './games/catalog';
import type { ByPlayer, Player } from './player';

export const START_SCORES = [501, 301] as const;
export const SERIES_LENGTHS = [3, 5, 7] as const;
export const DART_COUNTS = [1, 2, 3] as const;

export type SeriesLength = (typeof SERIES_LENGTHS)[number];
export type DartCount = (typeof DART_COUNTS)[number];

type VisitScoring = Readonly<{
  kind: 'visits';
  startScore: (typeof START_SCORES)[number];
  doubleOut: boolean;
}>;

/** `dropScore` is the house rule's score after passing the target; null disables the rule. */
type RoundScoring = Readonly<{ kind: 'rounds'; dropScore: number | null }>;

export type Scoring = Readonly<{ kind: 'taps' }> | VisitScoring | RoundScoring;

export type ScoreEvent = Readonly<{ player: Player; delta: 1 | -1; at: string }>;

/** One player's turn in darts. A bust has `scored` 0 and `darts` 3. */
export type Visit = Readonly<{ player: Player; scored: number; darts: DartCount; bust: boolean }>;

export type Bags = Readonly<{ in: number; on: number }>;

/**
 * `dropped` records that the house rule applied. It is not derivable from the bags, because the
 * target can be edited between rounds.
 */
export type Round = Readonly<{ bags: ByPlayer<Bags>; dropped: boolean }>;

/** The series that a match is a game of. `gameNumber` starts at 1. */
export type Series = Readonly<{ id: string; bestOf: SeriesLength; gameNumber: number }>;

export type Match = Readonly<{
  id: string;
  gameType: GameId;
  names: ByPlayer<string>;
  target: number;
  /** The target before any raise at deuce. */
  startingTarget: number;
  /** Invariant: each score is the sum of that player's `events`. */
  scores: ByPlayer<number>;
  status: 'in_progress' | 'won' | 'saved';
  winner: Player | null;
  startedAt: string;
  endedAt: string | null;
  updatedAt: string;
  sidesSwapped: boolean;
  /** The player from whom the serving or throwing order is computed. */
  starter: Player;
  scoring: Scoring;
  series: Series | null;
  /** Append-only: a correction adds events and never removes one. */
  events: readonly ScoreEvent[];
  visits: readonly Visit[];
  rounds: readonly Round[];
}>;

export type FinishedMatch = Match & Readonly<{ winner: Player; endedAt: string }>;
export type VisitMatch = Match & Readonly<{ scoring: VisitScoring }>;

export function isFinished(match: Match): match is FinishedMatch {
  return match.status !== 'in_progress';
}

export function isScoredByVisits(match: Match): match is VisitMatch {
  return match.scoring.kind === 'visits';
}

/** Returns the players in board order: top or left first. */
export function getSideOrder(match: Match): readonly [Player, Player] {
  return match.sidesSwapped ? [2, 1] : [1, 2];
}
