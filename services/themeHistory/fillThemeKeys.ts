import { sql } from 'kysely';

import type { DatabaseContext } from '@/database/Database';
import { defineTransaction } from '@/database/defineTransaction';
import { toThemeKey } from '@/lib/themeKey';

const BATCH_SIZE = 500;

async function listThemesWithoutKey({ database }: DatabaseContext, limit: number) {
  const { rows } = await sql<{ themeId: string; text: string }>`
    select themeId, text from themeRatings where themeKey is null limit ${limit}
  `.execute(database);
  return rows;
}

const fillBatch = defineTransaction(async (context: DatabaseContext) => {
  const themes = await listThemesWithoutKey(context, BATCH_SIZE);
  const idKeyPairs = themes.map(({ themeId, text }) => [themeId, toThemeKey(text)]);
  await sql`
    update themeRatings set themeKey = value ->> 1
    from json_each(${JSON.stringify(idKeyPairs)}) where themeId = value ->> 0
  `.execute(context.database);
});

/** Sets `themeKey` in the rows that triggers have added to `themeRatings`. Call it before reading that table. */
export async function fillThemeKeys(context: DatabaseContext): Promise<void> {
  while ((await listThemesWithoutKey(context, 1)).length > 0) await fillBatch(context);
}
