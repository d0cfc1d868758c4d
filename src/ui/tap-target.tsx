import { useState, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useIsInputLocked } from './input-lock';
import { getPressStyle } from './press-style';
import { MAX_TAP_DISTANCE, type TapTargetProps } from './tap-target-props';

const MAX_TAP_DURATION_MS = 10_000;

/**
 * A button that works while another finger is down. Pressable cannot: React Native has a single
 * responder for all touches.
 */
export function TapTarget({
  label,
  onTap,
  disabled = false,
  testID,
  style,
  children,
}: TapTargetProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isEnabled = !useIsInputLocked() && !disabled;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(isEnabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onTap())
    .onFinalize(() => setIsPressed(false));
  if (testID) tap.withTestId(testID);

  const activateControl = isEnabled ? () => onTap() : undefined;
  const buttonProps: ViewProps | false = label !== null && {
    accessible: true,
    role: 'button',
    'aria-label': label,
    'aria-disabled': !isEnabled,
    // VoiceOver calls onAccessibilityTap; TalkBack performs the `activate` action.
    onAccessibilityTap: activateControl,
    accessibilityActions: Platform.OS === 'android' ? [{ name: 'activate' }] : [],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'activate') activateControl?.();
    },
  };

  return (
    <GestureDetector gesture={tap}>
      <View {...buttonProps} testID={testID} style={[style, getPressStyle(isPressed, disabled)]}>
        {children}
      </View>
    </GestureDetector>
  );
}
