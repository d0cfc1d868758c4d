import { useCallback, useEffect, useRef, useState } from 'react';

import { getDartsTurn, type DartsTurn } from '@/domain/games/darts';
import { isScoredByVisits } from '@/domain/match';
import { getLiveMatch } from '@/state/match-actions';
import { useStore } from '@/state/store-context';
import { DOUBLE_TAP_INTERVAL_MS, useLockInput } from '@/ui/input-lock';
import { useCooldown } from '@/ui/use-cooldown';

import { EMPTY_INPUT, reduceInput, type InputState, type PadAction } from './visit-input';
import { useSendCommand } from '../../shared/use-send-command';

type VisitInput = InputState &
  Readonly<{
    /** True just after a one-tap entry, when a double tap would enter the opponent's visit too. */
    isCoolingDown: boolean;
    dispatchAction: (action: PadAction) => void;
  }>;

export function useVisitInput({ player, remaining }: DartsTurn): VisitInput {
  const store = useStore();
  const sendCommand = useSendCommand();
  const lockInput = useLockInput();
  const [isCoolingDown, startCooldown] = useCooldown(DOUBLE_TAP_INTERVAL_MS);
  const [input, setInput] = useState(EMPTY_INPUT);
  // On a phone, several keys can arrive between two renders, so the handler reads no render state.
  const latestInput = useRef(input);

  const dispatchAction = useCallback(
    (action: PadAction) => {
      const match = getLiveMatch(store);
      if (!match || !isScoredByVisits(match)) return;
      const { entry, ...nextInput } = reduceInput(latestInput.current, action, getDartsTurn(match));
      latestInput.current = nextInput;
      setInput(nextInput);
      if (nextInput.finishingTurn) lockInput();
      if (entry && action.type !== 'enter') startCooldown();
      if (entry) void sendCommand({ type: 'ADD_VISIT', entry });
    },
    [store, sendCommand, lockInput, startCooldown],
  );

  // Undo or a rollback can change the turn while the dart count is being asked.
  const { finishingTurn } = input;
  const isQuestionStale =
    finishingTurn && (finishingTurn.player !== player || finishingTurn.remaining !== remaining);
  useEffect(() => {
    if (isQuestionStale) dispatchAction({ type: 'cancel' });
  }, [isQuestionStale, dispatchAction]);

  return { ...input, isCoolingDown, dispatchAction };
}
