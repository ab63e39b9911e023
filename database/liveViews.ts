// SQLite looks a name up among the temporary objects first. Each table has a temporary view of the same name
// without its tombstones, so a query on `practices` cannot forget that filter, and cannot write either.
// Code that needs the tombstones names the table in full, as `main.practices`.
import { sql } from 'kysely';

import { TABLE_NAMES } from '@/lib/schemas/entities';

import type { Database } from './Database';

export async function createLiveViews(database: Database): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    await sql`
      create temp view if not exists ${sql.id(tableName)} as
      select * from ${sql.id('main', tableName)} where deletedAt is null
    `.execute(database);
  }
}

/** Migrations and `vacuum` create indexes on unqualified table names, which fails while the views exist. */
export async function dropLiveViews(database: Database): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    await sql`drop view ${sql.id('temp', tableName)}`.execute(database);
  }
}
