import { sql } from 'kysely';

import { getPeriodStartDate, type StatsPeriod } from '@/lib/statsPeriods';
import { buildCountedCondition } from '@/services/practices/practiceConditions';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

/** A subquery of `personId`, `stance` and `date` for the live jigeiko of the counted practices in `period`. */
export function selectCountedJigeiko(context: ServiceContext, period: StatsPeriod) {
  const today = getToday(context);
  // `cross join` makes jigeiko the outer loop, so grouping by person follows an index and needs no sort.
  return sql`
    select jigeiko.personId, jigeiko.stance, practices.date from jigeiko
    cross join practices on practices.id = jigeiko.practiceId
    where ${buildCountedCondition(today)} and practices.date >= ${getPeriodStartDate(period, today)}
  `;
}
