import { unparse } from 'papaparse';

import { GAMES } from './games/catalog';
import type { MatchSummary } from './history';
import { formatLocalTimestamp } from './time';

const COLUMNS: Readonly<Record<string, (match: MatchSummary) => string | number>> = {
  Started: (match) => formatLocalTimestamp(match.startedAt),
  Ended: (match) => formatLocalTimestamp(match.endedAt),
  Game: (match) => GAMES[match.gameType].label,
  'Player 1': (match) => match.names[1],
  'Player 2': (match) => match.names[2],
  'Score 1': (match) => match.scores[1],
  'Score 2': (match) => match.scores[2],
  Winner: (match) => match.names[match.winner],
  Target: (match) => match.target,
  'Series game': (match) => match.series?.gameNumber ?? '',
  'Best of': (match) => match.series?.bestOf ?? '',
};

/** Text that a spreadsheet would evaluate (=1+1) or convert (007, 1/2). Excludes timestamps. */
const NON_TEXT_PATTERN = /^[=+\-@＝＋－＠]|^\d+([.,/:e-]\d+){0,2}%?$/i;

// Excel decodes a CSV file as UTF-8 only when it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\uFEFF';

export function formatHistoryCsv(matches: readonly MatchSummary[]): string {
  const rows = matches.map((match) => Object.values(COLUMNS).map((getCell) => getCell(match)));
  const csv = unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: NON_TEXT_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
