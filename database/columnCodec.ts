import type { SqlRow, SqlValue } from '@/adapters/storage/SqlDriver';

const parseJsonColumn = (value: unknown): unknown => JSON.parse(String(value));

// SQLite has no boolean or array type. A result column with one of these names is converted back.
const COLUMN_DECODERS = Object.entries({
  isVisiting: Boolean,
  builtin: Boolean,
  scored: parseJsonColumn,
  conceded: parseJsonColumn,
  parts: parseJsonColumn,
});

export function encodeParameter(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Mutates and returns `rows`. */
export function decodeRows(rows: SqlRow[]): SqlRow[] {
  const [firstRow = {}] = rows;
  for (const [columnName, decodeValue] of COLUMN_DECODERS) {
    if (!(columnName in firstRow)) continue;
    for (const row of rows) {
      if (row[columnName] !== null) row[columnName] = decodeValue(row[columnName]);
    }
  }
  return rows;
}
