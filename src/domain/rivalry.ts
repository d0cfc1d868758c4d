import type { GameId } from './games/catalog';
import type { BagTotals } from './games/cornhole-statistics';
import type { DartTotals } from './games/darts-statistics';
import type { MatchSummary } from './history';
import type { Match } from './match';
import { getNameKey } from './names';
import { mapPlayers, type ByPlayer, type Player } from './player';

/** Two name keys in ascending order, so that a pair is equal whichever side each player took. */
export type Pair = Readonly<{ lowKey: string; highKey: string }>;

/** A pair as seen from one match. `lowPlayer` is the side that `lowKey` took there. */
type Pairing = Pair & Readonly<{ lowPlayer: Player }>;

export function getPairing(names: ByPlayer<string>): Pairing {
  const keys = mapPlayers((player) => getNameKey(names[player]));
  return keys[1] < keys[2]
    ? { lowKey: keys[1], highKey: keys[2], lowPlayer: 1 }
    : { lowKey: keys[2], highKey: keys[1], lowPlayer: 2 };
}

/** A row of Rivalries. Names and sides are those of the pair's latest match. */
export type RivalrySummary = Readonly<{
  latestMatchId: string;
  lastPlayedAt: string;
  names: ByPlayer<string>;
  wins: ByPlayer<number>;
}>;

export type RivalryRecord = Readonly<{
  /** The winner of every match, oldest first. */
  winners: readonly Player[];
  winsByGame: Readonly<Partial<Record<GameId, ByPlayer<number>>>>;
  seriesWins: ByPlayer<number>;
  /** The match with the widest margin; the latest, if several are equal. */
  biggestWin: MatchSummary | null;
  latestMatch: Match | null;
}>;

export type RivalryTotals = Readonly<{ darts: ByPlayer<DartTotals>; bags: ByPlayer<BagTotals> }>;
