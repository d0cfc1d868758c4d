import type { GameId } from './games/catalog';
import type { Match, Scoring, SeriesLength } from './match';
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
    /** Continues this series instead of starting a new one. */
    seriesId?: string;
  }>;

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
    series: setup.bestOf === 1 ? null : { id: setup.seriesId ?? createId(), bestOf: setup.bestOf },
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
    seriesId: game.series?.id,
    sidesSwapped: game.gameType === 'table_tennis' ? !game.sidesSwapped : game.sidesSwapped,
  };
}
