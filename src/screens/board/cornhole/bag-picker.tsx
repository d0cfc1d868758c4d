import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { BAGS_PER_ROUND } from '@/domain/games/cornhole';
import type { Bags } from '@/domain/match';
import type { Player } from '@/domain/player';
import { Choice } from '@/ui/choice';
import { FittedText } from '@/ui/fitted-text';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { createStyleHook, RADIUS, SPACE, useTheme } from '@/ui/theme';

const COUNTS = Array.from({ length: BAGS_PER_ROUND + 1 }, (_, count) => count);

const ROWS = [
  { kind: 'in', label: 'In', description: 'Bags in the hole' },
  { kind: 'on', label: 'On', description: 'Bags on the board' },
] as const;

type Props = Readonly<{
  player: Player;
  name: string;
  bags: Bags;
  /** Directly below the player's panel, the picker needs no name of its own. */
  isBelowPanel: boolean;
  onChange: (player: Player, change: Partial<Bags>) => void;
}>;

export const BagPicker = memo(function BagPicker({
  player,
  name,
  bags,
  isBelowPanel,
  onChange,
}: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();

  const changeHandlers = useMemo(
    () => ({
      in: (count: number) => onChange(player, { in: count }),
      on: (count: number) => onChange(player, { on: count }),
    }),
    [player, onChange],
  );

  return (
    <View
      style={[
        styles.card,
        isBelowPanel && styles.fill,
        { borderColor: theme.accent[player].background },
      ]}
    >
      {!isBelowPanel && <FittedText text={name} height={22} color={theme.text} />}
      {ROWS.map(({ kind, label, description }) => (
        <View key={kind} style={styles.row}>
          <Text preset="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
            {label}
          </Text>
          <View style={styles.fill}>
            <Choice
              label={`${description} for ${name}`}
              options={COUNTS.map((count) => ({
                value: count,
                label: String(count),
                'aria-label': `${count} ${kind} for ${name}`,
                disabled: kind === 'on' && bags.in + count > BAGS_PER_ROUND,
                testID: `${kind}-${player}-${count}`,
              }))}
              value={bags[kind]}
              onChange={changeHandlers[kind]}
            />
          </View>
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyleHook((theme) => ({
  card: {
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingLeft: SPACE.s,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    backgroundColor: theme.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 30 },
  fill: { flex: 1 },
}));
