// Every list of ratings here is ordered oldest first.
import { getMonthStart } from '@/lib/calendar';
import { compareStrings } from '@/lib/collections';
import { shiftDateByMonths, type IsoDate } from '@/lib/dates';
import type { Rating } from '@/lib/schemas/entities';
import { toCachedProseKey, toSearchWords } from '@/lib/searchKey';

/** The number of ratings that a row of marks shows. */
export const LAST_RATING_COUNT = 5;
const TREND_WINDOW_SIZE = 10;
const MIN_TREND_RATING_COUNT = 6;
const CHART_MONTH_COUNT = 12;

export const THEME_SORT_ORDERS = ['recent', 'hardest'] as const;

export type ThemeSortOrder = (typeof THEME_SORT_ORDERS)[number];
export type DatedRating = { date: IsoDate; rating: Rating };
export type RatingCounts = { ratingCount: number; achievedCount: number };
export type MonthRatings = { monthDate: IsoDate; ratings: Rating[] };

export function countRating(ratings: Rating[], countedRating: Rating): number {
  return ratings.filter((rating) => rating === countedRating).length;
}

export function calculateRatingCounts(ratings: Rating[]): RatingCounts {
  return { ratingCount: ratings.length, achievedCount: countRating(ratings, 'achieved') };
}

/**
 * Compares the last 10 ratings with the 10 before them. Fewer than 20 are split in halves, and `recent` takes the
 * middle one of an odd count. Returns null below 6 ratings.
 */
export function calculateTrend(ratings: Rating[]): { recent: RatingCounts; previous: RatingCounts } | null {
  if (ratings.length < MIN_TREND_RATING_COUNT) return null;
  const windowSize = Math.min(TREND_WINDOW_SIZE, Math.ceil(ratings.length / 2));
  return {
    recent: calculateRatingCounts(ratings.slice(-windowSize)),
    previous: calculateRatingCounts(ratings.slice(-2 * windowSize, -windowSize)),
  };
}

/** Returns the number of `not` among the last 10 ratings. */
export function countRecentUnmet(ratings: Rating[]): number {
  return countRating(ratings.slice(-TREND_WINDOW_SIZE), 'not');
}

export function sortHardestFirst<Theme extends { recentUnmetCount: number; latestDate: IsoDate }>(
  themes: Theme[],
): Theme[] {
  return [...themes].sort(
    (left, right) =>
      right.recentUnmetCount - left.recentUnmetCount || compareStrings(right.latestDate, left.latestDate),
  );
}

/** Returns the `themes` that contain every word of `searchText`. */
export function filterThemes<Theme extends { text: string }>(themes: Theme[], searchText: string): Theme[] {
  const words = toSearchWords(searchText);
  return themes.filter(({ text }) => words.every((word) => toCachedProseKey(text).includes(word)));
}

/** Returns the 12 months up to the latest rating, or no months until the ratings span two. */
export function listChartMonths(datedRatings: DatedRating[]): MonthRatings[] {
  const monthDates = datedRatings.map(({ date }) => getMonthStart(date));
  const lastMonthDate = monthDates.at(-1);
  if (lastMonthDate === undefined || lastMonthDate === monthDates[0]) return [];
  return Array.from({ length: CHART_MONTH_COUNT }, (_, monthIndex) => {
    const monthDate = shiftDateByMonths(lastMonthDate, monthIndex + 1 - CHART_MONTH_COUNT);
    const monthRatings = datedRatings.filter((_rating, index) => monthDates[index] === monthDate);
    return { monthDate, ratings: monthRatings.map(({ rating }) => rating) };
  });
}
