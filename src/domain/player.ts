export type Player = 1 | 2;
export type ByPlayer<T> = Readonly<Record<Player, T>>;

export const PLAYERS = [1, 2] as const;

export function getOpponent(player: Player): Player {
  return player === 1 ? 2 : 1;
}

export function mapPlayers<T>(getValue: (player: Player) => T): ByPlayer<T> {
  return { 1: getValue(1), 2: getValue(2) };
}

/** Returns whose turn it is after the turn has changed `changeCount` times, starting at `first`. */
export function alternatePlayer(first: Player, changeCount: number): Player {
  return changeCount % 2 === 0 ? first : getOpponent(first);
}

/** Returns the player with the greater count, or null on a tie. */
export function getLeader(counts: ByPlayer<number>): Player | null {
  return PLAYERS.find((player) => counts[player] > counts[getOpponent(player)]) ?? null;
}
