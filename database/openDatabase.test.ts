import { readFileSync } from 'node:fs';

import { sql } from 'kysely';

import { TABLE_NAMES } from '@/lib/schemas/entities';
import { openNodeSqlDriver } from '@/test/nodeSqlDriver';
import { createTemporaryDatabasePath } from '@/test/temporaryDatabasePath';

import { openDatabase } from './openDatabase';

it('refuses a newer user_version without changing the file', async () => {
  const filePath = createTemporaryDatabasePath();
  const database = await openDatabase(openNodeSqlDriver(filePath));
  await sql`pragma user_version = 99`.execute(database);
  await sql`pragma wal_checkpoint(truncate)`.execute(database);
  await database.destroy();
  const initialContent = readFileSync(filePath, 'base64');
  await expect(openDatabase(openNodeSqlDriver(filePath))).rejects.toThrow('Unsupported user_version 99');
  expect(readFileSync(filePath, 'base64')).toBe(initialContent);
});

it.each(TABLE_NAMES)('creates the two change triggers of %s', async (tableName) => {
  const { rows } = await sql`
    select name from sqlite_schema
    where type = 'trigger' and tbl_name = ${tableName} and sql like '%changeCount%' order by name
  `.execute(await openDatabase(openNodeSqlDriver()));
  expect(rows).toEqual([{ name: `${tableName}AfterInsert` }, { name: `${tableName}AfterUpdate` }]);
});
