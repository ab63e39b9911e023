import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/common/QueryFallback';
import { ScreenList } from '@/components/common/ScreenList';
import { useLogEntries } from '@/hooks/log/useLog';
import type { LogFilter } from '@/services/log/logFilter';

import { MonthGroupItem } from './MonthGroupItem';
import { SwipeableEntryCard } from './SwipeableEntryCard';

type PagedEntryListProps = { filter: LogFilter; header?: ReactElement; emptyState: ReactElement };

/** The entries that match `filter`, grouped by month and loaded a page at a time. */
export function PagedEntryList({ filter, header, emptyState }: PagedEntryListProps) {
  const { query, loadNextPage } = useLogEntries(filter);
  const entries = query.data ?? [];
  return (
    <ScreenList
      data={entries}
      filterKey={JSON.stringify(filter)}
      renderItem={({ item, index }) => (
        <MonthGroupItem date={item.date} previousDate={entries[index - 1]?.date}>
          <SwipeableEntryCard entry={item} />
        </MonthGroupItem>
      )}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.isError && entries.length > 0 ? <QueryFallback query={query} /> : null}
    />
  );
}
