import { calculatePlanThemes, findCarryOverExclusion, type ThemedPractice } from '@/lib/carryOver';
import { compareStrings } from '@/lib/collections';
import type { Practice } from '@/lib/schemas/entities';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { listEarlierRatings } from '@/services/themeHistory/lastRatings';

import { loadCarryOverLog } from './carryOver';
import { findPracticeDetail } from './findPracticeDetail';
import { buildCountedCondition } from './practiceConditions';
import { selectPlansFrom } from './practiceSummaries';
import { getReviewDate } from './review';

export type ReviewData = NonNullable<Awaited<ReturnType<typeof findReviewData>>>;
export type ReviewTheme = ReviewData['themes'][number];

/**
 * Returns the practice's themes, each with why the next plan would lack it if it were rated `not` and the review
 * finished. Review can then show the effect of a rating before the rating is written.
 */
async function listThemesWithExclusions(context: ServiceContext, practice: Practice) {
  const date = getReviewDate(context, practice);
  const today = getToday(context);
  const planDate = date > today ? date : today;
  const savedPlan = await selectPlansFrom(context, planDate)
    .where('practices.id', '!=', practice.id)
    .limit(1)
    .executeTakeFirst();
  const nextPlan = savedPlan ?? { id: 'unsaved', date: planDate };
  const { addStoredThemes, reviewedPractices } = await loadCarryOverLog(context, [practice, nextPlan]);

  const isReviewed = practice.status === 'reviewed';
  const storedPractice = addStoredThemes(practice);
  const [themes = []] = isReviewed
    ? [storedPractice.themes]
    : calculatePlanThemes([storedPractice], reviewedPractices).values();
  const source: ThemedPractice = {
    id: practice.id,
    date,
    themes: themes.map((theme) => ({ ...theme, rating: 'not' })),
    removedCopies: [],
  };
  // A plan becomes the latest review of its date.
  const practicesAfterReview = isReviewed
    ? reviewedPractices.map((other) => (other.id === source.id ? source : other))
    : [source, ...reviewedPractices].sort((left, right) => compareStrings(right.date, left.date));
  const plan = addStoredThemes(nextPlan);
  return themes.map((theme) => ({
    ...theme,
    exclusion: findCarryOverExclusion(theme, source, plan, practicesAfterReview),
  }));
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
  const detail = await findPracticeDetail(context, practiceId);
  if (!detail) return null;
  const { practice } = detail;
  const themes = await listThemesWithExclusions(context, practice);
  const earlierRatings = await listEarlierRatings(context, practice, themes);
  return {
    ...detail,
    themes: themes.map((theme, index) => ({
      ...theme,
      earlierRatings: earlierRatings[index] ?? [],
    })),
    isPossiblySkipped: await isPossiblySkipped(context, practice),
  };
}
