import { listDates } from '@/lib/calendar';
import { shiftDate, type IsoDate } from '@/lib/dates';
import { getNextPlanDate } from '@/lib/practiceSchedule';
import { getLongTermOverview } from '@/services/longTermThemes/longTermThemes';
import { listThemes } from '@/services/practices/carryOver';
import { buildRatedCondition } from '@/services/practices/practiceConditions';
import { selectReviewedPractices } from '@/services/practices/practiceSummaries';
import { getPracticeSchedule } from '@/services/practices/schedule';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { listDailySuburiTotals } from '@/services/suburi/listDailySuburiTotals';

import { findHeroPlan, getPendingReviewSummary } from './pendingReviews';

const SUBURI_HISTORY_DAY_COUNT = 7;
const STORE_REVIEW_PRACTICE_COUNT = 5;

export type HomeData = Awaited<ReturnType<typeof getHomeData>>;

/** Returns one total per day, oldest first; the last one is today's. */
async function listRecentSuburiTotals(context: ServiceContext, today: IsoDate): Promise<number[]> {
  const range = { startDate: shiftDate(today, 1 - SUBURI_HISTORY_DAY_COUNT), endDate: today };
  const totals = await listDailySuburiTotals(context, range);
  return listDates(range).map((date) => totals.find((total) => total.date === date)?.totalCount ?? 0);
}

async function isStoreReviewDue(context: ServiceContext): Promise<boolean> {
  const ratedPractices = await selectReviewedPractices(context)
    .clearSelect()
    .select('id')
    .where(buildRatedCondition())
    .limit(STORE_REVIEW_PRACTICE_COUNT)
    .execute();
  return ratedPractices.length === STORE_REVIEW_PRACTICE_COUNT;
}

async function hasPractices({ database }: ServiceContext): Promise<boolean> {
  return (await database.selectFrom('practices').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export async function getHomeData(context: ServiceContext) {
  const today = getToday(context);
  const heroPlan = await findHeroPlan(context);
  const schedule = await getPracticeSchedule(context);
  const nextPlanDate = getNextPlanDate(schedule);
  return {
    hasPractices: heroPlan !== null || (await hasPractices(context)),
    heroPlan,
    nextPlanDate,
    hasUsualWeekdays: schedule.usualWeekdayIndexes.length > 0,
    /** The themes of heroPlan or, without one, the themes that wait to carry over to nextPlanDate. */
    themes: await listThemes(context, heroPlan ?? { id: 'unsaved', status: 'planned', date: nextPlanDate }),
    pendingReviews: await getPendingReviewSummary(context, heroPlan?.id ?? null),
    longTermOverview: await getLongTermOverview(context),
    suburiTotals: await listRecentSuburiTotals(context, today),
    isStoreReviewDue: await isStoreReviewDue(context),
  };
}
