import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PLAYERS, type ByPlayer, type Player } from '@/domain/player';
import { FittedText } from '@/ui/fitted-text';
import { Text } from '@/ui/text';
import { createStyleHook, RADIUS, SPACE, useTheme } from '@/ui/theme';

const RESULT_COUNT = 10;
const MARKER_SIZE = 16;

type Props = Readonly<{ names: ByPlayer<string>; winners: readonly Player[] }>;

/** A row per player, with a large marker for a win and a small one for a loss. */
export function RecentResults({ names, winners }: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const recent = winners.slice(-RESULT_COUNT);
  const title = recent.length === 1 ? 'Last result' : `Last ${recent.length} results, oldest first`;
  const description = `${title}. Won by ${recent.map((winner) => names[winner]).join(', ')}.`;

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.results}
      testID="recent-results"
    >
      <Text color={theme.mutedText}>{title}</Text>
      {PLAYERS.map((player) => (
        <View key={player} style={styles.row}>
          <View style={styles.name}>
            <FittedText text={names[player]} height={24} color={theme.text} />
          </View>
          {recent.map((winner, index) => (
            <View
              key={index}
              style={[
                styles.marker,
                winner === player
                  ? { backgroundColor: theme.accent[player].background }
                  : styles.loss,
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  results: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flex: 1 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADIUS.pill },
  loss: { backgroundColor: theme.outline, transform: [{ scale: 0.25 }] },
}));
