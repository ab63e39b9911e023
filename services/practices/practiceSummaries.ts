import { sql, type Expression, type SqlBool } from 'kysely';

import { buildInListCondition, NO_LIMIT } from '@/database/reads';
import { groupBy } from '@/lib/collections';
import type { IsoDate } from '@/lib/dates';
import type { Theme } from '@/lib/schemas/entities';
import { buildPartnerCountExpression } from '@/services/jigeiko/partnerCount';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

import { getThemesByPlanId } from './carryOver';
import { buildPendingReviewCondition } from './practiceConditions';

/** More characters than fit on one line of a list row. */
const NOTE_PREVIEW_LENGTH = 120;

export type PracticeSummary = Awaited<ReturnType<typeof listPracticeSummaries>>[number];

/** Selects practices with the name of their dojo. */
function selectPracticesWithDojo({ database }: ServiceContext) {
  return database
    .selectFrom('practices')
    .leftJoin('dojos', 'dojos.id', 'practices.dojoId')
    .selectAll('practices')
    .select('dojos.name as dojoName');
}

/** Selects the plans dated on or after `startDate`, earliest first. */
export function selectPlansFrom(context: ServiceContext, startDate: IsoDate) {
  return selectPracticesWithDojo(context)
    .where('status', '=', 'planned')
    .where('date', '>=', startDate)
    .orderBy('date')
    .orderBy(sql`startTime nulls last`)
    .orderBy('practices.createdAt');
}

/** Selects the reviewed practices, latest first. */
export function selectReviewedPractices({ database }: ServiceContext) {
  return database
    .selectFrom('practices')
    .selectAll()
    .where('status', '=', 'reviewed')
    .orderBy('date', 'desc')
    .orderBy('reviewedAt', 'desc');
}

/** Selects practices with what a list row shows, apart from their themes. */
export function selectPracticeSummaries(context: ServiceContext) {
  return selectPracticesWithDojo(context)
    .select(buildPartnerCountExpression(sql.ref('practices.id')).as('partnerCount'))
    .select(
      sql<string | null>`(
        select substr(text, 1, ${sql.lit(NOTE_PREVIEW_LENGTH)}) from practiceNotes
        where practiceId = practices.id and text != ''
      )`.as('notePreview'),
    )
    .select(buildPendingReviewCondition(getToday(context)).as('isPendingReview'));
}

/** Returns the live practices that satisfy every condition, newest first, with what a list row shows. */
export async function listPracticeSummaries(
  context: ServiceContext,
  conditions: Expression<SqlBool>[],
  limit = NO_LIMIT,
) {
  const practices = await selectPracticeSummaries(context)
    .where(({ and }) => and(conditions))
    .orderBy('practices.date', 'desc')
    .orderBy('practices.startTime', 'desc')
    .orderBy('practices.createdAt', 'desc')
    .orderBy('practices.id', 'desc')
    .limit(limit)
    .execute();
  const reviewedIds = practices.filter(({ status }) => status === 'reviewed').map(({ id }) => id);
  const themes = await context.database
    .selectFrom('themes')
    .select(['practiceId', 'text', 'rating'])
    .where(buildInListCondition('practiceId', reviewedIds))
    .orderBy(sql`"order", createdAt, id`)
    .execute();
  const plans = practices.filter(({ status }) => status === 'planned');
  const themesByPracticeId = new Map<string, Pick<Theme, 'text' | 'rating'>[]>([
    ...groupBy(themes, (theme) => theme.practiceId),
    ...(await getThemesByPlanId(context, plans)),
  ]);
  return practices.map((practice) => ({
    ...practice,
    recordType: 'practice' as const,
    themes: themesByPracticeId.get(practice.id) ?? [],
  }));
}
