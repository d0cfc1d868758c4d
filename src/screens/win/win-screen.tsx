import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isFinished, type FinishedMatch } from '@/domain/match';
import { addWin, findSeriesWinner } from '@/domain/series';
import { useGamesWon } from '@/state/queries';
import { useLiveMatch } from '@/state/use-live-match';
import { RouteModal } from '@/ui/modal-window';
import { goHome } from '@/ui/navigation';
import { ScrollArea } from '@/ui/scroll-area';
import { Sheet } from '@/ui/sheet';
import { useCooldown } from '@/ui/use-cooldown';
import { useIsLandscape } from '@/ui/use-is-landscape';

import { WinActions } from './win-actions';
import { WinBanner } from './win-banner';
import { DiscardDialog } from '../shared/discard-dialog';
import { MissingScreen } from '../shared/notices';

/** The sheet accepts input once the screen has not been touched for this long. */
const INPUT_DEBOUNCE_MS = 600;
const LANDSCAPE_WIDTH = 720;

function WinSheet({ match }: Readonly<{ match: FinishedMatch }>): ReactNode {
  const isLandscape = useIsLandscape();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isIgnoringTaps, restartTimeout] = useCooldown(INPUT_DEBOUNCE_MS, true);

  const savedGamesWon = useGamesWon(match.series);
  const gamesWon = savedGamesWon && addWin(savedGamesWon, match.winner);
  const seriesWinner = match.series && gamesWon && findSeriesWinner(match.series, gamesWon);
  const cancelDiscard = (): void => setIsConfirmingDiscard(false);

  return (
    <RouteModal
      label={`${match.names[match.winner]} wins`}
      onClose={isConfirmingDiscard ? cancelDiscard : goHome}
    >
      {isConfirmingDiscard ? (
        <DiscardDialog verb="Discard" onClose={cancelDiscard} />
      ) : (
        <Sheet maxWidth={isLandscape ? LANDSCAPE_WIDTH : undefined}>
          <View style={[styles.shrinkable, isLandscape && styles.sideBySide]}>
            <View style={isLandscape ? styles.column : styles.shrinkable}>
              <ScrollArea style={styles.banner}>
                <WinBanner
                  match={match}
                  gamesWon={gamesWon}
                  seriesWinner={seriesWinner}
                  disabled={isIgnoringTaps}
                />
              </ScrollArea>
            </View>
            <View style={isLandscape && styles.column}>
              <WinActions
                match={match}
                hasNextGame={match.series !== null && !seriesWinner}
                disabled={isIgnoringTaps}
                onDiscard={() => setIsConfirmingDiscard(true)}
              />
            </View>
          </View>
        </Sheet>
      )}
      {isIgnoringTaps && (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={restartTimeout}
        />
      )}
    </RouteModal>
  );
}

export function WinScreen(): ReactNode {
  // The won match stays on the sheet until the navigation away from it completes.
  const match = useLiveMatch((next) => next?.status === 'won');
  if (!match || !isFinished(match))
    return <MissingScreen title="No match is waiting to be saved" />;
  return <WinSheet match={match} />;
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  banner: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
});
