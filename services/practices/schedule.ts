import { sql } from 'kysely';

import { findRecord } from '@/database/reads';
import { shiftDate, type IsoDate } from '@/lib/dates';
import { getPracticeDefaults } from '@/lib/practiceDefaults';
import { getNextPlanDate, type PracticeSchedule } from '@/lib/practiceSchedule';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

import { listPracticeTemplates } from './listPracticeTemplates';
import { buildCountedCondition } from './practiceConditions';

const USUAL_WEEKDAY_WINDOW_DAYS = 28;
// In a younger log, the only known weekday would postpone the second plan by a whole week.
const MIN_LOG_AGE_DAYS = 7;

export async function getPracticeSchedule(context: ServiceContext): Promise<PracticeSchedule> {
  const today = getToday(context);
  const { rows } = await sql<{ date: IsoDate; weekdayIndex: number; isUsual: 0 | 1 }>`
    select date, cast(strftime('%w', date) as integer) as weekdayIndex,
      date <= ${today} and not isVisiting and ${buildCountedCondition(today)}
        and exists (select 1 from practices where date <= ${shiftDate(today, -MIN_LOG_AGE_DAYS)}) as isUsual
    from practices where date >= ${shiftDate(today, -USUAL_WEEKDAY_WINDOW_DAYS)} order by date
  `.execute(context.database);
  return {
    today,
    usualWeekdayIndexes: [...new Set(rows.filter((row) => row.isUsual).map((row) => row.weekdayIndex))],
    practiceDates: rows.map((row) => row.date).filter((date) => date >= today),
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
