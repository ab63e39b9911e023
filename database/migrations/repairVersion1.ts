// Version 1 stored values that the schemas of version 2 refuse, and one such value would stop export and sync.
// Every installation makes the same repairs, so they leave a valid updatedAt unchanged.
import { VERSION_1_TABLE_NAMES } from './version1';

type Repair = (tableName: string, column: string) => string;

// SQLite's replace function ignores a pattern that starts with U+0000, so this edits the text's JSON form.
const dropNullCharacters: Repair = (tableName, column) => String.raw`
  update ${tableName}
  set ${column} = replace(replace(json_quote(${column}), '\\', '\u005c'), '\u0000', '') ->> '$'
  where instr(cast(${column} as blob), x'00') > 0`;

// On iOS, text that started with U+0000 was stored as an empty string.
const fillEmptyText: Repair = (tableName, column) =>
  `update ${tableName} set ${column} = '?' where ${column} = ''`;

const clearEmptyText: Repair = (tableName, column) =>
  `update ${tableName} set ${column} = null where ${column} = ''`;

const clampDate: Repair = (tableName, column) => `
  update ${tableName} set ${column} = max('1900-01-01', min(${column}, '2199-12-31'))
  where ${column} not between '1900-01-01' and '2199-12-31'`;

// These two limits are below the schemas' bounds, so that later edits can still increment the value.
const clampTimestamp: Repair = (tableName, column) =>
  `update ${tableName} set ${column} = ${Date.UTC(2100, 0, 1)} where ${column} > ${Date.UTC(2100, 0, 1)}`;

const clampOrder: Repair = (tableName, column) =>
  `update ${tableName} set ${column} = max(-1000000, min(${column}, 1000000)) where abs(${column}) > 1000000`;

function createStatements(repairs: Repair[], columnsByTable: Record<string, string[]>): string[] {
  return Object.entries(columnsByTable).flatMap(([tableName, columns]) =>
    columns.flatMap((column) => repairs.map((createStatement) => createStatement(tableName, `"${column}"`))),
  );
}

export const REPAIR_VERSION_1_STATEMENTS = [
  ...createStatements([dropNullCharacters, fillEmptyText], {
    themes: ['text'],
    suburiTypes: ['name'],
    longTermThemes: ['text'],
    persons: ['name'],
    dojos: ['name'],
  }),
  ...createStatements([dropNullCharacters, clearEmptyText], {
    matches: ['award'],
    gradings: ['venue'],
    persons: ['phoneticName', 'rank'],
    dojos: ['area'],
  }),
  ...createStatements([dropNullCharacters], {
    jigeiko: ['notes', 'advice'],
    matches: ['eventName'],
    gradings: ['reflection'],
    persons: ['memo'],
    dojos: ['memo'],
  }),
  ...createStatements([clampDate], {
    practices: ['date'],
    suburiEntries: ['date'],
    matches: ['date'],
    gradings: ['date'],
  }),
  ...createStatements([clampOrder], {
    themes: ['order'],
    suburiTypes: ['sort'],
    jigeiko: ['order'],
    bouts: ['order'],
  }),
  ...createStatements([clampTimestamp], { practices: ['reviewedAt'] }),
  ...VERSION_1_TABLE_NAMES.flatMap((tableName) =>
    createStatements([clampTimestamp], { [tableName]: ['createdAt', 'updatedAt', 'deletedAt'] }),
  ),
];
