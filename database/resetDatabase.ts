import { sql } from 'kysely';

import type { Database, DatabaseContext } from './Database';
import { defineTransaction } from './defineTransaction';
import { createLiveViews, dropLiveViews } from './liveViews';
import { MIGRATIONS } from './migrations';
import { updateSyncState } from './syncState';

const recreateTables = defineTransaction(async ({ database }: DatabaseContext) => {
  const { rows: tables } = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'
  `.execute(database);
  for (const { name } of tables) await database.schema.dropTable(name).execute();
  for (const statement of MIGRATIONS.flat()) await sql.raw(statement).execute(database);
  await updateSyncState(database, { isResetPending: 1 });
});

/** Deleted text stays readable in free pages and in the write-ahead log until both are discarded. */
async function discardFreePages({ database }: DatabaseContext): Promise<void> {
  await sql`vacuum`.execute(database);
  await sql`pragma wal_checkpoint(truncate)`.execute(database);
}

/** Holds the connection, so that no other query runs while the views are missing. */
function runWithoutViews(database: Database, operation: (context: DatabaseContext) => Promise<void>) {
  return database.connection().execute(async (connection) => {
    await dropLiveViews(connection);
    try {
      await operation({ database: connection });
    } finally {
      await createLiveViews(connection);
    }
  });
}

/**
 * Returns the tables to their state after a fresh install, without tombstones. The same transaction sets
 * isResetPending, which stays set until finishDatabaseReset.
 */
export function resetDatabase(database: Database): Promise<void> {
  return runWithoutViews(database, recreateTables);
}

/** Clears isResetPending even when it rejects. */
export async function finishDatabaseReset(database: Database): Promise<void> {
  try {
    await runWithoutViews(database, discardFreePages);
  } finally {
    await updateSyncState(database, { isResetPending: 0 });
  }
}
