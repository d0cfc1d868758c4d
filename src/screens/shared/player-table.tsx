import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapPlayers, PLAYERS, type ByPlayer } from '@/domain/player';
import { Button } from '@/ui/button';
import { RowCard } from '@/ui/card';
import { Text } from '@/ui/text';
import { SPACE, useTheme } from '@/ui/theme';

const ROWS_PER_PAGE = 60;

export type PlayerTableRow = Readonly<{
  label: string;
  values: ByPlayer<string | number>;
  /** The players whose values are bold. */
  isEmphasized?: Partial<ByPlayer<boolean>>;
  /** Each cell's testID is this plus "-1" or "-2". */
  testID?: string;
}>;

export function createTableRow<T>(
  label: string,
  data: ByPlayer<T>,
  formatValue: (playerData: T) => string | number,
  testID?: string,
): PlayerTableRow {
  return { label, values: mapPlayers((player) => formatValue(data[player])), testID };
}

type Props = Readonly<{
  title: string;
  names: ByPlayer<string>;
  rows: readonly PlayerTableRow[];
  testID?: string;
}>;

/** A table with a column for each player. */
export function PlayerTable({ title, names, rows, testID }: Props): ReactNode {
  const theme = useTheme();
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  return (
    <RowCard testID={testID}>
      <View style={styles.row}>
        <Text preset="label" role="heading" style={styles.label}>
          {title}
        </Text>
        {PLAYERS.map((player) => (
          <View
            key={player}
            style={[styles.cell, styles.name, { borderColor: theme.accent[player].background }]}
          >
            <Text preset="display" isCentered style={styles.nameText}>
              {names[player]}
            </Text>
          </View>
        ))}
      </View>
      {rows.slice(0, rowLimit).map((row, index) => (
        <View key={index} accessible style={styles.row}>
          <Text color={theme.mutedText} style={styles.label}>
            {row.label}
          </Text>
          {PLAYERS.map((player) => (
            <Text
              key={player}
              preset={row.isEmphasized?.[player] ? 'strong' : 'body'}
              isCentered
              testID={row.testID && `${row.testID}-${player}`}
              style={styles.cell}
            >
              {row.values[player]}
            </Text>
          ))}
        </View>
      ))}
      {rows.length > rowLimit && (
        <Button label="Show more" variant="quiet" onPress={() => setRowLimit(rowLimit * 2)} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: 10,
  },
  label: { flex: 1.3 },
  cell: { flex: 1 },
  nameText: { fontSize: 16 },
  name: { paddingVertical: SPACE.xs, borderBottomWidth: 3 },
});
