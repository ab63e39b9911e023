import { toMetadataDatabase, type DatabaseContext } from '@/database/Database';
import { defineTransaction } from '@/database/defineTransaction';
import { splitIntoBatches } from '@/lib/collections';
import { TABLE_NAMES, type RecordMetadata, type RecordsByTable } from '@/lib/schemas/entities';

const INSERT_BATCH_SIZE = 500;

/** Inserts complete records without validating them or changing their metadata. */
export const seedDatabase = defineTransaction(
  async ({ database }: DatabaseContext, records: Partial<RecordsByTable>) => {
    for (const tableName of TABLE_NAMES) {
      for (const batch of splitIntoBatches<RecordMetadata>(records[tableName] ?? [], INSERT_BATCH_SIZE)) {
        await toMetadataDatabase(database).insertInto(`main.${tableName}`).values(batch).execute();
      }
    }
  },
);
