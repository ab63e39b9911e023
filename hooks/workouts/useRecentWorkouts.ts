import { readRecentWorkouts } from '@/services/workouts/healthStore';
import { useSettingsStore } from '@/store/settingsStore';

import { useHealthStoreQuery } from './useHealthStoreQuery';

export function useRecentWorkouts() {
  const workoutTypes = useSettingsStore((settings) => settings.workoutTypes);
  return useHealthStoreQuery(['recentWorkouts', workoutTypes], (context) =>
    readRecentWorkouts(context, workoutTypes),
  );
}
