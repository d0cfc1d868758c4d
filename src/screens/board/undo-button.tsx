import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/icon';
import { TapTarget } from '@/ui/tap-target';

import { useSendCommand } from '../shared/use-send-command';

export const UndoButton = memo(function UndoButton({
  disabled,
}: Readonly<{ disabled: boolean }>): ReactNode {
  const sendCommand = useSendCommand();
  return (
    <TapTarget
      label="Undo"
      disabled={disabled}
      onTap={() => void sendCommand({ type: 'UNDO' })}
      testID="undo"
      style={styles.button}
    >
      <Icon name="undo" />
    </TapTarget>
  );
});

const styles = StyleSheet.create({ button: { padding: 10 } });
