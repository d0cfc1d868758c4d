import { useSelector } from '@xstate/react';

import type { Match } from '@/domain/match';

import { selectIsWinStored, selectShownMatch } from './live-match';
import { useStore } from './store-context';

/** Returns the unfinished match. A change that `shouldUpdate` rejects causes no render. */
export function useLiveMatch(
  shouldUpdate: (next: Match | null, current: Match | null) => boolean,
): Match | null {
  return useSelector(
    useStore().liveMatch,
    selectShownMatch,
    (current, next) => current === next || !shouldUpdate(next, current),
  );
}

export function useIsWinStored(): boolean {
  return useSelector(useStore().liveMatch, selectIsWinStored);
}
