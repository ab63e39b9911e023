import { sql } from 'kysely';

import type { DateRange, IsoDate } from '@/lib/dates';
import { buildCountedCondition } from '@/services/practices/practiceConditions';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

export type DailySuburiTotal = { date: IsoDate; totalCount: number };

/** Adds Quick suburi and the suburi of the practices that count. Dates without entries are omitted. */
export async function listDailySuburiTotals(
  context: ServiceContext,
  { startDate, endDate }: DateRange,
): Promise<DailySuburiTotal[]> {
  // An entry of a practice is dated by the practice: a sync can merge an entry that predates a date change.
  const { rows } = await sql<DailySuburiTotal>`
    select date, sum(count) as totalCount from (
      select date, count from suburiEntries
      where practiceId is null and date between ${startDate} and ${endDate}
      union all
      select practices.date, suburiEntries.count from practices
      join suburiEntries on suburiEntries.practiceId = practices.id
      where practices.date between ${startDate} and ${endDate} and ${buildCountedCondition(getToday(context))}
    ) group by date order by date
  `.execute(context.database);
  return rows;
}
