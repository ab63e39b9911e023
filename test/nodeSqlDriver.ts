import Libsql from 'libsql';

import type { SqlDriver, SqlRow } from '@/adapters/storage/SqlDriver';

/** Opens real SQLite in Node. Like expo-sqlite, it prepares a statement on every call, unless `cachesStatements`. */
export function openNodeSqlDriver(filePath = ':memory:', { cachesStatements = false } = {}): SqlDriver {
  const connection = new Libsql(filePath);
  const cachedStatements = new Map<string, Libsql.Statement>();
  return {
    async executeStatement(sql, parameters) {
      const statement = cachedStatements.get(sql) ?? connection.prepare(sql);
      if (cachesStatements) cachedStatements.set(sql, statement);
      if (statement.columns().length > 0) return statement.all(parameters) as SqlRow[];
      statement.run(parameters);
      return [];
    },
    async closeConnection() {
      connection.close();
    },
  };
}
