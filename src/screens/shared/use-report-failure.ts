import { useCallback } from 'react';

import type { StorageResult } from '@/state/store';
import { useShowToast } from '@/ui/toast-context';

/** Resolves to whether `result` succeeded. If not, shows "Couldn't <action> — try again". */
type ReportFailure = (result: StorageResult<unknown>, action: string) => Promise<boolean>;

export function useReportFailure(): ReportFailure {
  const showToast = useShowToast();
  return useCallback(
    async (result, action) => {
      const isOk = (await result).isOk();
      if (!isOk) showToast(`Couldn't ${action} — try again`);
      return isOk;
    },
    [showToast],
  );
}
