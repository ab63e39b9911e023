import { toMetadataDatabase, type Database } from '@/database/Database';
import { buildInListCondition } from '@/database/reads';
import { splitIntoBatches, sumBy } from '@/lib/collections';
import type { ProgressListener } from '@/lib/progress';
import { TABLE_NAMES, type RecordMetadata, type TableName } from '@/lib/schemas/entities';
import { createTimeSlicer } from '@/lib/timeSlicer';

/** One batch is one SQL statement, and the unit of work between two yields to the event loop. */
export const RECORD_BATCH_SIZE = 250;

export function mapTables<Value>(getValue: (tableName: TableName) => Value): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((tableName) => [tableName, getValue(tableName)]);
  return Object.fromEntries(entries) as Record<TableName, Value>;
}

/** Includes tombstones. */
export function listRecordsById(
  database: Database,
  tableName: TableName,
  ids: string[],
): Promise<RecordMetadata[]> {
  return toMetadataDatabase(database)
    .selectFrom(`main.${tableName}`)
    .selectAll()
    .where(buildInListCondition('id', ids))
    .execute();
}

/** Calls `processBatch` for each batch of each table, and yields to the event loop between batches. */
export async function forEachRecordBatch<Item>(
  records: Record<TableName, Item[]>,
  onProgress: ProgressListener | undefined,
  processBatch: (tableName: TableName, batch: Item[]) => void | Promise<void>,
): Promise<void> {
  const timeSlicer = createTimeSlicer();
  const totalCount = sumBy(TABLE_NAMES, (tableName) => records[tableName].length);
  let processedCount = 0;
  for (const tableName of TABLE_NAMES) {
    for (const batch of splitIntoBatches(records[tableName], RECORD_BATCH_SIZE)) {
      await processBatch(tableName, batch);
      processedCount += batch.length;
      onProgress?.(processedCount / totalCount);
      await timeSlicer.yieldIfExpired();
    }
  }
}
