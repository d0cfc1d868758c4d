import { createContext, use, useCallback, useState, type ReactNode } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Disables every control until `task` settles. The default is the double-tap interval. */
type LockInput = (task?: Promise<unknown>) => void;

const IsLockedContext = createContext(false);
const LockInputContext = createContext<LockInput>(() => undefined);

function waitForDoubleTapInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
}

/**
 * The lock is app-wide because the second tap of a double tap lands on whatever replaced the
 * pressed control: Start is under New match, and +1 is under Start.
 */
export function InputLockProvider({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const [lockCount, setLockCount] = useState(0);
  const lockInput = useCallback<LockInput>((task = waitForDoubleTapInterval()) => {
    setLockCount((count) => count + 1);
    void task.finally(() => setLockCount((count) => count - 1));
  }, []);

  return (
    <LockInputContext value={lockInput}>
      <IsLockedContext value={lockCount > 0}>{children}</IsLockedContext>
    </LockInputContext>
  );
}

export function useIsInputLocked(): boolean {
  return use(IsLockedContext);
}

export function useLockInput(): LockInput {
  return use(LockInputContext);
}
