import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PLAYERS, type ByPlayer, type Player } from '@/domain/player';
import type { Timeline } from '@/domain/timeline';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

import { CHART_HEIGHT, CHART_WIDTH, getChartGeometry } from './lead-chart-geometry';

type Props = Readonly<{
  timeline: Timeline;
  names: ByPlayer<string>;
  /** What one step of the timeline is: "point", "round", "leg" or "match". */
  stepName: string;
}>;

/** Bars of the lead after each step: player 1's above the axis, player 2's below it. */
export function LeadChart({ timeline, names, stepName }: Props): ReactNode {
  const theme = useTheme();
  const { axisY, paths, largestLeads } = getChartGeometry(timeline);

  function describeLead(player: Player): string {
    const lead = largestLeads[player];
    return lead > 0 ? `${names[player]} led by up to ${lead}` : `${names[player]} never led`;
  }

  const description = `The lead after each ${stepName}: ${describeLead(1)}, and ${describeLead(2)}.`;
  return (
    <View accessible role="img" aria-label={description} testID="lead-chart">
      <Text preset="caption">{describeLead(1)}</Text>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {PLAYERS.map((player) => (
          <Path key={player} d={paths[player]} fill={theme.accent[player].background} />
        ))}
        <Path d={`M0 ${axisY}h${CHART_WIDTH}`} stroke={theme.mutedText} />
      </Svg>
      <Text preset="caption">{describeLead(2)}</Text>
    </View>
  );
}
