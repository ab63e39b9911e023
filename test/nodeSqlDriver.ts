import Libsql from 'libsql';

import type { SqlDriver, SqlRow } from '@/adapters/storage/SqlDriver';
import { shouldCacheStatement } from '@/adapters/storage/statementCache';

/** Opens real SQLite in Node. It caches the same statements as the app's driver. */
export function openNodeSqlDriver(filePath = ':memory:'): SqlDriver {
  const connection = new Libsql(filePath);
  const cachedStatements = new Map<string, Libsql.Statement>();
  return {
    async executeStatement(sql, parameters) {
      const statement = cachedStatements.get(sql) ?? connection.prepare(sql);
      if (shouldCacheStatement(sql, parameters.length, cachedStatements.size))
        cachedStatements.set(sql, statement);
      if (statement.columns().length > 0) return statement.all(parameters) as SqlRow[];
      statement.run(parameters);
      return [];
    },
    async closeConnection() {
      connection.close();
    },
  };
}
