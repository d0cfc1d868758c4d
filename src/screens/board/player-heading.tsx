import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Player } from '@/domain/player';
import { FittedText } from '@/ui/fitted-text';
import { Text } from '@/ui/text';
import { RADIUS, SPACE, type ColorPair } from '@/ui/theme';

const MIN_NAME_HEIGHT = 32;
/** Of the window's shorter side, so that names grow on a tablet. */
const NAME_HEIGHT_RATIO = 0.08;
const BADGE_HEIGHT = 26;

export type PlayerHeadingProps = Readonly<{
  player: Player;
  name: string;
  /** Null unless it is this player's turn. */
  turnLabel: string | null;
  gamesWon?: number;
}>;

type Props = PlayerHeadingProps &
  Readonly<{
    colors: ColorPair;
    legsWon?: number;
    /** Puts the badges below the name, for a narrow panel. */
    isStacked?: boolean;
  }>;

type CounterProps = Readonly<{ label: string; count: number; color: string; testID: string }>;

function Counter({ label, count, color, testID }: CounterProps): ReactNode {
  return (
    <View accessible style={styles.counter}>
      <Text preset="display" color={color} style={styles.badgeText}>
        {label}
      </Text>
      <Text preset="display" color={color} style={styles.count} testID={testID}>
        {count}
      </Text>
    </View>
  );
}

export const PlayerHeading = memo(function PlayerHeading({
  player,
  name,
  turnLabel,
  gamesWon,
  legsWon,
  colors: { background, foreground },
  isStacked = false,
}: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.name}>
        <FittedText
          text={name}
          height={Math.max(MIN_NAME_HEIGHT, Math.min(width, height) * NAME_HEIGHT_RATIO)}
          color={foreground}
          testID={`player-${player}`}
        />
      </View>
      <View style={[styles.row, styles.badges, !isStacked && styles.reversed]}>
        {gamesWon !== undefined && (
          <Counter label="Games" count={gamesWon} color={foreground} testID={`games-${player}`} />
        )}
        {legsWon !== undefined && (
          <Counter label="Legs" count={legsWon} color={foreground} testID={`score-${player}`} />
        )}
        {turnLabel !== null && (
          <View style={[styles.badge, { backgroundColor: foreground }]} testID={`turn-${player}`}>
            <Text preset="display" color={background} numberOfLines={1} style={styles.badgeText}>
              {turnLabel}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  name: { flex: 1 },
  badges: { height: BADGE_HEIGHT, justifyContent: 'space-between' },
  // Keeps the counter in place when the turn badge comes and goes.
  reversed: { flexDirection: 'row-reverse' },
  badge: {
    height: BADGE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
  badgeText: { fontSize: 18 },
  counter: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
  count: { fontSize: 21 },
});
