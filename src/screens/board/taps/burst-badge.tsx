import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/text';
import { RADIUS, SPACE, type ColorPair } from '@/ui/theme';

const BURST_TIMEOUT_MS = 1200;

type Props = Readonly<{ score: number; colors: ColorPair; testID: string }>;

/** Shows how much `score` has changed since it was last constant for BURST_TIMEOUT_MS. */
export function BurstBadge({ score, colors, testID }: Props): ReactNode {
  const [settledScore, setSettledScore] = useState(score);

  useEffect(() => {
    const timer = setTimeout(() => setSettledScore(score), BURST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [score]);

  const change = score - settledScore;
  if (change === 0) return null;
  return (
    <Text
      preset="display"
      color={colors.background}
      aria-hidden
      testID={testID}
      style={[styles.badge, { backgroundColor: colors.foreground, borderColor: colors.background }]}
    >
      {change > 0 ? `+${change}` : `−${-change}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    right: 0,
    overflow: 'hidden',
    paddingHorizontal: SPACE.s,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
