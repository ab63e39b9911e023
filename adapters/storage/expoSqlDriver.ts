import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlRow } from './SqlDriver';

export async function openExpoSqlDriver(fileName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName);
  return {
    executeStatement: (sql, parameters) => connection.getAllAsync<SqlRow>(sql, parameters),
    closeConnection: () => connection.closeAsync(),
  };
}
