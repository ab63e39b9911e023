import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useLocalization';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import type { Practice } from '@/lib/schemas/entities';
import { updatePractice } from '@/services/practices/practices';
import { getPlanMove, type PlanMove } from '@/services/practices/schedule';
import { showToast } from '@/store/toastStore';

import { useClosePracticeScreens, useDeletePractice } from './usePracticeScreens';

export function usePlanMove() {
  return useServiceQuery(['planMove'], getPlanMove);
}

/** Both actions close every screen of `plan` when they succeed. */
export function useSkippedPlan(plan: Pick<Practice, 'id' | 'date'>) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const closeScreens = useClosePracticeScreens(plan.id);
  const writeChanges = useServiceMutation(updatePractice);
  const deleteAndClose = useDeletePractice(plan);

  async function moveAndClose({ changes }: PlanMove) {
    if (!(await writeChanges(plan.id, changes)).isSuccess) return;
    showToast('success', t('practice.skipped.movedToast', { date: formatDay(changes.date) }));
    closeScreens();
  }

  return { moveAndClose, deleteAndClose };
}
