import { buildDojo } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';

const records = { dojos: [buildDojo({ id: 'deleted', deletedAt: 1 }), buildDojo({ id: 'live' })] };

it.each([
  ['dojos', ['live']],
  ['main.dojos', ['deleted', 'live']],
])('selects from %s the rows %j', async (tableName, expectedIds) => {
  const { database } = await createTestContext({ records });
  const rows = await database.selectFrom(tableName).select('id').orderBy('id').execute();
  expect(rows.map(({ id }) => id)).toEqual(expectedIds);
});

it('refuses a write through the unqualified table name', async () => {
  const { database } = await createTestContext({ records });
  await expect(database.deleteFrom('dojos').execute()).rejects.toMatchObject({
    message: expect.stringContaining('it is a view'),
  });
});
