import type { ReactNode } from 'react';

import { endMatch } from '@/state/match-actions';
import { useStore } from '@/state/store-context';
import { Dialog } from '@/ui/dialog';
import { goHome } from '@/ui/navigation';

import { useReportFailure } from './use-report-failure';

type Props = Readonly<{ verb: 'Abandon' | 'Discard'; onClose: () => void }>;

/** Confirms deleting the unfinished match, then returns to Home. */
export function DiscardDialog({ verb, onClose }: Props): ReactNode {
  const store = useStore();
  const reportFailure = useReportFailure();

  async function discardMatch(): Promise<void> {
    const action = `${verb.toLowerCase()} the match`;
    const isDiscarded = await reportFailure(endMatch(store, 'DISCARD'), action);
    onClose();
    if (isDiscarded) goHome();
  }

  return (
    <Dialog
      title={`${verb} this match?`}
      message="Its score will be deleted, and it won't appear in History. Anything already saved stays."
      confirm={{ label: verb, variant: 'danger', onPress: discardMatch }}
      onCancel={onClose}
    />
  );
}
