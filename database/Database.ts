import type { Kysely } from 'kysely';

import type { RecordMetadata, TableName, Tables } from '@/lib/schemas/entities';

/**
 * `practices` is a read-only view of the live rows, and `main.practices` is the table, tombstones included.
 * Rows have the entity types, because the dialect converts boolean and JSON columns in both directions.
 */
export type Database = Kysely<Tables & { [Name in TableName as `main.${Name}`]: Tables[Name] }>;

export type DatabaseContext = { database: Database };

/** Narrows every table to its metadata columns: Kysely cannot type a query on a generic table name. */
export function toMetadataDatabase(database: Database) {
  return database as unknown as Kysely<Record<`main.${TableName}`, RecordMetadata>>;
}
