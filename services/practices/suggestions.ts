import { toThemeText } from '@/lib/themeKey';
import { createSuggestion, type ThemeSuggestion } from '@/lib/themeSuggestions';
import { listLongTermThemes } from '@/services/longTermThemes/longTermThemes';
import type { ServiceContext } from '@/services/ServiceContext';
import { listThemeSummaries } from '@/services/themeHistory/listThemeSummaries';

/** Returns every rated theme and then every active long-term theme, each kind newest first. */
export async function listSuggestionCandidates(context: ServiceContext): Promise<ThemeSuggestion[]> {
  const ratedThemes = await listThemeSummaries(context);
  const longTermThemes = await listLongTermThemes(context, 'active');
  return [
    ...ratedThemes.map(({ text, latestRating, themeKey }) => createSuggestion(text, latestRating, themeKey)),
    ...longTermThemes.map(({ text }) => createSuggestion(toThemeText(text), 'longTerm')),
  ];
}
