import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

import type { SqlDriver } from '@/adapters/storage/SqlDriver';

import { decodeRows, encodeParameter } from './columnCodec';

function createKyselyDriver(sqlDriver: SqlDriver): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ query, sql, parameters }: CompiledQuery) {
      const rows = await sqlDriver.executeStatement(sql, parameters.map(encodeParameter));
      return { rows: decodeRows(query, rows) as Row[] };
    },
    streamQuery() {
      throw new Error('SqlDriver does not support streamQuery');
    },
  };

  async function executeSql(sql: string) {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => executeSql('begin'),
    commitTransaction: () => executeSql('commit'),
    rollbackTransaction: () => executeSql('rollback'),
    destroy: () => sqlDriver.closeConnection(),
  };
}

/** With SqliteAdapter, Kysely queues every query behind an open transaction on the one connection. */
export function createDialect(sqlDriver: SqlDriver): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createKyselyDriver(sqlDriver),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
