import Libsql from 'libsql';

import type { SqlDriver, SqlRow } from '@/adapters/storage/SqlDriver';

/** Opens real SQLite in Node, for tests and benchmarks. */
export function openNodeSqlDriver(filePath = ':memory:'): SqlDriver {
  const connection = new Libsql(filePath);
  return {
    async executeStatement(sql, parameters) {
      const statement = connection.prepare(sql);
      if (statement.columns().length > 0) return statement.all(parameters) as SqlRow[];
      statement.run(parameters);
      return [];
    },
    async closeConnection() {
      connection.close();
    },
  };
}
