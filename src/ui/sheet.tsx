import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsInputLocked, useLockInput } from './input-lock';
import { createStyleHook, SPACE } from './theme';
import { ToastOutlet } from './toast';

const DEFAULT_MAX_WIDTH = 480;

type SheetProps = Readonly<{
  /** Called when the backdrop is tapped. */
  onDismiss?: () => void;
  maxWidth?: number;
  children: ReactNode;
}>;

/** A panel at the bottom of the window, over a dimmed backdrop. */
export function Sheet({
  onDismiss,
  maxWidth = DEFAULT_MAX_WIDTH,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isLocked = useIsInputLocked();
  const lockInput = useLockInput();

  function dismissSheet(): void {
    lockInput();
    onDismiss?.();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.backdrop,
        { paddingTop: top + SPACE.s, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => onDismiss !== undefined && !isLocked}
        onResponderRelease={dismissSheet}
      />
      <View
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, { maxWidth, paddingBottom: bottom }]}
      >
        {children}
      </View>
      <ToastOutlet position={{ top: top + SPACE.s }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((theme) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: theme.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: SPACE.xl,
    borderTopRightRadius: SPACE.xl,
    backgroundColor: theme.background,
    boxShadow: theme.scheme === 'dark' ? `0 0 0 1px ${theme.divider}` : undefined,
  },
}));
