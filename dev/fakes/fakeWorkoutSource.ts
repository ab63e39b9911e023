import type { WorkoutSource } from '@/adapters/workouts/WorkoutSource';
import { shiftDate, toIsoDate } from '@/lib/dates';
import type { Workout } from '@/lib/workout';
import { formatISO } from 'date-fns/formatISO';
import { subMinutes } from 'date-fns/subMinutes';

import type { DevOptions } from '@/dev/options';

/** The time since the latest workout ended. */
const LATEST_WORKOUT_AGE_MINUTES = 60;

const FIXED_WORKOUTS = [
  { dayOffset: -1, time: '19:02', type: 'fencing', durationMin: 90, avgHr: 138, maxHr: 181, kcal: 642 },
  // A second app's recording of the same evening.
  { dayOffset: -1, time: '19:06', type: 'fencing', durationMin: 88, avgHr: null, maxHr: null, kcal: 601 },
  { dayOffset: -2, time: '19:05', type: 'fencing', durationMin: 75, avgHr: 131, maxHr: 174, kcal: 518 },
  { dayOffset: -3, time: '07:10', type: 'running', durationMin: 32, avgHr: 149, maxHr: 168, kcal: 305 },
  { dayOffset: -6, time: '06:30', type: 'fencing', durationMin: 60, avgHr: null, maxHr: null, kcal: 390 },
  { dayOffset: -8, time: '18:30', type: 'martialArts', durationMin: 105, avgHr: 127, maxHr: 170, kcal: 688 },
  // Crosses midnight.
  { dayOffset: -9, time: '23:30', type: 'fencing', durationMin: 70, avgHr: 134, maxHr: 177, kcal: 486 },
] as const;

/** Its id depends on its date only, so that it stays linked after a reload. */
function buildLatestWorkout(currentTime: number): Workout {
  const durationMin = 80;
  const startDate = subMinutes(currentTime, LATEST_WORKOUT_AGE_MINUTES + durationMin);
  const metrics = { durationMin, pausedMin: 0, avgHr: 141, maxHr: 184, kcal: 575 };
  return {
    id: `workout-latest-${toIsoDate(startDate)}`,
    type: 'fencing',
    start: formatISO(startDate),
    ...metrics,
  };
}

export function buildFixedWorkouts(currentTime: number): Workout[] {
  const earlierWorkouts = FIXED_WORKOUTS.map(({ dayOffset, time, ...fields }) => {
    const start = formatISO(new Date(`${shiftDate(toIsoDate(currentTime), dayOffset)}T${time}:00`));
    return { id: `workout-${start}`, start, pausedMin: 0, ...fields };
  });
  return [buildLatestWorkout(currentTime), ...earlierWorkouts];
}

export function createFakeWorkoutSource(
  scenario: DevOptions['workoutScenario'],
  workouts: Workout[],
  provider: WorkoutSource['provider'] = 'healthKit',
): WorkoutSource {
  const access = scenario === 'denied' || scenario === 'unavailable' ? scenario : 'granted';

  async function readWorkouts(isMatch: (workout: Workout) => boolean): Promise<Workout[]> {
    if (scenario === 'error') throw new Error('Injected health store failure');
    if (scenario === 'timeout') return new Promise(() => {});
    return scenario === 'fixed' ? workouts.filter(isMatch) : [];
  }

  async function findMetrics(workoutId: string) {
    const [workout] = await readWorkouts(({ id }) => id === workoutId);
    return workout ? { avgHr: workout.avgHr, maxHr: workout.maxHr, kcal: workout.kcal } : null;
  }

  return {
    provider,
    requestAccess: async () => access,
    hasAccess: async () => access === 'granted',
    listRecent: (types) => readWorkouts(({ type }) => types.includes(type)),
    listInRange: (types, { startDate, endDate }) =>
      readWorkouts(
        ({ type, start }) =>
          types.includes(type) && startDate <= new Date(start) && new Date(start) < endDate,
      ),
    ...(provider === 'healthKit' && { findMetrics }),
  };
}
