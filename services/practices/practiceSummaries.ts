import { sql, type Expression, type SqlBool } from 'kysely';

import { isInList, NO_LIMIT } from '@/database/reads';
import { groupBy } from '@/lib/collections';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

import { buildPendingReviewCondition } from './practiceConditions';

export type PracticeSummary = Awaited<ReturnType<typeof listPracticeSummaries>>[number];

/** Selects practices with the name of their dojo. */
export function selectPracticesWithDojo({ database }: ServiceContext) {
  return database
    .selectFrom('practices')
    .leftJoin('dojos', 'dojos.id', 'practices.dojoId')
    .selectAll('practices')
    .select('dojos.name as dojoName');
}

/** Returns the live practices that satisfy every condition, newest first, with what a list row shows. */
export async function listPracticeSummaries(
  context: ServiceContext,
  conditions: Expression<SqlBool>[],
  limit = NO_LIMIT,
) {
  const practices = await selectPracticesWithDojo(context)
    .select(sql<number>`(select count(*) from jigeiko where practiceId = practices.id)`.as('partnerCount'))
    .select(buildPendingReviewCondition(getToday(context)).as('isPendingReview'))
    .where(({ and }) => and(conditions))
    .orderBy('practices.date', 'desc')
    .orderBy('practices.startTime', 'desc')
    .orderBy('practices.createdAt', 'desc')
    .orderBy('practices.id', 'desc')
    .limit(limit)
    .execute();
  const practiceIds = practices.map((practice) => practice.id);
  const themes = await context.database
    .selectFrom('themes')
    .select(['practiceId', 'rating'])
    .where(isInList('practiceId', practiceIds))
    .orderBy('order')
    .execute();
  const themesByPracticeId = groupBy(themes, (theme) => theme.practiceId);
  return practices.map((practice) => ({
    ...practice,
    recordType: 'practice' as const,
    ratings: (themesByPracticeId.get(practice.id) ?? []).map((theme) => theme.rating),
  }));
}
