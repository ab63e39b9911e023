import { sql } from 'kysely';

import { defineTransaction } from '@/database/defineTransaction';
import { isInList } from '@/database/reads';
import { updateRecord } from '@/database/writes';
import { getPracticeDefaults } from '@/lib/practiceDefaults';
import type { Workout } from '@/lib/workout';
import { filterImportableWorkouts, getWorkoutStart, sortByNearestStart } from '@/lib/workoutImport';
import { listPracticeTemplates } from '@/services/practices/listPracticeTemplates';
import { createPractice, UNLINKED_WORKOUT_FIELDS } from '@/services/practices/practices';
import { listPracticeSummaries, type PracticeSummary } from '@/services/practices/practiceSummaries';
import type { ServiceContext } from '@/services/ServiceContext';

export type ImportableWorkout = {
  workout: Workout;
  /** The practices without a workout on the workout's date, nearest start first. */
  candidatePractices: PracticeSummary[];
};

function listLinkedPractices({ database }: ServiceContext, workouts: Workout[]) {
  const workoutIds = workouts.map((workout) => workout.id);
  return database
    .selectFrom('practices')
    .select(['id', 'workoutId'])
    .where(isInList('workoutId', workoutIds))
    .$narrowType<{ workoutId: string }>()
    .execute();
}

export async function listImportableWorkouts(
  context: ServiceContext,
  workouts: Workout[],
): Promise<ImportableWorkout[]> {
  const linkedWorkoutIds = (await listLinkedPractices(context, workouts)).map(
    (practice) => practice.workoutId,
  );
  const dates = workouts.map((workout) => getWorkoutStart(workout).date);
  const practices = await listPracticeSummaries(context, [isInList('date', dates), sql`workoutId is null`]);
  return filterImportableWorkouts(workouts, linkedWorkoutIds).map((workout) => {
    const { date, startTime } = getWorkoutStart(workout);
    const sameDayPractices = practices.filter((practice) => practice.date === date);
    return { workout, candidatePractices: sortByNearestStart(sameDayPractices, startTime) };
  });
}

/** Copies the duration, heart rate and calories of `workout`, and keeps the practice's other fields. */
export const linkWorkout = defineTransaction(
  async (context: ServiceContext, practiceId: string, workout: Workout) => {
    const { id: workoutId, durationMin, avgHr, maxHr, kcal } = workout;
    const [linkedPractice] = await listLinkedPractices(context, [workout]);
    if (linkedPractice && linkedPractice.id !== practiceId) {
      throw new Error(`workoutId ${workoutId} is already linked to practice ${linkedPractice.id}`);
    }
    await updateRecord(context, 'practices', practiceId, { workoutId, durationMin, avgHr, maxHr, kcal });
  },
);

/** Creates a planned practice from `workout` and returns its id. A repeated call returns the same id. */
export const importWorkout = defineTransaction(async (context: ServiceContext, workout: Workout) => {
  const [linkedPractice] = await listLinkedPractices(context, [workout]);
  if (linkedPractice) return linkedPractice.id;
  const practiceId = context.generateId();
  const { date, startTime } = getWorkoutStart(workout);
  const { dojoId } = getPracticeDefaults(await listPracticeTemplates(context), date);
  await createPractice(context, practiceId, {
    date,
    startTime,
    durationMin: workout.durationMin,
    dojoId,
    isVisiting: false,
  });
  await linkWorkout(context, practiceId, workout);
  return practiceId;
});

/** Keeps the practice's duration. */
export function unlinkWorkout(context: ServiceContext, practiceId: string): Promise<void> {
  return updateRecord(context, 'practices', practiceId, UNLINKED_WORKOUT_FIELDS);
}
