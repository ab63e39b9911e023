import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import type { BadgeProps } from '@/components/common/Badge';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SheetEntryList } from '@/components/log/SheetEntryList';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useWorkoutImport } from '@/hooks/workouts/useWorkoutImport';
import type { Workout } from '@/lib/workout';
import { getWorkoutStart } from '@/lib/workoutImport';
import type { ImportableWorkout } from '@/services/workouts/importableWorkouts';

import { WorkoutCard } from './WorkoutCard';

/** A tap on a workout creates a practice, links the matching one, or opens a sheet with that day's practices. */
export function WorkoutImportList({ items }: { items: ImportableWorkout[] }) {
  const { t } = useTranslation();
  const { importAsNewPractice, linkToPractice } = useWorkoutImport();
  const [selectedItem, setSelectedItem] = useState<ImportableWorkout | null>(null);
  const sheet = useOverlay();

  function getBadge({ action }: ImportableWorkout): BadgeProps | undefined {
    if (action.type === 'create') return undefined;
    if (action.type === 'choose') return { label: t('workout.needsChoice'), tone: 'warning' };
    return { label: t(`workout.matches.${action.practice.status}`) };
  }

  function selectWorkout(item: ImportableWorkout) {
    const { workout, action } = item;
    if (action.type === 'create') return importAsNewPractice(workout);
    if (action.type === 'link') return linkToPractice(action.practice.id, workout);
    setSelectedItem(item);
    sheet.openOverlay();
  }

  return (
    <>
      {items.map((item) => (
        <WorkoutCard
          key={item.workout.id}
          workout={item.workout}
          badge={getBadge(item)}
          onPress={() => selectWorkout(item)}
        />
      ))}
      {selectedItem && (
        <BottomSheet title={t('workout.choosePractice')} control={sheet}>
          <WorkoutSummary workout={selectedItem.workout} />
          <SheetEntryList
            entries={selectedItem.candidatePractices}
            onPressEntry={({ id }) => sheet.closeOverlay(() => linkToPractice(id, selectedItem.workout))}
          />
          <Card variant="rows">
            <ListRow
              icon="add"
              title={t('practice.newTitle')}
              subtitle={t('workout.newPracticeDetail')}
              onPress={() => sheet.closeOverlay(() => importAsNewPractice(selectedItem.workout))}
            />
          </Card>
        </BottomSheet>
      )}
    </>
  );
}

function WorkoutSummary({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const { formatQuantity, formatTime, joinDetails } = useFormatters();
  return (
    <AppText isCompact color="secondary">
      {joinDetails([
        formatTime(getWorkoutStart(workout).startTime),
        t(`workout.types.${workout.type}`),
        formatQuantity(workout.durationMin, 'minutes'),
      ])}
    </AppText>
  );
}
