import { useTranslation } from 'react-i18next';

import { calculateEligibility, type Eligibility } from '@/lib/eligibility';
import { isRankPromotion } from '@/lib/grading';
import { EXAM_PART_NAMES } from '@/lib/schemas/entities';
import { createGradingFormSchema, createRankFormSchema, type GradingInput } from '@/lib/schemas/forms';
import { MAX_DAN } from '@/lib/limits';
import {
  createGrading,
  deleteGrading,
  getGradingEditorData,
  updateGrading,
  type GradingEditorData,
} from '@/services/gradings/gradings';
import { updateRank } from '@/services/gradings/updateRank';
import { requestConfirmation } from '@/store/dialogStore';
import { useSettingsStore } from '@/store/settingsStore';

import { useEditor } from './common/useEditor';
import { useFormatters, useInitialDate, useToday } from './common/useLocalization';
import { useRecordEditor } from './common/useRecordEditor';
import { useServiceMutation } from './common/useServiceMutation';
import { useServiceQuery } from './common/useServiceQuery';
import { useDeletePrompts } from './useDeletePrompts';

export function useRank() {
  return useSettingsStore((settings) => settings.rank);
}

export function useEligibility(): Eligibility {
  return calculateEligibility(useRank(), useToday());
}

export function useRankEditor() {
  const { currentDan, danDate } = useRank();
  return useEditor({
    schema: createRankFormSchema(useToday()),
    storedValues: { currentDan, danDate },
    writeRecord: (context, { changes }) => updateRank(context, changes),
  });
}

/** Returns a function that offers to make a passed grading the current rank. */
function usePromotionOffer() {
  const { t } = useTranslation();
  const { formatDan, formatDate } = useFormatters();
  const { currentDan } = useRank();
  const writeRank = useServiceMutation(updateRank);

  return async (grading: GradingInput) => {
    if (!isRankPromotion(grading, currentDan)) return;
    const isConfirmed = await requestConfirmation({
      icon: 'workspace-premium',
      tone: 'accent',
      title: t('grading.promotionTitle'),
      message: t('grading.promotionMessage', { dan: formatDan(grading.dan), date: formatDate(grading.date) }),
      confirmLabel: t('grading.promotionConfirm'),
      cancelLabel: t('grading.promotionCancel'),
    });
    if (isConfirmed) await writeRank({ currentDan: grading.dan, danDate: grading.date });
  };
}

export function useGradingEditorData(id: string) {
  return useServiceQuery(['gradingEditor', id], (context) => getGradingEditorData(context, id));
}

export function useGradingEditor(id: string, { grading }: GradingEditorData) {
  const initialDate = useInitialDate();
  const { currentDan } = useRank();
  const offerPromotion = usePromotionOffer();
  const storedValues = {
    dan: grading?.dan ?? Math.min((currentDan ?? 0) + 1, MAX_DAN),
    date: grading?.date ?? initialDate,
    venue: grading?.venue ?? '',
    parts: EXAM_PART_NAMES.map(
      (name) => grading?.parts.find((part) => part.name === name) ?? { name, passed: null },
    ),
    result: grading?.result ?? 'pending',
    reflection: grading?.reflection ?? '',
  };
  return useRecordEditor({
    id,
    isSaved: grading !== null,
    schema: createGradingFormSchema(useToday()),
    storedValues,
    createRecord: createGrading,
    updateRecord: updateGrading,
    deleteRecord: deleteGrading,
    deletePrompt: useDeletePrompts().getGradingPrompt(storedValues),
    onSaved: offerPromotion,
  });
}
