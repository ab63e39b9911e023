import { findRecord } from '@/database/reads';
import { getWeekdayIndex, shiftDate, type IsoDate } from '@/lib/dates';
import { getPracticeDefaults } from '@/lib/practiceDefaults';
import { getNextPlanDate, type PracticeSchedule } from '@/lib/practiceSchedule';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

import { listPracticeTemplates } from './listPracticeTemplates';
import { buildCountedCondition } from './practiceConditions';

const USUAL_WEEKDAY_WINDOW_DAYS = 28;
// In a younger log, the only known weekday would postpone the second plan by a whole week.
const MIN_LOG_AGE_DAYS = 7;

function selectPracticeDates({ database }: ServiceContext) {
  return database.selectFrom('practices').select('date');
}

async function listUsualWeekdayIndexes(context: ServiceContext, today: IsoDate): Promise<number[]> {
  const oldPractice = await selectPracticeDates(context)
    .where('date', '<=', shiftDate(today, -MIN_LOG_AGE_DAYS))
    .limit(1)
    .executeTakeFirst();
  if (!oldPractice) return [];
  const recentPractices = await selectPracticeDates(context)
    .where('date', '>=', shiftDate(today, -USUAL_WEEKDAY_WINDOW_DAYS))
    .where('date', '<=', today)
    .where('isVisiting', '=', false)
    .where(buildCountedCondition(today))
    .execute();
  return [...new Set(recentPractices.map(({ date }) => getWeekdayIndex(date)))];
}

export async function getPracticeSchedule(context: ServiceContext): Promise<PracticeSchedule> {
  const today = getToday(context);
  const upcomingPractices = await selectPracticeDates(context).where('date', '>=', today).execute();
  return {
    today,
    usualWeekdayIndexes: await listUsualWeekdayIndexes(context, today),
    practiceDates: upcomingPractices.map(({ date }) => date),
  };
}

export type PlanMove = Awaited<ReturnType<typeof getPlanMove>>;

/** Returns the `changes` that move a skipped plan to the next plan date, with that weekday's prefilled values. */
export async function getPlanMove(context: ServiceContext) {
  const date = getNextPlanDate(await getPracticeSchedule(context));
  const defaults = getPracticeDefaults(await listPracticeTemplates(context), date);
  const dojo = defaults.dojoId === null ? null : await findRecord(context, 'dojos', defaults.dojoId);
  return { changes: { ...defaults, date, isVisiting: false }, dojoName: dojo?.name ?? null };
}
