// Every user edit goes through these functions. The entity's schema decides which fields they write.
import { sql } from 'kysely';

import { ENTITY_SCHEMAS, type RecordMetadata, type TableName, type Tables } from '@/lib/schemas/entities';
import { PARENT_RELATIONS, REFERENCES } from '@/lib/schemas/relations';

import { toMetadataDatabase, type DatabaseContext } from './Database';
import { buildInListCondition, findRecord, getRecord } from './reads';

export type WriteContext = DatabaseContext & {
  generateId(): string;
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
};

type DerivedColumn = keyof RecordMetadata | (typeof REFERENCES)[number]['deletedColumn'];
type Columns = Record<string, unknown>;

export type RecordFields<Name extends TableName> = Omit<Tables[Name], DerivedColumn>;

/** A write was refused because its result would be hidden, for example by a parent that a sync has deleted. */
export class MissingRecordError extends Error {
  constructor(tableName: TableName, id: string) {
    super(`Table ${tableName} has no live record with id ${id}`);
    this.name = 'MissingRecordError';
  }
}

/**
 * Returns a context for writes that the app derives and the user did not make. Its clock is 0, so such a write
 * gets the lowest possible updatedAt and never replaces an edit from another phone.
 */
export function toDerivedWriteContext(context: WriteContext): WriteContext {
  return { ...context, getCurrentTime: () => 0 };
}

async function isDeleted(context: DatabaseContext, tableName: TableName, id: unknown): Promise<boolean> {
  if (typeof id !== 'string') return false;
  const record = await findRecord(context, tableName, id);
  return record !== null && record.deletedAt !== null;
}

async function assertParentIsLive(context: DatabaseContext, tableName: TableName, record: Columns) {
  const relation = PARENT_RELATIONS.find(({ childTable }) => childTable === tableName);
  if (relation && (await isDeleted(context, relation.parentTable, record[relation.parentColumn]))) {
    throw new MissingRecordError(relation.parentTable, String(record[relation.parentColumn]));
  }
}

/** A sync can delete the chosen dojo or person while an editor is open; its id then goes to the deleted column. */
async function resolveReferences(context: DatabaseContext, fields: Columns): Promise<Columns> {
  const columns = { ...fields };
  for (const { targetTable, liveColumn, deletedColumn } of REFERENCES) {
    const targetId = fields[liveColumn];
    if (targetId === undefined) continue;
    const isTargetDeleted = await isDeleted(context, targetTable, targetId);
    columns[liveColumn] = isTargetDeleted ? null : targetId;
    columns[deletedColumn] = isTargetDeleted ? targetId : null;
  }
  return columns;
}

export async function insertRecord<Name extends TableName>(
  context: WriteContext,
  tableName: Name,
  fields: RecordFields<Name>,
  id = context.generateId(),
): Promise<void> {
  const now = context.getCurrentTime();
  const record = ENTITY_SCHEMAS[tableName].parse({
    ...(await resolveReferences(context, fields)),
    id,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  });
  await assertParentIsLive(context, tableName, record);
  await toMetadataDatabase(context.database)
    .insertInto<`main.${TableName}`>(`main.${tableName}`)
    .values(record)
    .execute();
}

async function writeColumns(
  context: WriteContext,
  tableName: TableName,
  ids: string[],
  columns: Columns,
): Promise<void> {
  // updatedAt always increases, so an edit wins over the version that it replaces even on a slow clock.
  const updatedAt = sql<number>`max(${context.getCurrentTime()}, updatedAt + 1)`;
  await toMetadataDatabase(context.database)
    .updateTable(`main.${tableName}`)
    .set({ ...columns, updatedAt })
    .where(buildInListCondition('id', ids))
    .execute();
}

/** Returns the fields of the entity that `columns` defines. Throws when one of them is invalid. */
function parseChanges(tableName: TableName, columns: Columns): Columns {
  return Object.fromEntries(
    Object.entries(ENTITY_SCHEMAS[tableName].shape)
      .filter(([fieldName]) => columns[fieldName] !== undefined)
      .map(([fieldName, fieldSchema]) => [fieldName, fieldSchema.parse(columns[fieldName])]),
  );
}

/**
 * Writes each field of the entity that `changes` defines. A save is the latest write, so even without changes
 * it replaces a tombstone that a sync merged while the editor was open.
 */
export async function updateRecord<Name extends TableName>(
  context: WriteContext,
  tableName: Name,
  id: string,
  changes: Partial<RecordFields<Name>>,
): Promise<void> {
  const record = await getRecord(context, tableName, id);
  await assertParentIsLive(context, tableName, record);
  const columns = parseChanges(tableName, await resolveReferences(context, changes));
  if (Object.keys(columns).length === 0 && record.deletedAt === null) return;
  await writeColumns(context, tableName, [id], { ...columns, deletedAt: null });
}

/** Sets `text` in each record of `ids`. Unlike updateRecord, it accepts hidden records and leaves them hidden. */
export function updateTexts(
  context: WriteContext,
  tableName: 'themes' | 'longTermThemes',
  ids: string[],
  text: string,
): Promise<void> {
  return writeColumns(context, tableName, ids, parseChanges(tableName, { text }));
}

/** Turns the record into a tombstone. Its children stay unchanged; queries hide them by joining the parent. */
export function deleteRecord(context: WriteContext, tableName: TableName, id: string): Promise<void> {
  return writeColumns(context, tableName, [id], { deletedAt: context.getCurrentTime() });
}

/** Deletes the record unless it was updated after its creation or has a child, live or deleted. */
export async function deleteUnusedRecord(
  context: WriteContext,
  tableName: TableName,
  id: string,
): Promise<void> {
  const { createdAt, updatedAt } = await getRecord(context, tableName, id);
  if (updatedAt !== createdAt) return;
  const relations = PARENT_RELATIONS.filter(({ parentTable }) => parentTable === tableName);
  for (const { childTable, parentColumn } of relations) {
    const { rows } = await sql`
      select 1 from ${sql.id('main', childTable)} where ${sql.ref(parentColumn)} = ${id} limit 1
    `.execute(context.database);
    if (rows.length > 0) return;
  }
  await deleteRecord(context, tableName, id);
}
