import type { GameId } from './games/catalog';
import type { FinishedMatch } from './match';
import type { Pair } from './rivalry';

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
  | 'series'
>;

export type HistoryFilter = Readonly<{ gameType?: GameId; search?: string; pair?: Pair }>;
