import { sql } from 'kysely';

import {
  calculateRatingCounts,
  calculateTrend,
  LAST_RATING_COUNT,
  listChartMonths,
  type DatedRating,
} from '@/lib/themeHistory';
import { toThemeKey } from '@/lib/themeKey';
import type { ServiceContext } from '@/services/ServiceContext';

import { fillThemeKeys } from './fillThemeKeys';

const PAGE_SIZE = 30;

export type ThemeProgress = Awaited<ReturnType<typeof getThemeProgress>>;

export type HistoryEntry = DatedRating & {
  id: string;
  practiceId: string;
  dojoName: string | null;
  deletedDojoId: string | null;
  noteText: string;
};

/** Aggregates every rating of the theme `text`. `firstDate` is null when it has none. */
export async function getThemeProgress(context: ServiceContext, text: string) {
  await fillThemeKeys(context);
  const { rows } = await sql<DatedRating>`
    select date, rating from themeRatings where themeKey = ${toThemeKey(text)} order by date, reviewedAt, themeId
  `.execute(context.database);
  const ratings = rows.map(({ rating }) => rating);
  return {
    firstDate: rows[0]?.date ?? null,
    total: calculateRatingCounts(ratings),
    trend: calculateTrend(ratings),
    lastRatings: ratings.slice(-LAST_RATING_COUNT),
    months: listChartMonths(rows),
  };
}

/** Returns the ratings of the theme `text` from `offset` on, newest first. `nextCursor` is the next offset. */
export async function getHistoryPage(context: ServiceContext, text: string, offset: number) {
  await fillThemeKeys(context);
  const { rows } = await sql<HistoryEntry>`
    select themeId as id, themeRatings.practiceId, rating, themeRatings.date, dojos.name as dojoName,
      deletedDojoId, coalesce(practiceNotes.text, '') as noteText
    from themeRatings
    cross join practices on practices.id = themeRatings.practiceId
    left join dojos on dojos.id = dojoId
    left join practiceNotes on practiceNotes.practiceId = practices.id
    where themeKey = ${toThemeKey(text)}
    order by themeRatings.date desc, themeRatings.reviewedAt desc, themeId desc
    limit ${PAGE_SIZE + 1} offset ${offset}
  `.execute(context.database);
  return {
    entries: rows.slice(0, PAGE_SIZE),
    nextCursor: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
