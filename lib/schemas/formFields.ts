// Field schemas convert typed input to stored values. Each error message is a key of `validation` in locales/.
import { z } from 'zod';

import { getMaxRecordDate, type IsoDate } from '@/lib/dates';
import {
  MAX_DURATION_MIN,
  MAX_NAME_LENGTH,
  MAX_SUBURI_COUNT,
  MAX_TEXT_LENGTH,
  MAX_THEME_LENGTH,
  MIN_DURATION_MIN,
} from '@/lib/limits';
import { parseCount } from '@/lib/parseCount';
import { isWithinLength } from '@/lib/text';

function createTextField(maxLength: number, errorKey: string) {
  return z
    .string()
    .trim()
    .refine((text) => isWithinLength(text, maxLength), errorKey);
}

function createCountField(minCount: number, maxCount: number, errorKey: string) {
  return z
    .string()
    .transform(parseCount)
    .pipe(z.number(errorKey).min(minCount, errorKey).max(maxCount, errorKey));
}

export const themeField = createTextField(MAX_THEME_LENGTH, 'themeTooLong');
export const longTextField = createTextField(MAX_TEXT_LENGTH, 'textTooLong');
export const nameField = createTextField(MAX_NAME_LENGTH, 'nameTooLong');
export const requiredNameField = nameField.min(1, 'nameRequired');
export const optionalNameField = nameField.transform((name) => name || null);

export const durationField = createCountField(MIN_DURATION_MIN, MAX_DURATION_MIN, 'durationOutOfRange');
export const suburiCountField = createCountField(0, MAX_SUBURI_COUNT, 'countOutOfRange');

/** The date of any record except a planned practice. */
export function createRecordDateField(today: IsoDate) {
  return z.iso.date().refine((date) => date <= getMaxRecordDate(today), 'futureDate');
}
