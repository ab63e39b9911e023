import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/common/Badge';
import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { MetricRow, type Metric } from '@/components/common/MetricRow';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useWorkoutMetrics } from '@/hooks/workouts/useWorkoutMetrics';
import type { Practice } from '@/lib/schemas/entities';
import type { Workout } from '@/lib/workout';
import { getWorkoutStart } from '@/lib/workoutImport';

import { listWorkoutMetrics } from './listWorkoutMetrics';
import { UnlinkButton } from './UnlinkButton';

function MetricsCard({ metrics, children }: { metrics: Metric[]; children: ReactNode }) {
  return (
    <RowGroup>
      {children}
      <View style={styles.metrics}>
        <MetricRow metrics={metrics} />
      </View>
    </RowGroup>
  );
}

type WorkoutCardProps = { workout: Workout; badge?: BadgeProps; onPress(): void };

export function WorkoutCard({ workout, badge, onPress }: WorkoutCardProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime, joinDetails, joinList } = useFormatters();
  const { date, startTime } = getWorkoutStart(workout);
  const subtitle = joinDetails([formatTime(startTime), t(`workout.types.${workout.type}`)]);
  const metrics = listWorkoutMetrics(t, workout);
  const metricLabels = metrics.map(({ value, label }) => value !== null && `${value} ${label}`);
  return (
    <Touchable label={joinList([formatDay(date), subtitle, badge?.label, ...metricLabels])} onPress={onPress}>
      <MetricsCard metrics={metrics}>
        <ListRow
          icon="watch"
          title={formatDay(date)}
          subtitle={subtitle}
          accessory={badge && <Badge {...badge} />}
          trailing={<Icon name="chevron-right" />}
        />
      </MetricsCard>
    </Touchable>
  );
}

/** Omits the duration: the user can edit the practice's, so it is not the watch's value. */
export function LinkedWorkoutCard({ practice }: { practice: Practice }) {
  const { t } = useTranslation();
  const metrics = listWorkoutMetrics(t, useWorkoutMetrics(practice));
  return (
    <MetricsCard metrics={metrics}>
      <ListRow
        icon="watch"
        title={t('workout.title')}
        accessory={<UnlinkButton practiceId={practice.id} />}
      />
    </MetricsCard>
  );
}

const styles = StyleSheet.create({
  metrics: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
