import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

import type { ServiceContext } from '@/services/ServiceContext';

import { useRuntime } from './useRuntime';
import { useDatabaseQueryOptions } from './useServiceQuery';

type Page<Entry, Cursor> = { entries: Entry[]; nextCursor: Cursor | null };

function flattenPages<Entry>({ pages }: { pages: { entries: Entry[] }[] }): Entry[] {
  return pages.flatMap((page) => page.entries);
}

/** Like useServiceQuery, but `query.data` holds the entries of the pages so far. The first cursor is null. */
export function usePagedServiceQuery<Entry, Cursor>(
  queryKey: QueryKey,
  readPage: (context: ServiceContext, cursor: Cursor | null) => Promise<Page<Entry, Cursor>>,
) {
  const { serviceContext } = useRuntime();
  const query = useInfiniteQuery({
    ...useDatabaseQueryOptions(queryKey),
    queryFn: ({ pageParam }) => readPage(serviceContext, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page: Page<Entry, Cursor>) => page.nextCursor,
    select: flattenPages<Entry>,
  });
  return { query, loadNextPage: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }) };
}
