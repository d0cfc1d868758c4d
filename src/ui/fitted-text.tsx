import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { Text } from './text';
import { useLayoutSize } from './use-layout-size';

const LINE_HEIGHT = 1.2;

type Props = Readonly<{
  text: string;
  height: number;
  color: string;
  isCentered?: boolean;
  testID?: string;
}>;

/** Returns an upper bound on a grapheme's width in em. Non-Latin text uses wider system fonts. */
function estimateGraphemeWidth(grapheme: string): number {
  if (/[^\u0020-\u017F]/.test(grapheme)) return 1.27;
  return /[MWmwÆŒæœ@%&#]/.test(grapheme) ? 0.8 : 0.52;
}

/** Display text that shrinks, and then wraps once, to fit a row of fixed height. */
export const FittedText = memo(function FittedText({
  text,
  height,
  color,
  isCentered,
  testID,
}: Props): ReactNode {
  const [size, updateSize] = useLayoutSize();
  const width = size?.width ?? Infinity;
  const textWidth = [...splitGraphemes(text)].reduce(
    (sum, grapheme) => sum + estimateGraphemeWidth(grapheme),
    0,
  );
  const oneLineSize = Math.min(height / LINE_HEIGHT, width / textWidth);
  // A line break rarely falls in the exact middle.
  const twoLineSize = Math.min(height / LINE_HEIGHT / 2, width / (textWidth * 0.55));
  const fontSize = Math.max(oneLineSize, twoLineSize);

  return (
    <View style={[styles.row, { height }]} onLayout={updateSize}>
      <Text
        preset="display"
        color={color}
        isCentered={isCentered}
        numberOfLines={twoLineSize > oneLineSize ? 2 : 1}
        testID={testID}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
      >
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ row: { alignSelf: 'stretch', justifyContent: 'center' } });
