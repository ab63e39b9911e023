import { readFileSync } from 'node:fs';

import { seedDatabase } from '@/dev/datasets/seedDatabase';
import { buildDojo } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import { openNodeSqlDriver } from '@/test/nodeSqlDriver';
import { createTemporaryDatabasePath } from '@/test/temporaryDatabasePath';

import { openDatabase } from './openDatabase';
import { finishDatabaseReset, resetDatabase } from './resetDatabase';

it('leaves no deleted text in the database file or its write-ahead log', async () => {
  const filePath = createTemporaryDatabasePath();
  const findMemoInFiles = () =>
    [filePath, `${filePath}-wal`].map((path) => readFileSync(path).includes('Private memo'));
  const database = await openDatabase(openNodeSqlDriver(filePath));
  // This much text causes an automatic checkpoint, so both files hold it.
  const dojos = Array.from({ length: 1000 }, () => buildDojo({ memo: 'Private memo'.repeat(500) }));
  await seedDatabase({ database }, { dojos });
  expect(findMemoInFiles()).toEqual([true, true]);
  await resetDatabase(database);
  await finishDatabaseReset(database);
  expect(findMemoInFiles()).toEqual([false, false]);
});

it('leaves a file that opens again with the built-in suburi types', async () => {
  const filePath = createTemporaryDatabasePath();
  await resetDatabase(await openDatabase(openNodeSqlDriver(filePath)));
  const database = await openDatabase(openNodeSqlDriver(filePath));
  expect(await listLiveRecords({ database }, 'suburiTypes')).toHaveLength(7);
});
