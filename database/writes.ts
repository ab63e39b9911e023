// Every user edit goes through these functions, which validate the fields and set the sync metadata.
import { sql } from 'kysely';
import type { z } from 'zod';

import { ENTITY_SCHEMAS, type RecordMetadata, type TableName, type Tables } from '@/lib/schemas/entities';

import { toMetadataDatabase, type Database } from './Database';
import { getRecord } from './reads';

export type WriteContext = {
  database: Database;
  generateId(): string;
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
};

export type RecordFields<Name extends TableName> = Omit<Tables[Name], keyof RecordMetadata>;

/** Runs `operation` in a transaction, or in the one that `context` already has. */
export function runInTransaction<Context extends { database: Database }, Result>(
  context: Context,
  operation: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return operation(context);
  // Inside operation, a query on the outer context.database deadlocks.
  return context.database.transaction().execute((database) => operation({ ...context, database }));
}

export async function insertRecord<Name extends TableName>(
  context: WriteContext,
  tableName: Name,
  fields: RecordFields<Name>,
  id = context.generateId(),
): Promise<void> {
  const now = context.getCurrentTime();
  const record = ENTITY_SCHEMAS[tableName].parse({
    ...fields,
    id,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  });
  await toMetadataDatabase(context.database).insertInto<TableName>(tableName).values(record).execute();
}

async function writeColumns(
  context: WriteContext,
  tableName: TableName,
  id: string,
  columns: Pick<RecordMetadata, 'deletedAt'>,
): Promise<void> {
  // updatedAt always increases, so an edit wins over the version that it replaces even on a slow clock.
  const updatedAt = sql<number>`max(${context.getCurrentTime()}, updatedAt + 1)`;
  await toMetadataDatabase(context.database)
    .updateTable(tableName)
    .set({ ...columns, updatedAt })
    .where('id', '=', id)
    .execute();
}

/**
 * Writes the defined fields of `changes`. A save is the latest write, so even without changes it replaces a
 * tombstone that a sync merged while the editor was open.
 */
export async function updateRecord<Name extends TableName>(
  context: WriteContext,
  tableName: Name,
  id: string,
  changes: Partial<RecordFields<Name>>,
): Promise<void> {
  const fieldSchemas: Record<string, z.ZodType> = ENTITY_SCHEMAS[tableName].shape;
  const changedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
  if (changedEntries.length === 0 && (await getRecord(context, tableName, id)).deletedAt === null) return;
  for (const [fieldName, value] of changedEntries) fieldSchemas[fieldName]?.parse(value);
  await writeColumns(context, tableName, id, { ...Object.fromEntries(changedEntries), deletedAt: null });
}

/** Turns the record into a tombstone. Its children stay unchanged; queries hide them by joining the parent. */
export function deleteRecord(context: WriteContext, tableName: TableName, id: string): Promise<void> {
  return writeColumns(context, tableName, id, { deletedAt: context.getCurrentTime() });
}
