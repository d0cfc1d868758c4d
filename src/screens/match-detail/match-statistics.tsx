import type { ReactNode } from 'react';

import { getCornholeStatistics } from '@/domain/games/cornhole-statistics';
import { getLegs } from '@/domain/games/darts';
import { getDartsStatistics } from '@/domain/games/darts-statistics';
import { isScoredByVisits, type Match, type VisitMatch } from '@/domain/match';
import { mapPlayers } from '@/domain/player';

import { createCornholeAverageRows } from '../shared/cornhole-rows';
import { formatAverage, formatCount, NO_VALUE } from '../shared/format';
import { createTableRow, PlayerTable, type PlayerTableRow } from '../shared/player-table';

function createDartsRows(match: VisitMatch): PlayerTableRow[] {
  const legs = getLegs(match);
  const all = mapPlayers((player) => getDartsStatistics(legs, player));
  return [
    createTableRow('Average', all, ({ average }) => formatAverage(average), 'detail-average'),
    createTableRow('First-nine average', all, ({ firstNineAverage }) =>
      formatAverage(firstNineAverage),
    ),
    createTableRow('Best leg', all, ({ bestLeg }) =>
      bestLeg ? formatCount(bestLeg, 'dart') : NO_VALUE,
    ),
    createTableRow('Highest finish', all, ({ highestFinish }) => highestFinish ?? NO_VALUE),
    createTableRow('100+', all, ({ count100 }) => count100),
    createTableRow('140+', all, ({ count140 }) => count140),
    createTableRow('180s', all, ({ count180 }) => count180),
  ];
}

function createCornholeRows(match: Match): PlayerTableRow[] {
  const all = mapPlayers((player) => getCornholeStatistics(match.rounds, player));
  return [
    ...createCornholeAverageRows(all, 'detail-average'),
    createTableRow('Four-baggers', all, ({ fourBaggerCount }) => fourBaggerCount),
  ];
}

export function MatchStatistics({ match }: Readonly<{ match: Match }>): ReactNode {
  if (match.scoring.kind === 'taps') return null;
  const rows = isScoredByVisits(match) ? createDartsRows(match) : createCornholeRows(match);
  return <PlayerTable title="Statistics" names={match.names} rows={rows} testID="statistics" />;
}
