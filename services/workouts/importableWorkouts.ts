import { sql } from 'kysely';

import { buildInListCondition } from '@/database/reads';
import type { Practice } from '@/lib/schemas/entities';
import type { Workout } from '@/lib/workout';
import {
  filterImportableWorkouts,
  findNearestWorkout,
  getImportAction,
  getWorkoutStart,
  listCandidatePractices,
  type ImportAction,
  type TimedPractice,
} from '@/lib/workoutImport';
import { listPracticeSummaries, type PracticeSummary } from '@/services/practices/practiceSummaries';
import type { ServiceContext } from '@/services/ServiceContext';

export type ImportableWorkout = {
  workout: Workout;
  action: ImportAction<PracticeSummary>;
  /** The practices without a workout on the workout's date, nearest start first. */
  candidatePractices: PracticeSummary[];
};

const listStartDates = (workouts: Workout[]) => workouts.map((workout) => getWorkoutStart(workout).date);

/** Returns the practices that are linked to one of `workouts`, or are on the date of one. */
export function listRelatedPractices(
  { database }: ServiceContext,
  workouts: Workout[],
): Promise<TimedPractice[]> {
  const workoutIds = workouts.map(({ id }) => id);
  const selection = database
    .selectFrom('practices')
    .select(['id', 'date', 'startTime', 'durationMin', 'workoutId']);
  // With `or` instead of `union`, SQLite scans every practice.
  return selection
    .where(buildInListCondition('workoutId', workoutIds))
    .union(selection.where(buildInListCondition('date', listStartDates(workouts))))
    .execute();
}

export async function listImportableWorkouts(
  context: ServiceContext,
  workouts: Workout[],
): Promise<ImportableWorkout[]> {
  const importableWorkouts = filterImportableWorkouts(
    workouts,
    await listRelatedPractices(context, workouts),
  );
  const practices = await listPracticeSummaries(context, [
    buildInListCondition('date', listStartDates(importableWorkouts)),
    sql`workoutId is null`,
  ]);
  return importableWorkouts.map((workout) => ({
    workout,
    action: getImportAction(workout, practices),
    candidatePractices: listCandidatePractices(workout, practices),
  }));
}

/** Returns the one of `workouts` that Review offers for `practice`. */
export async function findSuggestedWorkout(
  context: ServiceContext,
  workouts: Workout[],
  practice: Pick<Practice, 'date' | 'startTime'>,
): Promise<Workout | null> {
  const practices = await listRelatedPractices(context, workouts);
  return findNearestWorkout(filterImportableWorkouts(workouts, practices), practice);
}
