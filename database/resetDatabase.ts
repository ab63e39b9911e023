import { sql } from 'kysely';

import type { Database, DatabaseContext } from './Database';
import { defineTransaction } from './defineTransaction';
import { createLiveViews, dropLiveViews } from './liveViews';
import { MIGRATIONS } from './migrations';

const recreateTables = defineTransaction(async ({ database }: DatabaseContext) => {
  const { rows: tables } = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'
  `.execute(database);
  for (const { name } of tables) await database.schema.dropTable(name).execute();
  for (const statement of MIGRATIONS.flat()) await sql.raw(statement).execute(database);
});

async function resetWithoutViews(database: Database): Promise<void> {
  await dropLiveViews(database);
  try {
    await recreateTables({ database });
    // Deleted text stays readable in free pages and in the write-ahead log until both are discarded.
    await sql`vacuum`.execute(database);
    await sql`pragma wal_checkpoint(truncate)`.execute(database);
  } finally {
    await createLiveViews(database);
  }
}

/** Returns the database to its state after a fresh install. Writes no tombstones. Other queries wait for it. */
export function resetDatabase(database: Database): Promise<void> {
  return database.connection().execute(resetWithoutViews);
}
