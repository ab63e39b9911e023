import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { usePalette } from '@/components/theme/usePalette';
import { WorkoutImportContent } from '@/components/workouts/WorkoutImportContent';
import { useRecentWorkouts } from '@/hooks/workouts/useRecentWorkouts';

export function WorkoutImportScreen({ navigation, route }: ScreenProps<'WorkoutImport'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { practiceId } = route.params;
  const query = useRecentWorkouts();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshWorkouts() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <Screen
      header={
        <StackHeader
          title={practiceId ? t('workout.linkTitle') : t('workout.importTitle')}
          action={
            <IconButton
              icon="tune"
              label={t('workout.typesTitle')}
              onPress={() => navigation.navigate('WorkoutTypes')}
            />
          }
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshWorkouts}
          tintColor={palette.text.accent}
          colors={[palette.text.accent]}
          progressBackgroundColor={palette.cardBackground}
        />
      }
    >
      <WorkoutImportContent query={query} practiceId={practiceId} />
    </Screen>
  );
}
