import { sql, type SqlBool } from 'kysely';

import { shiftDate, type IsoDate } from '@/lib/dates';
import { buildPendingReviewCondition } from '@/services/practices/practiceConditions';
import {
  listPracticeSummaries,
  selectPlansFrom,
  type PracticeSummary,
} from '@/services/practices/practiceSummaries';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

const RECENT_PLAN_DAY_COUNT = 2;

export type PendingReviewSummary = { practiceCount: number; oldestId: string; oldestDate: IsoDate };

/** Returns the earliest plan dated today or later, else the latest plan of the last two days, else null. */
export async function findHeroPlan(context: ServiceContext) {
  const today = getToday(context);
  const nextPlan = await selectPlansFrom(context, today).limit(1).executeTakeFirst();
  if (nextPlan) return nextPlan;
  return (await selectPlansFrom(context, shiftDate(today, -RECENT_PLAN_DAY_COUNT)).execute()).at(-1) ?? null;
}

/** Matches the plans dated before today, except the one that Home's hero shows. */
function buildRowCondition(context: ServiceContext, heroPlanId: string | null) {
  return sql<SqlBool>`${buildPendingReviewCondition(getToday(context))} and practices.id is not ${heroPlanId}`;
}

/** Summarizes the plans of the "To review" row; returns null when there are none. */
export async function getPendingReviewSummary(
  context: ServiceContext,
  heroPlanId: string | null,
): Promise<PendingReviewSummary | null> {
  // With min(), SQLite takes id from the row that has the minimum.
  const { rows } = await sql<PendingReviewSummary>`
    select count(*) as practiceCount, id as oldestId, min(date) as oldestDate
    from practices where ${buildRowCondition(context, heroPlanId)}
  `.execute(context.database);
  return rows.find((row) => row.practiceCount > 0) ?? null;
}

/** Returns the plans of the "To review" row, oldest first: the order in which their themes carry over. */
export async function listPendingReviews(context: ServiceContext): Promise<PracticeSummary[]> {
  const heroPlan = await findHeroPlan(context);
  return (await listPracticeSummaries(context, [buildRowCondition(context, heroPlan?.id ?? null)])).reverse();
}
