// Each function returns an SQL condition on a row of `practices`.
import { sql, type SqlBool } from 'kysely';

import type { IsoDate } from '@/lib/dates';

/** The practice has at least one rated theme. */
export function buildRatedCondition() {
  return sql<SqlBool>`exists (select 1 from themes where practiceId = practices.id and rating != 'none')`;
}

/** The practice counts in statistics and visit counts: it is reviewed, or there is a sign that it took place. */
export function buildCountedCondition(today: IsoDate) {
  return sql<SqlBool>`(
    practices.status = 'reviewed'
    or (practices.date <= ${today} and (
      practices.workoutId is not null
      or ${buildRatedCondition()}
      or exists (select 1 from practiceNotes where practiceId = practices.id and text != '')
      or exists (select 1 from jigeiko where practiceId = practices.id)
      or exists (select 1 from suburiEntries where practiceId = practices.id and count > 0)
    ))
  )`;
}

/** The practice is listed as "To review". */
export function buildPendingReviewCondition(today: IsoDate) {
  return sql<SqlBool>`(practices.status = 'planned' and practices.date < ${today})`;
}
