import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export type Size = Readonly<{ width: number; height: number }>;

/** Returns a view's size, null until it is measured, and the `onLayout` handler to give it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const updateSize = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser reports width 0 for a screen that is covered by another.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, updateSize];
}
