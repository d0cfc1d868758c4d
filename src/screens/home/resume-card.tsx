import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Match } from '@/domain/match';
import { RowCard } from '@/ui/card';
import { StaticLinkRow } from '@/ui/rows';
import { Touchable } from '@/ui/touchable';

import { formatGame, formatRemaining, joinDetails } from '../shared/format';
import { ScoreCard } from '../shared/score-card';

export function ResumeCard({ match }: Readonly<{ match: Match }>): ReactNode {
  const { gameType, names, scores, target, winner } = match;
  const status = winner ? `${names[winner]} won · Not saved yet` : `First to ${target}`;
  return (
    <Touchable onPress={() => router.navigate('/board')} testID="resume-match">
      <RowCard>
        <StaticLinkRow
          icon={gameType}
          title="Resume match"
          caption={joinDetails(formatGame(match), status, formatRemaining(match))}
        />
        <ScoreCard names={names} scores={scores} />
      </RowCard>
    </Touchable>
  );
}
