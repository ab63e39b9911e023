import type { Practice } from '@/lib/schemas/entities';

type WorkoutFields = Partial<Pick<Practice, 'id' | 'workoutId' | 'avgHr' | 'maxHr' | 'kcal'>>;

export const EMPTY_METRICS = { avgHr: null, maxHr: null, kcal: null };

/**
 * Fills the null metrics of `record` from a `source` with the same workoutId. Returns `record` itself when no
 * metric changes, and for a record that is not a practice.
 */
export function fillMetrics<Fields extends WorkoutFields>(record: Fields, source: WorkoutFields): Fields {
  if (!record.workoutId || record.workoutId !== source.workoutId) return record;
  const avgHr = record.avgHr ?? source.avgHr;
  const maxHr = record.maxHr ?? source.maxHr;
  const kcal = record.kcal ?? source.kcal;
  const isUnchanged = avgHr === record.avgHr && maxHr === record.maxHr && kcal === record.kcal;
  return isUnchanged ? record : { ...record, avgHr, maxHr, kcal };
}
