import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PLAYERS, type ByPlayer, type Player } from '@/domain/player';
import { Digits, getDigitCount } from '@/ui/digits';
import { FittedText } from '@/ui/fitted-text';
import { createStyleHook, SPACE, useTheme } from '@/ui/theme';

type Props = Readonly<{
  names: ByPlayer<string>;
  scores: ByPlayer<number>;
  winner?: Player | null;
}>;

export function ScoreCard({ names, scores, winner }: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {PLAYERS.map((player) => {
        const { background, foreground } = theme.panel[player];
        const title = player === winner ? `${names[player]} wins` : names[player];
        return (
          <View key={player} accessible style={[styles.half, { backgroundColor: background }]}>
            <FittedText text={title} height={32} color={foreground} isCentered />
            <Digits value={scores[player]} digitCount={getDigitCount(scores)} color={foreground} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  card: { flexDirection: 'row', gap: theme.panelGap, backgroundColor: theme.divider },
  half: { flex: 1, height: 156, gap: SPACE.s, padding: SPACE.m, paddingBottom: SPACE.l },
}));
