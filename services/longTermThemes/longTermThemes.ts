import type { InferResult } from 'kysely';

import { defineTransaction } from '@/database/defineTransaction';
import { getRecord, NO_LIMIT } from '@/database/reads';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import type { LongTermTheme, Rating } from '@/lib/schemas/entities';
import type { LongTermThemeInput } from '@/lib/schemas/forms';
import { toThemeKey, toThemeText } from '@/lib/themeKey';
import type { ServiceContext } from '@/services/ServiceContext';
import { listLastRatings } from '@/services/themeHistory/lastRatings';

const MAX_OVERVIEW_THEME_COUNT = 5;

export type LongTermThemeSource = { source: 'jigeiko' | 'grading'; sourceId: string };

/** `sourceDate` is null for a manual theme and for a theme whose source is deleted. */
export type LongTermThemeSummary = InferResult<ReturnType<typeof selectThemesWithSource>>[number];
export type RatedLongTermTheme = LongTermThemeSummary & { lastRatings: Rating[] };
export type LongTermOverview = { themes: RatedLongTermTheme[]; hiddenCount: number };

/** Includes tombstones, so that an open editor keeps its record when a sync deletes it. */
function selectThemesWithSource({ database }: ServiceContext) {
  return database
    .selectFrom('main.longTermThemes as longTermThemes')
    .leftJoin('jigeiko', 'jigeiko.id', 'sourceId')
    .leftJoin('practices', 'practices.id', 'jigeiko.practiceId')
    .leftJoin('persons', 'persons.id', 'jigeiko.personId')
    .leftJoin('gradings', 'gradings.id', 'sourceId')
    .selectAll('longTermThemes')
    .select([
      'practices.id as practiceId',
      'persons.name as personName',
      'jigeiko.deletedPersonId',
      'gradings.dan',
    ])
    .select(({ fn }) => fn.coalesce('practices.date', 'gradings.date').as('sourceDate'));
}

/** Returns the themes with `status`, newest first, each with the last ratings of its text. */
export async function listLongTermThemes(
  context: ServiceContext,
  status: LongTermTheme['status'],
  limit = NO_LIMIT,
): Promise<RatedLongTermTheme[]> {
  const themes = await selectThemesWithSource(context)
    .where('longTermThemes.status', '=', status)
    .where('longTermThemes.deletedAt', 'is', null)
    .orderBy('longTermThemes.createdAt', 'desc')
    .limit(limit)
    .execute();
  const texts = themes.map(({ text }) => toThemeText(text));
  const lastRatings = await listLastRatings(context, texts);
  return themes.map((theme, index) => ({ ...theme, lastRatings: lastRatings[index] ?? [] }));
}

/** Returns the five newest active themes, and the number of other active ones. */
export async function getLongTermOverview(context: ServiceContext): Promise<LongTermOverview> {
  const themes = await listLongTermThemes(context, 'active', MAX_OVERVIEW_THEME_COUNT);
  if (themes.length < MAX_OVERVIEW_THEME_COUNT) return { themes, hiddenCount: 0 };
  const { activeCount } = await context.database
    .selectFrom('longTermThemes')
    .select(({ fn }) => fn.countAll<number>().as('activeCount'))
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  return { themes, hiddenCount: activeCount - themes.length };
}

export async function findLongTermTheme(
  context: ServiceContext,
  id: string,
): Promise<LongTermThemeSummary | null> {
  return (
    (await selectThemesWithSource(context).where('longTermThemes.id', '=', id).executeTakeFirst()) ?? null
  );
}

/** Returns the themeKey of each theme that was made from `sourceId`. */
export async function listSourceThemeKeys({ database }: ServiceContext, sourceId: string): Promise<string[]> {
  const themes = await database
    .selectFrom('longTermThemes')
    .select('text')
    .where('sourceId', '=', sourceId)
    .execute();
  return themes.map(({ text }) => toThemeKey(text));
}

export async function createLongTermTheme(
  context: ServiceContext,
  id: string,
  input: LongTermThemeInput,
): Promise<void> {
  await insertRecord(
    context,
    'longTermThemes',
    { ...input, source: 'manual', sourceId: null, status: 'active' },
    id,
  );
}

/** Copies the saved advice or reflection of the source. Does nothing when the source has a theme with that text. */
export const createLongTermThemeFromSource = defineTransaction(
  async (context: ServiceContext, { source, sourceId }: LongTermThemeSource) => {
    const text =
      source === 'jigeiko'
        ? (await getRecord(context, 'jigeiko', sourceId)).advice
        : (await getRecord(context, 'gradings', sourceId)).reflection;
    if ((await listSourceThemeKeys(context, sourceId)).includes(toThemeKey(text))) return;
    await insertRecord(context, 'longTermThemes', { text, source, sourceId, status: 'active' });
  },
);

export function updateLongTermTheme(
  context: ServiceContext,
  id: string,
  changes: Partial<Pick<LongTermTheme, 'text' | 'status'>>,
): Promise<void> {
  return updateRecord(context, 'longTermThemes', id, changes);
}

export function deleteLongTermTheme(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'longTermThemes', id);
}
