import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type IsoDate = string;

/** A local time of day as `HH:mm`. */
export type IsoTime = string;

/** Both bounds are inclusive. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };

export function toIsoDate(instant: Date | number): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

export function toIsoTime(instant: Date | number): IsoTime {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the start of `date` in the device's time zone. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

/** Returns `time` on a fixed date, so that a clock change today cannot shift it. */
export function parseIsoTime(time: IsoTime): Date {
  return parseISO(`2026-01-15T${time}`);
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseIsoDate(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseIsoDate(endDate), parseIsoDate(startDate));
}

/** Returns the latest date that any record except a planned practice can have. */
export function getMaxRecordDate(today: IsoDate): IsoDate {
  return shiftDate(today, 1);
}

/** Clamps to the end of a shorter month: 2024-02-29 plus 12 months is 2025-02-28. */
export function shiftDateByMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(parseIsoDate(date), monthCount));
}

/** 0 is Sunday. */
export function getWeekdayIndex(date: IsoDate): number {
  return parseIsoDate(date).getDay();
}

export type CalendarDuration = { years: number; months: number; days: number };

/** Returns the completed years, months and days from `startDate` to an `endDate` on or after it. */
export function calculateDuration(startDate: IsoDate, endDate: IsoDate): CalendarDuration {
  const calendarMonthCount = differenceInCalendarMonths(parseIsoDate(endDate), parseIsoDate(startDate));
  const isLastMonthComplete = shiftDateByMonths(startDate, calendarMonthCount) <= endDate;
  const monthCount = isLastMonthComplete ? calendarMonthCount : calendarMonthCount - 1;
  return {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
    days: countDaysBetween(shiftDateByMonths(startDate, monthCount), endDate),
  };
}
