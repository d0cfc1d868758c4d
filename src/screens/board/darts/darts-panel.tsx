import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCheckoutHint } from '@/domain/games/darts-checkout';
import { Digits } from '@/ui/digits';
import { Text } from '@/ui/text';
import { SPACE, useTheme } from '@/ui/theme';

import { formatAverage } from '../../shared/format';
import { PlayerHeading, type PlayerHeadingProps } from '../player-heading';
import { useBoardScale } from '../use-board-scale';

// A fixed height keeps the digits the same size whether or not there is a hint.
const HINT_HEIGHT = 52;
const HINT_FONT_SIZE = 24;

type Props = PlayerHeadingProps &
  Readonly<{
    legsWon: number;
    remaining: number;
    doubleOut: boolean;
    matchPointLabel: string | null;
    average: number | null;
    recentVisits: string;
  }>;

export const DartsPanel = memo(function DartsPanel({
  remaining,
  doubleOut,
  matchPointLabel,
  average,
  recentVisits,
  ...heading
}: Props): ReactNode {
  const theme = useTheme();
  const scale = useBoardScale();
  const { player } = heading;
  const isThrowing = heading.turnLabel !== null;
  const colors = (isThrowing ? theme.accent : theme.idlePanel)[player];
  const color = colors.foreground;
  const hint = useMemo(
    () => (isThrowing ? getCheckoutHint(remaining, doubleOut) : null),
    [isThrowing, remaining, doubleOut],
  );
  const detailProps = {
    preset: 'label',
    color,
    isCentered: true,
    allowFontScaling: false,
    style: styles.detailText,
  } as const;

  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <View style={styles.heading}>
        <PlayerHeading {...heading} colors={colors} isStacked />
      </View>
      <Digits value={remaining} digitCount={3} color={color} testID={`remaining-${player}`} />
      <View style={[styles.hint, { height: HINT_HEIGHT * scale }]}>
        {hint !== null && matchPointLabel !== null && (
          <Text {...detailProps} testID={`match-point-${player}`}>
            {matchPointLabel}
          </Text>
        )}
        {hint !== null && (
          <Text
            preset="display"
            color={color}
            isCentered
            style={{ fontSize: HINT_FONT_SIZE * scale }}
            testID="checkout-hint"
          >
            {hint}
          </Text>
        )}
      </View>
      <View accessible style={styles.detail}>
        <Text {...detailProps}>Average</Text>
        <Text {...detailProps} testID={`average-${player}`}>
          {formatAverage(average)}
        </Text>
      </View>
      <View accessible style={styles.detail}>
        {recentVisits !== '' && <Text {...detailProps}>Last</Text>}
        <Text {...detailProps} testID={`visits-${player}`}>
          {recentVisits}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 1, padding: SPACE.xs, paddingBottom: SPACE.s },
  heading: { paddingHorizontal: SPACE.xs },
  hint: { justifyContent: 'center' },

  detailText: { fontSize: 13 },
  detail: { height: 19, flexDirection: 'row', justifyContent: 'center', gap: SPACE.xs },
});
