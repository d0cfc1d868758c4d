import { memo, type ReactNode } from 'react';

import { Icon, type IconName } from '@/ui/icon';
import { TapTarget } from '@/ui/tap-target';
import { Text } from '@/ui/text';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, SPACE, useTheme } from '@/ui/theme';

import { useBoardScale } from '../use-board-scale';
import type { PadAction } from './visit-input';

export type KeyDefinition = Readonly<{
  label: string;
  action: PadAction;
  testID: string;
  icon?: IconName;
  variant?: 'key' | 'chip' | 'primary';
}>;

type Props = KeyDefinition &
  Readonly<{ disabled?: boolean; onAction: (action: PadAction) => void }>;

export const PadKey = memo(function PadKey({
  action,
  icon,
  variant = 'key',
  onAction,
  ...props
}: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const scale = useBoardScale();
  const color = variant === 'primary' ? theme.primary.foreground : theme.text;
  return (
    <TapTarget {...props} onTap={() => onAction(action)} style={[styles.base, styles[variant]]}>
      {icon ? (
        <Icon name={icon} size={30 * scale} />
      ) : (
        <Text
          preset="display"
          color={color}
          style={{ fontSize: (variant === 'chip' ? 20 : 28) * scale }}
        >
          {props.label}
        </Text>
      )}
    </TapTarget>
  );
});

const useStyles = createStyleHook((theme) => ({
  base: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  key: { backgroundColor: theme.surface },
  chip: { borderRadius: RADIUS.pill, backgroundColor: theme.track },
  // Spans two keys and the gap between them.
  primary: { flexGrow: 2, flexBasis: SPACE.xs, backgroundColor: theme.primary.background },
}));
