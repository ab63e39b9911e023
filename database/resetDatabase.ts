import { sql } from 'kysely';

import type { Database } from './Database';
import { MIGRATIONS } from './migrations';

/** Returns the database to its state after a fresh install. Writes no tombstones. */
export async function resetDatabase(database: Database): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { rows: tables } = await sql<{ name: string }>`
      select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'
    `.execute(transaction);
    for (const { name } of tables) await transaction.schema.dropTable(name).execute();
    for (const statement of MIGRATIONS.flat()) await sql.raw(statement).execute(transaction);
  });
  // Deleted text stays readable in free pages and in the write-ahead log until both are discarded.
  await sql`vacuum`.execute(database);
  await sql`pragma wal_checkpoint(truncate)`.execute(database);
}
