import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useSettings } from '@/state/queries';
import { useStore } from '@/state/store-context';

export function useKeepAwake(): void {
  const { device } = useStore();
  const { keepAwake } = useSettings();
  // The board stays mounted beneath Rules.
  const isActive = useIsFocused() && keepAwake;
  useEffect(() => (isActive ? device.keepScreenAwake() : undefined), [device, isActive]);
}
