import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Handlers by KeyboardEvent.key. */
type KeyHandlers = Readonly<Partial<Record<string, () => void>>>;

/** Binds keys in a browser while the screen is focused and no dialog covers it. */
export function useKeyPress(handlers: KeyHandlers, { isModal = false } = {}): void {
  const isFocused = useIsFocused();

  const dispatchKey = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key];
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
    const isCovered = !isModal && document.querySelector('[aria-modal]') !== null;
    if (!handler || hasModifier || isCovered) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    const listener = (event: KeyboardEvent): void => dispatchKey(event);
    // Capturing lets a bound Enter take precedence over the focused button.
    document.addEventListener('keydown', listener, { capture: true });
    return () => document.removeEventListener('keydown', listener, { capture: true });
  }, [isFocused]);
}
