import { sql } from 'kysely';

import { listDates } from '@/lib/calendar';
import { shiftDate, type IsoDate } from '@/lib/dates';
import { listLongTermThemes } from '@/services/longTermThemes/longTermThemes';
import { buildCarriedThemes, selectReviewedPractices } from '@/services/practices/carryOver';
import { selectPracticesWithDojo } from '@/services/practices/practiceSummaries';
import { listThemes } from '@/services/practices/themes';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { listDailySuburiTotals } from '@/services/suburi/listDailySuburiTotals';

import { getPendingReviewSummary } from './pendingReviews';

const MAX_LONG_TERM_THEME_COUNT = 5;
const SUBURI_HISTORY_DAY_COUNT = 7;
const STORE_REVIEW_PRACTICE_COUNT = 5;

export type HomeData = Awaited<ReturnType<typeof getHomeData>>;

async function findNextPractice(context: ServiceContext, today: IsoDate) {
  const practice = await selectPracticesWithDojo(context)
    .where('status', '=', 'planned')
    .where('date', '>=', today)
    .orderBy('date')
    .orderBy(sql`startTime nulls last`)
    .orderBy('practices.createdAt')
    .limit(1)
    .executeTakeFirst();
  return practice ?? null;
}

/** Returns one total per day, oldest first; the last one is today's. */
async function listRecentSuburiTotals(context: ServiceContext, today: IsoDate): Promise<number[]> {
  const range = { startDate: shiftDate(today, 1 - SUBURI_HISTORY_DAY_COUNT), endDate: today };
  const totals = await listDailySuburiTotals(context, range);
  return listDates(range).map((date) => totals.find((total) => total.date === date)?.totalCount ?? 0);
}

export async function getHomeData(context: ServiceContext) {
  const today = getToday(context);
  const nextPractice = await findNextPractice(context, today);
  const pendingReviews = await getPendingReviewSummary(context);
  const reviewedPractices = await selectReviewedPractices(context)
    .limit(STORE_REVIEW_PRACTICE_COUNT)
    .execute();
  return {
    hasPractices: nextPractice !== null || pendingReviews !== null || reviewedPractices.length > 0,
    nextPractice,
    /** The themes of nextPractice or, without one, the themes that wait to carry over. */
    themes: nextPractice
      ? await listThemes(context, nextPractice.id)
      : await buildCarriedThemes(context, 'unplanned'),
    pendingReviews,
    longTermThemes: await listLongTermThemes(context, 'active', MAX_LONG_TERM_THEME_COUNT),
    suburiTotals: await listRecentSuburiTotals(context, today),
    isStoreReviewDue: reviewedPractices.length === STORE_REVIEW_PRACTICE_COUNT,
  };
}
