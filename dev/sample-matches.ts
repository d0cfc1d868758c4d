import { GAME_IDS, GAMES } from '@/domain/games/catalog';
import { BAGS_PER_ROUND } from '@/domain/games/cornhole';
import { getFinishDartCounts } from '@/domain/games/dartboard';
import { getDartsTurn, type VisitEntry } from '@/domain/games/darts';
import { isDeuce } from '@/domain/games/table-tennis';
import { isScoredByVisits, type Match, type Scoring, type VisitMatch } from '@/domain/match';
import { applyCommand, type MatchCommand } from '@/domain/match-machine';
import { mapPlayers, PLAYERS, type ByPlayer } from '@/domain/player';
import { addWin, findSeriesWinner } from '@/domain/series';
import { createMatch, getNextGameSetup, type MatchSetup } from '@/domain/setup';

import { createRandom, type Random } from './random';

// Repeats make Sam v Jo the largest rivalry, with about a quarter of all matches.
const NAMES = [
  ...Array<string>(6).fill('Sam'),
  ...Array<string>(6).fill('Jo'),
  ...['Priya', 'Émile', 'Ola', 'Mei', 'Kofi', 'Zoë', 'Дима', 'Alex'],
];
const VISIT_TOTALS = [7, 22, 26, 26, 30, 41, 41, 45, 45, 55, 60, 60, 81, 85, 100, 100, 140, 180];

/** Playing each match would take too long, so this many are played and the rest are copies. */
const PLAYED_SERIES_COUNT = 400;
const MATCH_INTERVAL_MS = 105 * 60_000;

function pickNames(random: Random): ByPlayer<string> {
  const first = random.pickItem(NAMES);
  return { 1: first, 2: random.pickItem(NAMES.filter((name) => name !== first)) };
}

function pickSetup(random: Random): MatchSetup {
  const gameType = random.pickItem(GAME_IDS);
  const detailedScoring: Record<typeof gameType, Scoring> = {
    table_tennis: { kind: 'taps' },
    darts: {
      kind: 'visits',
      startScore: random.pickItem([501, 501, 301]),
      doubleOut: random.getBoolean(0.8),
    },
    cornhole: { kind: 'rounds', dropScore: random.pickItem([null, null, 15]) },
  };
  return {
    gameType,
    names: pickNames(random),
    target: GAMES[gameType].defaultTarget,
    starter: random.pickItem(PLAYERS),
    scoring: random.getBoolean() ? detailedScoring[gameType] : { kind: 'taps' },
    bestOf: gameType === 'darts' ? 1 : random.pickItem([1, 1, 1, 1, 1, 3, 5]),
  };
}

function pickVisit(random: Random, match: VisitMatch): VisitEntry {
  const { remaining, doubleOut } = getDartsTurn(match);
  const dartCounts = getFinishDartCounts(remaining, doubleOut);
  return dartCounts.length > 0 && random.getBoolean(remaining <= 60 ? 0.6 : 0.1)
    ? { total: remaining, darts: random.pickItem(dartCounts) }
    : { total: random.pickItem(VISIT_TOTALS) };
}

function pickCommand(random: Random, match: Match): MatchCommand {
  if (match.status === 'won') return { type: 'SAVE' };
  if (random.getBoolean(0.02)) return { type: 'UNDO' };
  if (isDeuce(match)) return { type: 'RAISE_TARGET' };
  if (isScoredByVisits(match)) return { type: 'ADD_VISIT', entry: pickVisit(random, match) };
  if (match.scoring.kind === 'taps') return { type: 'SCORE', player: random.pickItem(PLAYERS) };
  const bags = mapPlayers(() => {
    const inCount = random.getInteger(BAGS_PER_ROUND + 1);
    return { in: inCount, on: random.getInteger(BAGS_PER_ROUND - inCount + 1) };
  });
  return { type: 'ADD_ROUND', bags };
}

function playMatch(random: Random, setup: MatchSetup): Match {
  let time = 0;
  let match = createMatch(setup, new Date(time).toISOString(), random.createId);
  while (match.status !== 'saved') {
    time += 8000 + random.getInteger(20_000);
    match = applyCommand(match, pickCommand(random, match), new Date(time).toISOString()) ?? match;
  }
  return match;
}

/** Returns the games of a whole series, or one match that is not part of any. */
function playSeries(random: Random): Match[] {
  const games: Match[] = [];
  let gamesWon: ByPlayer<number> = { 1: 0, 2: 0 };
  for (let setup: MatchSetup | null = pickSetup(random); setup;) {
    const game = playMatch(random, setup);
    games.push(game);
    if (game.winner) gamesWon = addWin(gamesWon, game.winner);
    setup = game.series && !findSeriesWinner(game.series, gamesWon) ? getNextGameSetup(game) : null;
  }
  return games;
}

function shiftMatch(match: Match, offsetMs: number): Match {
  const shiftTime = (at: string): string => new Date(Date.parse(at) + offsetMs).toISOString();
  return {
    ...match,
    startedAt: shiftTime(match.startedAt),
    endedAt: match.endedAt && shiftTime(match.endedAt),
    updatedAt: shiftTime(match.updatedAt),
    events: match.events.map((event) => ({ ...event, at: shiftTime(event.at) })),
  };
}

/** Returns `count` saved matches of every kind, oldest first, ending shortly before `endTime`. */
export function createSampleMatches(count: number, seed: number, endTime: Date): Match[] {
  const random = createRandom(seed);
  const played = Array.from({ length: Math.min(count, PLAYED_SERIES_COUNT) }, () =>
    playSeries(random),
  );
  const matches: Match[] = [];
  for (let index = 0; matches.length < count; index += 1) {
    const names = pickNames(random);
    const seriesId = random.createId();
    for (const game of played[index] ?? random.pickItem(played)) {
      const series = game.series && { ...game.series, id: seriesId };
      matches.push({ ...game, id: random.createId(), names, series });
    }
  }
  return matches
    .slice(0, count)
    .map((match, index) =>
      shiftMatch(match, endTime.getTime() - (count - index) * MATCH_INTERVAL_MS),
    );
}
