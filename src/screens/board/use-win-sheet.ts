import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useIsWinStored } from '@/state/use-live-match';
import { goHome } from '@/ui/navigation';

/** Opens the Win sheet once the win is stored. Going back from the sheet continues to Home. */
export function useWinSheet(): void {
  const isFocused = useIsFocused();
  const isWinStored = useIsWinStored();
  const hasOpenedSheet = useRef(false);

  useEffect(() => {
    if (!isWinStored) hasOpenedSheet.current = false;
    if (!isWinStored || !isFocused) return;
    if (hasOpenedSheet.current) goHome();
    else router.push('/win');
    hasOpenedSheet.current = true;
  }, [isFocused, isWinStored]);
}
