import { deduplicateBy } from '@/lib/collections';
import type { Rating } from '@/lib/schemas/entities';
import { toProseKey, toSearchWords } from '@/lib/searchKey';
import { toThemeKey } from '@/lib/themeKey';

const MAX_SUGGESTION_COUNT = 6;

export type ThemeSuggestion = {
  text: string;
  /** The latest rating of an earlier theme, or the kind of any other suggestion. */
  source: Rating | 'longTerm' | 'starter';
  themeKey: string;
  /** Computed once, so that a keystroke normalizes only the typed text. */
  proseKey: string;
};

export function createSuggestion(
  text: string,
  source: ThemeSuggestion['source'],
  themeKey = toThemeKey(text),
): ThemeSuggestion {
  return { text, source, themeKey, proseKey: toProseKey(text) };
}

const isLongTerm = ({ source }: ThemeSuggestion) => source === 'longTerm';

function takeDistinct(suggestions: ThemeSuggestion[]): ThemeSuggestion[] {
  return deduplicateBy(suggestions, ({ themeKey }) => themeKey).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns unmet themes, then long-term themes. Each kind has half of the limit, plus what the other leaves. */
export function listSuggestions(candidates: ThemeSuggestion[]): ThemeSuggestion[] {
  const unmetThemes = candidates.filter((theme) => !isLongTerm(theme) && theme.source !== 'achieved');
  const suggestions = takeDistinct([
    ...unmetThemes.slice(0, MAX_SUGGESTION_COUNT / 2),
    ...candidates.filter(isLongTerm),
    ...unmetThemes,
  ]);
  return [...suggestions.filter((theme) => !isLongTerm(theme)), ...suggestions.filter(isLongTerm)];
}

/** Returns the candidates that contain every word of `typedText`. Those that start with its first word lead. */
export function listCompletions(candidates: ThemeSuggestion[], typedText: string): ThemeSuggestion[] {
  const words = toSearchWords(typedText);
  const matches = candidates.filter(({ proseKey }) => words.every((word) => proseKey.includes(word)));
  return takeDistinct([...matches.filter(({ proseKey }) => proseKey.startsWith(words[0] ?? '')), ...matches]);
}
