import type { ReactNode } from 'react';
import { StyleSheet, Switch, View, type AccessibilityProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SPACE, useTheme } from './theme';
import { Touchable, type PressHandler } from './touchable';

type LinkRowProps = AccessibilityProps &
  Readonly<{
    title: ReactNode;
    caption?: string;
    icon?: IconName;
    isDestructive?: boolean;
    onPress: PressHandler;
    testID?: string;
  }>;

type LinkContentProps = Pick<LinkRowProps, 'title' | 'caption' | 'icon' | 'isDestructive'>;

function LinkRowContent({ title, caption, icon, isDestructive }: LinkContentProps): ReactNode {
  const theme = useTheme();
  return (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.main}>
        <Text
          color={isDestructive ? theme.danger : undefined}
          style={typeof title === 'string' && styles.title}
        >
          {title}
        </Text>
        {caption !== undefined && <Text preset="caption">{caption}</Text>}
      </View>
      <Icon name="forward" size={20} color={theme.mutedText} />
    </>
  );
}

/** A LinkRow's appearance, for use inside a larger control. */
export function StaticLinkRow(props: LinkContentProps): ReactNode {
  return (
    <View style={styles.row}>
      <LinkRowContent {...props} />
    </View>
  );
}

export function LinkRow({
  title,
  caption,
  icon,
  isDestructive,
  ...props
}: LinkRowProps): ReactNode {
  return (
    <Touchable {...props} style={styles.row}>
      <LinkRowContent title={title} caption={caption} icon={icon} isDestructive={isDestructive} />
    </Touchable>
  );
}

type ValueRowProps = Readonly<{
  label: string;
  value: string | number;
  note?: string;
  testID?: string;
}>;

export function ValueRow({ label, value, note, testID }: ValueRowProps): ReactNode {
  const theme = useTheme();
  return (
    <View accessible style={[styles.row, styles.compact]}>
      <Text color={theme.mutedText} style={styles.label}>
        {label}
      </Text>
      {note !== undefined && <Text preset="caption">{note}</Text>}
      <Text testID={testID} style={[styles.title, styles.value]}>
        {value}
      </Text>
    </View>
  );
}

type SwitchRowProps = Readonly<{
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}>;

/** The whole row is the control, because a Switch alone is smaller than a thumb. */
export function SwitchRow({ label, value, onChange, testID }: SwitchRowProps): ReactNode {
  const theme = useTheme();
  // `inert` and `activeThumbColor` exist only in react-native-web.
  const indicatorProps = { inert: true, 'aria-hidden': true };
  const thumbProps = { thumbColor: theme.switchThumb, activeThumbColor: theme.switchThumb };
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      isRepeatable
      onPress={() => onChange(!value)}
      testID={testID}
      style={styles.row}
    >
      <Text style={[styles.main, styles.title]}>{label}</Text>
      <View {...indicatorProps} style={styles.indicator}>
        <Switch
          {...thumbProps}
          value={value}
          trackColor={{ false: theme.outline, true: theme.accent[2].background }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 54,
    paddingHorizontal: SPACE.l,
    paddingVertical: 10,
  },
  compact: { minHeight: 46 },
  main: { flex: 1 },
  title: { fontWeight: '500' },
  label: { flexShrink: 0, maxWidth: '60%', marginRight: 'auto' },
  value: { flexShrink: 1, textAlign: 'right' },
  indicator: { pointerEvents: 'none' },
});
