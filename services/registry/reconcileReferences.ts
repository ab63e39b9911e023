import { sql } from 'kysely';

import type { Database } from '@/database/Database';

const PERSON_REFERENCE = { parentTable: 'persons', liveColumn: 'personId', deletedColumn: 'deletedPersonId' };
const DOJO_REFERENCE = { parentTable: 'dojos', liveColumn: 'dojoId', deletedColumn: 'deletedDojoId' };

const REFERENCES = [
  { childTable: 'jigeiko', ...PERSON_REFERENCE },
  { childTable: 'bouts', ...PERSON_REFERENCE },
  { childTable: 'practices', ...DOJO_REFERENCE },
  { childTable: 'persons', ...DOJO_REFERENCE },
];

/**
 * Moves each reference to a deleted person or dojo into `deletedPersonId` or `deletedDojoId`, and moves it
 * back when that record is live again. Every installation derives the same result, so updatedAt is unchanged.
 */
export async function reconcileReferences(database: Database): Promise<void> {
  for (const reference of REFERENCES) {
    const childTable = sql.table(reference.childTable);
    const parentTable = sql.table(reference.parentTable);
    const liveColumn = sql.ref(reference.liveColumn);
    const deletedColumn = sql.ref(reference.deletedColumn);
    await sql`
      update ${childTable} set ${deletedColumn} = ${liveColumn}, ${liveColumn} = null
      where ${liveColumn} in (select id from ${parentTable} where deletedAt is not null)
    `.execute(database);
    await sql`
      update ${childTable} set ${liveColumn} = coalesce(${liveColumn}, ${deletedColumn}), ${deletedColumn} = null
      where ${deletedColumn} in (select id from ${parentTable} where deletedAt is null)
    `.execute(database);
  }
}
