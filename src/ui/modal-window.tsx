import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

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

/** For a route with a modal presentation, which on a phone already has a window of its own. */
export function RouteModal(props: Props): ReactNode {
  if (Platform.OS === 'web') return <ModalWindow {...props} />;
  return <IsInModalContext value>{props.children}</IsInModalContext>;
}
