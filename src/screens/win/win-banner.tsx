import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FinishedMatch } from '@/domain/match';
import type { ByPlayer, Player } from '@/domain/player';
import { addWin } from '@/domain/series';
import { usePairWins } from '@/state/queries';
import { FittedText } from '@/ui/fitted-text';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { goHome } from '@/ui/navigation';
import { Text } from '@/ui/text';
import { SPACE, useTheme } from '@/ui/theme';

import { Confetti } from './confetti';
import { formatRecord, formatScore } from '../shared/format';

type Props = Readonly<{
  match: FinishedMatch;
  /** Includes this game. Null outside a series. */
  gamesWon: ByPlayer<number> | null;
  seriesWinner: Player | null;
  disabled: boolean;
}>;

export function WinBanner({
  match: { names, scores, winner },
  gamesWon,
  seriesWinner,
  disabled,
}: Props): ReactNode {
  const { background, foreground: color } = useTheme().accent[winner];
  const savedWins = usePairWins(names);

  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Confetti color={color} />
      <Icon name="trophy" size={36} color={color} />
      <FittedText
        text={`${names[winner]} wins`}
        height={56}
        color={color}
        isCentered
        testID="win-title"
      />
      <FittedText
        text={formatScore(scores)}
        height={92}
        color={color}
        isCentered
        testID="win-score"
      />
      {gamesWon && (
        <Text preset="strong" color={color} isCentered testID="win-series">
          {seriesWinner
            ? `${names[seriesWinner]} wins the series ${formatScore(gamesWon, seriesWinner)}`
            : `Series: ${formatRecord(names, gamesWon)}`}
        </Text>
      )}
      <Text color={color} isCentered testID="pair-record" style={styles.record}>
        {savedWins && `Head to head: ${formatRecord(names, addWin(savedWins, winner))}`}
      </Text>
      <View style={styles.back}>
        <IconButton
          icon="back"
          label="Back to Home, and decide later"
          color={color}
          disabled={disabled}
          onPress={goHome}
          testID="back"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.l,
    overflow: 'hidden',
  },
  record: { minHeight: SPACE.xl },
  back: { position: 'absolute', top: SPACE.s, left: SPACE.xs },
});
