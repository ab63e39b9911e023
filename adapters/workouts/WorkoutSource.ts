import type { WorkoutType } from '@/lib/schemas/settings';
import type { Workout } from '@/lib/workout';

/** `unavailable` means that the device has no health store, or that Health Connect needs an update. */
export type WorkoutAccess = 'granted' | 'denied' | 'unavailable';

/** Read-only access to the device's health store. */
export interface WorkoutSource {
  provider: 'healthKit' | 'healthConnect';
  /** May show the permission prompt. HealthKit hides a read denial: it reports `granted` and lists nothing. */
  requestAccess(): Promise<WorkoutAccess>;
  /** Returns the workouts of `types` that started since getRecentWorkoutCutoff, in any order. */
  listRecent(types: WorkoutType[]): Promise<Workout[]>;
}
