import { getDartsTurn, getLegs } from '@/domain/games/darts';
import { isDeuce, shouldChangeEnds } from '@/domain/games/table-tennis';
import { isScoredByVisits, type Match, type VisitMatch } from '@/domain/match';
import { PLAYERS, type ByPlayer, type Player } from '@/domain/player';
import { addWin, findSeriesWinner } from '@/domain/series';
import { getActivePlayer } from '@/domain/turn';

/** `gamesWon` is null unless the match is a game of a series. */
export type BoardProps = Readonly<{ match: Match; gamesWon: ByPlayer<number> | null }>;

export function getMatchPointLabel({ match, gamesWon }: BoardProps, player: Player): string | null {
  if (match.status !== 'in_progress' || match.scores[player] !== match.target - 1) return null;
  const leavesSeriesOpen =
    match.series && gamesWon && !findSeriesWinner(match.series, addWin(gamesWon, player));
  return leavesSeriesOpen ? 'Game point' : 'Match point';
}

/** Returns the badge for `player` if it is their turn, otherwise null. */
export function getTurnLabel(match: Match, player: Player): string | null {
  if (match.status !== 'in_progress' || getActivePlayer(match) !== player) return null;
  if (match.gameType === 'table_tennis') return 'Serve';
  return isScoredByVisits(match) ? 'Throw' : 'First';
}

export function getPrompt({ match, gamesWon }: BoardProps): 'deuce' | 'change_ends' | null {
  if (isDeuce(match)) return 'deuce';
  return gamesWon && shouldChangeEnds(match, gamesWon) ? 'change_ends' : null;
}

function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join('. ');
}

/** Describes the last visit if it was a bust or won a leg. Otherwise returns null. */
export function describeLastVisit(match: VisitMatch): string | null {
  const legs = getLegs(match);
  const visit = legs.at(-1)?.visits.at(-1);
  if (visit?.remaining === 0) return `${match.names[visit.player]} wins leg ${legs.length}`;
  return visit?.bust ? 'Bust: no score' : null;
}

function describeTurn(match: Match): string {
  const name = match.names[getActivePlayer(match)];
  if (isScoredByVisits(match)) {
    return joinSentences(
      describeLastVisit(match),
      `${name} needs ${getDartsTurn(match).remaining}`,
    );
  }
  return match.gameType === 'table_tennis' ? `${name} to serve` : `${name} to throw`;
}

/** Describes the board for a screen reader. */
export function describeBoard(board: BoardProps): string {
  const { names, scores, status } = board.match;
  const score = PLAYERS.map((player) => `${names[player]} ${scores[player]}`).join(', ');
  if (status !== 'in_progress') return score;
  const matchPoint = getMatchPointLabel(board, 1) ?? getMatchPointLabel(board, 2);
  const reminder = getPrompt(board) === 'change_ends' && 'Time to change ends';
  return joinSentences(score, matchPoint, reminder, describeTurn(board.match));
}
