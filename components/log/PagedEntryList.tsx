import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/common/QueryFallback';
import { ScreenList } from '@/components/common/ScreenList';
import { Skeleton } from '@/components/common/Skeleton';
import { PAGE_GUTTER } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import { useLogEntries } from '@/hooks/log/useLog';
import type { LogFilter } from '@/services/log/logFilter';

import { MonthGroupItem } from './MonthGroupItem';
import { SwipeableEntryCard, type SwipeableRef } from './SwipeableEntryCard';

type PagedEntryListProps = { filter: LogFilter; header?: ReactElement; emptyState: ReactElement };

/** Returns a function that closes the swiped row and remembers the next one. Leaving the screen also closes it. */
function useReplaceSwipedRow() {
  const swipedRowRef = useRef<SwipeableRef>(null);
  const replaceSwipedRow = useCallback((row: SwipeableRef | null) => {
    const previousRow = swipedRowRef.current;
    if (previousRow !== row) previousRow?.current?.close();
    swipedRowRef.current = row;
  }, []);
  useFocusEffect(useCallback(() => () => replaceSwipedRow(null), [replaceSwipedRow]));
  return replaceSwipedRow;
}

/** The entries that match `filter`, grouped by month and loaded a page at a time. */
export function PagedEntryList({ filter, header, emptyState }: PagedEntryListProps) {
  const styles = useStyles(createStyles);
  const { query, loadNextPage } = useLogEntries(filter);
  const replaceSwipedRow = useReplaceSwipedRow();
  // While a changed filter loads, these are the previous filter's entries.
  const entries = query.data ?? [];
  const hasNoResults = filter.searchText && entries.length === 0;
  const showsEmptyState = query.data && (!query.isPlaceholderData || hasNoResults);
  return (
    <>
      <ScreenList
        data={entries}
        filterKey={JSON.stringify(filter)}
        renderItem={({ item, index }) => (
          <MonthGroupItem date={item.date} previousDate={entries[index - 1]?.date}>
            <SwipeableEntryCard entry={item} onSwipeStart={replaceSwipedRow} />
          </MonthGroupItem>
        )}
        onScrollBeginDrag={() => replaceSwipedRow(null)}
        onEndReached={loadNextPage}
        ListHeaderComponent={hasNoResults ? null : header}
        ListEmptyComponent={showsEmptyState ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={query.isError && entries.length > 0 ? <QueryFallback query={query} /> : null}
      />
      {/* The first search after a restore has to compute every search key. */}
      {query.isPlaceholderData && <Skeleton style={styles.loadingOverlay} />}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    loadingOverlay: {
      position: 'absolute',
      inset: 0,
      paddingHorizontal: PAGE_GUTTER,
      backgroundColor: palette.background,
    },
  });
