import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAME_IDS, GAMES } from '@/domain/games/catalog';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADIUS, SPACE, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** Opens Setup with a game already selected. */
export function GameShortcuts(): ReactNode {
  const { accent, primary } = useTheme();
  const colors = { table_tennis: accent[1], darts: primary, cornhole: accent[2] };
  return (
    <View style={styles.row}>
      {GAME_IDS.map((id) => (
        <Touchable
          key={id}
          aria-label={`${GAMES[id].label}: set up a match`}
          onPress={() => router.navigate(`/setup?game=${id}`)}
          testID={`shortcut-${id}`}
          style={[styles.shortcut, { backgroundColor: colors[id].background }]}
        >
          <Icon name={id} size={48} color={colors[id].foreground} />
          <Text preset="display" color={colors[id].foreground} isCentered style={styles.label}>
            {GAMES[id].label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.card },
  shortcut: { flex: 1, alignItems: 'center', gap: SPACE.m, paddingVertical: 28 },
  label: { fontSize: 19 },
});
