import type { GameId } from './games/catalog';
import type { Match, Scoring, Series, SeriesLength } from './match';
import { getOpponent, type ByPlayer, type Player } from './player';

export type BestOf = 1 | SeriesLength;

/** The options that Setup remembers per game. */
export type GameOptions = Readonly<{ scoring: Scoring; bestOf: BestOf }>;

export const DEFAULT_GAME_OPTIONS: GameOptions = { scoring: { kind: 'taps' }, bestOf: 1 };

export type MatchSetup = GameOptions &
  Readonly<{
    gameType: GameId;
    names: ByPlayer<string>;
    target: number;
    starter: Player;
    sidesSwapped?: boolean;
    /** The `series` of the previous game. Without it, a best-of match starts a new series. */
    previousSeries?: Series | null;
  }>;

function createSeries(
  { bestOf, previousSeries }: MatchSetup,
  createId: () => string,
): Series | null {
  if (bestOf === 1) return null;
  if (!previousSeries) return { id: createId(), bestOf, gameNumber: 1 };
  // After an earlier game is deleted, a series can take more than `bestOf` games.
  return { ...previousSeries, gameNumber: Math.min(bestOf, previousSeries.gameNumber + 1) };
}

export function createMatch(setup: MatchSetup, startedAt: string, createId: () => string): Match {
  return {
    id: createId(),
    gameType: setup.gameType,
    names: setup.names,
    target: setup.target,
    startingTarget: setup.target,
    scores: { 1: 0, 2: 0 },
    status: 'in_progress',
    winner: null,
    startedAt,
    endedAt: null,
    updatedAt: startedAt,
    sidesSwapped: setup.sidesSwapped ?? false,
    starter: setup.starter,
    scoring: setup.scoring,
    series: createSeries(setup, createId),
    events: [],
    visits: [],
    rounds: [],
  };
}

/** Returns the same pairing and options, with the other player starting. */
export function getRematchSetup(match: Match): MatchSetup {
  return {
    gameType: match.gameType,
    names: match.names,
    target: match.startingTarget,
    // In darts, `starter` may have been changed between legs; the first visit is the record.
    starter: getOpponent(match.visits[0]?.player ?? match.starter),
    scoring: match.scoring,
    bestOf: match.series?.bestOf ?? 1,
    sidesSwapped: match.series ? false : match.sidesSwapped,
  };
}

/** Returns the setup of the game that follows `game` in its series. */
export function getNextGameSetup(game: Match): MatchSetup {
  return {
    ...getRematchSetup(game),
    previousSeries: game.series,
    sidesSwapped: game.gameType === 'table_tennis' ? !game.sidesSwapped : game.sidesSwapped,
  };
}
