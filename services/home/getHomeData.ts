import { listDates } from '@/lib/calendar';
import { getMaxRecordDate, shiftDate, type IsoDate } from '@/lib/dates';
import { listLongTermThemes } from '@/services/longTermThemes/longTermThemes';
import { listThemes } from '@/services/practices/carryOver';
import { selectPlansFrom, selectReviewedPractices } from '@/services/practices/practiceSummaries';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { listDailySuburiTotals } from '@/services/suburi/listDailySuburiTotals';

import { getPendingReviewSummary } from './pendingReviews';

const MAX_LONG_TERM_THEME_COUNT = 5;
const SUBURI_HISTORY_DAY_COUNT = 7;
const STORE_REVIEW_PRACTICE_COUNT = 5;

export type HomeData = Awaited<ReturnType<typeof getHomeData>>;

/** Returns one total per day, oldest first; the last one is today's. */
async function listRecentSuburiTotals(context: ServiceContext, today: IsoDate): Promise<number[]> {
  const range = { startDate: shiftDate(today, 1 - SUBURI_HISTORY_DAY_COUNT), endDate: today };
  const totals = await listDailySuburiTotals(context, range);
  return listDates(range).map((date) => totals.find((total) => total.date === date)?.totalCount ?? 0);
}

export async function getHomeData(context: ServiceContext) {
  const today = getToday(context);
  const nextPractice = (await selectPlansFrom(context, today).limit(1).executeTakeFirst()) ?? null;
  const pendingReviews = await getPendingReviewSummary(context);
  const reviewedPractices = await selectReviewedPractices(context)
    .limit(STORE_REVIEW_PRACTICE_COUNT)
    .execute();
  return {
    hasPractices: nextPractice !== null || pendingReviews !== null || reviewedPractices.length > 0,
    nextPractice,
    /** The themes of nextPractice or, without one, the themes that wait to carry over. */
    themes: await listThemes(
      context,
      nextPractice ?? { id: 'unsaved', status: 'planned', date: getMaxRecordDate(today) },
    ),
    pendingReviews,
    longTermThemes: await listLongTermThemes(context, 'active', MAX_LONG_TERM_THEME_COUNT),
    suburiTotals: await listRecentSuburiTotals(context, today),
    isStoreReviewDue: reviewedPractices.length === STORE_REVIEW_PRACTICE_COUNT,
  };
}
