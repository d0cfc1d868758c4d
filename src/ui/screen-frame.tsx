import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from './theme';

/** The background and safe area that every route has. */
export function ScreenFrame({ children }: Readonly<{ children: ReactNode }>): ReactNode {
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
    <View aria-hidden={!isFocused} style={[styles.frame, padding]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  frame: { flex: 1, backgroundColor: theme.background, overflow: 'hidden' },
}));
