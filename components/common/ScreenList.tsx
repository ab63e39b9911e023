import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';

import { useBottomInset } from './useBottomInset';

type ScreenListProps<Item> = FlatListProps<Item> & {
  /** Identifies the search or filter. The list scrolls to the top when it changes. */
  filterKey?: string;
};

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
      contentContainerStyle={[LAYOUT.pageContent, { paddingBottom: SPACING.xxl + bottomInset }]}
      ListHeaderComponentStyle={LAYOUT.stack}
      windowSize={7}
      {...listProps}
    />
  );
}
