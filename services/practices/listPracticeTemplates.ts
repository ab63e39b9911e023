import { sql } from 'kysely';

import type { PracticeTemplate } from '@/lib/practiceDefaults';
import type { ServiceContext } from '@/services/ServiceContext';

/** Returns the latest non-visiting practice of each weekday, newest first. */
export async function listPracticeTemplates({ database }: ServiceContext): Promise<PracticeTemplate[]> {
  // With max(), SQLite takes the other columns from the row that has the maximum.
  const { rows } = await sql<PracticeTemplate>`
    select date, startTime, durationMin, dojoId, max(date || coalesce(startTime, '')) as latestStart
    from practices where not isVisiting
    group by strftime('%w', date) order by latestStart desc
  `.execute(database);
  return rows;
}
