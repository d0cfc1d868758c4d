import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getSideOrder } from '@/domain/match';
import { Digits, getDigitCount } from '@/ui/digits';
import { createStyleHook, SPACE, useTheme } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';
import { useKeyPress } from '@/ui/use-key-press';

import { useSendCommand } from '../../shared/use-send-command';
import { getTurnLabel, type BoardProps } from '../board-status';
import { PlayerHeading } from '../player-heading';
import { RoundPad } from './round-pad';

export function CornholeBoard({ match, gamesWon }: BoardProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const sendCommand = useSendCommand();
  useKeyPress({ Backspace: () => void sendCommand({ type: 'UNDO' }) });

  return (
    <>
      <View style={styles.panels}>
        {getSideOrder(match).map((player) => (
          <View
            key={player}
            style={[styles.panel, { backgroundColor: theme.panel[player].background }]}
          >
            <PlayerHeading
              player={player}
              name={match.names[player]}
              turnLabel={getTurnLabel(match, player)}
              gamesWon={gamesWon?.[player]}
              colors={theme.panel[player]}
              isStacked={!isLandscape}
            />
            <Digits
              value={match.scores[player]}
              digitCount={getDigitCount(match.scores)}
              color={theme.panel[player].foreground}
              testID={`score-${player}`}
            />
          </View>
        ))}
      </View>
      <RoundPad match={match} isLandscape={isLandscape} />
    </>
  );
}

const useStyles = createStyleHook((theme) => ({
  panels: { flex: 1, flexDirection: 'row', gap: theme.panelGap, backgroundColor: theme.divider },
  panel: { flex: 1, gap: SPACE.xs, padding: SPACE.s, paddingTop: SPACE.xs },
}));
