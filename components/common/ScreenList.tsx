import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { PAGE_GUTTER, SPACING } from '@/components/theme/metrics';

import { useBottomInset } from './useBottomInset';

type ScreenListProps<Item> = FlatListProps<Item> & {
  /** Identifies the search or filter. The list scrolls to the top when it changes. */
  filterKey?: string;
};

/**
 * Spaces the rows of a FlatList. Do not use `gap` for that. The list estimates the offset of an unmeasured row from
 * the average row height, which excludes a gap, so far down it renders the wrong rows and the content jumps.
 */
export function ListSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list with the page's spacing, for a Screen with `hasList`. */
export function ScreenList<Item>({ filterKey, ...listProps }: ScreenListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const bottomInset = useBottomInset();
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  return (
    <FlatList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xxl + bottomInset }]}
      ItemSeparatorComponent={ListSeparator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      windowSize={7}
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER },
  header: { ...LAYOUT.stack, paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
