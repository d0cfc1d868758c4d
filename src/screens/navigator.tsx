import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/ui/theme';

import { CrashScreen } from './failure/crash-screen';
import { preloadLazyScreens } from './lazy-screens';

/** `anchor` puts Home beneath a screen that was opened by its URL. */
export const navigatorSettings = { anchor: 'index', screenErrorBoundary: CrashScreen };

// A browser collapses a covered screen to zero size, where FlashList renders all its rows. Beneath
// a transparent screen the list keeps its layout.
const ABOVE_LIST_OPTIONS = {
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export function Navigator(): ReactNode {
  const { background } = useTheme();
  useEffect(preloadLazyScreens, []);
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}>
      {/* The back gesture would also trigger on a +1 tap that moves sideways. */}
      <Stack.Screen name="board" options={{ gestureEnabled: false }} />
      <Stack.Screen name="match/[id]" options={ABOVE_LIST_OPTIONS} />
      <Stack.Screen name="rivalry/[id]" options={ABOVE_LIST_OPTIONS} />
      <Stack.Screen
        name="win"
        options={{
          presentation: 'transparentModal',
          animation: 'fade',
          contentStyle: { backgroundColor: 'transparent' },
        }}
      />
    </Stack>
  );
}
