import { divideToHundredths, sumValues } from '../arithmetic';
import type { Bags, Round } from '../match';
import type { Player } from '../player';
import { BAGS_PER_ROUND, getBagPoints } from './cornhole';

/** One player's bags summed over `roundCount` rounds. */
export type BagTotals = Bags & Readonly<{ roundCount: number }>;

export type CornholeAverages = Readonly<{
  /** Before cancellation. */
  pointsPerRound: number | null;
  /** A fraction from 0 to 1. */
  bagsInShare: number | null;
}>;

export function getCornholeAverages(totals: BagTotals): CornholeAverages {
  return {
    pointsPerRound: divideToHundredths(getBagPoints(totals), totals.roundCount),
    bagsInShare: divideToHundredths(totals.in, totals.roundCount * BAGS_PER_ROUND),
  };
}

export function getCornholeStatistics(
  rounds: readonly Round[],
  player: Player,
): CornholeAverages & Readonly<{ fourBaggerCount: number }> {
  const throws = rounds.map((round) => round.bags[player]);
  return {
    ...getCornholeAverages({
      in: sumValues(throws.map((bags) => bags.in)),
      on: sumValues(throws.map((bags) => bags.on)),
      roundCount: throws.length,
    }),
    fourBaggerCount: throws.filter((bags) => bags.in === BAGS_PER_ROUND).length,
  };
}
