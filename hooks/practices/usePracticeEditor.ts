import { useMemo } from 'react';

import { useToday } from '@/hooks/common/useLocalization';
import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useAdapters } from '@/hooks/common/useRuntime';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useDeletePrompts } from '@/hooks/log/useDeletePrompts';
import type { IsoDate } from '@/lib/dates';
import { getPracticeDefaults } from '@/lib/practiceDefaults';
import { themeField } from '@/lib/schemas/formFields';
import { createPracticeFormSchema, type PracticeFormValues } from '@/lib/schemas/forms';
import { getPracticeEditorData, type PracticeEditorData } from '@/services/practices/getPracticeEditorData';
import { createPractice, deletePractice, updatePractice } from '@/services/practices/practices';

const PREFILLED_FIELD_NAMES = ['startTime', 'durationMin', 'dojoId'] as const;

export type PracticeEditor = ReturnType<typeof usePracticeEditor>;

export function usePracticeEditorData(practiceId: string) {
  return useServiceQuery(['practiceEditor', practiceId], (context) =>
    getPracticeEditorData(context, practiceId),
  );
}

/** Returns the values of the saved practice, or those of a new plan on `newPlanDate`. */
function toFormValues(
  { practice, templates, themes }: PracticeEditorData,
  newPlanDate: IsoDate,
): PracticeFormValues {
  const { startTime, durationMin, dojoId } = practice ?? getPracticeDefaults(templates, newPlanDate);
  return {
    date: practice?.date ?? newPlanDate,
    startTime,
    durationMin: String(durationMin),
    dojoId: practice?.deletedDojoId ?? dojoId,
    isVisiting: practice?.isVisiting ?? false,
    themes: themes.map(({ id, text, carriedFromId }) => ({ id, text, carriedFromId })),
    newThemeText: '',
  };
}

export function usePracticeEditor(practiceId: string, data: PracticeEditorData, newPlanDate: IsoDate) {
  const { generateId } = useAdapters();
  const today = useToday();
  const status = data.practice?.status ?? 'planned';
  const schema = useMemo(() => createPracticeFormSchema(status, today), [status, today]);
  const storedValues = toFormValues(data, newPlanDate);
  const editor = useRecordEditor({
    id: practiceId,
    isSaved: data.practice !== null,
    schema,
    storedValues,
    createRecord: createPractice,
    updateRecord: updatePractice,
    deleteRecord: deletePractice,
    deletePrompt: useDeletePrompts().getPracticePrompt(storedValues),
  });
  const { form, setField } = editor;

  /** In a new plan, each field that still has its prefilled value takes the value for the new weekday. */
  function changeDate(date: IsoDate) {
    const previousDefaults = toFormValues(data, form.getValues('date'));
    const nextDefaults = toFormValues(data, date);
    for (const fieldName of PREFILLED_FIELD_NAMES) {
      if (form.getValues(fieldName) === previousDefaults[fieldName])
        setField(fieldName, nextDefaults[fieldName]);
    }
    setField('date', date);
  }

  function addTheme(text: string) {
    setField('themes', [...form.getValues('themes'), { id: generateId(), text, carriedFromId: null }]);
  }

  function setThemeText(id: string, text: string) {
    const themes = form.getValues('themes').map((theme) => (theme.id === id ? { ...theme, text } : theme));
    setField('themes', themes);
  }

  function removeTheme(id: string) {
    const themes = form.getValues('themes').filter((theme) => theme.id !== id);
    setField('themes', themes);
  }

  /** Moves the text of the add field into the list. Text over the limit stays in the field. */
  function commitNewTheme() {
    const { data: text } = themeField.safeParse(form.getValues('newThemeText'));
    if (text === undefined) return;
    if (text !== '') addTheme(text);
    setField('newThemeText', '');
  }

  /** Adds the text still in the add field, and removes each theme whose text was cleared. */
  function finalizeThemes() {
    commitNewTheme();
    const themes = form.getValues('themes').filter((theme) => theme.text.trim() !== '');
    setField('themes', themes);
  }

  return {
    ...editor,
    changeDate,
    addTheme,
    setThemeText,
    removeTheme,
    commitNewTheme,
    saveForm(nextAction: () => void) {
      finalizeThemes();
      return editor.saveForm(nextAction);
    },
    saveAndClose() {
      finalizeThemes();
      return editor.saveAndClose();
    },
  };
}
