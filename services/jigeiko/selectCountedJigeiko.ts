import { sql } from 'kysely';

import { getPeriodStartDate, type StatsPeriod } from '@/lib/statsPeriods';
import { isCountedPractice } from '@/services/practices/isCountedPractice';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

/** A subquery of `personId`, `stance` and `date` for the live jigeiko of the counted practices in `period`. */
export function selectCountedJigeiko(context: ServiceContext, period: StatsPeriod) {
  const today = getToday(context);
  // `cross join` makes practices the outer loop, so each practice is tested once.
  return sql`
    select jigeiko.personId, jigeiko.stance, practices.date from practices
    cross join jigeiko on jigeiko.practiceId = practices.id and jigeiko.deletedAt is null
    where ${isCountedPractice(today)} and practices.date >= ${getPeriodStartDate(period, today)}
  `;
}
