import { buildBout, buildDojo, buildJigeiko, buildMatch, buildPractice } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';

import { defineTransaction } from './defineTransaction';
import { deleteRecord, deleteUnusedRecord, insertRecord, MissingRecordError, updateRecord } from './writes';

const NOW = '1970-01-01T00:00:05Z';
const DOJO_FIELDS = { name: 'Meirinkan', area: null, memo: '' };

function createContextWithDojo(overrides = {}) {
  return createTestContext({ now: NOW, records: { dojos: [buildDojo({ id: 'dojo', ...overrides })] } });
}

function getDojo({ database }) {
  return database.selectFrom('main.dojos').selectAll().executeTakeFirst();
}

describe('insertRecord', () => {
  it('sets createdAt and updatedAt to the current time', async () => {
    const context = await createTestContext({ now: NOW });
    await insertRecord(context, 'dojos', DOJO_FIELDS);
    expect(await getDojo(context)).toMatchObject({ createdAt: 5000, updatedAt: 5000, deletedAt: null });
  });

  it('rejects a record that violates the entity schema', async () => {
    const context = await createTestContext();
    await expect(insertRecord(context, 'dojos', { ...DOJO_FIELDS, name: '' })).rejects.toThrow('name');
  });

  it('stores SQL syntax in a text field as text', async () => {
    const context = await createTestContext();
    await insertRecord(context, 'dojos', { ...DOJO_FIELDS, name: "O'Neil'); -- ?" });
    expect((await getDojo(context)).name).toBe("O'Neil'); -- ?");
  });

  it('round-trips a boolean column', async () => {
    const context = await createTestContext();
    await insertRecord(context, 'practices', buildPractice({ isVisiting: true }));
    expect(await listLiveRecords(context, 'practices')).toMatchObject([{ isVisiting: true }]);
  });

  it('round-trips an array column', async () => {
    const context = await createTestContext();
    await insertRecord(context, 'bouts', buildBout({ scored: ['men', 'men'] }));
    expect(await listLiveRecords(context, 'bouts')).toMatchObject([{ scored: ['men', 'men'], conceded: [] }]);
  });
});

describe('updateRecord', () => {
  it('sets updatedAt to the current time', async () => {
    const context = await createContextWithDojo();
    await updateRecord(context, 'dojos', 'dojo', { area: 'Kyoto' });
    expect(await getDojo(context)).toMatchObject({ name: 'Seishinkan', area: 'Kyoto', updatedAt: 5000 });
  });

  it('increments an updatedAt that is ahead of the clock', async () => {
    const context = await createContextWithDojo({ updatedAt: 9000 });
    await updateRecord(context, 'dojos', 'dojo', { area: 'Kyoto' });
    expect((await getDojo(context)).updatedAt).toBe(9001);
  });

  it('keeps updatedAt when changes has no defined field', async () => {
    const context = await createContextWithDojo();
    await updateRecord(context, 'dojos', 'dojo', { area: undefined });
    expect((await getDojo(context)).updatedAt).toBe(1);
  });

  it('replaces a tombstone', async () => {
    const context = await createContextWithDojo({ deletedAt: 1 });
    await updateRecord(context, 'dojos', 'dojo', { area: 'Kyoto' });
    expect((await getDojo(context)).deletedAt).toBeNull();
  });

  it('writes an array column', async () => {
    const context = await createTestContext({ records: { bouts: [buildBout({ id: 'bout' })] } });
    await updateRecord(context, 'bouts', 'bout', { conceded: ['do', 'kote'] });
    expect(await listLiveRecords(context, 'bouts')).toMatchObject([{ conceded: ['do', 'kote'] }]);
  });

  it('rejects a field that violates the entity schema', async () => {
    const context = await createContextWithDojo();
    await expect(updateRecord(context, 'dojos', 'dojo', { name: 'a'.repeat(101) })).rejects.toThrow(
      '100 code points',
    );
  });
});

describe('deleteRecord', () => {
  it('keeps the row as a tombstone', async () => {
    const context = await createContextWithDojo();
    await deleteRecord(context, 'dojos', 'dojo');
    expect(await getDojo(context)).toMatchObject({ updatedAt: 5000, deletedAt: 5000 });
  });
});

describe('a child of a deleted parent', () => {
  const records = {
    practices: [buildPractice({ id: 'practice', deletedAt: 1 })],
    jigeiko: [buildJigeiko({ id: 'jigeiko' })],
  };

  it('is not inserted', async () => {
    const context = await createTestContext({ records });
    await expect(insertRecord(context, 'jigeiko', buildJigeiko())).rejects.toThrow(MissingRecordError);
  });

  it('is not updated', async () => {
    const context = await createTestContext({ records });
    await expect(updateRecord(context, 'jigeiko', 'jigeiko', { notes: 'A' })).rejects.toThrow(
      MissingRecordError,
    );
  });
});

describe('deleteUnusedRecord', () => {
  it.each([
    ['deletes an unchanged record without children', 1, [], 0],
    ['keeps an updated record', 2, [], 1],
    ['keeps a record with a child', 1, [buildBout()], 1],
  ])('%s', async (_title, updatedAt, bouts, expectedCount) => {
    const matches = [buildMatch({ id: 'match', createdAt: 1, updatedAt })];
    const context = await createTestContext({ records: { matches, bouts } });
    await deleteUnusedRecord(context, 'matches', 'match');
    expect(await listLiveRecords(context, 'matches')).toHaveLength(expectedCount);
  });
});

describe('defineTransaction', () => {
  const insertDojo = defineTransaction((context) => insertRecord(context, 'dojos', DOJO_FIELDS));
  const runFailingTransaction = defineTransaction(async (context) => {
    await insertDojo(context);
    throw new Error('Injected failure');
  });

  it('rolls back every write when the operation throws', async () => {
    const context = await createTestContext();
    await expect(runFailingTransaction(context)).rejects.toThrow('Injected failure');
    expect(await listLiveRecords(context, 'dojos')).toEqual([]);
  });

  it('keeps a concurrent write when it rolls back', async () => {
    const context = await createTestContext();
    await Promise.allSettled([
      runFailingTransaction(context),
      insertRecord(context, 'dojos', { ...DOJO_FIELDS, name: 'Concurrent' }),
    ]);
    expect(await listLiveRecords(context, 'dojos')).toMatchObject([{ name: 'Concurrent' }]);
  });
});
