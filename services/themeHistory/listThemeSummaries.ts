import { sql } from 'kysely';

import { defineTransaction } from '@/database/defineTransaction';
import type { IsoDate } from '@/lib/dates';
import type { Rating } from '@/lib/schemas/entities';
import {
  calculateRatingCounts,
  countRecentUnmet,
  LAST_RATING_COUNT,
  type RatingCounts,
} from '@/lib/themeHistory';
import type { ServiceContext } from '@/services/ServiceContext';

import { fillThemeKeys } from './fillThemeKeys';

/** `text` is the spelling of the latest rating. */
type LatestRating = { themeKey: string; text: string; latestRating: Rating; latestDate: IsoDate };

export type ThemeSummary = LatestRating &
  RatingCounts & {
    /** At most five, oldest first. */
    lastRatings: Rating[];
    recentUnmetCount: number;
  };

/**
 * Returns each theme that has a rating in a reviewed practice, the most recently rated first. The transaction
 * keeps the queries of the other Stats cards from running between its statements, so the top card loads first.
 */
export const listThemeSummaries = defineTransaction(async (context: ServiceContext) => {
  await fillThemeKeys(context);
  // In a query with one max(), SQLite takes the columns outside an aggregate from the row that has the maximum.
  const { rows } = await sql<LatestRating & { ratingsJson: string }>`
    select themeKey, text, rating as latestRating, date as latestDate, ratingsJson
    from (
      select themeKey, text, rating, date, reviewedAt, "order",
        max(format('%s %016d %s', date, reviewedAt, themeId)) as sortKey,
        json_group_array(rating order by date, reviewedAt, themeId) as ratingsJson
      from themeRatings group by themeKey
    )
    order by date desc, reviewedAt desc, "order", sortKey
  `.execute(context.database);
  return rows.map(({ ratingsJson, ...latestRating }): ThemeSummary => {
    const ratings: Rating[] = JSON.parse(ratingsJson);
    return {
      ...latestRating,
      ...calculateRatingCounts(ratings),
      lastRatings: ratings.slice(-LAST_RATING_COUNT),
      recentUnmetCount: countRecentUnmet(ratings),
    };
  });
});
