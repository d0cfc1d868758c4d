import { useCallback } from 'react';

import { sendCommand, type BoardCommand } from '@/state/match-actions';
import { useStore } from '@/state/store-context';

import { useReportFailure } from './use-report-failure';

const ACTION_BY_COMMAND: Readonly<Record<BoardCommand['type'], string>> = {
  SCORE: 'record that point',
  UNSCORE: 'record that point',
  ADD_VISIT: 'record that visit',
  ADD_ROUND: 'record that round',
  UNDO: 'undo that',
  UNDO_WIN: 'undo that',
  RAISE_TARGET: 'raise the target',
  EDIT: 'change the match',
  SWAP_SIDES: 'swap sides',
  SWITCH_STARTER: 'change whose turn it is',
};

/** Returns a stable function that sends a command and resolves to false if its write fails. */
export function useSendCommand(): (command: BoardCommand) => Promise<boolean> {
  const store = useStore();
  const reportFailure = useReportFailure();
  return useCallback(
    (command) => reportFailure(sendCommand(store, command), ACTION_BY_COMMAND[command.type]),
    [store, reportFailure],
  );
}
