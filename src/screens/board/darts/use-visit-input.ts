import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { MAX_VISIT_TOTAL } from '@/domain/games/dartboard';
import { classifyTotal, type DartsTurn, type VisitEntry } from '@/domain/games/darts';
import { useLockInput } from '@/ui/input-lock';

import { useSendCommand } from '../../shared/use-send-command';

const MAX_DIGIT_COUNT = 3;

export type PadAction =
  | { type: 'digit'; digit: number }
  | { type: 'erase' }
  | { type: 'enter' }
  | { type: 'total'; total: number }
  | { type: 'record'; entry: VisitEntry }
  | { type: 'cancel' };

type InputState = Readonly<{
  typed: string;
  error?: string;
  /** The turn that the typed total would finish, while the dart count is being asked. */
  finishingTurn?: DartsTurn;
}>;

type VisitInput = Omit<InputState, 'finishingTurn'> &
  Readonly<{ isAskingDarts: boolean; dispatchAction: (action: PadAction) => void }>;

const EMPTY_INPUT: InputState = { typed: '' };

function explainImpossibleTotal(total: number): string {
  return total > MAX_VISIT_TOTAL
    ? `Three darts can't make ${total}: the most is ${MAX_VISIT_TOTAL}.`
    : `Three darts can't make ${total}.`;
}

export function useVisitInput(turn: DartsTurn): VisitInput {
  const sendCommand = useSendCommand();
  const lockInput = useLockInput();
  const [{ typed, error, finishingTurn }, setState] = useState(EMPTY_INPUT);

  function recordVisit(entry: VisitEntry): void {
    setState(EMPTY_INPUT);
    void sendCommand({ type: 'ADD_VISIT', entry });
  }

  function submitTotal(total: number): void {
    const outcome = classifyTotal(turn, total);
    if (outcome === 'impossible') {
      setState({ typed: '', error: explainImpossibleTotal(total) });
    } else if (outcome === 'finish') {
      lockInput();
      setState({ typed: '', finishingTurn: turn });
    } else {
      recordVisit({ total });
    }
  }

  function handleAction(action: PadAction): void {
    switch (action.type) {
      case 'digit':
        return setState({
          typed: String(Number(`${typed}${action.digit}`)).slice(0, MAX_DIGIT_COUNT),
        });
      case 'erase':
        return setState({ typed: typed.slice(0, -1) });
      case 'enter':
        return typed === '' ? undefined : submitTotal(Number(typed));
      case 'total':
        return submitTotal(action.total);
      case 'record':
        return recordVisit(action.entry);
      case 'cancel':
        return setState(EMPTY_INPUT);
    }
  }

  // A stable identity keeps the memoized keypad from rendering on every key.
  const latestHandler = useRef(handleAction);
  useLayoutEffect(() => {
    latestHandler.current = handleAction;
  });
  const dispatchAction = useCallback((action: PadAction) => latestHandler.current(action), []);

  // Undo or a rollback can change the turn while the question is open.
  const isAskingDarts =
    finishingTurn?.player === turn.player && finishingTurn.remaining === turn.remaining;
  if (finishingTurn && !isAskingDarts) setState(EMPTY_INPUT);

  return { typed, error, isAskingDarts, dispatchAction };
}
