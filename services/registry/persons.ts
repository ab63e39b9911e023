import { sql } from 'kysely';

import { deleteRecord, insertRecord, runInTransaction, updateRecord } from '@/database/writes';
import type { IsoDate } from '@/lib/dates';
import type { Person } from '@/lib/schemas/entities';
import type { PersonInput } from '@/lib/schemas/forms';
import { selectCountedJigeiko } from '@/services/jigeiko/selectCountedJigeiko';
import type { ServiceContext } from '@/services/ServiceContext';

import { reconcileReferences } from './reconcileReferences';
import { resolveDojoColumns } from './resolveReferences';

export type PersonWithDojo = Person & { dojoName: string | null };
export type PersonSummary = Pick<
  PersonWithDojo,
  'id' | 'name' | 'phoneticName' | 'rank' | 'dojoName' | 'deletedDojoId'
> & {
  lastMetDate: IsoDate | null;
};

/** Returns the live persons, most recently met first, counting jigeiko and bouts. */
export async function listPersons(context: ServiceContext): Promise<PersonSummary[]> {
  const { rows } = await sql<PersonSummary>`
    with lastJigeiko as (
      select personId, max(date) as date from (${selectCountedJigeiko(context, 'allTime')}) group by personId
    ), lastBouts as (
      select personId, max(date) as date from bouts join matches on matches.id = bouts.matchId
      where bouts.deletedAt is null and matches.deletedAt is null group by personId
    )
    select persons.id, persons.name, phoneticName, rank, dojos.name as dojoName, deletedDojoId,
      coalesce(max(lastJigeiko.date, lastBouts.date), lastJigeiko.date, lastBouts.date) as lastMetDate
    from persons
    left join dojos on dojos.id = persons.dojoId
    left join lastJigeiko on lastJigeiko.personId = persons.id
    left join lastBouts on lastBouts.personId = persons.id
    where persons.deletedAt is null
    order by lastMetDate desc, persons.name
  `.execute(context.database);
  return rows;
}

/** Returns null when `id` is null or the person is deleted. */
export async function findPerson(
  { database }: ServiceContext,
  id: string | null,
): Promise<PersonWithDojo | null> {
  const person = await database
    .selectFrom('persons')
    .leftJoin('dojos', 'dojos.id', 'persons.dojoId')
    .selectAll('persons')
    .select('dojos.name as dojoName')
    .where('persons.id', '=', id)
    .where('persons.deletedAt', 'is', null)
    .executeTakeFirst();
  return person ?? null;
}

export async function createPerson(
  context: ServiceContext,
  id: string,
  input: Pick<PersonInput, 'name'> & Partial<PersonInput>,
): Promise<void> {
  const defaults = { phoneticName: null, rank: null, memo: '' };
  const dojoColumns = await resolveDojoColumns(context, input.dojoId ?? null);
  await insertRecord(context, 'persons', { ...defaults, ...input, ...dojoColumns }, id);
}

export async function updatePerson(
  context: ServiceContext,
  id: string,
  changes: Partial<PersonInput>,
): Promise<void> {
  const dojoColumns = await resolveDojoColumns(context, changes.dojoId);
  await updateRecord(context, 'persons', id, { ...changes, ...dojoColumns });
}

export function deletePerson(context: ServiceContext, id: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await deleteRecord(transaction, 'persons', id);
    await reconcileReferences(transaction.database);
  });
}
