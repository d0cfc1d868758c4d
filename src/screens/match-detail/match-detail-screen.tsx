import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FinishedMatch } from '@/domain/match';
import { useSavedMatch } from '@/state/queries';
import { Button } from '@/ui/button';
import { RowCard } from '@/ui/card';
import { Deferred } from '@/ui/deferred';
import { Dialog } from '@/ui/dialog';
import { IconButton } from '@/ui/icon-button';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/screen';
import { SPACE } from '@/ui/theme';

import { CorrectNamesDialog } from './correct-names-dialog';
import { MatchFacts } from './match-facts';
import { MatchStatistics } from './match-statistics';
import { MatchTimeline } from './match-timeline';
import { formatGame } from '../shared/format';
import { MatchLog } from '../shared/match-log';
import { MatchQueryFallback } from '../shared/notices';
import { ScoreCard } from '../shared/score-card';
import { useDeleteMatch } from '../shared/use-delete-match';

function describeTarget({ startingTarget, target }: FinishedMatch): string {
  return `First to ${startingTarget}${target > startingTarget ? `, played to ${target}` : ''}`;
}

function MatchDetail({ match }: Readonly<{ match: FinishedMatch }>): ReactNode {
  const deleteMatch = useDeleteMatch();
  const [dialog, setDialog] = useState<'delete' | 'names' | null>(null);
  const closeDialog = (): void => setDialog(null);

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await deleteMatch(match.id);
    closeDialog();
    if (isDeleted) goBack();
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        label="Delete"
        variant="danger"
        onPress={() => setDialog('delete')}
        testID="delete-match"
        style={styles.delete}
      />
      <Button
        label="Rematch"
        onPress={() => router.navigate(`/setup?rematch=${match.id}`)}
        testID="rematch"
        style={styles.rematch}
      />
    </View>
  );

  return (
    <Screen
      title={formatGame(match)}
      subtitle={describeTarget(match)}
      actions={
        <IconButton
          icon="edit"
          label="Correct names"
          onPress={() => setDialog('names')}
          testID="correct-names"
        />
      }
      footer={footer}
    >
      <RowCard>
        <ScoreCard names={match.names} scores={match.scores} winner={match.winner} />
      </RowCard>
      <MatchTimeline match={match} />
      <MatchFacts match={match} />
      <Deferred>
        <MatchStatistics match={match} />
        {match.scoring.kind !== 'taps' && <MatchLog match={match} />}
      </Deferred>
      {dialog === 'names' && <CorrectNamesDialog match={match} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <Dialog
          title="Delete this match?"
          message="It will be removed from History and from this pair's record."
          confirm={{ label: 'Delete', variant: 'danger', onPress: confirmDeletion }}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}

export function MatchDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSavedMatch(id);
  return query.data ? <MatchDetail match={query.data} /> : <MatchQueryFallback query={query} />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACE.s },
  delete: { flex: 1 },
  rematch: { flex: 2 },
});
