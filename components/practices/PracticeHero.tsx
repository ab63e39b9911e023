import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard, HeroDivider, HeroHeading } from '@/components/common/HeroCard';
import { IconButton } from '@/components/common/IconButton';
import { MetricRow } from '@/components/common/MetricRow';
import { LAYOUT } from '@/components/theme/layout';
import { listWorkoutMetrics } from '@/components/workouts/listWorkoutMetrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useWorkoutMetrics } from '@/hooks/workouts/useWorkoutMetrics';
import type { PracticePageData } from '@/services/practices/findPracticePageData';

export function PracticeHero({
  practice,
  onEdit,
}: {
  practice: PracticePageData['practice'];
  onEdit(): void;
}) {
  const { t } = useTranslation();
  const { formatDay, formatQuantity, formatReference, formatTime, joinDetails } = useFormatters();
  const metricValues = { ...useWorkoutMetrics(practice), durationMin: practice.durationMin };
  const hasWorkout = practice.workoutId !== null;
  const detail = joinDetails([
    practice.startTime && formatTime(practice.startTime),
    !hasWorkout && formatQuantity(practice.durationMin, 'minutes'),
    formatReference(practice.dojoName, practice.deletedDojoId),
  ]);
  const caption = joinDetails([
    t(`practice.status.${practice.status}`),
    practice.isVisiting && t('practice.visiting'),
  ]);

  return (
    <HeroCard watermark={false}>
      <View style={[LAYOUT.row, styles.headingRow]}>
        <View style={LAYOUT.fill}>
          <HeroHeading caption={caption} title={formatDay(practice.date)} detail={detail} />
        </View>
        <IconButton variant="hero" icon="edit" label={t('review.editPractice')} onPress={onEdit} />
      </View>
      {hasWorkout && (
        <>
          <HeroDivider />
          <MetricRow isOnHero metrics={listWorkoutMetrics(t, metricValues)} />
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  headingRow: { alignItems: 'flex-start' },
});
