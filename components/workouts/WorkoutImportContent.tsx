import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SectionLabel } from '@/components/common/SectionHeader';
import { Skeleton } from '@/components/common/Skeleton';
import { IconTile } from '@/components/common/Tile';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useAdapters } from '@/hooks/common/useRuntime';
import type { useRecentWorkouts } from '@/hooks/workouts/useRecentWorkouts';
import { useImportableWorkouts } from '@/hooks/workouts/useWorkoutImport';
import { TimeoutError } from '@/lib/withTimeout';
import type { Workout } from '@/lib/workout';
import { useSettingsStore } from '@/store/settingsStore';

import { AccessHelp } from './AccessHelp';
import { WorkoutList } from './WorkoutList';

type WorkoutImportContentProps = { query: ReturnType<typeof useRecentWorkouts>; practiceId?: string };

/** Chooses the state of the import screen from the result of the health store read. */
export function WorkoutImportContent({ query, practiceId }: WorkoutImportContentProps) {
  const { t } = useTranslation();
  const { provider } = useAdapters().workoutSource;
  const reloadAction = { label: t('workout.checkAgain'), onPress: query.refetch };

  if (query.isError && !query.isFetching) return <ReadErrorRow error={query.error} onRetry={query.refetch} />;
  if (!query.data) return <Skeleton />;
  if (query.data.access === 'unavailable') {
    return (
      <EmptyState
        icon="watch-off"
        title={t(`workout.${provider}.unavailableTitle`)}
        message={t(`workout.${provider}.unavailableMessage`)}
        action={reloadAction}
      />
    );
  }
  if (query.data.access === 'denied') {
    return (
      <>
        <EmptyState
          isInline
          icon="monitor-heart"
          title={t('workout.deniedTitle')}
          message={t(`workout.${provider}.deniedMessage`)}
        />
        <AccessHelp isPrimaryAction />
      </>
    );
  }
  if (query.data.workouts.length === 0) return <NoWorkoutsState />;
  return (
    <UnlinkedWorkouts workouts={query.data.workouts} practiceId={practiceId} reloadAction={reloadAction} />
  );
}

function useSelectedTypeNames(): string {
  const { t } = useTranslation();
  const workoutTypes = useSettingsStore((settings) => settings.workoutTypes);
  return useFormatters().joinList(workoutTypes.map((type) => t(`workout.types.${type}`)));
}

function ReadErrorRow({ error, onRetry }: { error: Error; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="rows">
        <ListRow
          leading={<IconTile icon="error-outline" tone="danger" />}
          title={error instanceof TimeoutError ? t('workout.readTimedOut') : t('workout.readFailed')}
          subtitle={t('workout.nothingSaved')}
          trailing={<Button size="sm" variant="secondary" label={t('common.retry')} onPress={onRetry} />}
        />
      </Card>
      <SectionLabel text={t('workout.accessHelp')} />
      <AccessHelp />
    </>
  );
}

/** Includes the access help, because HealthKit reports a denied read as an empty store. */
function NoWorkoutsState() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const types = useSelectedTypeNames();
  return (
    <>
      <EmptyState
        isInline
        icon="watch"
        title={types ? t('workout.emptyTitle') : t('workout.noTypesTitle')}
        message={types ? t('workout.emptyMessage', { types }) : t('workout.noTypesMessage')}
        action={{ label: t('workout.chooseTypes'), onPress: () => navigation.navigate('WorkoutTypes') }}
      />
      <SectionLabel text={t('workout.accessHelp')} />
      <AccessHelp />
    </>
  );
}

type UnlinkedWorkoutsProps = {
  workouts: Workout[];
  practiceId?: string;
  reloadAction: { label: string; onPress(): void };
};

function UnlinkedWorkouts({ workouts, practiceId, reloadAction }: UnlinkedWorkoutsProps) {
  const { t } = useTranslation();
  const types = useSelectedTypeNames();
  const query = useImportableWorkouts(workouts);
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="done-all"
        title={t('workout.allImportedTitle')}
        message={t('workout.allImportedMessage', { types })}
        action={reloadAction}
      />
    );
  }
  return (
    <WorkoutList caption={t('workout.listCaption', { types })} items={query.data} practiceId={practiceId} />
  );
}
