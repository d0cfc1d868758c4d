import type { ReactNode } from 'react';

import type { FinishedMatch } from '@/domain/match';
import { getOpponent } from '@/domain/player';
import { countLeadChanges, findRuns, getLargestLead, getMatchTimeline } from '@/domain/timeline';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { formatCount, formatUnits, getUnitName, joinDetails } from '../shared/format';
import { LeadChart } from '../shared/lead-chart';

export function MatchTimeline({ match }: Readonly<{ match: FinishedMatch }>): ReactNode {
  const { gameType, names, winner } = match;
  const timeline = getMatchTimeline(match);
  const comeback = getLargestLead(timeline, getOpponent(winner));
  const { longest } = findRuns(timeline);

  return (
    <Card>
      <Text preset="strong" role="heading" testID="comeback">
        {`${names[winner]} ${comeback > 0 ? `came back from ${comeback} down` : 'was never behind'}`}
      </Text>
      <LeadChart
        timeline={timeline}
        names={names}
        stepName={match.scoring.kind === 'rounds' ? 'round' : getUnitName(gameType)}
      />
      <Text preset="label" testID="timeline-summary">
        {joinDetails(
          formatCount(countLeadChanges(timeline), 'lead change'),
          `Longest run: ${formatUnits(longest.length, gameType)} by ${names[longest.player]}`,
        )}
      </Text>
    </Card>
  );
}
