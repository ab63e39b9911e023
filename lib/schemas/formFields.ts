// Field schemas convert typed input to stored values. Each error message is a key of `validation` in locales/.
import { z } from 'zod';

import { getMaxRecordDate, type IsoDate } from '@/lib/dates';
import {
  MAX_DURATION_MINUTES,
  MAX_NAME_LENGTH,
  MAX_SUBURI_COUNT,
  MAX_TEXT_LENGTH,
  MAX_THEME_LENGTH,
  MIN_DURATION_MINUTES,
} from '@/lib/limits';
import { isWithinLength } from '@/lib/text';

import { freeTextSchema, isSupportedDate } from './values';

const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/;
const DIGIT_PATTERN = /\p{Nd}/gu;
const ARABIC_THOUSANDS_SEPARATOR = '\u066c';

/** Unicode encodes each script's digits consecutively from 0, so a digit's value is its offset in that run. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (String.fromCodePoint(codePoint - offset - 1).match(DIGIT_PATTERN)) offset += 1;
  return String(offset % 10);
}

/** Parses a whole number in the digits of any script, with optional thousands commas; returns null for other text. */
function parseCount(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .replace(DIGIT_PATTERN, toAsciiDigit)
    .replaceAll(ARABIC_THOUSANDS_SEPARATOR, ',')
    .trim();
  return WHOLE_NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/,/g, '')) : null;
}

function createTextField(maxLength: number, errorKey: string) {
  return freeTextSchema.trim().refine((text) => isWithinLength(text, maxLength), errorKey);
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

export const durationField = createCountField(
  MIN_DURATION_MINUTES,
  MAX_DURATION_MINUTES,
  'durationOutOfRange',
);
export const suburiCountField = createCountField(0, MAX_SUBURI_COUNT, 'countOutOfRange');

export const dateField = z.iso.date().refine(isSupportedDate, 'dateOutOfRange');

/** The date of any record except a planned practice. */
export function createRecordDateField(today: IsoDate) {
  return dateField.refine((date) => date <= getMaxRecordDate(today), 'futureDate');
}
