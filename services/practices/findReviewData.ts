import { findCarryOverExclusion, type PracticeTheme, type ThemedPractice } from '@/lib/carryOver';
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
 * Returns for each of `themes` why the next plan would lack it, if it were rated `not` and the review finished.
 * Review can then show the effect of a rating before the rating is written.
 */
async function listExclusions(context: ServiceContext, practice: Practice, themes: PracticeTheme[]) {
  const source: ThemedPractice = {
    id: practice.id,
    date: getReviewDate(context, practice),
    themes: themes.map((theme) => ({ ...theme, rating: 'not' })),
    removedCopies: [],
  };
  const today = getToday(context);
  const planDate = source.date > today ? source.date : today;
  const nextPlan = await selectPlansFrom(context, planDate)
    .where('practices.id', '!=', practice.id)
    .limit(1)
    .executeTakeFirst();
  const { plans, reviewedPractices } = await loadCarryOverLog(context, [
    nextPlan ?? { id: 'unsaved', date: planDate },
  ]);
  // A plan becomes the latest review of its date.
  const practicesAfterReview =
    practice.status === 'reviewed'
      ? reviewedPractices.map((other) => (other.id === source.id ? source : other))
      : [source, ...reviewedPractices].sort((left, right) => compareStrings(right.date, left.date));
  return plans.flatMap((plan) =>
    themes.map((theme) => findCarryOverExclusion(theme, source, plan, practicesAfterReview)),
  );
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
  const { practice, themes } = detail;
  const exclusions = await listExclusions(context, practice, themes);
  const earlierRatings = await listEarlierRatings(context, practice, themes);
  return {
    ...detail,
    themes: themes.map((theme, index) => ({
      ...theme,
      exclusion: exclusions[index] ?? null,
      earlierRatings: earlierRatings[index] ?? [],
    })),
    isPossiblySkipped: await isPossiblySkipped(context, practice),
  };
}
