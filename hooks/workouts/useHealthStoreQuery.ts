import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAppStateListener } from '@/hooks/common/useAppStateListener';
import { useRuntime } from '@/hooks/common/useRuntime';
import type { HealthStoreContext } from '@/services/workouts/healthStore';

/**
 * Reads the health store when the screen gains focus and on foreground, and logs a failure.
 * `queryKey` must contain every value that `readData` closes over.
 */
export function useHealthStoreQuery<Data>(
  queryKey: QueryKey,
  readData: (context: HealthStoreContext) => Promise<Data>,
) {
  const { serviceContext, adapters } = useRuntime();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['healthStore', ...queryKey],
    queryFn: () =>
      readData({ ...serviceContext, workoutSource: adapters.workoutSource }).catch((error: unknown) => {
        console.warn(error);
        throw error;
      }),
    enabled: isFocused,
    // A watch can deliver a workout at any time.
    staleTime: 0,
  });
  const { isFetching, refetch } = query;
  const wasFetchingRef = useRef(false);

  // The permission prompt itself backgrounds the app. A reload after it would prompt again, in a loop.
  useAppStateListener((isForeground) => {
    if (!isForeground) wasFetchingRef.current = isFetching;
    else if (isFocused && !wasFetchingRef.current) void refetch();
  });

  return query;
}
