import { sql } from 'kysely';

import type { IsoDate } from '@/lib/dates';
import { buildPendingReviewCondition } from '@/services/practices/practiceConditions';
import { listPracticeSummaries, type PracticeSummary } from '@/services/practices/practiceSummaries';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

export type PendingReviewSummary = { practiceCount: number; oldestId: string; oldestDate: IsoDate };

/** Summarizes the plans dated before today; returns null when there are none. */
export async function getPendingReviewSummary(context: ServiceContext): Promise<PendingReviewSummary | null> {
  // With min(), SQLite takes id from the row that has the minimum.
  const { rows } = await sql<PendingReviewSummary>`
    select count(*) as practiceCount, id as oldestId, min(date) as oldestDate
    from practices where ${buildPendingReviewCondition(getToday(context))}
  `.execute(context.database);
  return rows.find((row) => row.practiceCount > 0) ?? null;
}

/** Returns the plans dated before today, oldest first: the order in which their themes carry over. */
export async function listPendingReviews(context: ServiceContext): Promise<PracticeSummary[]> {
  return (await listPracticeSummaries(context, [buildPendingReviewCondition(getToday(context))])).reverse();
}
