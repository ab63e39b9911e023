import type { Editor } from '@/hooks/common/useEditor';
import { useAdapters } from '@/hooks/common/useRuntime';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import type { PracticeTheme } from '@/lib/carryOver';
import type { Practice } from '@/lib/schemas/entities';
import { themeField } from '@/lib/schemas/formFields';
import type { PracticeFormValues } from '@/lib/schemas/forms';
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

  const textsById = new Map([...storedThemes, ...themeEdits].map(({ id, text }) => [id, text]));
  const themes = [...textsById].flatMap(([id, text]) =>
    text === null ? [] : { id, text, storedTheme: storedThemes.find((theme) => theme.id === id) },
  );
  const hasTheme = (text: string) => themes.some((theme) => toThemeKey(theme.text) === toThemeKey(text));

  /** A null `text` removes the theme. */
  function setThemeText(id: string, text: string | null) {
    const editsById = new Map([...themeEdits, { id, text }].map((edit) => [edit.id, edit]));
    setField('themeEdits', [...editsById.values()]);
  }

  function addTheme(text: string) {
    if (!hasTheme(text)) setThemeText(generateId(), text);
  }

  /** Moves the text of the add field into the list. Text over the limit stays in the field. */
  function commitNewTheme() {
    const { data: text } = themeField.safeParse(newThemeText);
    if (text === undefined) return;
    if (text !== '') addTheme(text);
    setField('newThemeText', '');
  }

  return { themes, hasTheme, setThemeText, addTheme, commitNewTheme };
}
