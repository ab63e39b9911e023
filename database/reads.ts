import { sql, type SqlBool } from 'kysely';

import type { TableName, Tables } from '@/lib/schemas/entities';

import type { DatabaseContext } from './Database';

/** SQLite reads a negative `limit` as unlimited. */
export const NO_LIMIT = -1;

/** Also returns a tombstone, so that an open editor keeps its record when a sync deletes it. */
export async function findRecord<Name extends TableName>(
  { database }: DatabaseContext,
  tableName: Name,
  id: string,
): Promise<Tables[Name] | null> {
  const { rows } = await sql<
    Tables[Name]
  >`select * from ${sql.id('main', tableName)} where id = ${id}`.execute(database);
  return rows[0] ?? null;
}

/** Like findRecord, but throws when the record does not exist. */
export async function getRecord<Name extends TableName>(
  context: DatabaseContext,
  tableName: Name,
  id: string,
): Promise<Tables[Name]> {
  const record = await findRecord(context, tableName, id);
  if (record === null) throw new Error(`Table ${tableName} has no record with id ${id}`);
  return record;
}

/** Equivalent to `column in (…values)`, but binds one parameter regardless of the number of values. */
export function buildInListCondition(column: string, values: string[]) {
  return sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}
