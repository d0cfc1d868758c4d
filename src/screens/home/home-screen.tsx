import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNextGameSetup, getRematchSetup } from '@/domain/setup';
import { useRecentPlay } from '@/state/queries';
import { useLiveMatch } from '@/state/use-live-match';
import { Button } from '@/ui/button';
import { RowCard } from '@/ui/card';
import { LinkRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';

import { GameShortcuts } from './game-shortcuts';
import { ResumeCard } from './resume-card';
import { SeriesCard } from './series-card';
import { formatGame, formatPairing, joinDetails } from '../shared/format';
import { NewMatchButton } from '../shared/notices';
import { useStartMatch } from '../shared/use-start-match';

const LINKS = [
  { name: 'history', title: 'History', icon: 'history' },
  { name: 'rivalries', title: 'Rivalries', icon: 'trophy' },
  { name: 'rules', title: 'Rules', icon: 'rules' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export function HomeScreen(): ReactNode {
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  // Home stays mounted beneath the board, and must not render on every tap there.
  const liveMatch = useLiveMatch(() => isFocused);
  const { latestMatch, openSeries = [] } = useRecentPlay().data ?? {};
  const { requestStart, discardDialog } = useStartMatch();

  const pausedSeries = openSeries.filter(({ series }) => series.id !== liveMatch?.series?.id);
  const isLatestInOpenSeries = openSeries.some(({ lastGame }) => lastGame.id === latestMatch?.id);

  const footer = (
    <View style={[styles.footer, isLandscape && styles.footerRow]}>
      {latestMatch && !liveMatch && !isLatestInOpenSeries && (
        <Button
          label={`Play again: ${formatPairing(latestMatch.names)}`}
          detail={joinDetails(
            formatGame(latestMatch),
            `First to ${latestMatch.startingTarget}`,
            latestMatch.series && `Best of ${latestMatch.series.bestOf}`,
          )}
          variant="secondary"
          onPress={() => requestStart(getRematchSetup(latestMatch))}
          testID="play-again"
          style={isLandscape && styles.fill}
        />
      )}
      <View style={isLandscape && styles.fill}>
        <NewMatchButton testID="new-match" />
      </View>
    </View>
  );

  return (
    <Screen footer={footer}>
      <Text
        preset="display"
        role="heading"
        style={[styles.title, !isLandscape && styles.tallTitle]}
      >
        Scorekeeper
      </Text>
      <View style={[styles.column, isLandscape && styles.columns]}>
        <View style={[styles.column, isLandscape && styles.fill]}>
          {liveMatch ? (
            <ResumeCard match={liveMatch} />
          ) : (
            openSeries.length === 0 && <GameShortcuts />
          )}
          {pausedSeries.map((paused) => (
            <SeriesCard
              key={paused.series.id}
              {...paused}
              onContinue={() => requestStart(getNextGameSetup(paused.lastGame))}
            />
          ))}
        </View>
        <View style={isLandscape && styles.fill}>
          <RowCard>
            {LINKS.map(({ name, ...row }) => (
              <LinkRow
                key={name}
                {...row}
                onPress={() => router.navigate(`/${name}`)}
                testID={`open-${name}`}
              />
            ))}
          </RowCard>
        </View>
      </View>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 48 },
  tallTitle: { marginTop: SPACE.xl },
  column: { gap: SPACE.l },
  columns: { flexDirection: 'row', gap: SPACE.s },
  footer: { gap: SPACE.s },
  footerRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
