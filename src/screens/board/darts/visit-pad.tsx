import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DartsTurn } from '@/domain/games/darts';
import { FieldError } from '@/ui/field';
import { FittedText } from '@/ui/fitted-text';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, SPACE, useTheme } from '@/ui/theme';
import { useKeyPress } from '@/ui/use-key-press';

import { FinishQuestion } from './finish-question';
import { Keypad } from './keypad';
import { useVisitInput } from './use-visit-input';
import { useSendCommand } from '../../shared/use-send-command';

type Props = Readonly<{ turn: DartsTurn; notice: string | null; isLocked: boolean }>;

export function VisitPad({ turn, notice, isLocked }: Props): ReactNode {
  const theme = useTheme();
  const sendCommand = useSendCommand();
  const { typed, error, finishingTurn, isCoolingDown, dispatchAction } = useVisitInput(turn);
  const isEmpty = typed === '';

  const digitKeys = Array.from(
    { length: 10 },
    (_, digit) => [String(digit), () => dispatchAction({ type: 'digit', digit })] as const,
  );
  useKeyPress(
    finishingTurn || isLocked
      ? {}
      : {
          ...Object.fromEntries(digitKeys),
          b: () => dispatchAction({ type: 'record', entry: 'bust' }),
          Enter: isEmpty ? undefined : () => dispatchAction({ type: 'enter' }),
          Backspace: () =>
            isEmpty ? void sendCommand({ type: 'UNDO' }) : dispatchAction({ type: 'erase' }),
        },
  );

  if (finishingTurn) return <FinishQuestion turn={finishingTurn} onAction={dispatchAction} />;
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
          <FittedText
            text={notice ?? "Enter the visit's total"}
            height={notice === null ? 24 : 36}
            color={notice === null ? theme.mutedText : theme.text}
            isCentered
            testID="visit-prompt"
          />
        )}
      </View>
      <Keypad isCoolingDown={isCoolingDown} isLocked={isLocked} onAction={dispatchAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, paddingHorizontal: SPACE.s, paddingBottom: SPACE.s },
  display: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  typed: { fontSize: 36 },
});
