import { sql, type SqlBool } from 'kysely';

import type { IsoDate } from '@/lib/dates';
import { getPeriodRange, type StatsPeriod } from '@/lib/statsPeriods';

/** An SQL condition: the `date` column of `tableName` is within `period`. */
export function buildPeriodCondition(
  tableName: 'practices' | 'matches',
  period: StatsPeriod,
  today: IsoDate,
) {
  const { startDate, endDate } = getPeriodRange(period, today);
  return sql<SqlBool>`${sql.id(tableName, 'date')} between ${startDate} and ${endDate}`;
}
