import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Player } from '@/domain/player';
import { TapTarget } from '@/ui/tap-target';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, type ColorPair } from '@/ui/theme';

import { useSendCommand } from '../../shared/use-send-command';

type Props = Readonly<{
  player: Player;
  name: string;
  colors: ColorPair;
  matchPointLabel: string | null;
  isLocked: boolean;
  isCompact: boolean;
}>;

export const ScoreButtons = memo(function ScoreButtons({
  player,
  name,
  colors: { background, foreground },
  matchPointLabel,
  isLocked,
  isCompact,
}: Props): ReactNode {
  const sendCommand = useSendCommand();
  return (
    <View style={[styles.row, isCompact && styles.compact]}>
      <TapTarget
        label={`Take a point from ${name}`}
        disabled={isLocked}
        onTap={() => void sendCommand({ type: 'UNSCORE', player })}
        testID={`minus-${player}`}
        style={[styles.button, styles.minus, { borderColor: foreground }]}
      >
        <Text preset="display" color={foreground}>
          −1
        </Text>
      </TapTarget>
      <TapTarget
        label={`Add a point for ${name}`}
        disabled={isLocked}
        onTap={() => void sendCommand({ type: 'SCORE', player })}
        testID={`plus-${player}`}
        style={[styles.button, styles.plus, { backgroundColor: foreground }]}
      >
        <Text preset="display" color={background}>
          +1
        </Text>
        {matchPointLabel !== null && (
          <Text
            preset="display"
            color={background}
            style={styles.matchPoint}
            testID={`match-point-${player}`}
          >
            {matchPointLabel}
          </Text>
        )}
      </TapTarget>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xl, height: 58 },
  compact: { height: MIN_TOUCH_SIZE },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.control,
  },
  minus: { width: 72, borderWidth: 2 },
  plus: { flex: 1 },
  matchPoint: { fontSize: 24 },
});
