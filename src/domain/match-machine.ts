import { assign, setup, transition } from 'xstate';

import { canUndo, editMatch, removePoint, undoLastEntry } from './corrections';
import { addRound, isLegalRound } from './games/cornhole';
import { addVisit, isLegalEntry, type VisitEntry } from './games/darts';
import { canPlayOn, isDeuce } from './games/table-tennis';
import type { Match, Round } from './match';
import type { ByPlayer, Player } from './player';
import { adjustScore, findWinner } from './tally';
import { validateTargetChange } from './target';
import { canSwitchStarter, switchStarter } from './turn';

export type MatchCommand =
  | { type: 'SCORE'; player: Player }
  | { type: 'UNSCORE'; player: Player }
  | { type: 'ADD_VISIT'; entry: VisitEntry }
  | { type: 'ADD_ROUND'; bags: Round['bags'] }
  | { type: 'UNDO' }
  | { type: 'RAISE_TARGET' }
  | { type: 'EDIT'; names: ByPlayer<string>; target: number }
  | { type: 'SWAP_SIDES' }
  | { type: 'SWITCH_STARTER' }
  | { type: 'UNDO_WIN' }
  | { type: 'SAVE' }
  | { type: 'DISCARD' };

const matchMachine = setup({
  types: { context: {} as Match, input: {} as Match, events: {} as MatchCommand },
  actions: {
    raiseTarget: assign({ target: ({ context }) => context.target + 1 }),
    recordWin: assign(({ context }) => ({
      status: 'won',
      winner: findWinner(context),
      endedAt: context.updatedAt,
    })),
    clearWin: assign({ status: 'in_progress', winner: null, endedAt: null }),
  },
}).createMachine({
  id: 'match',
  context: ({ input }) => input,
  initial: 'in_progress',
  states: {
    in_progress: {
      always: {
        guard: ({ context }) => context.status === 'in_progress' && findWinner(context) !== null,
        target: 'won',
        actions: 'recordWin',
      },
      on: {
        SCORE: {
          guard: ({ context }) => context.scoring.kind === 'taps',
          actions: assign(({ context, event }) => adjustScore(context, event.player, 1)),
        },
        UNSCORE: {
          guard: ({ context, event }) =>
            context.scoring.kind === 'taps' && context.scores[event.player] > 0,
          actions: assign(({ context, event }) => removePoint(context, event.player)),
        },
        ADD_VISIT: {
          guard: ({ context, event }) => isLegalEntry(context, event.entry),
          actions: assign(({ context, event }) => addVisit(context, event.entry)),
        },
        ADD_ROUND: {
          guard: ({ context, event }) =>
            context.scoring.kind === 'rounds' && isLegalRound(event.bags),
          actions: assign(({ context, event }) => addRound(context, event.bags)),
        },
        UNDO: {
          guard: ({ context }) => canUndo(context),
          actions: assign(({ context }) => undoLastEntry(context)),
        },
        RAISE_TARGET: { guard: ({ context }) => isDeuce(context), actions: 'raiseTarget' },
        EDIT: {
          guard: ({ context, event }) => validateTargetChange(context, event.target).isOk(),
          actions: assign(({ context, event }) => editMatch(context, event.names, event.target)),
        },
        SWAP_SIDES: { actions: assign({ sidesSwapped: ({ context }) => !context.sidesSwapped }) },
        SWITCH_STARTER: {
          guard: ({ context }) => canSwitchStarter(context),
          actions: assign(({ context }) => switchStarter(context)),
        },
        // A discarded match is deleted, so DISCARD only has to be accepted or refused.
        DISCARD: 'in_progress',
      },
    },
    won: {
      on: {
        UNDO_WIN: {
          target: 'in_progress',
          actions: [assign(({ context }) => undoLastEntry(context)), 'clearWin'],
        },
        RAISE_TARGET: {
          guard: ({ context }) => canPlayOn(context),
          target: 'in_progress',
          actions: ['raiseTarget', 'clearWin'],
        },
        SAVE: { target: 'saved', actions: assign({ status: 'saved' }) },
        DISCARD: 'won',
      },
    },
    saved: {},
  },
});

/** Returns the match after `command` at the ISO time `at`, or null if the machine refuses it. */
export function applyCommand(match: Match, command: MatchCommand, at: string): Match | null {
  const snapshot = matchMachine.resolveState({
    value: match.status,
    context: { ...match, updatedAt: at },
  });
  if (!snapshot.can(command)) return null;
  const [nextSnapshot] = transition(matchMachine, snapshot, command);
  return nextSnapshot.context;
}
