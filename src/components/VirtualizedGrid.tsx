import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from './theme';
import { useWindowLayout } from './useWindowLayout';

const GAP = SPACING.md;

interface VirtualizedGridProps<Item> {
  items: Item[];
  /** The grid has as many columns of at least this width as fit. */
  minColumnWidth: number;
  renderItem: (item: Item, width: number) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** The scrolling content of a `Screen` whose layout is `list`. */
export function VirtualizedGrid<Item extends { id: string }>({
  items,
  minColumnWidth,
  renderItem,
  header,
  emptyState,
}: VirtualizedGridProps<Item>): ReactElement {
  const { contentWidth, gutter } = useWindowLayout();
  const columnCount = Math.max(1, Math.floor((contentWidth + GAP) / (minColumnWidth + GAP)));
  const columnWidth = (contentWidth - GAP * (columnCount - 1)) / columnCount;
  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      data={items}
      numColumns={columnCount}
      initialNumToRender={8}
      windowSize={5}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item, columnWidth)}
      columnWrapperStyle={columnCount > 1 ? styles.gap : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.gap}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, paddingBottom: GAP },
  gap: { gap: GAP },
});
