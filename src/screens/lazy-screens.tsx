import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import type * as SecondaryScreens from './secondary-screens';

type LoadState = Readonly<{ screens?: typeof SecondaryScreens; error?: Error }>;

let loaded: LoadState = {};

async function loadScreens(): Promise<LoadState> {
  try {
    if (!loaded.screens) loaded = { screens: await import('./secondary-screens') };
    return loaded;
  } catch (cause) {
    return { error: new Error('Failed to import secondary-screens', { cause }) };
  }
}

export function preloadLazyScreens(): void {
  void loadScreens();
}

/** Avoids React.lazy: once Suspense has shown a fallback, React delays the content by 300 ms. */
export function createLazyScreen(name: keyof typeof SecondaryScreens): ComponentType {
  return function LazyScreen(): ReactNode {
    const [{ screens, error }, setState] = useState(loaded);

    useEffect(() => void loadScreens().then(setState), []);

    if (error) throw error;
    const Screen = screens?.[name];
    return Screen && <Screen />;
  };
}
