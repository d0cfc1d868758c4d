import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsInputLocked, useLockInput } from './input-lock';
import { getPressStyle } from './press-style';

/** If it returns a promise, all controls stay disabled until that settles. */
export type PressHandler = () => void | Promise<unknown>;

type Props = Omit<PressableProps, 'onPress' | 'style' | 'children' | 'disabled'> &
  Readonly<{
    onPress: PressHandler;
    disabled?: boolean;
    /** Counts a double tap as two presses. */
    isRepeatable?: boolean;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
  }>;

export function Touchable({
  onPress,
  disabled = false,
  isRepeatable = false,
  style,
  ...props
}: Props): ReactNode {
  const isLocked = useIsInputLocked();
  const lockInput = useLockInput();

  function runHandler({ nativeEvent }: GestureResponderEvent): void {
    // A keyboard press has no position, and disabling its control would drop the keyboard focus.
    const isPointerPress = nativeEvent.pageX > 0;
    if (isPointerPress && !isRepeatable) lockInput();
    const task = onPress();
    if (task) lockInput(task);
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled || isLocked}
      onPress={runHandler}
      style={({ pressed }) => [style, getPressStyle(pressed, disabled)]}
    />
  );
}
