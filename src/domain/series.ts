import type { Series } from './match';
import { PLAYERS, type ByPlayer, type Player } from './player';

export function addWin(wins: ByPlayer<number>, winner: Player): ByPlayer<number> {
  return { ...wins, [winner]: wins[winner] + 1 };
}

export function findSeriesWinner(series: Series, gamesWon: ByPlayer<number>): Player | null {
  return PLAYERS.find((player) => gamesWon[player] * 2 > series.bestOf) ?? null;
}

/** `gamesWon` excludes the game being played. */
export function isLastPossibleGame(series: Series, gamesWon: ByPlayer<number>): boolean {
  return gamesWon[1] + gamesWon[2] === series.bestOf - 1;
}
