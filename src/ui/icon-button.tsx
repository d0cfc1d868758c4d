import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { MIN_TOUCH_SIZE } from './theme';
import { Touchable, type PressHandler } from './touchable';

type Props = Readonly<{
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: string;
  disabled?: boolean;
  testID?: string;
}>;

export const IconButton = memo(function IconButton({
  icon,
  label,
  color,
  ...props
}: Props): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
