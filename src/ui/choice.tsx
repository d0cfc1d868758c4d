import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, SPACE, useTheme } from './theme';
import { Touchable } from './touchable';

type Appearance = 'segments' | 'chips' | 'tiles';

export type Option<Value> = Readonly<{
  value: Value;
  label: string;
  'aria-label'?: string;
  testID: string;
  icon?: IconName;
  disabled?: boolean;
}>;

type OptionButtonProps<Value> = Option<Value> &
  Readonly<{
    appearance: Appearance;
    role?: 'button' | 'radio' | 'tab';
    isSelected?: boolean;
    onSelect: (value: Value) => void;
  }>;

function OptionControl<Value>({
  value,
  label,
  icon,
  appearance,
  role = 'button',
  isSelected,
  onSelect,
  ...props
}: OptionButtonProps<Value>): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const color = isSelected ? theme.primary.foreground : theme.text;
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      isRepeatable
      onPress={() => onSelect(value)}
      style={[styles.option, styles[appearance], isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={32} color={color} />}
      <Text preset="label" color={color} isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

// The cast restores the type parameter that memo erases.
export const OptionButton = memo(OptionControl) as typeof OptionControl;

type ChoiceProps<Value> = Readonly<{
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  appearance?: Appearance;
  role?: 'radio' | 'tab';
}>;

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  appearance = 'segments',
  role = 'radio',
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles[`${appearance}Group`]}
    >
      {options.map((option) => (
        <OptionButton
          key={option.testID}
          {...option}
          appearance={appearance}
          role={role}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  segmentsGroup: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: theme.track,
  },
  chipsGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  tilesGroup: { flexDirection: 'row', gap: SPACE.s },
  option: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  segments: { flex: 1, padding: SPACE.xs, borderRadius: RADIUS.control },
  chips: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.surface,
  },
  tiles: {
    flex: 1,
    gap: SPACE.s,
    paddingVertical: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: theme.surface,
  },
  selected: { backgroundColor: theme.primary.background },
}));
