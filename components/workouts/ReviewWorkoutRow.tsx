import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { IconTile } from '@/components/common/Tile';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useSuggestedWorkout } from '@/hooks/workouts/useSuggestedWorkout';
import { useLinkWorkout } from '@/hooks/workouts/useWorkoutLink';
import { useWorkoutMetrics } from '@/hooks/workouts/useWorkoutMetrics';
import type { Formatters } from '@/lib/formatters';
import type { Practice } from '@/lib/schemas/entities';
import type { WorkoutMetrics } from '@/lib/workout';
import { getWorkoutStart } from '@/lib/workoutImport';

import { UnlinkButton } from './UnlinkButton';

type WorkoutRowProps = { practice: Practice };

/** One row for a RowGroup: "Link a workout", that day's workout with a Link button, or the linked workout. */
export function ReviewWorkoutRow({ practice }: WorkoutRowProps) {
  return practice.workoutId === null ? (
    <UnlinkedRow practice={practice} />
  ) : (
    <LinkedRow practice={practice} />
  );
}

function formatMetrics({ avgHr, kcal }: WorkoutMetrics, { formatQuantity, joinDetails }: Formatters): string {
  return joinDetails([
    avgHr !== null && formatQuantity(avgHr, 'heartRate'),
    kcal !== null && formatQuantity(kcal, 'calories'),
  ]);
}

function UnlinkedRow({ practice }: WorkoutRowProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatQuantity, formatTime, joinDetails, joinList } = formatters;
  const workout = useSuggestedWorkout(practice);
  const linkWorkout = useLinkWorkout();

  if (!workout) {
    return (
      <ListRow
        icon="watch"
        title={t('workout.linkTitle')}
        subtitle={t('workout.linkDetail')}
        onPress={() => navigation.navigate('WorkoutImport', { practiceId: practice.id })}
      />
    );
  }
  return (
    <ListRow
      icon="watch"
      title={joinList([t(`workout.types.${workout.type}`), formatTime(getWorkoutStart(workout).startTime)])}
      subtitle={joinDetails([
        formatQuantity(workout.durationMin, 'minutes'),
        formatMetrics(workout, formatters),
      ])}
      accessory={
        <Button
          size="sm"
          variant="secondary"
          label={t('workout.link')}
          onPress={() => linkWorkout(practice.id, workout)}
        />
      }
    />
  );
}

function LinkedRow({ practice }: WorkoutRowProps) {
  const { t } = useTranslation();
  const metricsText = formatMetrics(useWorkoutMetrics(practice), useFormatters());
  return (
    <ListRow
      leading={<IconTile isSolid icon="watch" />}
      title={t('workout.linkedTitle')}
      subtitle={metricsText || t('workout.noMetrics')}
      accessory={<UnlinkButton practiceId={practice.id} />}
    />
  );
}
