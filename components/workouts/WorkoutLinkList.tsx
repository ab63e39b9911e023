import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyHint } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SectionLabel } from '@/components/common/SectionHeader';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useRecord } from '@/hooks/common/useRecord';
import { useLinkWorkoutAndClose } from '@/hooks/workouts/useWorkoutImport';
import type { Practice } from '@/lib/schemas/entities';
import type { Workout } from '@/lib/workout';
import { isWorkoutOnDate } from '@/lib/workoutImport';

import { WorkoutCard } from './WorkoutCard';

/** A tap on a workout links it to the practice `practiceId`. The workouts of that practice's date come first. */
export function WorkoutLinkList({ workouts, practiceId }: { workouts: Workout[]; practiceId: string }) {
  const query = useRecord('practices', practiceId);
  if (!query.data) return <QueryFallback query={query} />;
  return <WorkoutSections workouts={workouts} practice={query.data} />;
}

function WorkoutSections({ workouts, practice }: { workouts: Workout[]; practice: Practice }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const linkAndClose = useLinkWorkoutAndClose(practice);
  const sameDayWorkouts = workouts.filter((workout) => isWorkoutOnDate(workout, practice.date));
  const otherWorkouts = workouts.filter((workout) => !isWorkoutOnDate(workout, practice.date));

  const renderCard = (workout: Workout) => (
    <WorkoutCard key={workout.id} workout={workout} onPress={() => linkAndClose(workout)} />
  );

  return (
    <>
      <SectionLabel text={t('workout.sameDay', { date: formatDay(practice.date) })} />
      {sameDayWorkouts.map(renderCard)}
      {sameDayWorkouts.length === 0 && (
        <Card>
          <EmptyHint icon="watch-off" message={t('workout.noneOnDate')} />
        </Card>
      )}
      {otherWorkouts.length > 0 && <SectionLabel text={t('workout.otherDays')} />}
      {otherWorkouts.map(renderCard)}
    </>
  );
}
