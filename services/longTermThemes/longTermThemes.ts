import { defineTransaction } from '@/database/defineTransaction';
import { getRecord, NO_LIMIT } from '@/database/reads';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import type { LongTermTheme } from '@/lib/schemas/entities';
import type { LongTermThemeInput } from '@/lib/schemas/forms';
import type { ServiceContext } from '@/services/ServiceContext';

export type LongTermThemeSource = { source: 'jigeiko' | 'grading'; sourceId: string };

/** `sourceDate` is null for a manual theme and for a theme whose source is deleted. */
export type LongTermThemeSummary = Awaited<ReturnType<typeof listLongTermThemes>>[number];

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

/** Returns the themes with `status`, newest first. */
export function listLongTermThemes(
  context: ServiceContext,
  status: LongTermTheme['status'],
  limit = NO_LIMIT,
) {
  return selectThemesWithSource(context)
    .where('longTermThemes.status', '=', status)
    .where('longTermThemes.deletedAt', 'is', null)
    .orderBy('longTermThemes.createdAt', 'desc')
    .limit(limit)
    .execute();
}

export async function findLongTermTheme(
  context: ServiceContext,
  id: string,
): Promise<LongTermThemeSummary | null> {
  return (
    (await selectThemesWithSource(context).where('longTermThemes.id', '=', id).executeTakeFirst()) ?? null
  );
}

export async function hasLongTermTheme({ database }: ServiceContext, sourceId: string): Promise<boolean> {
  const theme = await database
    .selectFrom('longTermThemes')
    .select('id')
    .where('sourceId', '=', sourceId)
    .executeTakeFirst();
  return theme !== undefined;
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

/** Copies the saved advice or reflection of the source. Does nothing when the source already has a theme. */
export const createLongTermThemeFromSource = defineTransaction(
  async (context: ServiceContext, { source, sourceId }: LongTermThemeSource) => {
    if (await hasLongTermTheme(context, sourceId)) return;
    const text =
      source === 'jigeiko'
        ? (await getRecord(context, 'jigeiko', sourceId)).advice
        : (await getRecord(context, 'gradings', sourceId)).reflection;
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
