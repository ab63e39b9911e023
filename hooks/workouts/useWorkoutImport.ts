import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/hooks/common/haptics';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import type { Practice } from '@/lib/schemas/entities';
import type { Workout } from '@/lib/workout';
import { getWorkoutStart, isWorkoutOnDate } from '@/lib/workoutImport';
import { importAllWorkouts, importWorkout } from '@/services/workouts/workoutLinks';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useLinkWorkout } from './useWorkoutLink';

/** Both actions replace the import screen with Review for a plan, and otherwise with the practice page. */
export function useWorkoutImport() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const runExclusively = useExclusiveAction();
  const writeImport = useServiceMutation(importWorkout);
  const linkWorkout = useLinkWorkout();

  function openPractice({ id: practiceId, status }: Practice) {
    const routeName = status === 'planned' ? 'Review' : 'PracticePage';
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace(routeName, { practiceId }));
  }

  return {
    importAsNewPractice: (workout: Workout) =>
      runExclusively(async () => {
        const result = await writeImport(workout);
        if (!result.isSuccess) return;
        playSuccessHaptic();
        showToast('success', t('workout.importedToast', { count: 1 }));
        openPractice(result.data);
      }),
    linkToPractice: (practiceId: string, workout: Workout) =>
      runExclusively(async () => {
        const practice = await linkWorkout(practiceId, workout);
        if (practice) openPractice(practice);
      }),
  };
}

export function useImportAllWorkouts() {
  const { t } = useTranslation();
  const writeImports = useServiceMutation(importAllWorkouts);
  return async (workouts: Workout[]) => {
    const result = await writeImports(workouts);
    if (!result.isSuccess || result.data === 0) return;
    playSuccessHaptic();
    showToast('success', t('workout.importedToast', { count: result.data }));
  };
}

/** The returned function links a workout to `practice`, after a question for another date, and goes back. */
export function useLinkWorkoutAndClose(practice: Pick<Practice, 'id' | 'date'>) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const runExclusively = useExclusiveAction();
  const linkWorkout = useLinkWorkout();

  function confirmMove(workout: Workout) {
    const { date, startTime } = getWorkoutStart(workout);
    return requestConfirmation({
      icon: 'event',
      tone: 'warning',
      title: t('workout.moveTitle'),
      message: t('workout.moveMessage', {
        practiceDate: formatDay(practice.date),
        workoutDate: formatDay(date),
        workoutTime: formatTime(startTime),
      }),
      confirmLabel: t('workout.moveConfirm'),
    });
  }

  return (workout: Workout) =>
    runExclusively(async () => {
      if (!isWorkoutOnDate(workout, practice.date) && !(await confirmMove(workout))) return;
      const linkedPractice = await linkWorkout(practice.id, workout);
      if (linkedPractice && navigation.isFocused()) navigation.goBack();
    });
}
