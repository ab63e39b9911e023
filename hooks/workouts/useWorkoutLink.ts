import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/hooks/common/haptics';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import type { Practice } from '@/lib/schemas/entities';
import type { Workout } from '@/lib/workout';
import { linkWorkout, unlinkWorkout } from '@/services/workouts/workoutLinks';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

/** The returned function resolves to the linked practice, or to null after a failure. */
export function useLinkWorkout() {
  const { t } = useTranslation();
  const writeLink = useServiceMutation(linkWorkout);
  return async (practiceId: string, workout: Workout): Promise<Practice | null> => {
    const result = await writeLink(practiceId, workout);
    if (!result.isSuccess) return null;
    playSuccessHaptic();
    showToast('success', t('workout.linkedToast'));
    return result.data;
  };
}

export function useUnlinkWorkout() {
  const { t } = useTranslation();
  const writeUnlink = useServiceMutation(unlinkWorkout);
  return async (practiceId: string) => {
    const isConfirmed = await requestConfirmation({
      icon: 'link-off',
      tone: 'danger',
      title: t('workout.unlinkTitle'),
      message: t('workout.unlinkMessage'),
      confirmLabel: t('workout.unlink'),
    });
    if (isConfirmed) await writeUnlink(practiceId);
  };
}
