import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { getCurrentLeg, getLegs } from '@/domain/games/darts';
import { getCheckoutHint } from '@/domain/games/darts-checkout';
import { getDartsStatistics } from '@/domain/games/darts-statistics';
import { isDeuce } from '@/domain/games/table-tennis';
import type { DartCount, Match, VisitMatch } from '@/domain/match';
import { applyCommand, type MatchCommand } from '@/domain/match-machine';
import { PLAYERS, type Player } from '@/domain/player';
import { createMatch, type MatchSetup } from '@/domain/setup';
import { getActivePlayer } from '@/domain/turn';

type Pair = [number, number];
type TableTennisRecord = { servers: string; winners: string; final: Pair };
type CornholeRecord = {
  final: Pair;
  rounds: { first: Player; in: Pair; on: Pair; before: Pair }[];
};
type DartsRecord = {
  start: 501 | 301;
  winner: Player;
  averages?: [string, string];
  visits: { player: Player; left: number; scored?: number; bust?: unknown; darts?: DartCount }[];
};
type CheckoutRecord = { left: number; routes: string[] };

type CompareValues = (kind: string, actual: unknown, expected: unknown) => void;

const TIMESTAMP = new Date(0).toISOString();

function startMatch(
  setup: Pick<MatchSetup, 'gameType' | 'target' | 'scoring'>,
  starter: Player = 1,
): Match {
  return createMatch(
    { ...setup, starter, names: { 1: 'A', 2: 'B' }, bestOf: 1 },
    TIMESTAMP,
    () => 'id',
  );
}

function runCommand(match: Match, command: MatchCommand): Match {
  const next = applyCommand(match, command, TIMESTAMP);
  if (!next) throw new Error(`The rules refused ${JSON.stringify(command)}`);
  return next;
}

function parsePlayers(digits: string): Player[] {
  return Array.from(digits, (digit) => (digit === '1' ? 1 : 2));
}

function compareResult(match: Match, final: Pair, compareValues: CompareValues): void {
  compareValues('final scores', [match.status, ...Object.values(match.scores)], ['won', ...final]);
}

function replayTableTennis(record: TableTennisRecord, compareValues: CompareValues): void {
  const servers = parsePlayers(record.servers);
  let match = startMatch(
    { gameType: 'table_tennis', target: 11, scoring: { kind: 'taps' } },
    servers[0],
  );
  for (const [index, player] of parsePlayers(record.winners).entries()) {
    if (isDeuce(match)) match = runCommand(match, { type: 'RAISE_TARGET' });
    compareValues('servers', getActivePlayer(match), servers[index]);
    match = runCommand(match, { type: 'SCORE', player });
  }
  compareResult(match, record.final, compareValues);
}

function replayDarts(record: DartsRecord, compareValues: CompareValues): void {
  const scoring = { kind: 'visits', startScore: record.start, doubleOut: true } as const;
  let match = startMatch(
    { gameType: 'darts', target: 1, scoring },
    record.visits[0]?.player,
  ) as VisitMatch;
  for (const { player, left, scored, bust, darts } of record.visits) {
    compareValues('throwers', getActivePlayer(match), player);
    const entry = scored === undefined ? 'bust' : { total: scored, darts };
    match = runCommand(match, { type: 'ADD_VISIT', entry }) as VisitMatch;
    compareValues('remaining scores', getCurrentLeg(match).remaining[player], left);
    compareValues('bust or not', match.visits.at(-1)?.bust, bust !== undefined);
  }
  compareValues('winners', match.winner, record.winner);
  if (!record.averages) return;
  for (const player of PLAYERS) {
    const { average } = getDartsStatistics(getLegs(match), player);
    compareValues('published averages', average?.toFixed(2), record.averages[player - 1]);
  }
}

function replayCornhole(record: CornholeRecord, compareValues: CompareValues): void {
  const scoring = { kind: 'rounds', dropScore: null } as const;
  let match = startMatch({ gameType: 'cornhole', target: 21, scoring }, record.rounds[0]?.first);
  for (const round of record.rounds) {
    compareValues('first throwers', getActivePlayer(match), round.first);
    compareValues('scores before a round', Object.values(match.scores), round.before);
    const bags = {
      1: { in: round.in[0], on: round.on[0] },
      2: { in: round.in[1], on: round.on[1] },
    };
    match = runCommand(match, { type: 'ADD_ROUND', bags });
  }
  compareResult(match, record.final, compareValues);
}

function readRecords<T>(fileName: string): T[] {
  const directory = process.argv[2];
  if (!directory) throw new Error('Usage: npm run replay -- DIRECTORY');
  const lines = readFileSync(join(directory, fileName), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line) as T);
}

function replayFile(
  fileName: string,
  replayRecord: (record: never, compareValues: CompareValues) => void,
): void {
  const counts = new Map<string, { agreed: number; total: number }>();
  for (const [index, record] of readRecords<never>(fileName).entries()) {
    replayRecord(record, (kind, actual, expected) => {
      const isEqual = isDeepStrictEqual(actual, expected);
      const { agreed = 0, total = 0 } = counts.get(kind) ?? {};
      counts.set(kind, { agreed: agreed + Number(isEqual), total: total + 1 });
      if (isEqual) return;
      console.error(`${fileName}:${index + 1}: ${kind}`, { expected, actual });
      process.exitCode = 1;
    });
  }
  for (const [kind, { agreed, total }] of counts) {
    console.log(`${fileName}: ${kind}: ${agreed} of ${total} agree`);
  }
}

/** Published charts disagree with each other, so a difference is reported but is not a failure. */
function reportCheckouts(fileName: string): void {
  const chart = readRecords<CheckoutRecord>(fileName);
  const matching = chart.filter(({ left, routes }) =>
    routes.includes(getCheckoutHint(left, true) ?? ''),
  );
  console.log(`${fileName}: ${matching.length} of ${chart.length} hints match the chart`);
}

replayFile('table-tennis.jsonl', replayTableTennis);
replayFile('darts-league.jsonl', replayDarts);
replayFile('darts-pdc.jsonl', replayDarts);
replayFile('cornhole.jsonl', replayCornhole);
reportCheckouts('checkout-chart.jsonl');
