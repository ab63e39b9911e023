import { useTranslation } from 'react-i18next';

import {
  createSuggestion,
  listCompletions,
  listSuggestions,
  type ThemeSuggestion,
} from '@/lib/themeSuggestions';
import type { PracticeEditorData } from '@/services/practices/getPracticeEditorData';

import type { PracticeEditor } from './usePracticeEditor';

const STARTER_THEME_KEYS = ['kiai', 'footwork', 'zanshin'] as const;

/** Returns themes that the practice lacks: completions while the add field has text, else suggestions for a plan. */
export function useThemeSuggestions(
  { themes, values }: PracticeEditor,
  { practice, suggestionCandidates }: PracticeEditorData,
): ThemeSuggestion[] {
  const { t } = useTranslation();
  const candidates =
    suggestionCandidates.length > 0
      ? suggestionCandidates
      : STARTER_THEME_KEYS.map((key) => createSuggestion(t(`practice.starterThemes.${key}`), 'starter'));
  const themeKeys = new Set(themes.map(({ themeKey }) => themeKey));
  const unusedCandidates = candidates.filter(({ themeKey }) => !themeKeys.has(themeKey));

  if (values.newThemeText.trim() !== '') return listCompletions(unusedCandidates, values.newThemeText);
  return practice?.status === 'reviewed' ? [] : listSuggestions(unusedCandidates);
}
