import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCurrentLeg, getDartsTurn } from '@/domain/games/darts';
import { filterVisits, getThreeDartAverage, sumVisits } from '@/domain/games/darts-statistics';
import { getSideOrder, type Visit, type VisitMatch } from '@/domain/match';
import { createStyleHook } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';

import { joinDetails } from '../../shared/format';
import { describeLastVisit, getMatchPointLabel, getTurnLabel } from '../board-status';
import { DartsPanel } from './darts-panel';
import { VisitPad } from './visit-pad';

const RECENT_VISIT_COUNT = 3;

function formatRecentVisits(visits: readonly Visit[]): string {
  const recent = visits.slice(-RECENT_VISIT_COUNT);
  return joinDetails(...recent.map((visit) => (visit.bust ? 'Bust' : String(visit.scored))));
}

export function DartsBoard({ match }: Readonly<{ match: VisitMatch }>): ReactNode {
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const leg = getCurrentLeg(match);

  return (
    <View style={[styles.board, isLandscape && styles.sideBySide]}>
      <View style={styles.panels}>
        {getSideOrder(match).map((player) => (
          <DartsPanel
            key={player}
            player={player}
            name={match.names[player]}
            turnLabel={getTurnLabel(match, player)}
            legsWon={match.scores[player]}
            remaining={leg.remaining[player]}
            doubleOut={match.scoring.doubleOut}
            matchPointLabel={getMatchPointLabel({ match, gamesWon: null }, player)}
            average={getThreeDartAverage(sumVisits(filterVisits(match.visits, player)))}
            recentVisits={formatRecentVisits(filterVisits(leg.visits, player))}
          />
        ))}
      </View>
      <View style={isLandscape ? styles.padBeside : styles.padBelow}>
        <VisitPad
          turn={getDartsTurn(match)}
          notice={describeLastVisit(match)}
          isLocked={match.status !== 'in_progress'}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  board: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  panels: { flex: 1, flexDirection: 'row', gap: theme.panelGap, backgroundColor: theme.divider },
  // The minimums fit six rows, or six columns, of 44-point keys.
  padBelow: { height: '55%', minHeight: 300 },
  padBeside: { width: '42%', minWidth: 300 },
}));
