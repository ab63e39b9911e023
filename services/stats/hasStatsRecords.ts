import { sql } from 'kysely';

import type { ServiceContext } from '@/services/ServiceContext';

/** True when the log has a practice, a match, a grading or Quick suburi. */
export async function hasStatsRecords({ database }: ServiceContext): Promise<boolean> {
  const { rows } = await sql`
    select 1 from practices
    union all select 1 from matches
    union all select 1 from gradings
    union all select 1 from suburiEntries where practiceId is null and count > 0
    limit 1
  `.execute(database);
  return rows.length > 0;
}
