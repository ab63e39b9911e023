export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs one statement and returns its rows; a statement without a result set returns none. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  closeConnection(): Promise<void>;
}
