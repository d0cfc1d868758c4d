import type { ReactNode } from 'react';

import { GAME_IDS, GAMES } from '@/domain/games/catalog';
import { getCornholeAverages } from '@/domain/games/cornhole-statistics';
import { getThreeDartAverage } from '@/domain/games/darts-statistics';
import { getLeader, mapPlayers, type ByPlayer } from '@/domain/player';
import type { RivalryRecord, RivalryTotals } from '@/domain/rivalry';
import { useRivalryTotals } from '@/state/queries';

import { createCornholeAverageRows } from '../shared/cornhole-rows';
import { formatAverage } from '../shared/format';
import { createTableRow, PlayerTable, type PlayerTableRow } from '../shared/player-table';

function createWinRows(
  label: string,
  wins: ByPlayer<number> | undefined,
  testID: string,
): PlayerTableRow[] {
  if (!wins || wins[1] + wins[2] === 0) return [];
  return [
    {
      label,
      values: wins,
      isEmphasized: mapPlayers((player) => getLeader(wins) === player),
      testID,
    },
  ];
}

function createDartsRows({ darts }: RivalryTotals): PlayerTableRow[] {
  if (darts[1].darts + darts[2].darts === 0) return [];
  return [
    createTableRow(
      'Darts average',
      darts,
      (totals) => formatAverage(getThreeDartAverage(totals)),
      'darts-average',
    ),
  ];
}

function createCornholeRows({ bags }: RivalryTotals): PlayerTableRow[] {
  if (bags[1].roundCount === 0) return [];
  const averages = mapPlayers((player) => getCornholeAverages(bags[player]));
  return createCornholeAverageRows(averages, 'cornhole-average');
}

type Props = Readonly<{ names: ByPlayer<string>; record: RivalryRecord }>;

export function RivalryTable({ names, record }: Props): ReactNode {
  const totals = useRivalryTotals(names);
  const rows = [
    ...GAME_IDS.flatMap((id) =>
      createWinRows(GAMES[id].label, record.winsByGame[id], `wins-${id}`),
    ),
    ...createWinRows('Series won', record.seriesWins, 'series-won'),
    ...(totals ? [...createDartsRows(totals), ...createCornholeRows(totals)] : []),
  ];
  return <PlayerTable title="By game" names={names} rows={rows} />;
}
