import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SheetEntryList } from '@/components/log/SheetEntryList';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useWorkoutImport } from '@/hooks/workouts/useWorkoutImport';
import type { ImportableWorkout } from '@/services/workouts/importableWorkouts';

import { WorkoutCard } from './WorkoutCard';

type WorkoutListProps = {
  caption: string;
  items: ImportableWorkout[];
  /** When set, a tap links the workout to this practice. */
  practiceId?: string;
};

export function WorkoutList({ caption, items, practiceId }: WorkoutListProps) {
  const { t } = useTranslation();
  const { importAsNewPractice, linkToPractice } = useWorkoutImport();
  const [selectedItem, setSelectedItem] = useState<ImportableWorkout | null>(null);
  const sheet = useOverlay();

  function getBadgeLabel({ candidatePractices }: ImportableWorkout): string | null {
    const practices = candidatePractices.filter(({ id }) => practiceId === undefined || id === practiceId);
    if (practices.length === 0) return null;
    return practices.some(({ status }) => status === 'planned')
      ? t('workout.matchesPlan')
      : t('workout.sameDay');
  }

  function selectWorkout(item: ImportableWorkout) {
    if (practiceId) return linkToPractice(item.workout, practiceId);
    if (item.candidatePractices.length === 0) return importAsNewPractice(item.workout);
    setSelectedItem(item);
    sheet.openOverlay();
  }

  return (
    <>
      <AppText color="secondary">{caption}</AppText>
      {items.map((item) => (
        <WorkoutCard
          key={item.workout.id}
          workout={item.workout}
          badgeLabel={getBadgeLabel(item)}
          onPress={() => selectWorkout(item)}
        />
      ))}
      {selectedItem && (
        <BottomSheet title={t('workout.choosePractice')} control={sheet}>
          <SheetEntryList
            entries={selectedItem.candidatePractices}
            onPressEntry={({ id }) => sheet.closeOverlay(() => linkToPractice(selectedItem.workout, id))}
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
