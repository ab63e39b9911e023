import type { TFunction } from 'i18next';

import type { Metric } from '@/components/common/MetricRow';
import type { WorkoutMetrics } from '@/lib/workout';

const METRIC_NAMES = ['durationMin', 'avgHr', 'maxHr', 'kcal'] as const;

/** Returns the labeled values for a MetricRow. The duration is omitted when `values` has none. */
export function listWorkoutMetrics(
  t: TFunction,
  values: WorkoutMetrics & { durationMin?: number },
): Metric[] {
  return METRIC_NAMES.flatMap((name) => {
    const value = values[name];
    return value === undefined ? [] : { value, label: t(`workout.metrics.${name}`) };
  });
}
