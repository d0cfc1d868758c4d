import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Digits } from '@/ui/digits';
import { TapTarget } from '@/ui/tap-target';
import { SPACE, useTheme } from '@/ui/theme';

import { useSendCommand } from '../../shared/use-send-command';
import { PlayerHeading, type PlayerHeadingProps } from '../player-heading';
import { BurstBadge } from './burst-badge';
import { ScoreButtons } from './score-buttons';

/** Keeps a finger aimed at −1 off the digits, which count as +1. */
const DEAD_GAP = 10;

type Props = PlayerHeadingProps &
  Readonly<{
    score: number;
    digitCount: number;
    isLocked: boolean;
    isCompact: boolean;
    isNarrow: boolean;
  }>;

export const TapHalf = memo(function TapHalf({
  score,
  digitCount,
  turnLabel,
  gamesWon,
  matchPointLabel,
  isNarrow,
  ...props
}: Props): ReactNode {
  const { player, name, isLocked, isCompact } = props;
  const colors = useTheme().panel[player];
  const sendCommand = useSendCommand();
  return (
    <View
      style={[styles.half, isCompact && styles.compact, { backgroundColor: colors.background }]}
    >
      <PlayerHeading
        player={player}
        name={name}
        turnLabel={turnLabel}
        gamesWon={gamesWon}
        matchPointLabel={matchPointLabel}
        isStacked={isNarrow}
        colors={colors}
      />
      <TapTarget
        label={null}
        onTap={() => void sendCommand({ type: 'SCORE', player })}
        testID={`digits-${player}`}
        style={[styles.digits, !isCompact && styles.spacedDigits]}
      >
        <Digits
          value={score}
          digitCount={digitCount}
          color={colors.foreground}
          testID={`score-${player}`}
        />
        {!isLocked && <BurstBadge score={score} colors={colors} testID={`burst-${player}`} />}
      </TapTarget>
      <ScoreButtons {...props} colors={colors} />
    </View>
  );
});

const styles = StyleSheet.create({
  half: { flex: 1, padding: SPACE.m, paddingTop: SPACE.s },
  compact: { paddingTop: 2, paddingBottom: SPACE.xs },
  spacedDigits: { marginTop: SPACE.xs },
  digits: { flex: 1, marginBottom: DEAD_GAP },
});
