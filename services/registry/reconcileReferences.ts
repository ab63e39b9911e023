import { sql } from 'kysely';

import type { Database } from '@/database/Database';
import { defineTransaction } from '@/database/defineTransaction';
import { deleteRecord } from '@/database/writes';
import { ENTITY_SCHEMAS, TABLE_NAMES } from '@/lib/schemas/entities';
import { REFERENCES } from '@/lib/schemas/relations';
import type { ServiceContext } from '@/services/ServiceContext';

/**
 * Moves each reference to a deleted person or dojo into `deletedPersonId` or `deletedDojoId`, and moves it
 * back when that record is live again. Every installation derives the same result, so updatedAt is unchanged.
 */
export async function reconcileReferences(database: Database): Promise<void> {
  for (const reference of REFERENCES) {
    const targetTable = sql.id('main', reference.targetTable);
    const liveColumn = sql.ref(reference.liveColumn);
    const deletedColumn = sql.ref(reference.deletedColumn);
    const tableNames = TABLE_NAMES.filter((name) => reference.liveColumn in ENTITY_SCHEMAS[name].shape);
    for (const tableName of tableNames) {
      const table = sql.id('main', tableName);
      await sql`
        update ${table} set ${deletedColumn} = ${liveColumn}, ${liveColumn} = null
        where ${liveColumn} in (select id from ${targetTable} where deletedAt is not null)
      `.execute(database);
      await sql`
        update ${table} set ${liveColumn} = coalesce(${liveColumn}, ${deletedColumn}), ${deletedColumn} = null
        where ${deletedColumn} in (select id from ${targetTable} where deletedAt is null)
      `.execute(database);
    }
  }
}

export const deleteReferencedRecord = defineTransaction(
  async (context: ServiceContext, tableName: 'persons' | 'dojos', id: string) => {
    await deleteRecord(context, tableName, id);
    await reconcileReferences(context.database);
  },
);
