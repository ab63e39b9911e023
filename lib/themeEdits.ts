// The practice form holds only the user's edits, and shows them on top of the practice's current themes.
import type { PracticeTheme } from '@/lib/carryOver';
import type { ThemeEdit } from '@/lib/schemas/forms';
import { toThemeKey } from '@/lib/themeKey';

/** `storedThemes` includes the carried copies for the form's date. */
export type ThemeForm = { storedThemes: PracticeTheme[]; edits: ThemeEdit[] };

export type FormTheme = {
  id: string;
  text: string;
  themeKey: string;
  /** Absent for a theme that was added in the form and is not saved yet. */
  storedTheme?: PracticeTheme;
  /** The user gave this theme the text of another one. */
  isDuplicate: boolean;
};

const findEdit = (edits: ThemeEdit[], id: string) => edits.find((edit) => edit.id === id);

/** Returns the unedited stored theme that stands for an addition, such as a copy that a new date carries in. */
function findStoredEquivalent({ storedThemes, edits }: ThemeForm, { text, isAddition }: ThemeEdit) {
  if (!isAddition || text === null) return undefined;
  const themeKey = toThemeKey(text);
  return storedThemes.find((theme) => theme.themeKey === themeKey && !findEdit(edits, theme.id));
}

export function listFormThemes(form: ThemeForm): FormTheme[] {
  const { storedThemes, edits } = form;
  const themesById = new Map(storedThemes.map(({ id, text, themeKey }) => [id, { id, text, themeKey }]));
  for (const { id, text } of edits.filter((edit) => !findStoredEquivalent(form, edit))) {
    if (text === null) themesById.delete(id);
    else themesById.set(id, { id, text, themeKey: toThemeKey(text) });
  }
  const themes = [...themesById.values()];
  return themes.map((theme) => ({
    ...theme,
    storedTheme: storedThemes.find(({ id }) => id === theme.id),
    isDuplicate:
      theme.themeKey !== '' &&
      edits.some((edit) => edit.id === theme.id && !edit.isAddition) &&
      themes.some((other) => other !== theme && other.themeKey === theme.themeKey),
  }));
}

/** Returns the edits after the theme `id` gets `text`. A null `text` removes the theme. */
export function applyThemeText(form: ThemeForm, id: string, text: string | null): ThemeEdit[] {
  const edits = form.edits.filter((edit) => findStoredEquivalent(form, edit)?.id !== id);
  const isStoredText = form.storedThemes.some((theme) => theme.id === id && theme.text === text);
  if (isStoredText) return edits.filter((edit) => edit.id !== id);
  if (!findEdit(edits, id)) return [...edits, { id, text }];
  return edits.map((edit) => (edit.id === id ? { id, text } : edit));
}

/** Returns the edits after `text` is added. A theme that was removed in this form returns with its rating. */
export function applyThemeAddition(
  { storedThemes, edits }: ThemeForm,
  id: string,
  text: string,
): ThemeEdit[] {
  const themeKey = toThemeKey(text);
  const removedTheme = storedThemes.find(
    (theme) => theme.themeKey === themeKey && findEdit(edits, theme.id)?.text === null,
  );
  if (removedTheme) return edits.filter((edit) => edit.id !== removedTheme.id);
  return [...edits, { id, text, isAddition: true }];
}
