import { sql } from 'kysely';

import { insertRecord, updateRecord } from '@/database/writes';
import type { IsoDate } from '@/lib/dates';
import type { Person } from '@/lib/schemas/entities';
import type { PersonInput } from '@/lib/schemas/forms';
import { selectCountedJigeiko } from '@/services/jigeiko/selectCountedJigeiko';
import type { ServiceContext } from '@/services/ServiceContext';

import { deleteReferencedRecord } from './reconcileReferences';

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
      group by personId
    )
    select persons.id, persons.name, phoneticName, rank, dojos.name as dojoName, deletedDojoId,
      coalesce(max(lastJigeiko.date, lastBouts.date), lastJigeiko.date, lastBouts.date) as lastMetDate
    from persons
    left join dojos on dojos.id = persons.dojoId
    left join lastJigeiko on lastJigeiko.personId = persons.id
    left join lastBouts on lastBouts.personId = persons.id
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
    .executeTakeFirst();
  return person ?? null;
}

export async function createPerson(
  context: ServiceContext,
  id: string,
  input: Pick<PersonInput, 'name'> & Partial<PersonInput>,
): Promise<void> {
  const defaults = { phoneticName: null, rank: null, dojoId: null, memo: '' };
  await insertRecord(context, 'persons', { ...defaults, ...input }, id);
}

export async function updatePerson(
  context: ServiceContext,
  id: string,
  changes: Partial<PersonInput>,
): Promise<void> {
  await updateRecord(context, 'persons', id, changes);
}

export function deletePerson(context: ServiceContext, id: string): Promise<void> {
  return deleteReferencedRecord(context, 'persons', id);
}
