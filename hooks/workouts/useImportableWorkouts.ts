import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { readRecentWorkouts } from '@/services/workouts/healthStore';
import { listImportableWorkouts } from '@/services/workouts/importableWorkouts';
import { useSettingsStore } from '@/store/settingsStore';

import { useHealthStoreQuery } from './useHealthStoreQuery';

export type ImportQueries = ReturnType<typeof useImportableWorkouts>;

/** `healthQuery` reads the recent `workouts` and may prompt. `listQuery` compares them with the log after each write. */
export function useImportableWorkouts() {
  const workoutTypes = useSettingsStore((settings) => settings.workoutTypes);
  const healthQuery = useHealthStoreQuery(['recentWorkouts', workoutTypes], (context) =>
    readRecentWorkouts(context, workoutTypes),
  );
  const workouts = healthQuery.data?.workouts ?? [];
  const listQuery = useServiceQuery(['importableWorkouts', workouts], (context) =>
    listImportableWorkouts(context, workouts),
  );
  return { workouts, healthQuery, listQuery };
}
