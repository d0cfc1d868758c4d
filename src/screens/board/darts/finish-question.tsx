import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFinishDartCounts } from '@/domain/games/dartboard';
import type { DartsTurn } from '@/domain/games/darts';
import { Announcement } from '@/ui/announcement';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { useKeyPress } from '@/ui/use-key-press';

import { PadKey } from './pad-key';
import type { PadAction } from './visit-input';
import { formatCount } from '../../shared/format';

const CANCEL: PadAction = { type: 'cancel' };
const MISS_DOUBLE: PadAction = { type: 'record', entry: 'bust' };

type Props = Readonly<{ turn: DartsTurn; onAction: (action: PadAction) => void }>;

export function FinishQuestion({ turn: { remaining, doubleOut }, onAction }: Props): ReactNode {
  const question = `${remaining} to finish. How many darts?`;
  const answers = getFinishDartCounts(remaining, doubleOut).map((darts) => {
    const action: PadAction = { type: 'record', entry: { total: remaining, darts } };
    return { darts, action };
  });

  useKeyPress({
    ...Object.fromEntries(answers.map(({ darts, action }) => [darts, () => onAction(action)])),
    b: () => onAction(MISS_DOUBLE),
    Backspace: () => onAction(CANCEL),
    Escape: () => onAction(CANCEL),
  });

  return (
    <View style={styles.question}>
      <Text preset="heading" role="heading" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {question}
      </Text>
      <View style={[styles.row, styles.answers]}>
        {answers.map(({ darts, action }) => (
          <PadKey
            key={darts}
            label={formatCount(darts, 'dart')}
            variant="primary"
            action={action}
            onAction={onAction}
            testID={`finish-${darts}`}
          />
        ))}
      </View>
      {doubleOut && (
        <View style={styles.row}>
          <PadKey
            label="Missed the double: bust"
            variant="chip"
            action={MISS_DOUBLE}
            onAction={onAction}
            testID="finish-missed"
          />
        </View>
      )}
      <View style={styles.row}>
        <PadKey label="Cancel" variant="chip" action={CANCEL} onAction={onAction} testID="cancel" />
      </View>
      <Announcement text={question} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, justifyContent: 'center', gap: SPACE.s, padding: SPACE.s },
  row: { flexDirection: 'row', gap: SPACE.s },
  answers: { flex: 1, maxHeight: 120 },
});
