import { err, ok, Result } from 'neverthrow';
import * as v from 'valibot';

import type { Match } from '../match';
import { parseNames } from '../names';
import { parseTarget } from '../target';
import { findConsistencyError } from './consistency';
import { BACKUP_VERSION, groupPlayerFields, type Backup } from './format';
import { bodySchema, headerSchema, matchNamesSchema, matchRecordSchema } from './schema';

const MAX_QUOTED_LENGTH = 40;
const FOREIGN_FILE_MESSAGE = "This file isn't a Scorekeeper backup.";

function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function parseShape<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): Result<v.InferOutput<Schema>, string> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return ok(result.output);
  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  if (field === null) return err("It isn't a match.");
  return issue.input === undefined
    ? err(`“${field}” is missing.`)
    : err(`“${field}” can't be ${truncateText(issue.received)}.`);
}

function parseMatch(input: unknown): Result<Match, string> {
  return parseShape(matchRecordSchema, input).andThen((record) => {
    const match = groupPlayerFields({
      ...record,
      startingTarget: record.startingTarget ?? record.target,
    });
    const names = parseNames(match.names);
    if (names.isErr()) return err(names.error.message);
    const target = parseTarget(String(match.target));
    if (target.isErr()) return err(target.error);
    const consistencyError = findConsistencyError(match);
    return consistencyError ? err(consistencyError) : ok({ ...match, names: names.value });
  });
}

function describeMatch(input: unknown, index: number): string {
  const players = v.is(matchNamesSchema, input)
    ? ` (${truncateText(input.player1Name)} v ${truncateText(input.player2Name)})`
    : '';
  return `Match ${index + 1}${players}`;
}

function parseMatches(inputs: readonly unknown[]): Result<Match[], string> {
  const matchesById = new Map<string, Match>();
  for (const [index, input] of inputs.entries()) {
    const result = parseMatch(input).andThen((match) =>
      matchesById.has(match.id) ? err('It has the same id as an earlier match.') : ok(match),
    );
    if (result.isErr()) return err(`${describeMatch(input, index)}: ${result.error}`);
    matchesById.set(result.value.id, result.value);
  }
  return ok([...matchesById.values()]);
}

function parseJson(text: string): Result<unknown, string> {
  if (text === '') return err('This file is empty.');
  return Result.fromThrowable(
    (): unknown => JSON.parse(text),
    () =>
      text.startsWith('{')
        ? 'This file is cut short or damaged.'
        : `${FOREIGN_FILE_MESSAGE} A backup is JSON text, saved as UTF-8.`,
  )();
}

/** Validates a whole backup file. The error is user-facing and names the first bad match. */
export function parseBackup(text: string): Result<Backup, string> {
  // trim() also removes a byte-order mark.
  return parseJson(text.trim())
    .andThen((json) => {
      if (!v.is(headerSchema, json)) return err(FOREIGN_FILE_MESSAGE);
      return json.version > BACKUP_VERSION
        ? err('This backup is from a newer version of Scorekeeper. Update the app to restore it.')
        : parseShape(bodySchema, json);
    })
    .andThen((body) => parseMatches(body.matches).map((matches) => ({ ...body, matches })));
}
