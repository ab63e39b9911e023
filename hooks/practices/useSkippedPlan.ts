import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmedDelete } from '@/hooks/common/useConfirmedDelete';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useDeletePrompts } from '@/hooks/log/useDeletePrompts';
import type { Practice } from '@/lib/schemas/entities';
import { deletePractice, updatePractice } from '@/services/practices/practices';
import { getPlanMove, type PlanMove } from '@/services/practices/schedule';
import { showToast } from '@/store/toastStore';

import { usePracticeScreenCount } from './usePracticeScreenCount';

export function usePlanMove() {
  return useServiceQuery(['planMove'], getPlanMove);
}

/** Both actions close every screen of `plan` when they succeed. */
export function useSkippedPlan(plan: Pick<Practice, 'id' | 'date'>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { getPracticePrompt } = useDeletePrompts();
  const screenCount = usePracticeScreenCount(plan.id);
  const writeChanges = useServiceMutation(updatePractice);
  const confirmAndDelete = useConfirmedDelete(deletePractice);

  function closeScreens() {
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(screenCount));
  }

  async function moveAndClose({ changes }: PlanMove) {
    if (!(await writeChanges(plan.id, changes)).isSuccess) return;
    showToast('success', t('practice.skipped.movedToast', { date: formatDay(changes.date) }));
    closeScreens();
  }

  async function deleteAndClose() {
    if (await confirmAndDelete(plan.id, getPracticePrompt(plan))) closeScreens();
  }

  return { moveAndClose, deleteAndClose };
}
