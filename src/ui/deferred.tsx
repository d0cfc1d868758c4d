import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the first paint. For content that starts below the visible area. */
export function Deferred({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return useDeferredValue(true, false) && children;
}
