import { deduplicateBy } from '@/lib/collections';
import { MAX_THEME_LENGTH } from '@/lib/limits';
import { truncateText } from '@/lib/text';
import { listLongTermThemes } from '@/services/longTermThemes/longTermThemes';
import type { ServiceContext } from '@/services/ServiceContext';

import { listThemes } from './carryOver';
import { selectReviewedPractices } from './practiceSummaries';

const SUGGESTION_PRACTICE_COUNT = 3;

export type ThemeSuggestion = { text: string };

/**
 * Returns the last three reviewed practices, latest first, followed by the three whose reviews were
 * finished last.
 */
async function listSuggestionSources(context: ServiceContext) {
  const reviewedPractices = selectReviewedPractices(context);
  const latestByDate = await reviewedPractices.limit(SUGGESTION_PRACTICE_COUNT).execute();
  const latestByReview = await reviewedPractices
    .clearOrderBy()
    .orderBy('reviewedAt', 'desc')
    .orderBy('date', 'desc')
    .limit(SUGGESTION_PRACTICE_COUNT)
    .execute();
  return [...latestByDate, ...latestByReview];
}

export async function listThemeSuggestions(context: ServiceContext): Promise<ThemeSuggestion[]> {
  const longTermThemes = await listLongTermThemes(context, 'active');
  const sources = await listSuggestionSources(context);
  const recentThemes = await Promise.all(sources.map((source) => listThemes(context, source)));
  const ratedThemes = recentThemes.flat().filter((theme) => theme.rating !== 'none');
  const unresolvedThemes = deduplicateBy(ratedThemes, (theme) => theme.themeKey).filter(
    (theme) => theme.rating !== 'achieved',
  );
  return [...longTermThemes, ...unresolvedThemes].map(({ text }) => ({
    text: truncateText(text, MAX_THEME_LENGTH),
  }));
}
