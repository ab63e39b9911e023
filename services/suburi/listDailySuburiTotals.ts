import { sql } from 'kysely';

import type { DateRange, IsoDate } from '@/lib/dates';
import type { ServiceContext } from '@/services/ServiceContext';

export type DailySuburiTotal = { date: IsoDate; totalCount: number };

/** Adds Quick suburi and the suburi of live practices. Dates without entries are omitted. */
export async function listDailySuburiTotals(
  { database }: ServiceContext,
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
      where practices.date between ${startDate} and ${endDate}
    ) group by date order by date
  `.execute(database);
  return rows;
}
