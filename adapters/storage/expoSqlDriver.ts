import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver, SqlRow } from './SqlDriver';
import { shouldCacheStatement } from './statementCache';

export async function openExpoSqlDriver(fileName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName);
  // Kysely runs one query at a time, so no statement is executed twice at once. closeAsync finalizes them.
  const statements = new Map<string, SQLiteStatement>();
  return {
    async executeStatement(sql, parameters) {
      if (!statements.has(sql) && shouldCacheStatement(sql, parameters.length, statements.size)) {
        statements.set(sql, await connection.prepareAsync(sql));
      }
      const result = await statements.get(sql)?.executeAsync<SqlRow>(parameters);
      return result ? result.getAllAsync() : connection.getAllAsync<SqlRow>(sql, parameters);
    },
    closeConnection: () => connection.closeAsync(),
  };
}
