import type { WorkoutAccess, WorkoutSource } from '@/adapters/workouts/WorkoutSource';
import type { IsoDate } from '@/lib/dates';
import type { WorkoutType } from '@/lib/schemas/settings';
import { withTimeout } from '@/lib/withTimeout';
import { getWorkoutSearchRange, type Workout, type WorkoutMetrics } from '@/lib/workout';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings, updateSettings } from '@/services/settings/settings';

const READ_TIMEOUT_MS = 15_000;

export type HealthStoreContext = ServiceContext & { workoutSource: WorkoutSource };

/** May show the permission prompt. The timeout covers the read only: the prompt waits for the user. */
export async function readRecentWorkouts(
  context: HealthStoreContext,
  types: WorkoutType[],
): Promise<{ access: WorkoutAccess; workouts: Workout[] }> {
  const access = await context.workoutSource.requestAccess();
  await updateSettings(context, { hasRequestedHealthAccess: true });
  if (access !== 'granted' || types.length === 0) return { access, workouts: [] };
  return { access, workouts: await withTimeout(context.workoutSource.listRecent(types), READ_TIMEOUT_MS) };
}

async function hasLinkedPractice({ database }: ServiceContext): Promise<boolean> {
  const practice = await database
    .selectFrom('practices')
    .select('id')
    .where('workoutId', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return practice !== undefined;
}

async function canReadWithoutPrompt(context: HealthStoreContext): Promise<boolean> {
  // Format version 1 has no hasRequestedHealthAccess setting, so a linked workout also counts as a request.
  const hasRequestedAccess =
    (await readSettings(context)).hasRequestedHealthAccess || (await hasLinkedPractice(context));
  // The settings and the log can move to a new phone, but the permission does not.
  return hasRequestedAccess && context.workoutSource.hasAccess();
}

/** Never prompts. The result includes the adjacent days, and is empty without access. */
export async function readWorkoutsNearDate(
  context: HealthStoreContext,
  types: WorkoutType[],
  date: IsoDate,
): Promise<Workout[]> {
  if (types.length === 0 || !(await canReadWithoutPrompt(context))) return [];
  return withTimeout(context.workoutSource.listInRange(types, getWorkoutSearchRange(date)), READ_TIMEOUT_MS);
}

/** Never prompts. The result is null without access, and when the health store has no such workout. */
export async function readWorkoutMetrics(
  context: HealthStoreContext,
  workoutId: string,
): Promise<WorkoutMetrics | null> {
  const { findMetrics } = context.workoutSource;
  if (!findMetrics || !(await canReadWithoutPrompt(context))) return null;
  return withTimeout(findMetrics(workoutId), READ_TIMEOUT_MS);
}
