import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import type { ServiceContext } from '@/services/ServiceContext';

import { useToday } from './useLocalization';
import { useRuntime } from './useRuntime';

/** The key prefix of every query that reads the database. */
export const DATABASE_QUERY_KEY = 'database';

/**
 * A query runs only while its screen is focused, so a write does not refetch the hidden screens. The key
 * includes today's date, because many results depend on it.
 */
export function useDatabaseQueryOptions(queryKey: QueryKey) {
  return {
    queryKey: [DATABASE_QUERY_KEY, useToday(), ...queryKey],
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  };
}

/** `queryKey` must contain every value that `readData` closes over. */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  readData: (context: ServiceContext) => Promise<Data>,
  overrides?: { enabled: boolean },
) {
  const { serviceContext } = useRuntime();
  return useQuery<Data>({
    ...useDatabaseQueryOptions(queryKey),
    ...overrides,
    queryFn: () => readData(serviceContext),
  });
}
