import { shiftDate } from '@/lib/dates';

import { buildReviewedPractice, buildTheme } from './builders';

const RATINGS_BY_SYMBOL = { '○': 'achieved', '△': 'soso', '×': 'not', '-': 'none' };

export const parseRatings = (symbols) => [...symbols].map((symbol) => RATINGS_BY_SYMBOL[symbol]);

/**
 * Returns the records of one reviewed practice per day, with the ids `day0`, `day1` and so on.
 * `{ A: '×△○' }` rates the theme A on the first three days; `-` leaves it unrated.
 */
export function buildThemeHistory(symbolsByText, startDate = '2026-11-01') {
  const dayCount = Math.max(...Object.values(symbolsByText).map((symbols) => symbols.length));
  return {
    practices: Array.from({ length: dayCount }, (_, dayIndex) =>
      buildReviewedPractice({ id: `day${dayIndex}`, date: shiftDate(startDate, dayIndex) }),
    ),
    themes: Object.entries(symbolsByText).flatMap(([text, symbols], order) =>
      parseRatings(symbols).map((rating, dayIndex) =>
        buildTheme({ practiceId: `day${dayIndex}`, text, rating, order }),
      ),
    ),
  };
}
