import { deleteSavedMatch, reinsertMatch } from '@/state/history-actions';
import { useStore } from '@/state/store-context';
import { useShowToast } from '@/ui/toast-context';

import { useReportFailure } from './use-report-failure';

/** Returns a function that deletes a saved match, offers Undo, and resolves to its success. */
export function useDeleteMatch(): (id: string) => Promise<boolean> {
  const store = useStore();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();

  return (id) => {
    const deletion = deleteSavedMatch(store, id).andTee((match) => {
      if (!match) return;
      // The match now exists only in memory, so a failed Undo is offered again.
      const undoDeletion = (): void => {
        void reinsertMatch(store, match).orTee(() =>
          showToast("Couldn't bring the match back — try again", undoDeletion),
        );
      };
      showToast('Match deleted', undoDeletion);
    });
    return reportFailure(deletion, 'delete the match');
  };
}
