import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { GestureRoot } from './gesture-root';
import { InputLockProvider } from './input-lock';
import { ThemeContext, THEMES, type Theme } from './theme';
import { ToastProvider } from './toast-context';

type Props = Readonly<{ scheme?: Theme['scheme'] | 'system'; children: ReactNode }>;

export function UiProvider({ scheme = 'system', children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[scheme === 'system' ? systemScheme : scheme];

  useEffect(() => {
    // Applies the choice to native UI too, such as the keyboard and the file picker.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  }, [scheme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <GestureRoot>
        <InputLockProvider>
          <ToastProvider>{children}</ToastProvider>
        </InputLockProvider>
      </GestureRoot>
    </ThemeContext>
  );
}
