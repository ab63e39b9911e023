import { Kysely, sql } from 'kysely';

import type { SqlDriver } from '@/adapters/storage/SqlDriver';

import type { Database, DatabaseContext } from './Database';
import { defineTransaction } from './defineTransaction';
import { createDialect } from './dialect';
import { createLiveViews } from './liveViews';
import { MIGRATIONS } from './migrations';

const applyMigrations = defineTransaction(async ({ database }: DatabaseContext) => {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const schemaVersion = rows[0]?.user_version ?? 0;
  if (schemaVersion === MIGRATIONS.length) return;
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(`Unsupported user_version ${schemaVersion}; expected at most ${MIGRATIONS.length}`);
  }
  for (const statement of MIGRATIONS.slice(schemaVersion).flat()) await sql.raw(statement).execute(database);
  await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(database);
});

/** Migrates the database to the current schema. A failure closes the connection and changes no record. */
export async function openDatabase(sqlDriver: SqlDriver): Promise<Database> {
  const database: Database = new Kysely({ dialect: createDialect(sqlDriver) });
  try {
    await sql`pragma journal_mode = wal`.execute(database);
    // With a write-ahead log, `normal` survives a killed process, and a power loss cannot corrupt the file.
    await sql`pragma synchronous = normal`.execute(database);
    // The default of 2 MB is smaller than the text that one search scans. A negative size is in KiB.
    await sql`pragma cache_size = -16000`.execute(database);
    await sql`pragma temp_store = memory`.execute(database);
    await applyMigrations({ database });
    await createLiveViews(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
