import { useCallback, useEffect, useState } from 'react';

/** Returns whether a cooldown of `durationMs` is running, and a function that restarts it. */
export function useCooldown(durationMs: number, startsActive = false): [boolean, () => void] {
  const [startCount, setStartCount] = useState(startsActive ? 1 : 0);

  useEffect(() => {
    if (startCount === 0) return;
    const timer = setTimeout(() => setStartCount(0), durationMs);
    return () => clearTimeout(timer);
  }, [startCount, durationMs]);

  const restartCooldown = useCallback(() => setStartCount((count) => count + 1), []);
  return [startCount > 0, restartCooldown];
}
