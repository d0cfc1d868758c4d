import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Header, type HeaderProps } from './header';
import { ScreenFrame } from './screen-frame';
import { ScrollArea } from './scroll-area';
import { MAX_CONTENT_WIDTH, SPACE } from './theme';

type Props = Partial<HeaderProps> &
  Readonly<{
    /** Pinned below the content. */
    footer?: ReactNode;
    /** False when the content is a list that scrolls itself. */
    isScrollable?: boolean;
    children?: ReactNode;
  }>;

export function Screen({
  title,
  footer,
  isScrollable = true,
  children,
  ...header
}: Props): ReactNode {
  return (
    <ScreenFrame>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {title !== undefined && (
          <View style={styles.header}>
            <Header title={title} {...header} />
          </View>
        )}
        {isScrollable ? (
          <ScrollArea style={styles.content}>{children}</ScrollArea>
        ) : (
          <View style={styles.listContent}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { padding: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
  listContent: { flex: 1, gap: SPACE.m, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs },
  footer: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.m },
});
