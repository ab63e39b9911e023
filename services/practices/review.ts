import { sql, type SqlBool } from 'kysely';

import { defineTransaction } from '@/database/defineTransaction';
import { getRecord } from '@/database/reads';
import { updateRecord } from '@/database/writes';
import { hasSameText } from '@/lib/carryOver';
import type { IsoDate } from '@/lib/dates';
import type { Practice, Rating } from '@/lib/schemas/entities';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { updateSuburiDates } from '@/services/suburi/suburiCounts';

import { applyCarryOverToPlans, findLatestReviewedPractice } from './carryOver';
import { buildCountedCondition } from './practiceConditions';
import { listPracticeSummaries } from './practiceSummaries';
import { listSuggestionSourceIds } from './suggestions';
import { listThemes } from './themes';

/** What happens to the unmet themes of a practice once it is reviewed. */
type ReviewEffect = 'carryOver' | 'suggestion' | 'none';

export type ReviewData = NonNullable<Awaited<ReturnType<typeof findReviewData>>>;

/** Finishing the review of a plan dated after today moves it to today. */
function getReviewDate(context: ServiceContext, plan: Practice): IsoDate {
  const today = getToday(context);
  return plan.date > today ? today : plan.date;
}

async function getReviewEffect(
  context: ServiceContext,
  practice: Practice,
  latestPractice: Pick<Practice, 'id' | 'date'> | undefined,
): Promise<ReviewEffect> {
  if (!latestPractice || latestPractice.id === practice.id) return 'carryOver';
  if (practice.status === 'planned') {
    return getReviewDate(context, practice) >= latestPractice.date ? 'carryOver' : 'suggestion';
  }
  return (await listSuggestionSourceIds(context)).includes(practice.id) ? 'suggestion' : 'none';
}

/** Returns true for a past plan with no sign that it took place. */
async function isPossiblySkipped(context: ServiceContext, practice: Practice): Promise<boolean> {
  const today = getToday(context);
  if (practice.date >= today) return false;
  const countedPractice = await context.database
    .selectFrom('practices')
    .select('id')
    .where('id', '=', practice.id)
    .where(buildCountedCondition(today))
    .executeTakeFirst();
  return countedPractice === undefined;
}

/** Returns null when the practice is deleted. */
export async function findReviewData(context: ServiceContext, practiceId: string) {
  const [practice] = await listPracticeSummaries(context, [sql<SqlBool>`practices.id = ${practiceId}`]);
  if (!practice) return null;

  return {
    practice,
    themes: await listThemes(context, practiceId),
    isPossiblySkipped: await isPossiblySkipped(context, practice),
    effect: await getReviewEffect(context, practice, await findLatestReviewedPractice(context)),
  };
}

export const rateTheme = defineTransaction(
  async (context: ServiceContext, themeId: string, rating: Rating) => {
    const theme = await getRecord(context, 'themes', themeId);
    if (theme.rating === rating) return;
    await updateRecord(context, 'themes', themeId, { rating });

    const source = await findLatestReviewedPractice(context);
    if (source?.id !== theme.practiceId) return;
    const sourceThemes = await listThemes(context, source.id);
    const changedThemes = sourceThemes.filter((sourceTheme) => hasSameText(sourceTheme, theme));
    await applyCarryOverToPlans(context, changedThemes, source.date);
  },
);

/** Marks a plan as reviewed. Finishing a review again changes nothing. */
export const finishReview = defineTransaction(async (context: ServiceContext, practiceId: string) => {
  const practice = await getRecord(context, 'practices', practiceId);
  if (practice.status === 'reviewed') return;

  const previousPractice = await findLatestReviewedPractice(context);
  const effect = await getReviewEffect(context, practice, previousPractice);
  const date = getReviewDate(context, practice);
  // reviewedAt orders the practices of one date, so it must increase even on a slow clock.
  const reviewedAt = Math.max(context.getCurrentTime(), (previousPractice?.reviewedAt ?? 0) + 1);
  await updateRecord(context, 'practices', practiceId, { status: 'reviewed', date, reviewedAt });
  await updateSuburiDates(context, practiceId, date);

  if (effect === 'carryOver')
    await applyCarryOverToPlans(context, await listThemes(context, practiceId), date);
});
