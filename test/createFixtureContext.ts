import Libsql from 'libsql';

import { openDatabase } from '@/database/openDatabase';

import { createTestContext } from './createTestContext';
import { openNodeSqlDriver } from './nodeSqlDriver';
import { readFixture } from './readFixture';
import { createTemporaryDatabasePath } from './temporaryDatabasePath';

/** Returns a test context on the SQL dump at `relativePath`. `setupSql` runs before the app opens the file. */
export async function createFixtureContext(relativePath, setupSql = '') {
  const filePath = createTemporaryDatabasePath();
  const connection = new Libsql(filePath);
  connection.exec(`${readFixture(relativePath)}${setupSql}`);
  connection.close();
  return { ...(await createTestContext()), database: await openDatabase(openNodeSqlDriver(filePath)) };
}
