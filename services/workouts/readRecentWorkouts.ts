import type { WorkoutAccess, WorkoutSource } from '@/adapters/workouts/WorkoutSource';
import type { WorkoutType } from '@/lib/schemas/settings';
import { withTimeout } from '@/lib/withTimeout';
import type { Workout } from '@/lib/workout';

const WORKOUT_READ_TIMEOUT_MS = 15_000;

/** The timeout covers the read only: the permission prompt waits for the user. */
export async function readRecentWorkouts(
  workoutSource: WorkoutSource,
  types: WorkoutType[],
): Promise<{ access: WorkoutAccess; workouts: Workout[] }> {
  const access = await workoutSource.requestAccess();
  if (access !== 'granted' || types.length === 0) return { access, workouts: [] };
  return { access, workouts: await withTimeout(workoutSource.listRecent(types), WORKOUT_READ_TIMEOUT_MS) };
}
