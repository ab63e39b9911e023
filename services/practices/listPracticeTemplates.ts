import { sql } from 'kysely';

import type { PracticeTemplate } from '@/lib/practiceDefaults';
import type { ServiceContext } from '@/services/ServiceContext';

/** Returns the latest non-visiting practice of each weekday, newest first. */
export async function listPracticeTemplates({ database }: ServiceContext): Promise<PracticeTemplate[]> {
  const { rows } = await sql<PracticeTemplate>`
    with weekdays (weekday) as (values ('0'), ('1'), ('2'), ('3'), ('4'), ('5'), ('6'))
    select date, startTime, durationMin, dojoId from weekdays
    cross join practices on id = (
      select id from practices where strftime('%w', date) = weekday and not isVisiting
      order by date desc, startTime desc limit 1
    )
    order by date desc
  `.execute(database);
  return rows;
}
