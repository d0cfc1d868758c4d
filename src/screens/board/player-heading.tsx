import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Player } from '@/domain/player';
import { FittedText } from '@/ui/fitted-text';
import { Text } from '@/ui/text';
import { RADIUS, SPACE, type ColorPair } from '@/ui/theme';

import { useBoardScale } from './use-board-scale';

const NAME_HEIGHT = 32;
/** Reserved on both sides, so that a name keeps its size when the turn passes. */
const BADGE_WIDTH = 62;
const BADGE_HEIGHT = 28;
const LABEL_FONT_SIZE = 20;

export type PlayerHeadingProps = Readonly<{
  player: Player;
  name: string;
  /** Null unless it is this player's turn. */
  turnLabel: string | null;
  matchPointLabel?: string | null;
  gamesWon?: number;
}>;

type Props = PlayerHeadingProps &
  Readonly<{
    colors: ColorPair;
    legsWon?: number;
    /** Puts the badges below the name, for a narrow panel. */
    isStacked?: boolean;
  }>;

export const PlayerHeading = memo(function PlayerHeading({
  player,
  name,
  turnLabel,
  matchPointLabel,
  gamesWon,
  legsWon,
  colors: { background, foreground },
  isStacked = false,
}: Props): ReactNode {
  const scale = useBoardScale();

  function renderLabel(text: string | number, testID?: string, color = foreground): ReactNode {
    return (
      <Text
        preset="display"
        color={color}
        testID={testID}
        style={{ fontSize: LABEL_FONT_SIZE * scale }}
      >
        {text}
      </Text>
    );
  }

  function renderCounter(label: string, count: number, testID: string): ReactNode {
    return (
      <View accessible style={styles.counter}>
        {renderLabel(label)}
        {renderLabel(count, testID)}
      </View>
    );
  }

  return (
    <View style={isStacked ? styles.stacked : styles.row}>
      <View style={!isStacked && styles.name}>
        <FittedText
          text={name}
          height={NAME_HEIGHT * scale}
          color={foreground}
          testID={`player-${player}`}
        />
      </View>
      <View style={[styles.row, { height: BADGE_HEIGHT * scale }]}>
        {matchPointLabel && renderLabel(matchPointLabel, `match-point-${player}`)}
        {gamesWon !== undefined && renderCounter('Games', gamesWon, `games-${player}`)}
        {legsWon !== undefined && renderCounter('Legs', legsWon, `score-${player}`)}
        <View
          style={[
            styles.badge,
            { width: BADGE_WIDTH * scale },
            turnLabel !== null && { backgroundColor: foreground },
          ]}
        >
          {turnLabel !== null && renderLabel(turnLabel, `turn-${player}`, background)}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  name: { flex: 1 },
  stacked: { marginBottom: SPACE.xs },
  badge: {
    marginLeft: 'auto',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  counter: { flexDirection: 'row', gap: SPACE.xs },
});
