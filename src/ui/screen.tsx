import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Header, type HeaderProps } from './header';
import { ScreenFrame } from './screen-frame';
import { ScrollArea } from './scroll-area';
import { MAX_CONTENT_WIDTH, SPACE } from './theme';
import { ScreenToasts } from './toast';

/** With less room, as above a keyboard in landscape, the footer scrolls with the content. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 260;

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
  const [isShort, setIsShort] = useState(false);
  const isFooterPinned = !isShort || !isScrollable;
  return (
    <ScreenFrame>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View
          style={styles.column}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setIsShort(layout.height < MIN_HEIGHT_FOR_PINNED_FOOTER)
          }
        >
          {title !== undefined && (
            <View style={styles.header}>
              <Header title={title} {...header} />
            </View>
          )}
          <View style={styles.body}>
            {isScrollable ? (
              <ScrollArea style={styles.content}>
                {children}
                {!isFooterPinned && footer}
              </ScrollArea>
            ) : (
              <View style={styles.listContent}>{children}</View>
            )}
            <ScreenToasts />
          </View>
          {footer && isFooterPinned ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  header: { padding: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
  listContent: { flex: 1, gap: SPACE.m, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs },
  footer: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.m },
});
