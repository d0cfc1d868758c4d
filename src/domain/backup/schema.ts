import * as v from 'valibot';

import { GAME_IDS } from '../games/catalog';
import { DART_COUNTS, SERIES_LENGTHS, START_SCORES } from '../match';
import { PLAYERS } from '../player';
import { BACKUP_FORMAT } from './format';

// Ids appear in routes, so they are limited to URL-safe characters.
const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const positiveIntegerSchema = v.pipe(countSchema, v.minValue(1));
const playerSchema = v.picklist(PLAYERS);
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** False for a day such as 30 February, which Date rolls over into the next month. */
function isCalendarDate(timestamp: string): boolean {
  return new Date(timestamp.slice(0, 10)).getUTCDate() === Number(timestamp.slice(8, 10));
}

/** Normalized to UTC, because History sorts these as text. */
const sortableTimestampSchema = v.pipe(
  timestampSchema,
  v.check(isCalendarDate),
  v.toDate(),
  v.transform((date) => date.toISOString()),
);

const bagsSchema = v.object({ in: countSchema, on: countSchema });

const scoringSchema = v.variant('kind', [
  v.object({ kind: v.literal('taps') }),
  v.object({
    kind: v.literal('visits'),
    startScore: v.picklist(START_SCORES),
    doubleOut: v.boolean(),
  }),
  v.object({ kind: v.literal('rounds'), dropScore: v.nullable(countSchema) }),
]);

export const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: positiveIntegerSchema,
});

export const bodySchema = v.object({
  matches: v.array(v.unknown()),
  openSeriesIds: v.optional(v.array(idSchema), []),
});

export const matchNamesSchema = v.object({ player1Name: v.string(), player2Name: v.string() });

export const matchRecordSchema = v.object({
  ...matchNamesSchema.entries,
  id: idSchema,
  gameType: v.picklist(GAME_IDS),
  target: v.number(),
  score1: countSchema,
  score2: countSchema,
  status: v.literal('saved'),
  winner: playerSchema,
  sidesSwapped: v.boolean(),
  startedAt: sortableTimestampSchema,
  endedAt: sortableTimestampSchema,
  updatedAt: sortableTimestampSchema,
  events: v.array(
    v.object({ player: playerSchema, delta: v.picklist([1, -1]), at: timestampSchema }),
  ),
  startingTarget: v.optional(positiveIntegerSchema),
  starter: v.optional(playerSchema, 1),
  scoring: v.optional(scoringSchema, { kind: 'taps' }),
  series: v.nullish(
    v.object({
      id: idSchema,
      bestOf: v.picklist(SERIES_LENGTHS),
      gameNumber: positiveIntegerSchema,
    }),
    null,
  ),
  visits: v.optional(
    v.array(
      v.object({
        player: playerSchema,
        scored: countSchema,
        darts: v.picklist(DART_COUNTS),
        bust: v.boolean(),
      }),
    ),
    [],
  ),
  rounds: v.optional(
    v.array(v.object({ bags: v.object({ 1: bagsSchema, 2: bagsSchema }), dropped: v.boolean() })),
    [],
  ),
});
