import { sql } from 'kysely';

import { getMonthRange, isInRange, mergeRanges } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import type { DateRange, IsoDate } from '@/lib/dates';
import { listTrendRanges, type TrendOptions } from '@/lib/statsPeriods';
import { buildCountedCondition } from '@/services/practices/practiceConditions';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { listDailySuburiTotals } from '@/services/suburi/listDailySuburiTotals';

type PracticeTotals = { practiceCount: number; totalMinutes: number };

/** A date that has at least one live practice. Its totals are 0 when none of them counts. */
type PracticeDay = PracticeTotals & { date: IsoDate };

export type TrendPoint = PracticeTotals & DateRange;
export type MonthSummary = Awaited<ReturnType<typeof getMonthSummary>>;

async function listPracticeDays(
  context: ServiceContext,
  { startDate, endDate }: DateRange,
): Promise<PracticeDay[]> {
  const { rows } = await sql<PracticeDay>`
    select date, sum(isCounted) as practiceCount, sum(isCounted * durationMin) as totalMinutes from (
      select date, durationMin, ${buildCountedCondition(getToday(context))} as isCounted from practices
      where date between ${startDate} and ${endDate}
    ) group by date
  `.execute(context.database);
  return rows;
}

async function listEventDates(
  { database }: ServiceContext,
  { startDate, endDate }: DateRange,
): Promise<IsoDate[]> {
  const rangeCondition = sql`date between ${startDate} and ${endDate}`;
  const { rows } = await sql<{ date: IsoDate }>`
    select date from matches where ${rangeCondition} union select date from gradings where ${rangeCondition}
  `.execute(database);
  return rows.map((row) => row.date);
}

function sumPracticeDays(days: PracticeDay[]): PracticeTotals {
  return {
    practiceCount: sumBy(days, (day) => day.practiceCount),
    totalMinutes: sumBy(days, (day) => day.totalMinutes),
  };
}

export async function getMonthSummary(context: ServiceContext, monthDate: IsoDate) {
  const range = getMonthRange(monthDate);
  // Queued together, so that the slower cards below the calendar cannot run between these queries.
  const [practiceDays, eventDates, suburiTotals] = await Promise.all([
    listPracticeDays(context, range),
    listEventDates(context, range),
    listDailySuburiTotals(context, range),
  ]);
  return {
    range,
    practiceDays,
    /** The dates that have a match or a grading. */
    eventDates,
    ...sumPracticeDays(practiceDays),
    suburiTotal: sumBy(suburiTotals, (day) => day.totalCount),
  };
}

/** Returns 12 points, oldest first, empty ones included. */
export async function listTrendPoints(context: ServiceContext, options: TrendOptions): Promise<TrendPoint[]> {
  const ranges = listTrendRanges(options, getToday(context));
  const fullRange = ranges.reduce(mergeRanges);
  const days = await listPracticeDays(context, fullRange);
  return ranges.map((range) => ({
    ...range,
    ...sumPracticeDays(days.filter((day) => isInRange(day.date, range))),
  }));
}
