import type { Kysely } from 'kysely';

import type { RecordMetadata, TableName, Tables } from '@/lib/schemas/entities';

/** Rows have the entity types, because the dialect converts boolean and JSON columns in both directions. */
export type Database = Kysely<Tables>;

/** Narrows every table to its metadata columns: Kysely cannot type a query on a generic table name. */
export function toMetadataDatabase(database: Database) {
  return database as unknown as Kysely<Record<TableName, RecordMetadata>>;
}
