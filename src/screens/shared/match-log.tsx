import type { ReactNode } from 'react';

import { GAMES } from '@/domain/games/catalog';
import { cancelPoints } from '@/domain/games/cornhole';
import { getLegs, type Leg, type LegVisit } from '@/domain/games/darts';
import { filterVisits } from '@/domain/games/darts-statistics';
import { isScoredByVisits, type Match } from '@/domain/match';
import { mapPlayers } from '@/domain/player';
import { getMatchTimeline } from '@/domain/timeline';

import { formatScore, joinDetails } from './format';
import { PlayerTable, type PlayerTableRow } from './player-table';

function formatVisit(visit: LegVisit | undefined): string {
  return visit ? `${visit.bust ? 'Bust' : visit.scored} (${visit.remaining})` : '';
}

function createLegRows(leg: Leg, legIndex: number): PlayerTableRow[] {
  const visits = mapPlayers((player) => filterVisits(leg.visits, player));
  return Array.from({ length: Math.ceil(leg.visits.length / 2) }, (_, index) => ({
    label: `Leg ${legIndex + 1}, visit ${index + 1}`,
    values: mapPlayers((player) => formatVisit(visits[player][index])),
    isEmphasized: mapPlayers((player) => visits[player][index]?.remaining === 0),
  }));
}

function createRoundRows(match: Match): PlayerTableRow[] {
  const scoreTexts = getMatchTimeline(match).map((scores) => formatScore(scores));
  return match.rounds.map(({ bags, dropped }, index) => ({
    label: [`Round ${index + 1}`, joinDetails(scoreTexts[index], dropped && 'dropped back')].join(
      '\n',
    ),
    values: mapPlayers((player) => `${bags[player].in} in, ${bags[player].on} on`),
    isEmphasized: mapPlayers((player) => cancelPoints(bags).scorer === player),
  }));
}

function createPointRows(match: Match): PlayerTableRow[] {
  const stepName = GAMES[match.gameType].unit === 'legs' ? 'Leg' : 'Point';
  return getMatchTimeline(match).map((scores, index, timeline) => ({
    label: `${stepName} ${index + 1}`,
    values: scores,
    isEmphasized: mapPlayers((player) => scores[player] > (timeline[index - 1]?.[player] ?? 0)),
  }));
}

function createLog(match: Match): { title: string; rows: PlayerTableRow[] } {
  if (isScoredByVisits(match)) {
    return { title: 'Scored (left)', rows: getLegs(match).flatMap(createLegRows) };
  }
  return match.scoring.kind === 'rounds'
    ? { title: 'Rounds', rows: createRoundRows(match) }
    : { title: 'Score', rows: createPointRows(match) };
}

type Props = Readonly<{ match: Match; isNewestFirst?: boolean }>;

/** Lists the standing points, the visits or the rounds of a match. */
export function MatchLog({ match, isNewestFirst = false }: Props): ReactNode {
  const { title, rows } = createLog(match);
  if (isNewestFirst) rows.reverse();
  return <PlayerTable title={title} names={match.names} rows={rows} testID="match-log" />;
}
