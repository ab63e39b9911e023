import { sql } from 'kysely';

import type { StatsPeriod } from '@/lib/statsPeriods';
import { buildCountedCondition } from '@/services/practices/practiceConditions';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { buildPeriodCondition } from '@/services/stats/buildPeriodCondition';

/** A subquery of `personId`, `date` and `startTime` for the jigeiko of the counted practices in `period`. */
export function selectCountedJigeiko(context: ServiceContext, period: StatsPeriod) {
  const today = getToday(context);
  // `cross join` makes jigeiko the outer loop, so grouping by person follows an index and needs no sort.
  return sql`
    select jigeiko.personId, practices.date, practices.startTime from jigeiko
    cross join practices on practices.id = jigeiko.practiceId
    where ${buildCountedCondition(today)} and ${buildPeriodCondition('practices', period, today)}
  `;
}
