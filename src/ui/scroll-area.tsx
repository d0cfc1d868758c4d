import type { ReactNode } from 'react';
import { Platform, ScrollView, type StyleProp, type ViewStyle } from 'react-native';

type Props = Readonly<{ style: StyleProp<ViewStyle>; children: ReactNode }>;

export function ScrollArea({ style, children }: Props): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={style}
      keyboardShouldPersistTaps="handled"
      // A browser scrolls by keyboard only what can take the focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
    >
      {children}
    </ScrollView>
  );
}
