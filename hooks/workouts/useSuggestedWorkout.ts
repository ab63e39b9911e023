import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import type { Practice } from '@/lib/schemas/entities';
import type { Workout } from '@/lib/workout';
import { readWorkoutsNearDate } from '@/services/workouts/healthStore';
import { findSuggestedWorkout } from '@/services/workouts/importableWorkouts';
import { useSettingsStore } from '@/store/settingsStore';

import { useHealthStoreQuery } from './useHealthStoreQuery';

/** Returns the nearest unlinked workout on `date`: null until one is found, and after a failure. Never prompts. */
export function useSuggestedWorkout({
  date,
  startTime,
}: Pick<Practice, 'date' | 'startTime'>): Workout | null {
  const workoutTypes = useSettingsStore((settings) => settings.workoutTypes);
  const healthQuery = useHealthStoreQuery(['workoutsNearDate', workoutTypes, date], (context) =>
    readWorkoutsNearDate(context, workoutTypes, date),
  );
  const workouts = healthQuery.isSuccess ? healthQuery.data : [];
  const query = useServiceQuery(['suggestedWorkout', workouts, date, startTime], (context) =>
    findSuggestedWorkout(context, workouts, { date, startTime }),
  );
  // Placeholder data can be the workout of the practice's previous date.
  return query.isSuccess && !query.isPlaceholderData ? query.data : null;
}
