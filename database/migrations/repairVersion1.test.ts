import { getRecord } from '@/database/reads';
import { createFixtureContext } from '@/test/createFixtureContext';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { createSyncedInstallation, exportDocument, startInstallation } from '@/test/transfer';

const YEAR_2100 = 4_102_444_800_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['persons', 'person-1', 'name', "char(0) || '森'", '森'],
  ['persons', 'person-1', 'memo', String.raw`'a' || char(0) || '\u0000 "🥋"'`, String.raw`a\u0000 "🥋"`],
  ['dojos', 'dojo-1', 'name', "''", '?'],
  ['dojos', 'dojo-1', 'area', 'char(0)', null],
  ['practices', 'practice-2', 'date', "'9999-12-31'", '2199-12-31'],
  ['matches', 'match-1', 'date', "'0001-01-01'", '1900-01-01'],
  ['themes', 'theme-1', 'order', '9007199254740991', 1_000_000],
  ['bouts', 'bout-1', 'updatedAt', '9007199254740992', YEAR_2100],
  ['practices', 'practice-1', 'reviewedAt', '9007199254740991', YEAR_2100],
])('a version 1 database where %s %s has %s %s', (tableName, id, column, sqlValue, expectedValue) => {
  let context;

  beforeEach(async () => {
    context = await createFixtureContext(
      'version1/database.sql',
      `update ${tableName} set "${column}" = ${sqlValue} where id = '${id}'`,
    );
  });

  it('exports the repaired value', async () => {
    const { records } = await exportDocument(context);
    expect(records[tableName].find((record) => record.id === id)[column]).toBe(expectedValue);
  });

  it('syncs the repaired value', async () => {
    const cloud = createFakeCloudFileStore();
    await startInstallation(cloud, context).syncEngine.enableSync();
    const otherPhone = await createSyncedInstallation(cloud);
    expect((await getRecord(otherPhone, tableName, id))[column]).toBe(expectedValue);
  });
});
