import type { WorkoutType } from '@/lib/schemas/settings';

export type Workout = {
  id: string;
  type: WorkoutType;
  /** ISO 8601 in the UTC offset of the recording, such as `2026-03-02T06:30:00+09:00`. */
  start: string;
  /** Whole minutes without pauses, clamped to the range of `Practice.durationMin`. */
  durationMin: number;
  /** Each metric is a positive integer, or null when the health store has no value or 0. */
  avgHr: number | null;
  maxHr: number | null;
  kcal: number | null;
};

export const RECENT_WORKOUT_DAY_COUNT = 30;
