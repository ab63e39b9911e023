// The value types that records, settings and forms share. Their bounds leave room for every later calculation.
import { z } from 'zod';

import type { IsoDate } from '@/lib/dates';

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';
const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);
const MAX_ORDER = 1_000_000_000;
const COUNTER_MARGIN = 1_000_000;

export function isSupportedDate(date: IsoDate): boolean {
  return MIN_DATE <= date && date <= MAX_DATE;
}

/**
 * For a value that an edit can increment. A value up to COUNTER_MARGIN above `maxValue` is clamped, not refused,
 * so that editing a valid record cannot make it invalid.
 */
function createCounterSchema(minValue: number, maxValue: number) {
  return z
    .int()
    .min(minValue)
    .max(maxValue + COUNTER_MARGIN)
    .overwrite((value) => Math.min(value, maxValue));
}

/** Drops U+0000, at which SQLite bindings truncate a string. */
export const freeTextSchema = z.string().overwrite((text) => text.replaceAll('\0', ''));

export const idSchema = z
  .string()
  .refine((id) => id !== '' && !id.includes('\0'), 'Expected a non-empty id without U+0000');

export const dateSchema = z.iso
  .date()
  .refine(isSupportedDate, `Expected a date from ${MIN_DATE} to ${MAX_DATE}`);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = createCounterSchema(0, MAX_TIMESTAMP);

/** A record's position among its siblings. */
export const orderSchema = createCounterSchema(-MAX_ORDER, MAX_ORDER);
