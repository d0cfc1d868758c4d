import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PagedQuery } from '@/state/use-database-query';
import { CardRow } from '@/ui/card';
import { ScrollArea } from '@/ui/scroll-area';
import { SPACE } from '@/ui/theme';

import { LoadFailure } from './notices';

const DRAW_DISTANCE = 300;

/** In screen heights before the end. */
const LOAD_THRESHOLD = 8;

// With it enabled, a row that Undo restores at the top would be inserted above the viewport.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

// The default batch of 2 needs a layout pass for every two rows of the first screen.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

export type PagedListProps<Item> = Readonly<{
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState: ReactNode;
  /** The list returns to the top whenever this changes. */
  scrollResetKey?: string;
}>;

export function PagedList<Item>({
  query,
  getKey,
  renderRow,
  header,
  emptyState,
  scrollResetKey,
}: PagedListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const items = query.data;
  // Rows outside the viewport, which includes all rows below a header, wait for the first paint.
  const isPainted = useDeferredValue(items !== undefined, false);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  if (query.isError) return <LoadFailure query={query} />;
  if (!items) return null;
  if (items.length === 0) return <ScrollArea style={styles.empty}>{emptyState}</ScrollArea>;
  return (
    <FlashList
      ref={list}
      data={header && !isPainted ? [] : items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardRow>
      )}
      ListHeaderComponent={header}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={LOAD_THRESHOLD}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      drawDistance={isPainted ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_RENDER_OPTIONS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="list"
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACE.l }, empty: { flexGrow: 1 } });
