import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DartsTurn } from '@/domain/games/darts';
import { FieldError } from '@/ui/field';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, SPACE } from '@/ui/theme';
import { useKeyPress } from '@/ui/use-key-press';

import { useSendCommand } from '../../shared/use-send-command';
import { FinishQuestion } from './finish-question';
import { Keypad } from './keypad';
import { useVisitInput } from './use-visit-input';

type Props = Readonly<{ turn: DartsTurn; wasBust: boolean; isLocked: boolean }>;

export function VisitPad({ turn, wasBust, isLocked }: Props): ReactNode {
  const sendCommand = useSendCommand();
  const { typed, error, isAskingDarts, dispatchAction } = useVisitInput(turn);
  const isEmpty = typed === '';

  const digitKeys = Array.from(
    { length: 10 },
    (_, digit) => [String(digit), () => dispatchAction({ type: 'digit', digit })] as const,
  );
  useKeyPress(
    isAskingDarts || isLocked
      ? {}
      : {
          ...Object.fromEntries(digitKeys),
          b: () => dispatchAction({ type: 'record', entry: 'bust' }),
          Enter: isEmpty ? undefined : () => dispatchAction({ type: 'enter' }),
          Backspace: () =>
            isEmpty ? void sendCommand({ type: 'UNDO' }) : dispatchAction({ type: 'erase' }),
        },
  );

  if (isAskingDarts) return <FinishQuestion turn={turn} onAction={dispatchAction} />;
  return (
    <View style={styles.pad}>
      <View style={styles.display}>
        {error !== undefined && <FieldError message={error} testID="visit-error" />}
        {!isEmpty && (
          <Text preset="display" style={styles.typed} testID="visit-total">
            {typed}
          </Text>
        )}
        {isEmpty && error === undefined && (
          <Text
            preset={wasBust ? 'error' : 'caption'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            testID="visit-prompt"
          >
            {wasBust ? 'Bust: no score for that visit' : "Enter the visit's total"}
          </Text>
        )}
      </View>
      <Keypad isEmpty={isEmpty} isLocked={isLocked} onAction={dispatchAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, paddingHorizontal: SPACE.s, paddingBottom: SPACE.s },
  display: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  typed: { fontSize: 36 },
});
