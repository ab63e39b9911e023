import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { LAYOUT } from '@/components/theme/layout';
import { usePalette } from '@/components/theme/usePalette';
import { WorkoutImportContent } from '@/components/workouts/WorkoutImportContent';
import { useImportableWorkouts } from '@/hooks/workouts/useImportableWorkouts';
import { useImportAllWorkouts } from '@/hooks/workouts/useWorkoutImport';

export function WorkoutImportScreen({ navigation, route }: ScreenProps<'WorkoutImport'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { practiceId } = route.params;
  const { workouts, healthQuery, listQuery } = useImportableWorkouts();
  const importAllWorkouts = useImportAllWorkouts();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshWorkouts() {
    setIsRefreshing(true);
    await healthQuery.refetch();
    setIsRefreshing(false);
  }

  function renderFooter() {
    if (practiceId || healthQuery.isError || workouts.length === 0) return null;
    if (listQuery.data?.some(({ action }) => action.type !== 'choose')) {
      const importAll = () => importAllWorkouts(workouts);
      return (
        <Button icon="done-all" label={t('workout.importAll')} onPress={importAll} style={LAYOUT.grow} />
      );
    }
    if (listQuery.data?.length === 0 && !listQuery.isPlaceholderData) {
      const openLog = () => navigation.popTo('Tabs', { screen: 'Log' });
      return <Button label={t('workout.openLog')} onPress={openLog} style={LAYOUT.grow} />;
    }
    return null;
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
      footer={renderFooter()}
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
      <WorkoutImportContent healthQuery={healthQuery} listQuery={listQuery} practiceId={practiceId} />
    </Screen>
  );
}
