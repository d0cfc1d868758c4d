import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS, SPACE } from './theme';

type Props = Readonly<{ children: ReactNode; testID?: string }>;

export function Card({ children, testID }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.card}>
      {children}
    </View>
  );
}

/** A card whose children are rows, with a divider between each two. */
export function RowCard({ children, testID }: Props): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View testID={testID}>
      {rows.map((row, index) => (
        <CardRow key={index} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

type CardRowProps = Readonly<{ isFirst: boolean; isLast: boolean; children: ReactNode }>;

/** One row's slice of a card, for lists that render their rows separately. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  card: {
    gap: SPACE.s,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: theme.surface,
  },
  row: { overflow: 'hidden', backgroundColor: theme.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divided: { borderTopWidth: 1, borderTopColor: theme.divider },
}));
