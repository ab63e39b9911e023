import { filterUnresolvedThemes } from '@/lib/carryOver';
import { MAX_THEME_LENGTH } from '@/lib/limits';
import { truncateText } from '@/lib/text';
import { listLongTermThemes } from '@/services/longTermThemes/longTermThemes';
import type { ServiceContext } from '@/services/ServiceContext';

import { selectReviewedPractices } from './carryOver';
import { listThemes } from './themes';

const SUGGESTION_PRACTICE_COUNT = 3;

export type ThemeSuggestion = { text: string };

/**
 * Returns the ids of the last three reviewed practices, latest first, followed by the three whose reviews were
 * finished last. A late review carries nothing, so this is how its unmet themes reach the next plan.
 */
export async function listSuggestionSourceIds(context: ServiceContext): Promise<string[]> {
  const reviewedPractices = selectReviewedPractices(context);
  const latestByDate = await reviewedPractices.limit(SUGGESTION_PRACTICE_COUNT).execute();
  const latestByReview = await reviewedPractices
    .clearOrderBy()
    .orderBy('reviewedAt', 'desc')
    .orderBy('date', 'desc')
    .limit(SUGGESTION_PRACTICE_COUNT)
    .execute();
  return [...new Set([...latestByDate, ...latestByReview].map((practice) => practice.id))];
}

export async function listThemeSuggestions(context: ServiceContext): Promise<ThemeSuggestion[]> {
  const longTermThemes = await listLongTermThemes(context, 'active');
  const sourceIds = await listSuggestionSourceIds(context);
  const recentThemes = await Promise.all(sourceIds.map((practiceId) => listThemes(context, practiceId)));
  return [...longTermThemes, ...filterUnresolvedThemes(recentThemes.flat())].map(({ text }) => ({
    text: truncateText(text, MAX_THEME_LENGTH),
  }));
}
