import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Player } from '@/domain/player';
import { Icon } from '@/ui/icon';
import { TapTarget } from '@/ui/tap-target';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, type ColorPair } from '@/ui/theme';

import { useSendCommand } from '../../shared/use-send-command';

const ICON_PROPS = { size: 30, strokeWidth: 3 };

type Props = Readonly<{
  player: Player;
  name: string;
  colors: ColorPair;
  isLocked: boolean;
  isCompact: boolean;
}>;

export const ScoreButtons = memo(function ScoreButtons({
  player,
  name,
  colors: { background, foreground },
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
        <Icon name="minusOne" color={foreground} {...ICON_PROPS} />
      </TapTarget>
      <TapTarget
        label={`Add a point for ${name}`}
        disabled={isLocked}
        onTap={() => void sendCommand({ type: 'SCORE', player })}
        testID={`plus-${player}`}
        style={[styles.button, styles.plus, { backgroundColor: foreground }]}
      >
        <Icon name="plusOne" color={background} {...ICON_PROPS} />
      </TapTarget>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xl, height: 58 },
  compact: { height: MIN_TOUCH_SIZE },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  minus: { width: 72, borderWidth: 2 },
  plus: { flex: 1 },
});
