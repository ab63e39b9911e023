import { sql } from 'kysely';

import { insertRecord, updateRecord } from '@/database/writes';
import type { IsoDate } from '@/lib/dates';
import { sortByName } from '@/lib/nameSearch';
import type { DojoInput } from '@/lib/schemas/forms';
import { buildCountedCondition } from '@/services/practices/practiceConditions';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

import { deleteReferencedRecord } from './reconcileReferences';

export type DojoDetail = NonNullable<Awaited<ReturnType<typeof findDojoDetail>>>;

function selectDojoSummaries(context: ServiceContext) {
  return context.database
    .selectFrom('dojos')
    .leftJoin('practices', (join) =>
      join.onRef('practices.dojoId', '=', 'dojos.id').on(buildCountedCondition(getToday(context))),
    )
    .selectAll('dojos')
    .select([
      sql<number>`count(practices.id)`.as('visitCount'),
      sql<number>`count(*) filter (where practices.isVisiting)`.as('visitingPracticeCount'),
      sql<IsoDate | null>`max(practices.date)`.as('lastVisitDate'),
    ])
    .groupBy('dojos.id');
}

/** Returns the live dojos, most recently visited first. */
export function listDojos(context: ServiceContext) {
  return selectDojoSummaries(context).orderBy('lastVisitDate', 'desc').orderBy('dojos.name').execute();
}

/** Returns null when the dojo is deleted. */
export async function findDojoDetail(context: ServiceContext, id: string) {
  const dojo = await selectDojoSummaries(context).where('dojos.id', '=', id).executeTakeFirst();
  if (!dojo) return null;
  const members = await context.database
    .selectFrom('persons')
    .select(['id', 'name', 'phoneticName', 'rank'])
    .where('dojoId', '=', id)
    .execute();
  return { dojo, members: sortByName(members) };
}

export async function createDojo(
  context: ServiceContext,
  id: string,
  input: Pick<DojoInput, 'name'> & Partial<DojoInput>,
): Promise<void> {
  await insertRecord(context, 'dojos', { area: null, memo: '', ...input }, id);
}

export function updateDojo(context: ServiceContext, id: string, changes: Partial<DojoInput>): Promise<void> {
  return updateRecord(context, 'dojos', id, changes);
}

export function deleteDojo(context: ServiceContext, id: string): Promise<void> {
  return deleteReferencedRecord(context, 'dojos', id);
}
