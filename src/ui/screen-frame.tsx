import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from './theme';

type Props = Readonly<{
  /** Keeps the screen visible beneath a sheet. */
  isBackdrop?: boolean;
  children: ReactNode;
}>;

/** The background and safe area that every route has. */
export function ScreenFrame({ isBackdrop = false, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View
      aria-hidden={!isFocused}
      style={[styles.frame, padding, !isFocused && !isBackdrop && styles.covered]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  frame: { flex: 1, backgroundColor: theme.background, overflow: 'hidden' },
  // Takes a covered screen's controls out of a browser's tab order.
  covered: Platform.OS === 'web' ? { visibility: 'hidden' } : {},
}));
