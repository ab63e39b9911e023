import { shouldCacheStatement } from './statementCache';

it.each([
  ['a query', '\n  select 1', 0, 0, true],
  ['a write of one row', 'insert into dojos values (?)', 1, 0, true],
  ['a pragma', 'pragma user_version', 0, 0, false],
  ['a bulk write', 'insert into dojos values (?)', 101, 0, false],
  ['a query when the cache is full', 'select 1', 0, 300, false],
])('decides whether to cache %s', (_title, sql, parameterCount, cachedCount, expected) => {
  expect(shouldCacheStatement(sql, parameterCount, cachedCount)).toBe(expected);
});
