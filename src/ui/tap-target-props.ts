import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type TapTargetProps = Readonly<{
  /** Null for a pointer-only shortcut to an action that has a labelled control elsewhere. */
  label: string | null;
  onTap: () => void;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}>;

/** How far a finger may travel, in points, and still count as a tap. */
export const MAX_TAP_DISTANCE = 40;
