import type { Practice } from '@/lib/schemas/entities';
import type { WorkoutMetrics } from '@/lib/workout';
import { readWorkoutMetrics } from '@/services/workouts/healthStore';

import { useHealthStoreQuery } from './useHealthStoreQuery';

/**
 * Returns the practice's heart rate and calories. iCloud files omit them, so on another iPhone they are read from
 * Apple Health, without a prompt or a write.
 */
export function useWorkoutMetrics(practice: Pick<Practice, 'workoutId'> & WorkoutMetrics): WorkoutMetrics {
  const { workoutId, avgHr, maxHr, kcal } = practice;
  const hasStoredMetrics = avgHr !== null || maxHr !== null || kcal !== null;
  const query = useHealthStoreQuery(['workoutMetrics', workoutId, hasStoredMetrics], async (context) =>
    workoutId === null || hasStoredMetrics ? null : readWorkoutMetrics(context, workoutId),
  );
  return query.data ?? { avgHr, maxHr, kcal };
}
