import { GAMES, type GameId } from '@/domain/games/catalog';
import { getCurrentLeg } from '@/domain/games/darts';
import { isScoredByVisits, type Match, type Series } from '@/domain/match';
import { getLeader, getOpponent, type ByPlayer, type Player } from '@/domain/player';

export const NO_VALUE = '–';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Stops a right-to-left name from reversing the order of the scores next to it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK : name;
}

export function formatScore(scores: ByPlayer<number>, firstPlayer: Player = 1): string {
  return `${scores[firstPlayer]} – ${scores[getOpponent(firstPlayer)]}`;
}

/** Formats as "Sam 11 – 7 Jo". */
export function formatScoreline(names: ByPlayer<string>, scores: ByPlayer<number>): string {
  return `${isolateName(names[1])} ${formatScore(scores)} ${isolateName(names[2])}`;
}

export function formatPairing(names: ByPlayer<string>): string {
  return `${isolateName(names[1])} v ${isolateName(names[2])}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatMatchCount(count: number): string {
  return formatCount(count, 'match', 'matches');
}

export function getUnitName(gameType: GameId): 'leg' | 'point' {
  return GAMES[gameType].unit === 'legs' ? 'leg' : 'point';
}

export function formatUnits(count: number, gameType: GameId): string {
  return formatCount(count, getUnitName(gameType));
}

export function formatAverage(average: number | null): string {
  return average?.toFixed(2) ?? NO_VALUE;
}

export function formatPercentage(fraction: number | null): string {
  return fraction === null ? NO_VALUE : `${Math.round(fraction * 100)}%`;
}

/** Returns the two parts of `formatRecord`, such as "Sam leads " and "18 – 14". */
export function formatRecordParts(
  names: ByPlayer<string>,
  wins: ByPlayer<number>,
): [prefix: string, score: string] {
  const leader = getLeader(wins);
  return [
    leader ? `${isolateName(names[leader])} leads ` : 'Level at ',
    formatScore(wins, leader ?? 1),
  ];
}

/** Formats as "Sam leads 18 – 14" or "Level at 3 – 3". */
export function formatRecord(names: ByPlayer<string>, wins: ByPlayer<number>): string {
  return formatRecordParts(names, wins).join('');
}

export function formatGame(match: Match): string {
  const { label } = GAMES[match.gameType];
  return isScoredByVisits(match) ? `${label} · ${match.scoring.startScore}` : label;
}

/** Formats the leg in progress as "141 – 161 left". Null unless one is being scored by visits. */
export function formatRemaining(match: Match): string | null {
  if (!isScoredByVisits(match) || match.winner) return null;
  return `${formatScore(getCurrentLeg(match).remaining)} left`;
}

export function formatSeriesPosition({ gameNumber, bestOf }: Series): string {
  return `Game ${gameNumber} of ${bestOf}`;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
