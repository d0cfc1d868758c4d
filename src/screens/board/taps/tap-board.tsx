import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getSideOrder } from '@/domain/match';
import { getDigitCount } from '@/ui/digits';
import { createStyleHook } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';
import { useKeyPress } from '@/ui/use-key-press';

import { useSendCommand } from '../../shared/use-send-command';
import { getMatchPointLabel, getTurnLabel, type BoardProps } from '../board-status';
import { TapHalf } from './tap-half';

const MIN_ONE_ROW_HEADING_WIDTH = 350;

export function TapBoard({ match, gamesWon }: BoardProps): ReactNode {
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const halfWidth = useWindowDimensions().width / (isLandscape ? 2 : 1);
  const sendCommand = useSendCommand();
  const sides = getSideOrder(match);

  const scoreFirstSide = (): void => void sendCommand({ type: 'SCORE', player: sides[0] });
  const scoreSecondSide = (): void => void sendCommand({ type: 'SCORE', player: sides[1] });
  useKeyPress({
    ArrowLeft: scoreFirstSide,
    ArrowUp: scoreFirstSide,
    PageUp: scoreFirstSide,
    ArrowRight: scoreSecondSide,
    ArrowDown: scoreSecondSide,
    PageDown: scoreSecondSide,
    Backspace: () => void sendCommand({ type: 'UNDO' }),
  });

  return (
    <View style={[styles.board, isLandscape && styles.sideBySide]}>
      {sides.map((player) => (
        <TapHalf
          key={player}
          player={player}
          name={match.names[player]}
          score={match.scores[player]}
          digitCount={getDigitCount(match.scores)}
          gamesWon={gamesWon?.[player]}
          turnLabel={getTurnLabel(match, player)}
          matchPointLabel={getMatchPointLabel({ match, gamesWon }, player)}
          isLocked={match.status !== 'in_progress'}
          isCompact={isLandscape}
          isNarrow={halfWidth < MIN_ONE_ROW_HEADING_WIDTH}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  board: { flex: 1, gap: theme.panelGap, backgroundColor: theme.divider },
  sideBySide: { flexDirection: 'row' },
}));
