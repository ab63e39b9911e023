import { defineTransaction } from '@/database/defineTransaction';
import { getRecord } from '@/database/reads';
import { MissingRecordError, updateRecord } from '@/database/writes';
import { isUnratedCopy } from '@/lib/carryOver';
import type { IsoDate } from '@/lib/dates';
import type { Practice, Rating } from '@/lib/schemas/entities';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { updateSuburiDates } from '@/services/suburi/suburiCounts';

import { listThemes } from './carryOver';
import { storePlanThemes, storeTheme } from './themes';

/** Finishing the review of a plan dated after today moves it to today. */
export function getReviewDate(context: ServiceContext, { status, date }: Practice): IsoDate {
  const today = getToday(context);
  return status === 'planned' && date > today ? today : date;
}

export const rateTheme = defineTransaction(
  async (context: ServiceContext, practiceId: string, themeId: string, rating: Rating) => {
    const practice = await getRecord(context, 'practices', practiceId);
    const themes = await listThemes(context, practice);
    const theme = themes.find(({ id }) => id === themeId);
    if (!theme) throw new MissingRecordError('themes', themeId);
    if (theme.rating === rating) return;
    await storeTheme(context, practice, theme, themes);
    await updateRecord(context, 'themes', themeId, { rating });
  },
);

async function markReviewed(context: ServiceContext, plan: Practice): Promise<void> {
  const date = getReviewDate(context, plan);
  const { latestReviewedAt } = await context.database
    .selectFrom('practices')
    .select(({ fn }) => fn.max('reviewedAt').as('latestReviewedAt'))
    .where('date', '=', date)
    .executeTakeFirstOrThrow();
  // reviewedAt orders the practices of one date, so it must increase even on a slow clock.
  const reviewedAt = Math.max(context.getCurrentTime(), (latestReviewedAt ?? 0) + 1);
  await updateRecord(context, 'practices', plan.id, { status: 'reviewed', date, reviewedAt });
  await updateSuburiDates(context, plan.id, date);
}

/** Marks a plan as reviewed. `isDeferred` says whether its unrated carried themes carry over again. */
export const finishReview = defineTransaction(
  async (context: ServiceContext, practiceId: string, { isDeferred }: { isDeferred: boolean }) => {
    const practice = await getRecord(context, 'practices', practiceId);
    const themes = await storePlanThemes(context, practice);
    for (const theme of themes.filter(isUnratedCopy)) {
      if (theme.isDeferred !== isDeferred) await updateRecord(context, 'themes', theme.id, { isDeferred });
    }
    if (practice.status === 'planned') await markReviewed(context, practice);
  },
);
