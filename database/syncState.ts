import type { TableName } from '@/lib/schemas/entities';

import type { Database } from './Database';

/** The table has exactly one row. */
type SyncStateRow = {
  /** Triggers increment it for every inserted or updated record. */
  changeCount: number;
  checkpointJson: string | null;
  /** 1 between resetDatabase and finishDatabaseReset. */
  isResetPending: 0 | 1;
};

/** Triggers write one row for each inserted or updated record. */
type ChangedRecordRow = {
  tableName: TableName;
  id: string;
  /** The changeCount after the record's latest write. Unlike updatedAt, it is also new after a derived write. */
  changeNumber: number;
  /** 1 once a delta file has held the record. */
  isInDelta: 0 | 1;
};

function toSyncDatabase(database: Database) {
  return database.$extendTables<{ syncState: SyncStateRow; changedRecords: ChangedRecordRow }>();
}

export function readSyncState(database: Database): Promise<SyncStateRow> {
  return toSyncDatabase(database).selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

export async function updateSyncState(database: Database, changes: Partial<SyncStateRow>): Promise<void> {
  await toSyncDatabase(database).updateTable('syncState').set(changes).execute();
}

export async function countChangedRecordsAfter(database: Database, changeCount: number): Promise<number> {
  const { recordCount } = await toSyncDatabase(database)
    .selectFrom('changedRecords')
    .select(({ fn }) => fn.countAll<number>().as('recordCount'))
    .where('changeNumber', '>', changeCount)
    .executeTakeFirstOrThrow();
  return recordCount;
}

export function listChangedRecords(database: Database): Promise<ChangedRecordRow[]> {
  return toSyncDatabase(database).selectFrom('changedRecords').selectAll().execute();
}

/** Sets isInDelta for the changes up to `changeCount`. */
export async function markDeltaRecords(database: Database, changeCount: number): Promise<void> {
  await toSyncDatabase(database)
    .updateTable('changedRecords')
    .set({ isInDelta: 1 })
    .where('isInDelta', '=', 0)
    .where('changeNumber', '<=', changeCount)
    .execute();
}

/** Deletes the rows of the changes up to `changeCount`. */
export async function pruneChangedRecords(
  database: Database,
  changeCount: number,
  { keepsDeltaRecords }: { keepsDeltaRecords: boolean },
): Promise<void> {
  await toSyncDatabase(database)
    .deleteFrom('changedRecords')
    .where('changeNumber', '<=', changeCount)
    .$if(keepsDeltaRecords, (query) => query.where('isInDelta', '=', 0))
    .execute();
}
