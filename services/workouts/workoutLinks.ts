import { defineTransaction } from '@/database/defineTransaction';
import { getRecord } from '@/database/reads';
import { insertRecord, updateRecord } from '@/database/writes';
import { getPracticeDefaults } from '@/lib/practiceDefaults';
import type { Practice } from '@/lib/schemas/entities';
import type { Workout } from '@/lib/workout';
import {
  filterImportableWorkouts,
  findNearestWorkout,
  getImportAction,
  getWorkoutStart,
} from '@/lib/workoutImport';
import { listThemes } from '@/services/practices/carryOver';
import { listPracticeTemplates } from '@/services/practices/listPracticeTemplates';
import { UNLINKED_WORKOUT_FIELDS, updatePractice } from '@/services/practices/practices';
import type { ServiceContext } from '@/services/ServiceContext';

import { listRelatedPractices } from './importableWorkouts';

function toLinkedFields({ id: workoutId, durationMin, avgHr, maxHr, kcal }: Workout) {
  return { workoutId, durationMin, avgHr, maxHr, kcal };
}

function findLinkedPractice({ database }: ServiceContext, workoutId: string): Promise<Practice | undefined> {
  return database.selectFrom('practices').selectAll().where('workoutId', '=', workoutId).executeTakeFirst();
}

/** The practice is planned when it has carried themes to rate, and otherwise reviewed. */
async function createLinkedPractice(context: ServiceContext, workout: Workout, dojoId: string | null) {
  const id = context.generateId();
  const { date, startTime } = getWorkoutStart(workout);
  const hasThemes = (await listThemes(context, { id, date, status: 'planned' })).length > 0;
  await insertRecord(
    context,
    'practices',
    {
      ...toLinkedFields(workout),
      date,
      startTime,
      dojoId,
      isVisiting: false,
      status: hasThemes ? 'planned' : 'reviewed',
      reviewedAt: hasThemes ? null : context.getCurrentTime(),
    },
    id,
  );
  return getRecord(context, 'practices', id);
}

/**
 * Copies the duration, heart rate and calories of `workout`, fills an empty startTime, and returns the practice.
 * A practice on another date moves to the workout's date and startTime.
 */
export const linkWorkout = defineTransaction(
  async (context: ServiceContext, practiceId: string, workout: Workout): Promise<Practice> => {
    const linkedPractice = await findLinkedPractice(context, workout.id);
    if (linkedPractice && linkedPractice.id !== practiceId) {
      throw new Error(`workoutId ${workout.id} is already linked to practice ${linkedPractice.id}`);
    }
    const { date, startTime } = await getRecord(context, 'practices', practiceId);
    const workoutStart = getWorkoutStart(workout);
    if (date !== workoutStart.date || startTime === null)
      await updatePractice(context, practiceId, workoutStart);
    await updateRecord(context, 'practices', practiceId, toLinkedFields(workout));
    return getRecord(context, 'practices', practiceId);
  },
);

/** Creates a practice from `workout`, at the usual dojo of that weekday. A repeated call returns the same practice. */
export const importWorkout = defineTransaction(
  async (context: ServiceContext, workout: Workout): Promise<Practice> => {
    const linkedPractice = await findLinkedPractice(context, workout.id);
    if (linkedPractice) return linkedPractice;
    const { dojoId } = getPracticeDefaults(
      await listPracticeTemplates(context),
      getWorkoutStart(workout).date,
    );
    return createLinkedPractice(context, workout, dojoId);
  },
);

/** Imports each of `workouts` that needs no choice from the user, without a dojo, and returns their count. */
export const importAllWorkouts = defineTransaction(async (context: ServiceContext, workouts: Workout[]) => {
  const practices = await listRelatedPractices(context, workouts);
  const importableWorkouts = filterImportableWorkouts(workouts, practices);
  // Each practice's nearest workout goes first, so that a warm-up on the same day cannot take its link.
  const nearestWorkouts = practices
    .filter(({ workoutId }) => workoutId === null)
    .flatMap((practice) => findNearestWorkout(importableWorkouts, practice) ?? []);

  let importedCount = 0;
  for (const workout of new Set([...nearestWorkouts, ...importableWorkouts])) {
    const action = getImportAction(workout, await listRelatedPractices(context, [workout]));
    if (action.type === 'choose') continue;
    if (action.type === 'link') await linkWorkout(context, action.practice.id, workout);
    else await createLinkedPractice(context, workout, null);
    importedCount += 1;
  }
  return importedCount;
});

/** Keeps the practice's duration. */
export function unlinkWorkout(context: ServiceContext, practiceId: string): Promise<void> {
  return updateRecord(context, 'practices', practiceId, UNLINKED_WORKOUT_FIELDS);
}
