import type { Editor } from '@/hooks/common/useEditor';
import { useAdapters } from '@/hooks/common/useRuntime';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import type { PracticeTheme } from '@/lib/carryOver';
import type { Practice } from '@/lib/schemas/entities';
import { themeField } from '@/lib/schemas/formFields';
import type { PracticeFormValues } from '@/lib/schemas/forms';
import { applyThemeAddition, applyThemeText, listFormThemes } from '@/lib/themeEdits';
import { toThemeKey } from '@/lib/themeKey';
import { listThemes } from '@/services/practices/carryOver';

/** The form holds only the user's edits, so a plan's carried themes follow the form's date. */
export function useThemeEdits(
  { values, setField }: Editor<PracticeFormValues>,
  practice: Pick<Practice, 'id' | 'status'>,
  initialThemes: PracticeTheme[],
) {
  const { generateId } = useAdapters();
  const { date, themeEdits, newThemeText } = values;
  const { data: storedThemes = initialThemes } = useServiceQuery(
    ['practiceThemes', practice, date],
    (context) => listThemes(context, { ...practice, date }),
  );

  const form = { storedThemes, edits: themeEdits };
  const themes = listFormThemes(form);
  const newThemeKey = toThemeKey(newThemeText);
  const isNewThemeDuplicate = newThemeKey !== '' && themes.some(({ themeKey }) => themeKey === newThemeKey);

  /** A null `text` removes the theme. */
  const setThemeText = (id: string, text: string | null) =>
    setField('themeEdits', applyThemeText(form, id, text));

  /** Adds `text` to the list and empties the add field. */
  function addTheme(text: string) {
    setField('themeEdits', applyThemeAddition(form, generateId(), text));
    setField('newThemeText', '');
  }

  /** Moves the text of the add field into the list. A duplicate or text over the limit stays in the field. */
  function commitNewTheme() {
    const { data: text } = themeField.safeParse(newThemeText);
    if (text && !isNewThemeDuplicate) addTheme(text);
  }

  return { themes, isNewThemeDuplicate, setThemeText, addTheme, commitNewTheme };
}
