import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Text } from './text';
import { createStyleHook, RADIUS, SPACE, useTheme } from './theme';
import { Touchable, type PressHandler } from './touchable';

/** Buttons are often pinned outside the scroll area, where they must leave room for content. */
const MAX_FONT_SCALE = 1.4;

export type ButtonProps = Readonly<{
  label: string;
  detail?: string;
  onPress: PressHandler;
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}>;

export function Button({
  label,
  detail,
  variant = 'primary',
  style,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const color = {
    primary: theme.primary.foreground,
    secondary: theme.text,
    quiet: theme.text,
    danger: theme.danger,
  }[variant];
  const textProps = { color, isCentered: true, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <Touchable {...props} style={[styles.button, styles[variant], style]}>
      <Text preset="strong" {...textProps}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text preset="caption" {...textProps}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
  },
  primary: { minHeight: 54, backgroundColor: theme.primary.background },
  secondary: { backgroundColor: theme.surface, borderWidth: 1.5, borderColor: theme.outline },
  quiet: {},
  danger: { borderWidth: 1.5, borderColor: theme.danger },
}));
