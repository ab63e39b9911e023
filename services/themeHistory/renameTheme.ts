import { sql, type SqlBool } from 'kysely';

import { defineTransaction } from '@/database/defineTransaction';
import { buildInListCondition } from '@/database/reads';
import { deleteRecord, updateTexts } from '@/database/writes';
import { toThemeKey } from '@/lib/themeKey';
import { listThemes } from '@/services/practices/carryOver';
import { storeTheme } from '@/services/practices/themes';
import type { ServiceContext } from '@/services/ServiceContext';

export type ThemeText = { text: string; themeKey: string };

/** Returns the distinct texts of the themes in live practices and of the long-term themes. */
export async function listThemeTexts({ database }: ServiceContext): Promise<ThemeText[]> {
  const rows = await database
    .selectFrom('themes')
    .innerJoin('practices', 'practices.id', 'practiceId')
    .select('text')
    .union(database.selectFrom('longTermThemes').select('text'))
    .execute();
  return rows.map(({ text }) => ({ text, themeKey: toThemeKey(text) }));
}

/** After a merge, the removed copy of one theme would also remove a plan's unstored copy of the other. */
async function storeRemainingCopies(context: ServiceContext, themeKeys: string[]): Promise<void> {
  const plansWithRemovedThemes = await context.database
    .selectFrom('practices')
    .selectAll()
    .where('status', '=', 'planned')
    .where(
      sql<SqlBool>`exists (select 1 from main.themes where practiceId = practices.id and deletedAt is not null)`,
    )
    .execute();
  for (const plan of plansWithRemovedThemes) {
    const themes = await listThemes(context, plan);
    const theme = themes.find(({ themeKey }) => themeKeys.includes(themeKey));
    if (theme) await storeTheme(context, plan, theme, themes);
  }
}

/** Includes deleted rows: a copy would count as reworded if the row that it was carried from kept the old text. */
async function replaceText(
  context: ServiceContext,
  tableName: 'themes' | 'longTermThemes',
  themeKeys: string[],
  newText: string,
): Promise<void> {
  const table = context.database.selectFrom(`main.${tableName}`);
  const texts = (await table.select('text').distinct().execute()).map(({ text }) => text);
  const oldTexts = texts.filter((text) => text !== newText && themeKeys.includes(toThemeKey(text)));
  const ids = (await table.select('id').where(buildInListCondition('text', oldTexts)).execute()).map(
    ({ id }) => id,
  );
  await updateTexts(context, tableName, ids, newText);
}

/** A plan hides its duplicates when it is read, but a reviewed practice shows every stored row. */
async function deleteUnratedDuplicates(context: ServiceContext, text: string): Promise<void> {
  // The first row is the one that decides carry-over: a rated one, else a deferred one, else a copy.
  const { rows: duplicates } = await sql<{ id: string }>`
    select id from (
      select themes.id, rating, row_number() over (
        partition by practiceId order by rating = 'none', isDeferred desc, carriedFromId is null, themes.id
      ) as rowNumber
      from themes cross join practices on practices.id = practiceId
      where text = ${text} and status = 'reviewed'
    )
    where rowNumber > 1 and rating = 'none'
  `.execute(context.database);
  for (const { id } of duplicates) await deleteRecord(context, 'themes', id);
}

/**
 * Rewrites every spelling of `oldText` and of `newText` to `newText`, in all practices and long-term themes.
 * A merge loses no rating: a practice that rated both themes keeps both rows. A long-term theme longer than
 * MAX_THEME_LENGTH stays unchanged, because `oldText` is only its beginning.
 */
export const renameTheme = defineTransaction(
  async (context: ServiceContext, oldText: string, newText: string) => {
    const themeKeys = [oldText, newText].map(toThemeKey);
    await storeRemainingCopies(context, themeKeys);
    await replaceText(context, 'themes', themeKeys, newText);
    await replaceText(context, 'longTermThemes', themeKeys, newText);
    await deleteUnratedDuplicates(context, newText);
  },
);
