import { toMetadataDatabase, type Database } from '@/database/Database';
import { defineTransaction } from '@/database/defineTransaction';
import { readSyncState } from '@/database/syncState';
import { pickFields } from '@/lib/collections';
import { mergeRecord, SYNC_RULE, type MergeRule } from '@/lib/mergeRule';
import { scaleProgress, type ProgressListener } from '@/lib/progress';
import type { RecordMetadata, TableName } from '@/lib/schemas/entities';
import type { Rank, Settings } from '@/lib/schemas/settings';
import { reconcileReferences } from '@/services/registry/reconcileReferences';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings, updateSettings } from '@/services/settings/settings';

import type { LogDocument } from './LogDocument';
import { forEachRecordBatch, listRecordsById, mapTables } from './recordBatches';
import { unlinkDuplicateWorkouts } from './unlinkDuplicateWorkouts';

type IncomingRecords = Record<TableName, RecordMetadata[]>;

type MergeOptions = {
  mergeRule?: MergeRule;
  /** Written together with the records and the rank. */
  settings?: Partial<Settings>;
  onProgress?: ProgressListener;
};

async function readCurrentVersions(database: Database, tableName: TableName, batch: RecordMetadata[]) {
  const ids = batch.map(({ id }) => id);
  const rows = await listRecordsById(database, tableName, ids);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the records that would be written if the merge ran now. */
async function findCandidates(
  database: Database,
  records: IncomingRecords,
  mergeRule: MergeRule,
  onProgress: ProgressListener,
): Promise<IncomingRecords> {
  const candidates = mapTables((): RecordMetadata[] => []);
  await forEachRecordBatch(records, onProgress, async (tableName, batch) => {
    const currentById = await readCurrentVersions(database, tableName, batch);
    candidates[tableName].push(
      ...batch.filter((record) => mergeRecord(mergeRule, record, currentById.get(record.id))),
    );
  });
  return candidates;
}

/** Compares again, because the user may have edited a row since findCandidates. Returns whether a row changed. */
async function writeCandidates(
  transaction: Database,
  candidates: IncomingRecords,
  mergeRule: MergeRule,
  onProgress: ProgressListener,
): Promise<boolean> {
  const { changeCount: initialChangeCount } = await readSyncState(transaction);
  await forEachRecordBatch(candidates, onProgress, async (tableName, batch) => {
    const currentById = await readCurrentVersions(transaction, tableName, batch);
    const rows = batch.flatMap((record) => mergeRecord(mergeRule, record, currentById.get(record.id)) ?? []);
    if (rows.length > 0)
      await toMetadataDatabase(transaction).replaceInto(`main.${tableName}`).values(rows).execute();
  });
  await reconcileReferences(transaction);
  await unlinkDuplicateWorkouts(transaction);
  const { changeCount } = await readSyncState(transaction);
  return changeCount !== initialChangeCount;
}

type PendingMerge = Required<MergeOptions> & {
  candidates: IncomingRecords;
  rank: Rank;
  /** Receives the previous value of each setting before it is overwritten. */
  previousSettings: Partial<Settings>;
};

const commitMerge = defineTransaction(async (context: ServiceContext, merge: PendingMerge) => {
  const { candidates, rank, mergeRule, settings, previousSettings, onProgress } = merge;
  const hasChangedRows = await writeCandidates(context.database, candidates, mergeRule, onProgress);
  const currentSettings = await readSettings(context);
  const changes = mergeRule.isNewerRank(rank, currentSettings.rank) ? { ...settings, rank } : settings;
  const changedKeys = Object.keys(changes);
  Object.assign(
    previousSettings,
    pickFields(currentSettings, (key) => key in changes),
  );
  await updateSettings(context, changes);
  return hasChangedRows || changedKeys.length > 0;
});

/** Merges the records and the rank, all or nothing. Returns whether anything changed. */
export async function mergeDocument(
  context: ServiceContext,
  { records, rank }: LogDocument,
  { mergeRule = SYNC_RULE, settings = {}, onProgress }: MergeOptions = {},
): Promise<boolean> {
  const onFindProgress = scaleProgress(onProgress, 0, 0.3);
  const onWriteProgress = scaleProgress(onProgress, 0.3, 1);
  // The UI's queries wait for an open transaction, so unchanged records are filtered out before it starts.
  const candidates = await findCandidates(context.database, records, mergeRule, onFindProgress);

  // Settings storage has no transactions. It is written just before the commit and reverted on a failure.
  const previousSettings: Partial<Settings> = {};
  try {
    return await commitMerge(context, {
      candidates,
      rank,
      mergeRule,
      settings,
      previousSettings,
      onProgress: onWriteProgress,
    });
  } catch (error) {
    await updateSettings(context, previousSettings);
    throw error;
  }
}
