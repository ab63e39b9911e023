import { getMonthRange, getMonthStart, getWeekRange, isInRange } from '@/lib/calendar';
import { shiftDate, shiftDateByMonths, type DateRange, type IsoDate } from '@/lib/dates';

export const STATS_PERIODS = ['last30Days', 'last12Months', 'allTime'] as const;
export const TREND_INTERVALS = ['week', 'month'] as const;
const TREND_RANGE_COUNT = 12;

export type StatsPeriod = (typeof STATS_PERIODS)[number];
export type TrendInterval = (typeof TREND_INTERVALS)[number];
export type TrendOptions = { interval: TrendInterval; monthDate: IsoDate; firstWeekdayIndex: number };

/** Only `allTime` includes the records that are dated tomorrow. */
export function getPeriodRange(period: StatsPeriod, today: IsoDate): DateRange {
  switch (period) {
    case 'last30Days':
      return { startDate: shiftDate(today, -29), endDate: today };
    case 'last12Months':
      return { startDate: shiftDate(shiftDateByMonths(today, -12), 1), endDate: today };
    case 'allTime':
      return { startDate: '0000-01-01', endDate: '9999-12-31' };
  }
}

/**
 * Returns the 12 weeks or months that end with the month of `monthDate`, oldest first. In the current month the
 * last week is the current one, because later weeks would read as weeks without practice.
 */
export function listTrendRanges(
  { interval, monthDate, firstWeekdayIndex }: TrendOptions,
  today: IsoDate,
): DateRange[] {
  const monthRange = getMonthRange(monthDate);
  const lastDate = isInRange(today, monthRange) ? today : monthRange.endDate;
  return Array.from({ length: TREND_RANGE_COUNT }, (_, index) => {
    const offset = index + 1 - TREND_RANGE_COUNT;
    return interval === 'month'
      ? getMonthRange(shiftDateByMonths(getMonthStart(monthDate), offset))
      : getWeekRange(shiftDate(lastDate, offset * 7), firstWeekdayIndex);
  });
}
