import type { CornholeAverages } from '@/domain/games/cornhole-statistics';
import type { ByPlayer } from '@/domain/player';

import { formatAverage, formatPercentage } from './format';
import { createTableRow, type PlayerTableRow } from './player-table';

/** `testID` identifies the points-per-round row. */
export function createCornholeAverageRows(
  averages: ByPlayer<CornholeAverages>,
  testID: string,
): PlayerTableRow[] {
  return [
    createTableRow(
      'Points per round',
      averages,
      ({ pointsPerRound }) => formatAverage(pointsPerRound),
      testID,
    ),
    createTableRow('Bags in', averages, ({ bagsInShare }) => formatPercentage(bagsInShare)),
  ];
}
