import { sql, type SqlBool } from 'kysely';

import type { IsoDate } from '@/lib/dates';

/**
 * The SQL condition for a row of `practices` that counts in statistics and visit counts: it is live, and either
 * reviewed, or dated up to `today` with a workout, jigeiko or suburi.
 */
export function buildCountedCondition(today: IsoDate) {
  return sql<SqlBool>`(practices.deletedAt is null and (
    practices.status = 'reviewed'
    or (practices.date <= ${today} and (
      practices.workoutId is not null
      or exists (select 1 from jigeiko where practiceId = practices.id and deletedAt is null)
      or exists (select 1 from suburiEntries where practiceId = practices.id and deletedAt is null and count > 0)
    ))
  ))`;
}
