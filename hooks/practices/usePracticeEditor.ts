import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/common/useLocalization';
import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useAdapters } from '@/hooks/common/useRuntime';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useDeletePrompts } from '@/hooks/log/useDeletePrompts';
import { getPracticeDefaults } from '@/lib/practiceDefaults';
import { createPracticeFormSchema, type PracticeFormValues } from '@/lib/schemas/forms';
import { toThemeText } from '@/lib/themeKey';
import {
  getPracticeEditorData,
  type NewPlanOptions,
  type PracticeEditorData,
} from '@/services/practices/getPracticeEditorData';
import { createPractice, deletePractice, updatePractice } from '@/services/practices/practices';
import { showToast } from '@/store/toastStore';

import { usePracticeScreenCount } from './usePracticeScreens';
import { useThemeEdits } from './useThemeEdits';

export type PracticeEditor = ReturnType<typeof usePracticeEditor>;

type NewPlan = Pick<PracticeFormValues, 'date' | 'themeEdits'>;

export function usePracticeEditorData(practiceId: string, newPlanOptions: NewPlanOptions) {
  return useServiceQuery(['practiceEditor', practiceId, newPlanOptions], (context) =>
    getPracticeEditorData(context, practiceId, newPlanOptions),
  );
}

/** Returns the values of the saved practice, or those of `newPlan`. */
function toFormValues({ practice, templates }: PracticeEditorData, newPlan: NewPlan): PracticeFormValues {
  const { startTime, durationMin, dojoId } = practice ?? getPracticeDefaults(templates, newPlan.date);
  return {
    date: (practice ?? newPlan).date,
    startTime,
    durationMin: String(durationMin),
    dojoId: practice?.deletedDojoId ?? dojoId,
    isVisiting: practice?.isVisiting ?? false,
    themeEdits: practice ? [] : newPlan.themeEdits,
    newThemeText: '',
  };
}

/** A new plan starts with the theme `themeText`, if present. */
export function usePracticeEditor(practiceId: string, data: PracticeEditorData, themeText?: string) {
  const { t } = useTranslation();
  const { generateId } = useAdapters();
  const today = useToday();
  const screenCount = usePracticeScreenCount(practiceId);
  // Fixed at mount, so that neither midnight nor a sync changes the date of an open form.
  const [newPlan] = useState<NewPlan>(() => ({
    date: data.date,
    themeEdits: themeText ? [{ id: generateId(), text: toThemeText(themeText), isAddition: true }] : [],
  }));
  const status = data.practice?.status ?? 'planned';
  const schema = useMemo(() => createPracticeFormSchema(status, today), [status, today]);
  const storedValues = toFormValues(data, newPlan);
  const editor = useRecordEditor({
    tableName: 'practices',
    id: practiceId,
    isSaved: data.practice !== null,
    schema,
    storedValues,
    getSuggestedValues: (values) => toFormValues(data, values),
    createRecord: createPractice,
    updateRecord: updatePractice,
    deleteRecord: deletePractice,
    deletePrompt: useDeletePrompts().getPracticePrompt(storedValues),
    screenCount,
  });
  const themeEditor = useThemeEdits(editor, { id: practiceId, status }, data.themes);

  // The schema cannot detect a duplicate, because the form's values do not contain the stored themes.
  const hasDuplicate =
    themeEditor.isNewThemeDuplicate || themeEditor.themes.some((theme) => theme.isDuplicate);
  const reportDuplicate = async () => showToast('error', t('validation.themeDuplicate'));

  return {
    ...editor,
    ...themeEditor,
    saveForm: hasDuplicate ? reportDuplicate : editor.saveForm,
    saveAndClose: hasDuplicate ? reportDuplicate : editor.saveAndClose,
    /** False when Review or the practice page opened the form. */
    isFirstScreen: screenCount === 1,
  };
}
