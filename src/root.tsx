import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Device } from '@/device/device';
import { DatabaseFailureScreen } from '@/screens/failure/database-failure-screen';
import { useSettings } from '@/state/queries';
import { StoreContext } from '@/state/store-context';
import { useStartup } from '@/state/use-startup';
import { DISPLAY_FONT } from '@/ui/theme';
import { UiProvider } from '@/ui/ui-provider';

type Props = Readonly<{ device: Device; children: ReactNode }>;

function ThemedApp({ children }: Pick<Props, 'children'>): ReactNode {
  return <UiProvider scheme={useSettings().theme}>{children}</UiProvider>;
}

/** Opens the database on `device`, then renders `children`, which are the routes. */
export function Root({ device, children }: Props): ReactNode {
  const { state, retryOpen, openNewDatabase } = useStartup(device);
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: BarlowCondensed_700Bold });

  // A browser restyles text when its font arrives; a phone does not.
  const isWaitingForFont = Platform.OS !== 'web' && !isFontLoaded && !fontError;
  if (state.status === 'opening' || isWaitingForFont) return null;

  if (state.status === 'failed') {
    return (
      <UiProvider>
        <DatabaseFailureScreen
          error={state.error}
          onRetry={retryOpen}
          onOpenNewDatabase={openNewDatabase}
        />
      </UiProvider>
    );
  }
  return (
    <StoreContext value={state.store}>
      <ThemedApp>{children}</ThemedApp>
    </StoreContext>
  );
}
