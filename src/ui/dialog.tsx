import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { ModalWindow } from './modal-window';
import { ScrollArea } from './scroll-area';
import { Sheet } from './sheet';
import { Text } from './text';
import { SPACE } from './theme';

type Props = Readonly<{
  title: string;
  message?: string;
  confirm?: ButtonProps;
  cancelLabel?: string;
  /** A form ignores taps on the backdrop, which would lose what was typed. */
  isForm?: boolean;
  onCancel: () => void;
  children?: ReactNode;
}>;

/** The app's one dialog: Alert.alert does nothing in a browser. It is open while mounted. */
export function Dialog({
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  isForm = false,
  onCancel,
  children,
}: Props): ReactNode {
  return (
    <ModalWindow label={title} onClose={onCancel}>
      <Sheet onDismiss={isForm ? undefined : onCancel}>
        <ScrollArea style={styles.content}>
          <Text preset="heading" role="heading">
            {title}
          </Text>
          {message !== undefined && <Text testID="dialog-message">{message}</Text>}
          {children}
        </ScrollArea>
        <View style={styles.buttons}>
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={onCancel}
            testID="cancel"
            style={styles.button}
          />
          {confirm && <Button {...confirm} testID="confirm" style={styles.button} />}
        </View>
      </Sheet>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.m, padding: SPACE.l, paddingTop: SPACE.xl, paddingBottom: SPACE.s },
  buttons: { flexDirection: 'row', gap: SPACE.s, padding: SPACE.l, paddingTop: SPACE.s },
  button: { flex: 1 },
});
