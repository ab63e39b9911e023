import { toMetadataDatabase, type Database } from '@/database/Database';
import { splitIntoBatches } from '@/lib/collections';
import { TABLE_NAMES, type RecordMetadata, type RecordsByTable } from '@/lib/schemas/entities';

const INSERT_BATCH_SIZE = 500;

/** Inserts complete records without validating them or changing their metadata. */
export function seedDatabase(database: Database, records: Partial<RecordsByTable>): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    for (const tableName of TABLE_NAMES) {
      for (const batch of splitIntoBatches<RecordMetadata>(records[tableName] ?? [], INSERT_BATCH_SIZE)) {
        await toMetadataDatabase(transaction).insertInto(tableName).values(batch).execute();
      }
    }
  });
}
