import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { canPlayOn } from '@/domain/games/table-tennis';
import type { Match } from '@/domain/match';
import { getNextGameSetup, getRematchSetup } from '@/domain/setup';
import { endMatch, startMatch } from '@/state/match-actions';
import { useStore } from '@/state/store-context';
import { Button } from '@/ui/button';
import { openAboveHome } from '@/ui/navigation';
import { SPACE } from '@/ui/theme';
import { useKeyPress } from '@/ui/use-key-press';

import { useReportFailure } from '../shared/use-report-failure';
import { useSendCommand } from '../shared/use-send-command';

type Props = Readonly<{
  match: Match;
  hasNextGame: boolean;
  disabled: boolean;
  onDiscard: () => void;
}>;

export function WinActions({ match, hasNextGame, disabled, onDiscard }: Props): ReactNode {
  const store = useStore();
  const reportFailure = useReportFailure();
  const sendCommand = useSendCommand();

  async function saveMatch(): Promise<void> {
    if (await reportFailure(endMatch(store, 'SAVE'), 'save the match')) openAboveHome('/history');
  }

  async function saveAndStartNext(): Promise<void> {
    const setup = hasNextGame ? getNextGameSetup(match) : getRematchSetup(match);
    const isStarted = await reportFailure(startMatch(store, setup, 'SAVE'), 'save the match');
    if (isStarted) router.dismissTo('/board');
  }

  async function reopenBoard(type: 'UNDO_WIN' | 'RAISE_TARGET'): Promise<void> {
    if (await sendCommand({ type })) router.dismissTo('/board');
  }

  useKeyPress({ Backspace: () => void reopenBoard('UNDO_WIN') }, { isModal: true });

  return (
    <View style={styles.actions}>
      {canPlayOn(match) && (
        <Button
          label={`Play on to ${match.target + 1}`}
          variant="quiet"
          disabled={disabled}
          onPress={() => reopenBoard('RAISE_TARGET')}
          testID="win-play-on"
        />
      )}
      <View style={styles.row}>
        <Button
          label="Undo last point"
          variant="secondary"
          disabled={disabled}
          onPress={() => reopenBoard('UNDO_WIN')}
          testID="win-undo"
          style={styles.undo}
        />
        <Button
          label="Discard"
          variant="danger"
          disabled={disabled}
          onPress={onDiscard}
          testID="win-discard"
          style={styles.discard}
        />
      </View>
      <Button
        label={hasNextGame ? 'Save and next game' : 'Save and play again'}
        variant={hasNextGame ? 'primary' : 'secondary'}
        disabled={disabled}
        onPress={saveAndStartNext}
        testID="win-again"
      />
      <Button
        label="Save"
        variant={hasNextGame ? 'secondary' : 'primary'}
        disabled={disabled}
        onPress={saveMatch}
        testID="win-save"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.s, padding: SPACE.l },
  row: { flexDirection: 'row', gap: SPACE.s },
  undo: { flex: 3 },
  discard: { flex: 2 },
});
