import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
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
