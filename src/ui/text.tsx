import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { createStyleHook, DISPLAY_FONT } from './theme';

/** The font scale limit for text in a row of fixed height, such as a header or a key. */
export const COMPACT_FONT_SCALE = 1.2;

export const MAX_FONT_SCALE = 2;

type Props = TextProps &
  Readonly<{
    preset?: 'body' | 'strong' | 'label' | 'caption' | 'heading' | 'display' | 'error';
    color?: string;
    isCentered?: boolean;
  }>;

export function Text({ preset = 'body', color, isCentered, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <NativeText
      // Display text is already sized to the space it has.
      allowFontScaling={preset !== 'display'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.base,
        styles[preset],
        isCentered && styles.centered,
        color ? { color } : null,
        style,
      ]}
    />
  );
}

const useStyles = createStyleHook((theme) => ({
  // Lets a browser break a long name, as a phone does.
  base: { minWidth: 0, maxWidth: '100%' },
  body: { color: theme.text, fontSize: 16, lineHeight: 23 },
  strong: { color: theme.text, fontSize: 16, lineHeight: 23, fontWeight: '700' },
  // No lineHeight on these two: Android scales it past maxFontSizeMultiplier.
  label: { color: theme.text, fontSize: 14, fontWeight: '600' },
  caption: { color: theme.mutedText, fontSize: 13 },
  heading: { color: theme.text, fontSize: 20, lineHeight: 26, fontWeight: '700' },
  display: { color: theme.text, fontFamily: DISPLAY_FONT, fontSize: 28, includeFontPadding: false },
  error: { color: theme.danger, fontSize: 14, lineHeight: 19, fontWeight: '600' },
  centered: { textAlign: 'center' },
}));
