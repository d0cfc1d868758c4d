import { createContext, use, useEffect, type ReactNode } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';

const IsInModalContext = createContext(false);

type Props = Readonly<{ label: string; onClose: () => void; children: ReactNode }>;

/**
 * Shows `children` above the app and keeps the focus inside them. A nested one reuses the outer
 * window, because iOS cannot present a modal while it dismisses another.
 */
export function ModalWindow({ label, onClose, children }: Props): ReactNode {
  if (use(IsInModalContext)) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On an iPhone a Modal is portrait-only by default.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <IsInModalContext value>{children}</IsInModalContext>
    </Modal>
  );
}

/** A route with a modal presentation already has a window of its own on a phone. */
function NativeRouteModal({ onClose, children }: Props): ReactNode {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
  return <IsInModalContext value>{children}</IsInModalContext>;
}

export const RouteModal = Platform.OS === 'web' ? ModalWindow : NativeRouteModal;
