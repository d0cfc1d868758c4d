import type { GameId } from './games/catalog';
import type { FinishedMatch, SeriesLength } from './match';
import type { Pair } from './rivalry';

/** A saved game's 1-based position among the saved games of its series. */
export type SeriesPosition = Readonly<{ gameNumber: number; bestOf: SeriesLength }>;

/** What a list needs of a saved match: no events, visits or rounds. */
export type MatchSummary = Pick<
  FinishedMatch,
  | 'id'
  | 'gameType'
  | 'names'
  | 'scores'
  | 'target'
  | 'winner'
  | 'startedAt'
  | 'endedAt'
  | 'updatedAt'
> &
  Readonly<{ seriesPosition: SeriesPosition | null }>;

export type HistoryFilter = Readonly<{ gameType?: GameId; search?: string; pair?: Pair }>;
