import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { leaveSeries } from '@/state/history-actions';
import type { OpenSeries } from '@/state/queries';
import { useStore } from '@/state/store-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import type { PressHandler } from '@/ui/touchable';

import { formatGame, formatScoreline, joinDetails } from '../shared/format';
import { useReportFailure } from '../shared/use-report-failure';

type Props = OpenSeries & Readonly<{ onContinue: PressHandler }>;

export function SeriesCard({ series, lastGame, gamesWon, onContinue }: Props): ReactNode {
  const store = useStore();
  const reportFailure = useReportFailure();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmLeave(): Promise<void> {
    await reportFailure(leaveSeries(store, series.id), 'leave the series');
    setIsConfirming(false);
  }

  return (
    <Card testID="series-card">
      <Text preset="caption">{joinDetails(formatGame(lastGame), `Best of ${series.bestOf}`)}</Text>
      <Text preset="display">{formatScoreline(lastGame.names, gamesWon)}</Text>
      <View style={styles.buttons}>
        <Button
          label="Leave"
          variant="secondary"
          onPress={() => setIsConfirming(true)}
          testID="leave-series"
          style={styles.leave}
        />
        <Button
          label="Continue series"
          onPress={onContinue}
          testID="continue-series"
          style={styles.main}
        />
      </View>
      {isConfirming && (
        <Dialog
          title="Leave this series?"
          message="It will have no winner. Its saved games stay in History."
          confirm={{ label: 'Leave', variant: 'danger', onPress: confirmLeave }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.s },
  leave: { flex: 1 },
  main: { flex: 2 },
});
