import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { goBack } from './navigation';
import { COMPACT_FONT_SCALE, Text } from './text';
import { MIN_TOUCH_SIZE } from './theme';

export type HeaderProps = Readonly<{
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Shrinks the titles to make room for more actions. */
  isCompact?: boolean;
}>;

const BackButton = memo(function BackButton(): ReactNode {
  // Covered screens stay mounted; only the focused one has the app's back control.
  const testID = useIsFocused() ? 'back' : undefined;
  return <IconButton icon="back" label="Back" onPress={goBack} testID={testID} />;
});

export function Header({ title, subtitle, actions, isCompact }: HeaderProps): ReactNode {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        <Text
          preset="label"
          role="heading"
          style={[styles.title, isCompact && styles.compactTitle]}
          {...textProps}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            preset="caption"
            testID="subtitle"
            style={isCompact && styles.compactSubtitle}
            {...textProps}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
  title: { fontSize: 16, fontWeight: '700' },
  compactTitle: { fontSize: 12 },
  compactSubtitle: { fontSize: 11 },
});
