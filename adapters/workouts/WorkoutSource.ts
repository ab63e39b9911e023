import type { WorkoutType } from '@/lib/schemas/settings';
import type { TimeRange, Workout, WorkoutMetrics } from '@/lib/workout';

/** `unavailable` means that the device has no health store, or that Health Connect needs an update. */
export type WorkoutAccess = 'granted' | 'denied' | 'unavailable';

/** Read-only access to the device's health store. Call a read only after `requestAccess` or `hasAccess` allows it. */
export interface WorkoutSource {
  provider: 'healthKit' | 'healthConnect';
  /** May show the permission prompt. HealthKit hides a read denial: it reports `granted` and lists nothing. */
  requestAccess(): Promise<WorkoutAccess>;
  /** Never shows the permission prompt. True when `requestAccess` would return `granted` without one. */
  hasAccess(): Promise<boolean>;
  /** Returns the workouts of `types` that started since getRecentWorkoutCutoff, in any order. */
  listRecent(types: WorkoutType[]): Promise<Workout[]>;
  /** Returns the workouts of `types` that started within `range`, in any order. */
  listInRange(types: WorkoutType[], range: TimeRange): Promise<Workout[]>;
  /** HealthKit only, because only iCloud files omit the metrics. Null when the store has no such workout. */
  findMetrics?(workoutId: string): Promise<WorkoutMetrics | null>;
}
