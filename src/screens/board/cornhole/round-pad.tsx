import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BAGS_PER_ROUND, cancelPoints, createRound, getDropScore } from '@/domain/games/cornhole';
import { getSideOrder, type Bags, type Match } from '@/domain/match';
import type { ByPlayer, Player } from '@/domain/player';
import { TapTarget } from '@/ui/tap-target';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useTheme } from '@/ui/theme';
import { useCooldown } from '@/ui/use-cooldown';

import { BagPicker } from './bag-picker';
import { formatScore, joinDetails } from '../../shared/format';
import { useSendCommand } from '../../shared/use-send-command';

const EMPTY_ROUND_COOLDOWN_MS = 800;
const NO_BAGS: ByPlayer<Bags> = { 1: { in: 0, on: 0 }, 2: { in: 0, on: 0 } };

function describeRound(match: Match, bags: ByPlayer<Bags>): string {
  const { points, scorer, net } = cancelPoints(bags);
  const totals = formatScore(points, getSideOrder(match)[0]);
  if (!scorer) return joinDetails(totals, 'Wash');
  const dropScore = createRound(match, bags).dropped ? getDropScore(match) : null;
  const outcome = dropScore === null ? `scores ${net}` : `goes over, back to ${dropScore}`;
  return joinDetails(totals, `${match.names[scorer]} ${outcome}`);
}

type Props = Readonly<{ match: Match; isLandscape: boolean }>;

export function RoundPad({ match, isLandscape }: Props): ReactNode {
  const { primary } = useTheme();
  const sendCommand = useSendCommand();
  const [bags, setBags] = useState(NO_BAGS);
  const [isCoolingDown, startCooldown] = useCooldown(EMPTY_ROUND_COOLDOWN_MS);
  // The second tap of a double tap would enter the cleared pad as a wash.
  const isDoubleTap = isCoolingDown && bags === NO_BAGS;

  const description = describeRound(match, bags);

  const changeBags = useCallback((player: Player, change: Partial<Bags>) => {
    setBags((current) => {
      const next = { ...current[player], ...change };
      return { ...current, [player]: { ...next, on: Math.min(next.on, BAGS_PER_ROUND - next.in) } };
    });
  }, []);

  async function enterRound(): Promise<void> {
    setBags(NO_BAGS);
    startCooldown();
    const isRecorded = await sendCommand({ type: 'ADD_ROUND', bags });
    if (!isRecorded) setBags(bags);
  }

  return (
    <View style={[styles.pad, isLandscape && styles.compactPad]}>
      <View style={[styles.pickers, isLandscape && styles.sideBySide]}>
        {getSideOrder(match).map((player) => (
          <BagPicker
            key={player}
            player={player}
            name={match.names[player]}
            bags={bags[player]}
            isBelowPanel={isLandscape}
            onChange={changeBags}
          />
        ))}
      </View>
      <TapTarget
        label={description}
        disabled={isDoubleTap || match.status !== 'in_progress'}
        onTap={() => void enterRound()}
        testID="round-enter"
        style={[
          styles.button,
          isLandscape && styles.compactButton,
          { backgroundColor: primary.background },
        ]}
      >
        <Text
          preset="label"
          color={primary.foreground}
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.buttonText}
        >
          {description}
        </Text>
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: SPACE.s, padding: SPACE.s },
  compactPad: { gap: SPACE.xs, paddingVertical: SPACE.xs },
  pickers: { gap: SPACE.s },
  sideBySide: { flexDirection: 'row' },
  button: {
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
  },
  buttonText: { fontSize: 16, fontWeight: '700' },
  compactButton: { minHeight: MIN_TOUCH_SIZE },
});
