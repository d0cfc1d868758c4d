import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { getLiveMatch } from '@/state/match-actions';
import { useStore } from '@/state/store-context';
import { Button } from '@/ui/button';
import { goHome, openAboveHome } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const hasLiveMatch = getLiveMatch(useStore()) !== null;

  function returnToMatch(): void {
    openAboveHome('/board');
    void retry();
  }

  function returnToHome(): void {
    goHome();
    void retry();
  }

  return (
    <Screen>
      <Notice
        icon="warning"
        title="Something went wrong"
        message="Your scores and saved matches are safe."
      >
        {hasLiveMatch && (
          <Button label="Back to the match" onPress={returnToMatch} testID="return-to-match" />
        )}
        <Button label="Go to Home" variant="secondary" onPress={returnToHome} testID="go-home" />
        <Text preset="caption" isCentered selectable>
          {error.message}
        </Text>
      </Notice>
    </Screen>
  );
}
