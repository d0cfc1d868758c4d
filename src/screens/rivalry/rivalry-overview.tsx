import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAMES } from '@/domain/games/catalog';
import { type ByPlayer } from '@/domain/player';
import type { RivalryRecord } from '@/domain/rivalry';
import { accumulateWins, findRuns, type Run } from '@/domain/timeline';
import { Card, RowCard } from '@/ui/card';
import { Deferred } from '@/ui/deferred';
import { LinkRow, ValueRow } from '@/ui/rows';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { RecentResults } from './recent-results';
import { RivalryTable } from './rivalry-table';
import { formatCount, formatRecordParts, formatScoreline, joinDetails } from '../shared/format';
import { LeadChart } from '../shared/lead-chart';
import { ScoreCard } from '../shared/score-card';

type Props = Readonly<{ names: ByPlayer<string>; record: RivalryRecord }>;

export const RivalryOverview = memo(function RivalryOverview({ names, record }: Props): ReactNode {
  const { winners, biggestWin } = record;
  const timeline = accumulateWins(winners);
  const wins = timeline.at(-1);
  if (!wins || !biggestWin) return null;

  const [recordPrefix, recordScore] = formatRecordParts(names, wins);
  const streaks = findRuns(timeline);
  const formatStreak = ({ player, length }: Run): string =>
    `${formatCount(length, 'win')} by ${names[player]}`;

  return (
    <View style={styles.overview}>
      <RowCard>
        <ScoreCard names={names} scores={wins} />
      </RowCard>
      <Card>
        <Text preset="strong" role="heading">
          {recordPrefix}
          <Text preset="strong" testID="rivalry-record">
            {recordScore}
          </Text>
        </Text>
        <LeadChart timeline={timeline} names={names} stepName="match" />
      </Card>
      <RowCard>
        <RecentResults names={names} winners={winners} />
        <ValueRow
          label="Current streak"
          value={formatStreak(streaks.current)}
          testID="current-streak"
        />
        <ValueRow
          label="Longest streak"
          value={formatStreak(streaks.longest)}
          testID="longest-streak"
        />
        <LinkRow
          title="Biggest win"
          caption={joinDetails(
            formatScoreline(biggestWin.names, biggestWin.scores),
            GAMES[biggestWin.gameType].label,
          )}
          onPress={() => router.push(`/match/${biggestWin.id}`)}
          testID="biggest-win"
        />
      </RowCard>
      <Deferred>
        <RivalryTable names={names} record={record} />
        <Text preset="strong" role="heading">
          Their matches
        </Text>
      </Deferred>
    </View>
  );
});

const styles = StyleSheet.create({ overview: { gap: SPACE.l, paddingBottom: SPACE.s } });
