const MAX_STATEMENT_COUNT = 300;
const MAX_PARAMETER_COUNT = 100;

/**
 * Whether a driver keeps the prepared statement of `sql`. Preparing a write compiles all its triggers, which takes
 * longer than running it. Schema changes, pragmas and bulk writes do not repeat, so they are not kept.
 */
export function shouldCacheStatement(sql: string, parameterCount: number, cachedCount: number): boolean {
  const isQueryOrWrite = /^\s*(select|with|insert|update)\b/.test(sql);
  return isQueryOrWrite && parameterCount <= MAX_PARAMETER_COUNT && cachedCount < MAX_STATEMENT_COUNT;
}
