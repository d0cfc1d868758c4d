import { useState, type ReactNode } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { StorageError } from '@/state/store';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Notice } from '@/ui/notice';
import { ScrollArea } from '@/ui/scroll-area';
import { Text } from '@/ui/text';
import { createStyleHook } from '@/ui/theme';

const NOTICES: Readonly<Record<StorageError['kind'], { title: string; message: string }>> = {
  locked: {
    title: 'Scorekeeper is open in another tab',
    message: 'Close the other tab or window, and this one will carry on.',
  },
  corrupt: {
    title: 'Your saved data is damaged',
    message:
      'The file has been left as it is. You can start afresh beside it, then restore a backup from Settings.',
  },
  newer_version: {
    title: 'Your data is from a newer version',
    message: 'Update Scorekeeper to open it. The file has been left as it is.',
  },
  failed: {
    title: "Couldn't open your saved data",
    message: 'Nothing has been deleted. Check that the device has free space, then try again.',
  },
};

type Props = Readonly<{
  error: StorageError;
  onRetry: () => void;
  onOpenNewDatabase: () => Promise<void>;
}>;

/** Rendered instead of the router, so it cannot use Screen. */
export function DatabaseFailureScreen({ error, onRetry, onOpenNewDatabase }: Props): ReactNode {
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  const canOpenNewDatabase = error.kind === 'corrupt' || error.kind === 'newer_version';

  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.screen}>
        <ScrollArea style={styles.content}>
          <Notice icon="warning" {...NOTICES[error.kind]}>
            <Button label="Retry" onPress={onRetry} testID="retry" />
            {canOpenNewDatabase && (
              <Button
                label="Start afresh"
                variant="secondary"
                onPress={() => setIsConfirming(true)}
                testID="start-afresh"
              />
            )}
            {error.kind !== 'locked' && (
              <Text preset="caption" isCentered selectable>
                {error.message}
              </Text>
            )}
          </Notice>
        </ScrollArea>
      </SafeAreaView>
      {isConfirming && (
        <Dialog
          title="Start afresh?"
          message="Scorekeeper will start with no matches. The old file stays on this device, but the app won't open it again."
          confirm={{ label: 'Start afresh', variant: 'danger', onPress: onOpenNewDatabase }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SafeAreaProvider>
  );
}

const useStyles = createStyleHook((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  content: { flexGrow: 1 },
}));
