import { insertRecord } from '@/database/writes';
import { updateSettings } from '@/services/settings/settings';
import { buildDojo } from '@/test/builders';
import { createTestContext } from '@/test/createTestContext';
import { exportDocument } from '@/test/transfer';

import { exportBackup } from './exportBackup';

it('names the file after the local date', async () => {
  setTimeZone('Asia/Tokyo');
  const context = await createTestContext({ now: '2027-01-08T21:30:00Z' });
  expect((await exportBackup(context)).fileName).toBe('keikocho-2027-01-09.json');
});

it('includes tombstones', async () => {
  const context = await createTestContext({ records: { dojos: [buildDojo({ deletedAt: 1 })] } });
  expect((await exportDocument(context)).records.dojos).toMatchObject([{ deletedAt: 1 }]);
});

it('includes language, appearance and workoutTypes, and no other setting', async () => {
  const context = await createTestContext();
  await updateSettings(context, { language: 'ja', appearance: 'dark', syncEnabled: true });
  expect((await exportDocument(context)).settings).toEqual({
    language: 'ja',
    appearance: 'dark',
    workoutTypes: ['fencing'],
  });
});

it.each([500, 1201])('includes each of %i records once', async (recordCount) => {
  const dojos = Array.from({ length: recordCount }, () => buildDojo());
  const context = await createTestContext({ records: { dojos } });
  expect((await exportDocument(context)).records.dojos).toHaveLength(recordCount);
});

it('reports progress that ends at 1', async () => {
  const fractions = [];
  await exportBackup(await createTestContext(), (fraction) => fractions.push(fraction));
  expect(fractions.at(-1)).toBe(1);
});

it('exports a name that was written with a leading U+0000', async () => {
  const context = await createTestContext();
  await insertRecord(context, 'dojos', buildDojo({ name: '\0誠心館' }));
  expect((await exportDocument(context)).records.dojos).toMatchObject([{ name: '誠心館' }]);
});

it('rejects when a stored record violates its schema', async () => {
  const context = await createTestContext({ records: { dojos: [buildDojo({ name: '' })] } });
  await expect(exportDocument(context)).rejects.toMatchObject({ reason: 'invalidRecord' });
});
