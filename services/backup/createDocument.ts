import { toMetadataDatabase, type Database } from '@/database/Database';
import { groupBy } from '@/lib/collections';
import { scaleProgress, type ProgressListener } from '@/lib/progress';
import { TABLE_NAMES, type RecordMetadata, type TableName } from '@/lib/schemas/entities';
import { createTimeSlicer } from '@/lib/timeSlicer';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings } from '@/services/settings/settings';

import { FORMAT_NAME, FORMAT_VERSION, type LogDocument } from './LogDocument';
import { validateDocument } from './parseDocument';
import { listRecordsById, mapTables, RECORD_BATCH_SIZE } from './recordBatches';

export type RecordKey = { tableName: TableName; id: string };

/**
 * Uses no transaction, so that the UI's queries run between the pages. Paging by id returns every record that
 * existed at the start exactly once, whatever is written meanwhile.
 */
async function readAllRecords(database: Database, onProgress: ProgressListener) {
  const timeSlicer = createTimeSlicer();
  const records = mapTables((): RecordMetadata[] => []);
  for (const [tableIndex, tableName] of TABLE_NAMES.entries()) {
    let page: RecordMetadata[] = [];
    do {
      page = await toMetadataDatabase(database)
        .selectFrom(`main.${tableName}`)
        .selectAll()
        .where('id', '>', page.at(-1)?.id ?? '')
        .orderBy('id')
        .limit(RECORD_BATCH_SIZE)
        .execute();
      records[tableName].push(...page);
      await timeSlicer.yieldIfExpired();
    } while (page.length === RECORD_BATCH_SIZE);
    onProgress((tableIndex + 1) / TABLE_NAMES.length);
  }
  return records;
}

/** Adds the rank, and validates with the schemas that will read the document back. */
async function toLogDocument(
  context: ServiceContext,
  records: Record<TableName, RecordMetadata[]>,
  onProgress?: ProgressListener,
): Promise<LogDocument> {
  const timeSlicer = createTimeSlicer();
  const { rank } = await readSettings(context);
  const logDocument = await validateDocument(
    { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, rank, records },
    onProgress,
  );
  // The caller's JSON.stringify cannot be split, so it starts in a new time slice.
  await timeSlicer.yieldIfExpired();
  return logDocument;
}

/** Returns the whole log. */
export async function createDocument(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<LogDocument> {
  const records = await readAllRecords(context.database, scaleProgress(onProgress, 0, 0.5));
  return toLogDocument(context, records, scaleProgress(onProgress, 0.5, 1));
}

/** Returns a document with the rank and only the records that `keys` name. */
export async function createPartialDocument(
  context: ServiceContext,
  keys: RecordKey[],
): Promise<LogDocument> {
  const records = mapTables((): RecordMetadata[] => []);
  for (const [tableName, tableKeys] of groupBy(keys, (key) => key.tableName)) {
    const ids = tableKeys.map(({ id }) => id);
    records[tableName] = await listRecordsById(context.database, tableName, ids);
  }
  return toLogDocument(context, records);
}
