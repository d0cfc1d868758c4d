import { useState, type ReactNode } from 'react';

import type { Match } from '@/domain/match';
import type { MatchSetup } from '@/domain/setup';
import { getLiveMatch, startMatch, type EndCommand } from '@/state/match-actions';
import { useStore } from '@/state/store-context';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { openAboveHome } from '@/ui/navigation';

import { formatPairing, formatRemaining, formatScore, joinDetails } from './format';
import { useReportFailure } from './use-report-failure';

type StartMatch = Readonly<{
  requestStart: (setup: MatchSetup) => Promise<void>;
  /** Must be rendered: it asks what to do with an unfinished match. */
  discardDialog: ReactNode;
}>;

function describeUnfinishedMatch(match: Match): string {
  const { names, scores, winner } = match;
  const position = joinDetails(formatScore(scores), formatRemaining(match));
  return winner
    ? `${names[winner]} won ${formatScore(scores, winner)}, but the match isn't saved yet.`
    : `${formatPairing(names)} is still going, at ${position}.`;
}

export function useStartMatch(): StartMatch {
  const store = useStore();
  const reportFailure = useReportFailure();
  const [conflict, setConflict] = useState<{ setup: MatchSetup; current: Match } | null>(null);

  async function openNewMatch(setup: MatchSetup, endCommand?: EndCommand): Promise<void> {
    const isStarted = await reportFailure(startMatch(store, setup, endCommand), 'start the match');
    setConflict(null);
    if (isStarted) openAboveHome('/board');
  }

  async function requestStart(setup: MatchSetup): Promise<void> {
    const current = getLiveMatch(store);
    if (current) setConflict({ setup, current });
    else await openNewMatch(setup);
  }

  const discardDialog = conflict && (
    <Dialog
      title="Discard current match?"
      message={describeUnfinishedMatch(conflict.current)}
      confirm={{
        label: 'Discard',
        variant: 'danger',
        onPress: () => openNewMatch(conflict.setup, 'DISCARD'),
      }}
      onCancel={() => setConflict(null)}
    >
      {conflict.current.status === 'won' && (
        <Button
          label="Save"
          onPress={() => openNewMatch(conflict.setup, 'SAVE')}
          testID="save-current"
        />
      )}
    </Dialog>
  );
  return { requestStart, discardDialog };
}
