import { groupBy } from '@/lib/collections';
import { parseIsoTime, type IsoDate, type IsoTime } from '@/lib/dates';
import type { Workout } from '@/lib/workout';

/** Returns the date and time on the clock where the workout was recorded. */
export function getWorkoutStart({ start }: Pick<Workout, 'start'>): { date: IsoDate; startTime: IsoTime } {
  return { date: start.slice(0, 10), startTime: start.slice(11, 16) };
}

function countMetrics({ avgHr, maxHr, kcal }: Workout): number {
  return [avgHr, maxHr, kcal].filter((metric) => metric !== null).length;
}

/**
 * Returns the unlinked workouts, newest first. Workouts with the same start second and duration are copies of
 * one recording: the copy with the most metrics is returned, and none when any of them is linked.
 */
export function filterImportableWorkouts(workouts: Workout[], linkedWorkoutIds: string[]): Workout[] {
  const recordings = groupBy(
    workouts,
    ({ start, durationMin }) => `${Math.floor(Date.parse(start) / 1000)}/${durationMin}`,
  );
  return [...recordings.values()]
    .filter((copies) => copies.every(({ id }) => !linkedWorkoutIds.includes(id)))
    .flatMap((copies) => copies.sort((left, right) => countMetrics(right) - countMetrics(left)).slice(0, 1))
    .sort((left, right) => Date.parse(right.start) - Date.parse(left.start));
}

/** Practices without a startTime sort last. */
export function sortByNearestStart<Item extends { startTime: IsoTime | null }>(
  practices: Item[],
  startTime: IsoTime,
): Item[] {
  const getDistanceMs = (practice: Item) =>
    practice.startTime === null
      ? Number.MAX_SAFE_INTEGER
      : Math.abs(parseIsoTime(practice.startTime).getTime() - parseIsoTime(startTime).getTime());
  return [...practices].sort((left, right) => getDistanceMs(left) - getDistanceMs(right));
}
