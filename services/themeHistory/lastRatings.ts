// Each function returns, for each of its themes, at most five ratings, oldest first.
import { sql, type Expression, type SqlBool } from 'kysely';

import { groupBy } from '@/lib/collections';
import type { Practice, Rating, Theme } from '@/lib/schemas/entities';
import { LAST_RATING_COUNT } from '@/lib/themeHistory';
import { toThemeKey } from '@/lib/themeKey';
import type { ServiceContext } from '@/services/ServiceContext';

import { fillThemeKeys } from './fillThemeKeys';

type ChainedTheme = Pick<Theme, 'text' | 'carriedFromId'>;

/** `condition` filters the rows of `themeRatings`. */
async function listMatchingRatings(
  context: ServiceContext,
  themes: ChainedTheme[],
  condition: Expression<SqlBool>,
): Promise<Rating[][]> {
  if (themes.length === 0) return [];
  await fillThemeKeys(context);
  const themeKeys = themes.map(({ text }) => toThemeKey(text));
  const parentIds = themes.map(({ carriedFromId }) => carriedFromId);
  // `union` drops repeated rows, so the recursion also ends on a chain that has a cycle.
  const { rows } = await sql<{ themeIndex: number; rating: Rating }>`
    with recursive chainMatches (themeIndex, themeId) as (
      select key, value from json_each(${JSON.stringify(parentIds)})
      union
      select themeIndex, carriedFromId from chainMatches cross join main.themes on id = themeId
    ), keyMatches (themeIndex, themeId) as (
      select key, themeId from json_each(${JSON.stringify(themeKeys)}) cross join themeRatings
      where themeId in (
        select themeId from themeRatings where themeKey = value and ${condition}
        order by date desc, reviewedAt desc, themeId desc limit ${sql.lit(LAST_RATING_COUNT)}
      )
    )
    select themeIndex, rating
    from (select * from chainMatches union select * from keyMatches) cross join themeRatings using (themeId)
    where ${condition}
    order by date, reviewedAt, themeId
  `.execute(context.database);
  const rowsByThemeIndex = groupBy(rows, (row) => row.themeIndex);
  return themes.map((_theme, themeIndex) =>
    (rowsByThemeIndex.get(themeIndex) ?? []).slice(-LAST_RATING_COUNT).map((row) => row.rating),
  );
}

/** Returns the ratings before `practice` of each theme's text and, for a reworded copy, of its chain. */
export function listEarlierRatings(
  context: ServiceContext,
  { status, date, reviewedAt }: Pick<Practice, 'status' | 'date' | 'reviewedAt'>,
  themes: ChainedTheme[],
): Promise<Rating[][]> {
  // A plan becomes the latest review of its date.
  const isEarlier =
    status === 'planned'
      ? sql<SqlBool>`date <= ${date}`
      : sql<SqlBool>`(date, reviewedAt) < (${date}, ${reviewedAt ?? 0})`;
  return listMatchingRatings(context, themes, isEarlier);
}

export function listLastRatings(context: ServiceContext, texts: string[]): Promise<Rating[][]> {
  const themes = texts.map((text) => ({ text, carriedFromId: null }));
  return listMatchingRatings(context, themes, sql.lit(true));
}
