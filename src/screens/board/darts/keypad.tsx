import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/ui/theme';

import { PadKey, type KeyDefinition } from './pad-key';
import type { PadAction } from './visit-input';

/** Below this window height, six rows of keys do not fit. */
const MIN_TALL_WINDOW_HEIGHT = 400;

function createDigitKeys(...digits: number[]): KeyDefinition[] {
  return digits.map((digit) => ({
    label: String(digit),
    action: { type: 'digit', digit },
    testID: `key-${digit}`,
  }));
}

const COMMON_TOTALS = [26, 41, 45, 60, 85, 100].map((total): KeyDefinition => ({
  label: String(total),
  action: { type: 'total', total },
  testID: `total-${total}`,
  variant: 'chip',
}));

const ERASE: KeyDefinition = {
  label: 'Erase',
  action: { type: 'erase' },
  testID: 'key-erase',
  icon: 'backspace',
};
const BUST: KeyDefinition = {
  label: 'Bust',
  action: { type: 'record', entry: 'bust' },
  testID: 'key-bust',
};
const ENTER: KeyDefinition = {
  label: 'Enter',
  action: { type: 'enter' },
  testID: 'key-enter',
  variant: 'primary',
};

const TALL_LAYOUT = {
  rows: [
    createDigitKeys(1, 2, 3),
    createDigitKeys(4, 5, 6),
    createDigitKeys(7, 8, 9),
    createDigitKeys(0),
  ],
  sideColumn: [ERASE, BUST, ENTER],
};

const SHORT_LAYOUT = {
  rows: [createDigitKeys(1, 2, 3, 4, 5), createDigitKeys(6, 7, 8, 9, 0), [ERASE, BUST, ENTER]],
  sideColumn: [],
};

type Props = Readonly<{
  isCoolingDown: boolean;
  isLocked: boolean;
  onAction: (action: PadAction) => void;
}>;

export const Keypad = memo(function Keypad({
  isCoolingDown,
  isLocked,
  onAction,
}: Props): ReactNode {
  const { height } = useWindowDimensions();
  const { rows, sideColumn } = height < MIN_TALL_WINDOW_HEIGHT ? SHORT_LAYOUT : TALL_LAYOUT;

  function renderKey(key: KeyDefinition): ReactNode {
    const isOneTapEntry = key === BUST || COMMON_TOTALS.includes(key);
    const disabled = isLocked || (isOneTapEntry && isCoolingDown);
    return <PadKey key={key.testID} {...key} disabled={disabled} onAction={onAction} />;
  }

  return (
    <View style={styles.keypad}>
      <View style={styles.row}>{COMMON_TOTALS.map(renderKey)}</View>
      <View style={[styles.row, styles.fill]}>
        <View style={styles.grid}>
          {rows.map((keys, index) => (
            <View key={index} style={[styles.row, styles.fill]}>
              {keys.map(renderKey)}
            </View>
          ))}
        </View>
        {sideColumn.length > 0 && (
          <View style={styles.sideColumn}>{sideColumn.map(renderKey)}</View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flex: 6, gap: SPACE.s },
  row: { flexDirection: 'row', gap: SPACE.xs },
  fill: { flex: 1 },
  grid: { flex: 3, gap: SPACE.xs },
  sideColumn: { flex: 1, gap: SPACE.xs },
});
