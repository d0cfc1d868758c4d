import { ok, type Result } from 'neverthrow';
import { assign, enqueueActions, fromPromise, setup, type SnapshotFrom } from 'xstate';

import type { Match } from '@/domain/match';
import type { Database, Task } from '@/storage/database';
import { loadUnfinishedMatch } from '@/storage/match-reads';
import type { StorageError } from '@/storage/storage-error';

export type PendingWrite = Readonly<{
  /** Runs in one transaction and returns the unfinished match as it then stands. */
  task: Task<Match | null>;
  /** Shown until the write settles. A write without one blocks further commands meanwhile. */
  optimisticMatch?: Match;
  onSettled: (result: Result<void, StorageError>) => void;
}>;

type Input = Readonly<{ database: Database; stored: Match | null }>;
type Context = Input & Readonly<{ queue: readonly PendingWrite[] }>;
type WriteOutcome = Readonly<{ stored: Match | null; result: Result<void, StorageError> }>;

async function runFirstWrite({ database, stored, queue }: Context): Promise<WriteOutcome> {
  const result = queue[0] ? await database.runTransaction(queue[0].task) : ok(stored);
  // A commit can report failure after reaching the disk, so a failure is followed by a read.
  const current = result.isOk() ? result : await database.runQuery(loadUnfinishedMatch);
  return { stored: current.unwrapOr(stored), result: result.map(() => undefined) };
}

/** Holds the stored unfinished match, and writes changes to it in order. */
export const liveMatchMachine = setup({
  types: {
    context: {} as Context,
    input: {} as Input,
    events: {} as { type: 'ENQUEUE'; write: PendingWrite },
  },
  actors: { runFirstWrite: fromPromise(({ input }: { input: Context }) => runFirstWrite(input)) },
}).createMachine({
  id: 'liveMatch',
  context: ({ input }) => ({ ...input, queue: [] }),
  on: {
    ENQUEUE: {
      actions: assign({ queue: ({ context, event }) => [...context.queue, event.write] }),
    },
  },
  initial: 'idle',
  states: {
    idle: { always: { guard: ({ context }) => context.queue.length > 0, target: 'writing' } },
    writing: {
      invoke: {
        src: 'runFirstWrite',
        input: ({ context }) => context,
        onDone: {
          target: 'idle',
          actions: enqueueActions(({ context: { queue }, event, enqueue }) => {
            const { stored, result } = event.output;
            // Later writes were computed from the failed one's match, so they fail with it.
            const settledCount = result.isOk() ? 1 : queue.length;
            enqueue.assign({ stored, queue: queue.slice(settledCount) });
            enqueue(() => {
              for (const write of queue.slice(0, settledCount)) write.onSettled(result);
            });
          }),
        },
      },
    },
  },
});

type Snapshot = SnapshotFrom<typeof liveMatchMachine>;

/** Returns the stored match with all pending commands applied. */
export function selectShownMatch({ context }: Snapshot): Match | null {
  return (
    context.queue.findLast((write) => write.optimisticMatch)?.optimisticMatch ?? context.stored
  );
}

export function selectAcceptsCommands({ context }: Snapshot): boolean {
  return context.queue.every((write) => write.optimisticMatch);
}

export function selectIsWinStored({ context }: Snapshot): boolean {
  return context.stored?.status === 'won';
}
