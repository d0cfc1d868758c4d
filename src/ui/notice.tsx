import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SPACE, useTheme } from './theme';

type Props = Readonly<{ icon: IconName; title: string; message?: string; children?: ReactNode }>;

/** An empty or error state. `children` are the buttons for what to do next. */
export function Notice({ icon, title, message, children }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.notice}>
      <View style={styles.icon}>
        <Icon name={icon} size={48} color={theme.mutedText} />
      </View>
      <Text preset="heading" role="heading" isCentered testID="notice-title">
        {title}
      </Text>
      {message !== undefined && (
        <Text color={theme.mutedText} isCentered>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    width: '100%',
    maxWidth: 360,
    padding: SPACE.l,
  },
  icon: { alignItems: 'center' },
});
