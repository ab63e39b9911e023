// SQLite has no boolean or array type, so such fields are stored as 0 or 1, and as JSON text.
import {
  AliasNode,
  ColumnNode,
  IdentifierNode,
  ReferenceNode,
  SelectQueryNode,
  type RootOperationNode,
} from 'kysely';
import { z } from 'zod';

import type { SqlRow, SqlValue } from '@/adapters/storage/SqlDriver';
import { ENTITY_SCHEMAS } from '@/lib/schemas/entities';

type Decoder = (value: unknown) => unknown;

function findDecoder(fieldSchema: z.core.$ZodType): Decoder | null {
  if (fieldSchema instanceof z.ZodNullable) return findDecoder(fieldSchema.unwrap());
  if (fieldSchema instanceof z.ZodBoolean) return Boolean;
  const isJson = fieldSchema instanceof z.ZodArray || fieldSchema instanceof z.ZodObject;
  return isJson ? (value) => JSON.parse(String(value)) : null;
}

// A field name has the same type in every entity; a test checks that.
const DECODERS = new Map(
  Object.values(ENTITY_SCHEMAS)
    .flatMap((entitySchema) => Object.entries<z.ZodType>(entitySchema.shape))
    .map(([fieldName, fieldSchema]) => [fieldName, findDecoder(fieldSchema)]),
);

/** Returns the column behind `resultName`, which may be an alias, or null when the alias names an expression. */
function findSourceColumn(query: RootOperationNode, resultName: string): string | null {
  const selections = SelectQueryNode.is(query) ? (query.selections ?? []) : [];
  for (const { selection } of selections) {
    if (!AliasNode.is(selection)) continue;
    const { alias, node } = selection;
    if (!IdentifierNode.is(alias) || alias.name !== resultName) continue;
    return ReferenceNode.is(node) && ColumnNode.is(node.column) ? node.column.column.name : null;
  }
  return resultName;
}

export function encodeParameter(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Mutates and returns `rows`, the result of `query`. */
export function decodeRows(query: RootOperationNode, rows: SqlRow[]): SqlRow[] {
  for (const resultName of Object.keys(rows[0] ?? {})) {
    const sourceColumn = findSourceColumn(query, resultName);
    const decodeValue = sourceColumn && DECODERS.get(sourceColumn);
    if (!decodeValue) continue;
    for (const row of rows) {
      if (row[resultName] !== null) row[resultName] = decodeValue(row[resultName]);
    }
  }
  return rows;
}
