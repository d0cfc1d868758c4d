import { useRef, useState, type KeyboardEvent, type MouseEvent, type ReactNode } from 'react';
import { StyleSheet, View, type NativePointerEvent, type PointerEvent } from 'react-native';

import { useIsInputLocked } from './input-lock';
import { getPressStyle } from './press-style';
import { MAX_TAP_DISTANCE, type TapTargetProps } from './tap-target-props';

const CLICK_DELAY_MS = 100;

// Shared by all targets, because the click can land on a control that replaced the tapped one.
let lastPointerUpTime = -Infinity;

/** A button that works while another finger is down. A browser sends no click for those taps. */
export function TapTarget({
  label,
  onTap,
  disabled = false,
  testID,
  style,
  children,
}: TapTargetProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const pointerDown = useRef<NativePointerEvent | null>(null);
  const isEnabled = !useIsInputLocked() && !disabled;

  function beginPress({ nativeEvent }: PointerEvent): void {
    if (!isEnabled || nativeEvent.button !== 0) return;
    pointerDown.current = nativeEvent;
    setIsPressed(true);
  }

  function cancelPress(): void {
    pointerDown.current = null;
    setIsPressed(false);
  }

  function completePress({ nativeEvent: end, timeStamp }: PointerEvent): void {
    const start = pointerDown.current;
    lastPointerUpTime = timeStamp;
    cancelPress();
    if (start && Math.hypot(end.x - start.x, end.y - start.y) <= MAX_TAP_DISTANCE) onTap();
  }

  const buttonProps = label !== null && {
    role: 'button' as const,
    'aria-label': label,
    'aria-disabled': !isEnabled,
    // Keyboards and screen readers click without pointer events.
    onClick: ({ timeStamp }: MouseEvent) => {
      if (timeStamp - lastPointerUpTime > CLICK_DELAY_MS) onTap();
    },
    onKeyDown: (event: KeyboardEvent) => {
      if (event.repeat && event.key === 'Enter') event.preventDefault();
    },
  };

  return (
    <View
      {...buttonProps}
      testID={testID}
      onPointerDown={beginPress}
      onPointerUp={completePress}
      onPointerCancel={cancelPress}
      onPointerLeave={cancelPress}
      // Suppresses the emulated mouse events, which would delay the next frame.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      style={[styles.target, style, getPressStyle(isPressed, disabled)]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // touchAction stops the browser from cancelling two fingers as a pinch.
  target: { cursor: 'pointer', userSelect: 'none', touchAction: 'none' },
});
