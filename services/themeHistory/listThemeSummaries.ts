import { sql } from 'kysely';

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

/** Returns each theme that has a rating in a reviewed practice, the most recently rated first. */
export async function listThemeSummaries(context: ServiceContext): Promise<ThemeSummary[]> {
  await fillThemeKeys(context);
  const { rows } = await sql<LatestRating & { ratingsJson: string }>`
    select histories.themeKey, text, latest.rating as latestRating, latest.date as latestDate, ratingsJson
    from (
      select themeKey, json_group_array(rating order by date, reviewedAt, themeId) as ratingsJson
      from themeRatings group by themeKey
    ) as histories
    cross join themeRatings as latest on latest.themeId = (
      select themeId from themeRatings where themeKey = histories.themeKey
      order by date desc, reviewedAt desc, themeId desc limit 1
    )
    cross join themes on id = latest.themeId
    order by latest.date desc, latest.reviewedAt desc, "order", id
  `.execute(context.database);
  return rows.map(({ ratingsJson, ...latestRating }) => {
    const ratings: Rating[] = JSON.parse(ratingsJson);
    return {
      ...latestRating,
      ...calculateRatingCounts(ratings),
      lastRatings: ratings.slice(-LAST_RATING_COUNT),
      recentUnmetCount: countRecentUnmet(ratings),
    };
  });
}
