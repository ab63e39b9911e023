import type { Database } from './Database';

/** The table has exactly one row. */
type SyncStateRow = {
  /** Triggers increment it for every inserted or updated record. */
  changeCount: number;
  checkpointJson: string | null;
};

function toSyncStateDatabase(database: Database) {
  return database.$extendTables<{ syncState: SyncStateRow }>();
}

export function readSyncState(database: Database): Promise<SyncStateRow> {
  return toSyncStateDatabase(database).selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

export async function writeCheckpointJson(database: Database, checkpointJson: string): Promise<void> {
  await toSyncStateDatabase(database).updateTable('syncState').set({ checkpointJson }).execute();
}
