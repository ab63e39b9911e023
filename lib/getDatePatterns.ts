import type { Language } from '@/lib/schemas/settings';
import { dayFirstDatePatterns, datePatterns as monthFirstDatePatterns } from '@/locales/en/dates';
import { datePatterns as japaneseDatePatterns } from '@/locales/ja/dates';

// Intl cannot decide this: for a region without English locale data, such as Brazil, it falls back to en-US.
const MONTH_FIRST_REGION_CODES = 'US AS GU MH MP PR UM VI CA PH JP CN KR TW MN HU LT'.split(' ');

export type DatePatternKey = keyof typeof monthFirstDatePatterns;

/** Returns date-fns patterns. In English, `regionCode` (ISO 3166-1) decides the order of day and month. */
export function getDatePatterns(
  language: Language,
  regionCode: string | null,
): Record<DatePatternKey, string> {
  if (language === 'ja') return japaneseDatePatterns;
  const isMonthFirst = MONTH_FIRST_REGION_CODES.includes(regionCode ?? 'US');
  return isMonthFirst ? monthFirstDatePatterns : dayFirstDatePatterns;
}
