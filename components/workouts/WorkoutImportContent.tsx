import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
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
import type { ImportQueries } from '@/hooks/workouts/useImportableWorkouts';
import { TimeoutError } from '@/lib/withTimeout';
import { useSettingsStore } from '@/store/settingsStore';

import { AccessHelp } from './AccessHelp';
import { WorkoutImportList } from './WorkoutImportList';
import { WorkoutLinkList } from './WorkoutLinkList';

type WorkoutImportContentProps = Pick<ImportQueries, 'healthQuery' | 'listQuery'> & { practiceId?: string };

/** Chooses the state of the import screen from the result of the health store read. */
export function WorkoutImportContent(props: WorkoutImportContentProps) {
  const { t } = useTranslation();
  const { provider } = useAdapters().workoutSource;
  const { data, error, isFetching, refetch } = props.healthQuery;

  if (error) return isFetching ? <Skeleton /> : <ReadErrorState error={error} onRetry={refetch} />;
  if (!data) return <Skeleton />;
  if (data.access === 'unavailable') {
    return (
      <EmptyState
        icon="watch-off"
        title={t(`workout.${provider}.unavailableTitle`)}
        message={t(`workout.${provider}.unavailableMessage`)}
        action={{ label: t('workout.checkAgain'), onPress: refetch }}
      />
    );
  }
  if (data.access === 'denied') {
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
  return data.workouts.length === 0 ? <NoWorkoutsState /> : <UnlinkedWorkouts {...props} />;
}

function useSelectedTypeNames(): string {
  const { t } = useTranslation();
  const workoutTypes = useSettingsStore((settings) => settings.workoutTypes);
  return useFormatters().joinList(workoutTypes.map((type) => t(`workout.types.${type}`)));
}

function ReadErrorState({ error, onRetry }: { error: Error; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="rows">
        <ListRow
          leading={<IconTile icon="error-outline" tone="danger" />}
          title={t('workout.readFailed')}
          subtitle={error instanceof TimeoutError ? t('workout.readTimedOut') : t('workout.readRejected')}
        />
      </Card>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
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

function UnlinkedWorkouts({ healthQuery, listQuery, practiceId }: WorkoutImportContentProps) {
  const { t } = useTranslation();
  const types = useSelectedTypeNames();
  const items = listQuery.data;
  if (!items) return <QueryFallback query={listQuery} />;
  // Empty placeholder data is the result from before the health store answered.
  if (items.length === 0 && listQuery.isPlaceholderData) return <Skeleton />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="done-all"
        title={t('workout.allImportedTitle')}
        message={t('workout.allImportedMessage', { types })}
        action={{ label: t('workout.checkAgain'), variant: 'secondary', onPress: healthQuery.refetch }}
      />
    );
  }
  return (
    <>
      <AppText color="secondary">{t('workout.listCaption', { types })}</AppText>
      {practiceId ? (
        <WorkoutLinkList workouts={items.map(({ workout }) => workout)} practiceId={practiceId} />
      ) : (
        <WorkoutImportList items={items} />
      )}
    </>
  );
}
