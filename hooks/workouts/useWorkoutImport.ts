import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/hooks/common/haptics';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useOpenPracticeEditor } from '@/hooks/practices/useOpenPracticeEditor';
import type { Workout } from '@/lib/workout';
import { listImportableWorkouts } from '@/services/workouts/importableWorkouts';
import { importWorkout, linkWorkout } from '@/services/workouts/workoutLinks';
import { showToast } from '@/store/toastStore';

export function useImportableWorkouts(workouts: Workout[]) {
  return useServiceQuery(['importableWorkouts', workouts], (context) =>
    listImportableWorkouts(context, workouts),
  );
}

/** Both actions end on the editor of the practice that holds the workout. */
export function useWorkoutImport() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const openPracticeEditor = useOpenPracticeEditor();
  const runExclusively = useExclusiveAction();
  const writeImport = useServiceMutation(importWorkout);
  const writeLink = useServiceMutation(linkWorkout);

  function openPractice(practiceId: string, message: string) {
    playSuccessHaptic();
    showToast('success', message);
    if (navigation.isFocused()) openPracticeEditor(practiceId);
  }

  return {
    importAsNewPractice: (workout: Workout) =>
      runExclusively(async () => {
        const result = await writeImport(workout);
        if (result.isSuccess) openPractice(result.data.id, t('workout.importedToast'));
      }),
    linkToPractice: (workout: Workout, practiceId: string) =>
      runExclusively(async () => {
        if ((await writeLink(practiceId, workout)).isSuccess)
          openPractice(practiceId, t('workout.linkedToast'));
      }),
  };
}
