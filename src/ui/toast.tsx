import { useIsFocused } from 'expo-router';
import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from './announcement';
import { Text } from './text';
import { createStyleHook, MAX_CONTENT_WIDTH, RADIUS, SPACE, useTheme } from './theme';
import { useToastState, type Toast } from './toast-context';
import { Touchable } from './touchable';

function ToastView({ toast }: Readonly<{ toast: Toast }>): ReactNode {
  const colors = useTheme().toast;
  const styles = useStyles();
  const { dismissToast } = useToastState();

  useAnnouncement(toast.message);

  function runUndo(): void {
    dismissToast(toast.id);
    toast.onUndo?.();
  }

  return (
    <View role="alert" testID="toast" style={[styles.toast, !toast.onUndo && styles.passive]}>
      <Text color={colors.foreground} style={styles.message}>
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Touchable onPress={runUndo} testID="toast-undo" style={styles.action}>
          <Text preset="strong" color={colors.action}>
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** `position` is relative to the parent view. The default is just inside its bottom edge. */
type OutletProps = Readonly<{ position?: { top: number } | { bottom: number } }>;

/** Each screen and sheet has an outlet, because a native modal covers everything outside it. */
export function ToastOutlet({ position }: OutletProps): ReactNode {
  const id = useId();
  const styles = useStyles();
  const { toasts, activeOutletId, registerOutlet } = useToastState();

  useEffect(() => registerOutlet(id), [id, registerOutlet]);

  if (id !== activeOutletId || toasts.length === 0) return null;
  return (
    <View style={[styles.outlet, position ?? { bottom: SPACE.m }]}>
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

export function ScreenToasts(props: OutletProps): ReactNode {
  return useIsFocused() && <ToastOutlet {...props} />;
}

const useStyles = createStyleHook((theme) => ({
  outlet: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACE.l,
    minHeight: 52,
    borderRadius: RADIUS.control,
    backgroundColor: theme.toast.background,
  },
  // A toast over the board must not swallow a tap.
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACE.l },
}));
