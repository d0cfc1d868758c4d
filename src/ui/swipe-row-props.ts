import type { ReactNode } from 'react';

export const SWIPE_ACTION_WIDTH = 96;

export type SwipeRowProps = Readonly<{
  /** Identifies the content. The row closes when a list recycles it for another item. */
  itemId: string;
  /** Revealed by a swipe to the left. Must be SWIPE_ACTION_WIDTH wide. */
  action: ReactNode;
  children: ReactNode;
}>;
