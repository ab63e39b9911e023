import { millisecondsInDay } from 'date-fns/constants';

import { countChangedRecordsAfter, listChangedRecords, pruneChangedRecords } from '@/database/syncState';
import { groupBy } from '@/lib/collections';
import { TABLE_NAMES, type RecordMetadata } from '@/lib/schemas/entities';
import { createPartialDocument, type RecordKey } from '@/services/backup/createDocument';
import type { LogDocument } from '@/services/backup/LogDocument';
import type { ServiceContext } from '@/services/ServiceContext';

import type { Checkpoint } from './checkpoint';

const MAX_CHANGE_AGE_MS = 30 * millisecondsInDay;
const MAX_CHANGE_BYTE_COUNT = 128 * 1024;
/** The field names of any record take more JSON than this, which gives a size limit without reading the records. */
const MIN_RECORD_BYTE_COUNT = 80;

function countJsonBytes({ records }: LogDocument, keys: RecordKey[]): number {
  const keysByTable = groupBy(keys, (key) => key.tableName);
  const selectedRecords = TABLE_NAMES.flatMap((tableName): RecordMetadata[] => {
    const ids = new Set(keysByTable.get(tableName)?.map(({ id }) => id));
    return records[tableName].filter(({ id }) => ids.has(id));
  });
  return new TextEncoder().encode(JSON.stringify(selectedRecords)).length;
}

/** Returns the records changed since the snapshot, or null when the snapshot must be rewritten instead. */
export async function createDelta(
  context: ServiceContext,
  { snapshot, delta }: Checkpoint,
): Promise<LogDocument | null> {
  const { database } = context;
  const currentTime = context.getCurrentTime();
  if (!snapshot || (delta && currentTime - delta.firstUploadedAt >= MAX_CHANGE_AGE_MS)) return null;
  const recordCount = await countChangedRecordsAfter(database, snapshot.changeCount);
  if (recordCount * MIN_RECORD_BYTE_COUNT > MAX_CHANGE_BYTE_COUNT) return null;

  // iCloud may upload this delta before the latest snapshot, so the records of the previous delta stay for a day.
  const keepsDeltaRecords = currentTime - snapshot.uploadedAt < millisecondsInDay;
  await pruneChangedRecords(database, snapshot.changeCount, { keepsDeltaRecords });

  const keys = await listChangedRecords(database);
  const logDocument = await createPartialDocument(context, keys);
  const keysAfterSnapshot = keys.filter(({ changeNumber }) => changeNumber > snapshot.changeCount);
  return countJsonBytes(logDocument, keysAfterSnapshot) > MAX_CHANGE_BYTE_COUNT ? null : logDocument;
}
