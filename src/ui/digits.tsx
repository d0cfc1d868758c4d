import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';

import { Text } from './text';
import { useLayoutSize, type Size } from './use-layout-size';

// Metrics of the display font's digits, in em.
const DIGIT_WIDTH = 0.486;
const DIGIT_HEIGHT = 0.73;
const DIGIT_OFFSET_FROM_LINE_CENTER = 0.05;

// iOS crops glyphs to a line shorter than the font's 1.2 em; a browser centers them in it.
const LINE_HEIGHT = Platform.OS === 'web' ? DIGIT_HEIGHT : 1.2;

type Props = Readonly<{
  value: number;
  /** The number of digits to leave room for, so that the size does not depend on `value`. */
  digitCount: number;
  color: string;
  testID?: string;
}>;

/** Returns the `digitCount` that fits all `values`: at least 2, so that 9 and 10 are the same size. */
export function getDigitCount(values: Readonly<Record<number, number>>): number {
  return String(Math.max(10, ...Object.values(values))).length;
}

function getDigitStyle({ width, height }: Size, digitCount: number): TextStyle {
  const fontSize = Math.max(
    1,
    Math.floor(Math.min(height / DIGIT_HEIGHT, width / (digitCount * DIGIT_WIDTH))),
  );
  const lineHeight = fontSize * LINE_HEIGHT;
  const top = (height - lineHeight) / 2 - fontSize * DIGIT_OFFSET_FROM_LINE_CENTER;
  return { fontSize, lineHeight, height: lineHeight, top };
}

/** A number drawn as large as the available space allows. */
export function Digits({ value, digitCount, color, testID }: Props): ReactNode {
  const [size, updateSize] = useLayoutSize();
  return (
    <View style={styles.area} onLayout={updateSize}>
      <Text
        preset="display"
        color={color}
        isCentered
        testID={testID}
        style={[styles.digits, size ? getDigitStyle(size, digitCount) : styles.unmeasured]}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The font's line box extends past the digits, where it would take taps from other controls.
  area: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  digits: { position: 'absolute', left: 0, right: 0 },
  unmeasured: { opacity: 0 },
});
