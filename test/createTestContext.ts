import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/database/openDatabase';
import { seedDatabase } from '@/dev/datasets/seedDatabase';

import { createFakeClock } from './fakes/fakeClock';
import { createFakeSettingsStorage } from './fakes/fakeSettingsStorage';
import { openNodeSqlDriver } from './nodeSqlDriver';

/** Returns a ServiceContext on in-memory SQLite that holds `records`, plus its `clock`, which starts at `now`. */
export async function createTestContext({ records = {}, now = undefined } = {}) {
  const clock = createFakeClock(now);
  const sqlDriver = openNodeSqlDriver();
  const database = await openDatabase(sqlDriver);
  await seedDatabase({ database }, records);
  return {
    database,
    settingsStorage: createFakeSettingsStorage(),
    generateId: () => randomUUID(),
    getCurrentTime: clock.getCurrentTime,
    clock,
    sqlDriver,
  };
}

/** Returns the rows of `tableName` that are not tombstones, in insertion order. */
export function listLiveRecords({ database }, tableName) {
  return database
    .selectFrom(`main.${tableName}`)
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('rowid')
    .execute();
}
