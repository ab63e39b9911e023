import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '@/components/common/QueryFallback';
import { ScreenList } from '@/components/common/ScreenList';
import { SectionLabel } from '@/components/common/SectionHeader';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useLogEntries } from '@/hooks/useLog';
import { getMonthStart } from '@/lib/calendar';
import type { LogFilter } from '@/services/log/logFilter';

import { SwipeableEntryCard } from './SwipeableEntryCard';

type PagedEntryListProps = { filter: LogFilter; header?: ReactElement; emptyState: ReactElement };

/** The entries that match `filter`, grouped by month and loaded a page at a time. */
export function PagedEntryList({ filter, header, emptyState }: PagedEntryListProps) {
  const { formatDate } = useFormatters();
  const { query, loadNextPage } = useLogEntries(filter);
  const entries = query.data ?? [];
  return (
    <ScreenList
      data={entries}
      filterKey={JSON.stringify(filter)}
      renderItem={({ item: entry, index }) => {
        const previousEntry = entries[index - 1];
        const isFirstOfMonth =
          !previousEntry || getMonthStart(previousEntry.date) !== getMonthStart(entry.date);
        return (
          <View style={LAYOUT.stack}>
            {isFirstOfMonth && <SectionLabel text={formatDate(entry.date, 'monthAndYear')} />}
            <SwipeableEntryCard entry={entry} />
          </View>
        );
      }}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.isError && entries.length > 0 ? <QueryFallback query={query} /> : null}
    />
  );
}
