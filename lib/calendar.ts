import { splitIntoBatches } from '@/lib/collections';
import {
  countDaysBetween,
  getWeekdayIndex,
  shiftDate,
  shiftDateByMonths,
  type DateRange,
  type IsoDate,
} from '@/lib/dates';

const DAYS_PER_WEEK = 7;

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    shiftDate(startDate, index),
  );
}

export function isInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function mergeRanges(earlierRange: DateRange, laterRange: DateRange): DateRange {
  return { startDate: earlierRange.startDate, endDate: laterRange.endDate };
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(date: IsoDate): DateRange {
  const startDate = getMonthStart(date);
  return { startDate, endDate: shiftDate(shiftDateByMonths(startDate, 1), -1) };
}

/** A `firstWeekdayIndex` of 0 starts the week on Sunday. */
export function getWeekRange(date: IsoDate, firstWeekdayIndex: number): DateRange {
  const startDate = shiftDate(
    date,
    -((getWeekdayIndex(date) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK),
  );
  return { startDate, endDate: shiftDate(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the whole weeks that cover the month of `date`, including the dates of adjacent months. */
export function listCalendarWeeks(date: IsoDate, firstWeekdayIndex: number): IsoDate[][] {
  const monthRange = getMonthRange(date);
  const { startDate } = getWeekRange(monthRange.startDate, firstWeekdayIndex);
  const { endDate } = getWeekRange(monthRange.endDate, firstWeekdayIndex);
  return splitIntoBatches(listDates({ startDate, endDate }), DAYS_PER_WEEK);
}
