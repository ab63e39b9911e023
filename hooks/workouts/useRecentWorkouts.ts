import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAppStateListener } from '@/hooks/common/useAppStateListener';
import { useAdapters } from '@/hooks/common/useRuntime';
import { readRecentWorkouts } from '@/services/workouts/readRecentWorkouts';
import { useSettingsStore } from '@/store/settingsStore';

/** Reads the health store on mount, when the selected types change, and on foreground. */
export function useRecentWorkouts() {
  const { workoutSource } = useAdapters();
  const workoutTypes = useSettingsStore((settings) => settings.workoutTypes);
  const query = useQuery({
    queryKey: ['recentWorkouts', workoutTypes],
    queryFn: () => readRecentWorkouts(workoutSource, workoutTypes),
    enabled: useIsFocused(),
  });
  const { isFetching, refetch } = query;
  const wasFetchingRef = useRef(false);

  // The permission prompt itself backgrounds the app. A reload after it would prompt again, in a loop.
  useAppStateListener((isForeground) => {
    if (!isForeground) wasFetchingRef.current = isFetching;
    else if (!wasFetchingRef.current) void refetch();
  });

  return query;
}
