import { toMetadataDatabase, type Database } from '@/database/Database';
import { scaleProgress, type ProgressListener } from '@/lib/progress';
import { TABLE_NAMES, type RecordMetadata } from '@/lib/schemas/entities';
import { createTimeSlicer } from '@/lib/timeSlicer';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings } from '@/services/settings/settings';

import { FORMAT_NAME, FORMAT_VERSION, type LogDocument } from './LogDocument';
import { validateDocument } from './parseDocument';
import { mapTables, RECORD_BATCH_SIZE } from './recordBatches';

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

/** Returns the whole log, validated with the schemas that will read it back. */
export async function createDocument(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<LogDocument> {
  const timeSlicer = createTimeSlicer();
  const { rank } = await readSettings(context);
  const records = await readAllRecords(context.database, scaleProgress(onProgress, 0, 0.5));
  const logDocument = await validateDocument(
    { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, rank, records },
    scaleProgress(onProgress, 0.5, 1),
  );
  // The caller's JSON.stringify cannot be split, so it starts in a new time slice.
  await timeSlicer.yieldIfExpired();
  return logDocument;
}
