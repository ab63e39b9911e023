import { useMemo } from 'react';

import { useInitialDate, useToday } from '@/hooks/common/useLocalization';
import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useDeletePrompts } from '@/hooks/log/useDeletePrompts';
import { suggestGradingResult } from '@/lib/grading';
import { MAX_DAN } from '@/lib/limits';
import { findRankOffer } from '@/lib/rankOffer';
import { EXAM_PART_NAMES } from '@/lib/schemas/entities';
import { createGradingFormSchema } from '@/lib/schemas/forms';
import {
  createGrading,
  deleteGrading,
  getGradingEditorData,
  updateGrading,
  type GradingEditorData,
} from '@/services/gradings/gradings';

import { useRank } from './useRank';
import { useRankOffer } from './useRankOffer';

export function useGradingEditorData(id: string) {
  return useServiceQuery(['gradingEditor', id], (context) => getGradingEditorData(context, id));
}

export function useGradingEditor(id: string, { grading, otherGradings }: GradingEditorData) {
  const today = useToday();
  const schema = useMemo(() => createGradingFormSchema(today), [today]);
  const initialDate = useInitialDate();
  const rank = useRank();
  const { showOfferDialog } = useRankOffer();
  const storedValues = {
    dan: grading?.dan ?? Math.min((rank.currentDan ?? 0) + 1, MAX_DAN),
    date: grading?.date ?? initialDate,
    venue: grading?.venue ?? '',
    parts: EXAM_PART_NAMES.map(
      (name) => grading?.parts.find((part) => part.name === name) ?? { name, passed: null },
    ),
    result: grading?.result ?? 'pending',
    reflection: grading?.reflection ?? '',
  };
  const isStoredResultSuggested = storedValues.result === suggestGradingResult(storedValues);
  return useRecordEditor({
    tableName: 'gradings',
    id,
    isSaved: grading !== null,
    schema,
    storedValues,
    getSuggestedValues: (values) => (isStoredResultSuggested ? { result: suggestGradingResult(values) } : {}),
    createRecord: createGrading,
    updateRecord: updateGrading,
    deleteRecord: deleteGrading,
    deletePrompt: useDeletePrompts().getGradingPrompt(storedValues),
    async onSaved({ values, changes }) {
      if (!changes.dan && !changes.date && !changes.result) return;
      const offer = findRankOffer({ grading: values, previousGrading: grading, otherGradings, rank });
      if (offer) await showOfferDialog(offer);
    },
  });
}
