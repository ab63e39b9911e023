import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditor } from '@/hooks/common/useEditor';
import { useFormatters, useToday } from '@/hooks/common/useLocalization';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { calculateEligibility, type Eligibility } from '@/lib/eligibility';
import { isRankPromotion } from '@/lib/grading';
import { createRankFormSchema, type GradingInput } from '@/lib/schemas/forms';
import { updateRank } from '@/services/gradings/updateRank';
import { requestConfirmation } from '@/store/dialogStore';
import { useSettingsStore } from '@/store/settingsStore';

export function useRank() {
  return useSettingsStore((settings) => settings.rank);
}

export function useEligibility(): Eligibility {
  return calculateEligibility(useRank(), useToday());
}

export function useRankEditor() {
  const { currentDan, danDate } = useRank();
  const today = useToday();
  const schema = useMemo(() => createRankFormSchema(today), [today]);
  return useEditor({
    schema,
    storedValues: { currentDan, danDate },
    writeRecord: (context, { changes }) => updateRank(context, changes),
  });
}

/** Returns a function that offers to make a passed grading the current rank. */
export function usePromotionOffer() {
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
