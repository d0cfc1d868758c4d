import { MAX_VISIT_TOTAL } from '@/domain/games/dartboard';
import { classifyTotal, type DartsTurn, type VisitEntry } from '@/domain/games/darts';

const MAX_DIGIT_COUNT = 3;

export type PadAction =
  | { type: 'digit'; digit: number }
  | { type: 'erase' }
  | { type: 'enter' }
  | { type: 'total'; total: number }
  | { type: 'record'; entry: VisitEntry }
  | { type: 'cancel' };

export type InputState = Readonly<{
  typed: string;
  error?: string;
  /** The turn that the typed total would finish, while the dart count is being asked. */
  finishingTurn?: DartsTurn;
}>;

export const EMPTY_INPUT: InputState = { typed: '' };

function explainImpossibleTotal(total: number): string {
  return total > MAX_VISIT_TOTAL
    ? `Three darts can't make ${total}: the most is ${MAX_VISIT_TOTAL}.`
    : `Three darts can't make ${total}.`;
}

/** Returns the next input, and the visit to record if `action` completes one. */
export function reduceInput(
  input: InputState,
  action: PadAction,
  turn: DartsTurn,
): InputState & Readonly<{ entry?: VisitEntry }> {
  const { typed } = input;
  switch (action.type) {
    case 'digit':
      return { typed: String(Number(`${typed}${action.digit}`)).slice(0, MAX_DIGIT_COUNT) };
    case 'erase':
      return { typed: typed.slice(0, -1) };
    case 'enter':
      return typed === ''
        ? input
        : reduceInput(input, { type: 'total', total: Number(typed) }, turn);
    case 'total': {
      const { total } = action;
      const outcome = classifyTotal(turn, total);
      if (outcome === 'impossible') return { typed: '', error: explainImpossibleTotal(total) };
      return outcome === 'finish'
        ? { typed: '', finishingTurn: turn }
        : { typed: '', entry: { total } };
    }
    case 'record':
      return { typed: '', entry: action.entry };
    case 'cancel':
      return EMPTY_INPUT;
  }
}
