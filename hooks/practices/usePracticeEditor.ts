import { useMemo } from 'react';

import { useToday } from '@/hooks/common/useLocalization';
import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useDeletePrompts } from '@/hooks/log/useDeletePrompts';
import type { IsoDate } from '@/lib/dates';
import { getPracticeDefaults } from '@/lib/practiceDefaults';
import { createPracticeFormSchema, type PracticeFormValues } from '@/lib/schemas/forms';
import { getPracticeEditorData, type PracticeEditorData } from '@/services/practices/getPracticeEditorData';
import { createPractice, deletePractice, updatePractice } from '@/services/practices/practices';

import { useThemeEdits } from './useThemeEdits';

export type PracticeEditor = ReturnType<typeof usePracticeEditor>;

export function usePracticeEditorData(practiceId: string, newPlanDate: IsoDate) {
  return useServiceQuery(['practiceEditor', practiceId, newPlanDate], (context) =>
    getPracticeEditorData(context, practiceId, newPlanDate),
  );
}

/** Returns the values of the saved practice, or those of a new plan on `newPlanDate`. */
function toFormValues({ practice, templates }: PracticeEditorData, newPlanDate: IsoDate): PracticeFormValues {
  const { startTime, durationMin, dojoId } = practice ?? getPracticeDefaults(templates, newPlanDate);
  return {
    date: practice?.date ?? newPlanDate,
    startTime,
    durationMin: String(durationMin),
    dojoId: practice?.deletedDojoId ?? dojoId,
    isVisiting: practice?.isVisiting ?? false,
    themeEdits: [],
    newThemeText: '',
  };
}

export function usePracticeEditor(practiceId: string, data: PracticeEditorData, newPlanDate: IsoDate) {
  const today = useToday();
  const status = data.practice?.status ?? 'planned';
  const schema = useMemo(() => createPracticeFormSchema(status, today), [status, today]);
  const storedValues = toFormValues(data, newPlanDate);
  const editor = useRecordEditor({
    tableName: 'practices',
    id: practiceId,
    isSaved: data.practice !== null,
    schema,
    storedValues,
    getSuggestedValues: ({ date }) => toFormValues(data, date),
    createRecord: createPractice,
    updateRecord: updatePractice,
    deleteRecord: deletePractice,
    deletePrompt: useDeletePrompts().getPracticePrompt(storedValues),
  });
  return { ...editor, ...useThemeEdits(editor, { id: practiceId, status }, data.themes) };
}
