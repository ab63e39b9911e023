import { sql } from 'kysely';

import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import { getNextOrder } from '@/lib/collections';
import type { IsoDate } from '@/lib/dates';
import type { Theme } from '@/lib/schemas/entities';
import type { ThemeInput } from '@/lib/schemas/forms';
import type { ServiceContext } from '@/services/ServiceContext';

export type PracticeTheme = Pick<Theme, 'id' | 'text' | 'rating' | 'carriedFromId' | 'order'> & {
  /** The length of the carriedFromId chain, deleted rows included. */
  carryCount: number;
  /** The date of the earliest practice in that chain. */
  carriedSinceDate: IsoDate | null;
};

export async function listThemes({ database }: ServiceContext, practiceId: string): Promise<PracticeTheme[]> {
  // `union` drops repeated rows, so the recursion also ends on a chain that has a cycle.
  const { rows } = await sql<PracticeTheme>`
    with recursive ancestors (themeId, ancestorId) as (
      select id, carriedFromId from themes where practiceId = ${practiceId} and deletedAt is null
      union
      select themeId, themes.carriedFromId from ancestors join main.themes on themes.id = ancestorId
    )
    select themes.id, themes.text, themes.rating, themes.carriedFromId, themes."order",
      count(ancestorId) as carryCount, min(practices.date) as carriedSinceDate
    from ancestors
    cross join themes on themes.id = themeId
    left join main.themes as ancestor on ancestor.id = ancestorId
    left join main.practices on practices.id = ancestor.practiceId
    group by themeId
    order by themes."order", themes.createdAt, themes.id
  `.execute(database);
  return rows;
}

export async function appendThemes(
  context: ServiceContext,
  practiceId: string,
  themes: ThemeInput[],
): Promise<void> {
  if (themes.length === 0) return;
  const firstOrder = getNextOrder(await listThemes(context, practiceId));
  for (const [index, { id, text, carriedFromId }] of themes.entries()) {
    const order = firstOrder + index;
    await insertRecord(
      context,
      'themes',
      { practiceId, text, rating: 'none', isDeferred: false, carriedFromId, order },
      id,
    );
  }
}

/** Writes the difference between `previousThemes` and `themes`; a theme that is in neither is untouched. */
export async function saveThemeEdits(
  context: ServiceContext,
  practiceId: string,
  previousThemes: ThemeInput[],
  themes: ThemeInput[],
): Promise<void> {
  for (const previousTheme of previousThemes) {
    const theme = themes.find(({ id }) => id === previousTheme.id);
    if (!theme) await deleteRecord(context, 'themes', previousTheme.id);
    else if (theme.text !== previousTheme.text)
      await updateRecord(context, 'themes', theme.id, { text: theme.text });
  }
  const newThemes = themes.filter((theme) => previousThemes.every(({ id }) => id !== theme.id));
  await appendThemes(context, practiceId, newThemes);
}
