import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { GAMES } from '@/domain/games/catalog';
import { getDropScore } from '@/domain/games/cornhole';
import { isScoredByVisits, type FinishedMatch } from '@/domain/match';
import { formatDuration } from '@/domain/time';
import { useGamesWon, usePairWins } from '@/state/queries';
import { RowCard } from '@/ui/card';
import { LinkRow, ValueRow } from '@/ui/rows';

import { formatRecord, formatScoreline, formatSeriesPosition, joinDetails } from '../shared/format';
import { useFormatDateTime } from '../shared/use-format-date-time';

export function MatchFacts({ match }: Readonly<{ match: FinishedMatch }>): ReactNode {
  const { id, names, events, startedAt, endedAt } = match;
  const formatDateTime = useFormatDateTime();
  const pairWins = usePairWins(names);
  const gamesWon = useGamesWon(match.series);

  const pointCount = events.filter((event) => event.delta === 1).length;
  const takenBackCount = events.length - pointCount;
  const correctionNote =
    match.scoring.kind === 'taps' ? `${takenBackCount} taken back` : 'before deductions';
  const dropScore = getDropScore(match);

  return (
    <RowCard>
      <ValueRow label="Started" value={formatDateTime(startedAt)} />
      <ValueRow label="Ended" value={formatDateTime(endedAt)} />
      <ValueRow label="Duration" value={formatDuration(startedAt, endedAt)} />
      <ValueRow
        label={GAMES[match.gameType].unit === 'legs' ? 'Legs' : 'Points'}
        value={pointCount}
        note={takenBackCount > 0 ? correctionNote : undefined}
        testID="point-count"
      />
      {isScoredByVisits(match) && (
        <ValueRow label="Finish" value={match.scoring.doubleOut ? 'Double out' : 'Straight out'} />
      )}
      {dropScore !== null && <ValueRow label="House rule" value={`Drop back to ${dropScore}`} />}
      {match.series && gamesWon && (
        <ValueRow
          label="Series"
          value={joinDetails(formatSeriesPosition(match.series), formatScoreline(names, gamesWon))}
          testID="series-position"
        />
      )}
      <LinkRow
        title="Head to head"
        caption={pairWins ? formatRecord(names, pairWins) : ' '}
        onPress={() => router.push(`/rivalry/${id}`)}
        testID="pair-record"
      />
    </RowCard>
  );
}
