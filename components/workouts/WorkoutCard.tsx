import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { MetricRow } from '@/components/common/MetricRow';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useUnlinkWorkout } from '@/hooks/workouts/useWorkoutImport';
import type { Practice } from '@/lib/schemas/entities';
import type { Workout } from '@/lib/workout';
import { getWorkoutStart } from '@/lib/workoutImport';

const METRIC_NAMES = ['durationMin', 'avgHr', 'maxHr', 'kcal'] as const;

type WorkoutMetrics = Pick<Workout, (typeof METRIC_NAMES)[number]>;

function MetricsCard({ values, children }: { values: WorkoutMetrics; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {children}
      <View style={styles.metrics}>
        <MetricRow
          metrics={METRIC_NAMES.map((name) => ({ value: values[name], label: t(`workout.metrics.${name}`) }))}
        />
      </View>
    </RowGroup>
  );
}

type WorkoutCardProps = { workout: Workout; badgeLabel: string | null; onPress(): void };

export function WorkoutCard({ workout, badgeLabel, onPress }: WorkoutCardProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime, joinDetails, joinList } = useFormatters();
  const { date, startTime } = getWorkoutStart(workout);
  const subtitle = joinDetails([formatTime(startTime), t(`workout.types.${workout.type}`)]);
  const metricLabels = METRIC_NAMES.map(
    (name) => workout[name] !== null && `${workout[name]} ${t(`workout.metrics.${name}`)}`,
  );
  return (
    <Touchable label={joinList([formatDay(date), subtitle, badgeLabel, ...metricLabels])} onPress={onPress}>
      <MetricsCard values={workout}>
        <ListRow
          icon="watch"
          title={formatDay(date)}
          subtitle={subtitle}
          accessory={badgeLabel !== null && <Badge label={badgeLabel} />}
          trailing={<Icon name="chevron-right" />}
        />
      </MetricsCard>
    </Touchable>
  );
}

export function LinkedWorkoutCard({ practice }: { practice: Practice }) {
  const { t } = useTranslation();
  const confirmAndUnlink = useUnlinkWorkout();
  return (
    <MetricsCard values={practice}>
      <ListRow
        icon="watch"
        title={t('workout.title')}
        accessory={
          <Button
            variant="text"
            size="sm"
            label={t('workout.unlink')}
            onPress={() => confirmAndUnlink(practice.id)}
          />
        }
      />
    </MetricsCard>
  );
}

const styles = StyleSheet.create({
  metrics: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
