import { buildWorkout } from './builders';

/** The Friday before the fake clock's default date. */
export const WORKOUT_DATE = '2027-01-08';

/** A 90-minute workout on WORKOUT_DATE whose id is `startTime`. */
export function buildWorkoutAt(startTime, overrides = {}) {
  return buildWorkout({ id: startTime, start: `${WORKOUT_DATE}T${startTime}:00+09:00`, ...overrides });
}
