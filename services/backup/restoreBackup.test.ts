import { sql } from 'kysely';

import { openDatabase } from '@/database/openDatabase';
import { getRecord } from '@/database/reads';
import { deleteRecord, updateRecord } from '@/database/writes';
import { updatePractice } from '@/services/practices/practices';
import { reconcileReferences } from '@/services/registry/reconcileReferences';
import { readSettings, updateSettings } from '@/services/settings/settings';
import { buildDojo, buildPractice, buildTheme } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { openNodeSqlDriver } from '@/test/nodeSqlDriver';
import { readFixture } from '@/test/readFixture';
import { exportDocument, exportJson, restoreJson, toPickedFile } from '@/test/transfer';

import { readBackupFile, restoreBackup } from './restoreBackup';

const EXPORT_JSON = readFixture('version1/export.json').toString();

async function createRestoredContext(json = EXPORT_JSON) {
  const context = await createTestContext({ now: '2027-01-15T08:00:00Z' });
  await restoreJson(context, json);
  return context;
}

it('changes nothing when the same file is restored twice', async () => {
  const context = await createRestoredContext();
  const initialJson = await exportJson(context);
  await restoreJson(context, EXPORT_JSON);
  expect(await exportJson(context)).toBe(initialJson);
});

it("keeps the file's updatedAt", async () => {
  const context = await createRestoredContext();
  expect(await getRecord(context, 'dojos', 'dojo-1')).toMatchObject({ updatedAt: 1_799_400_001_000 });
});

it('round-trips a theme of 200 supplementary characters', async () => {
  const source = await createTestContext({ records: { themes: [buildTheme({ text: '𠮷'.repeat(200) })] } });
  const context = await createRestoredContext(await exportJson(source));
  expect(await listLiveRecords(context, 'themes')).toMatchObject([{ text: '𠮷'.repeat(200) }]);
});

it('restores a table that spans several batches', async () => {
  const source = await createTestContext({
    records: { dojos: Array.from({ length: 1201 }, () => buildDojo()) },
  });
  const context = await createRestoredContext(await exportJson(source));
  expect(await listLiveRecords(context, 'dojos')).toHaveLength(1201);
});

it('keeps a local record that the file lacks', async () => {
  const context = await createTestContext({ records: { dojos: [buildDojo({ id: 'local' })] } });
  await restoreJson(context, EXPORT_JSON);
  expect(await getRecord(context, 'dojos', 'local')).toMatchObject({ deletedAt: null });
});

it('keeps a newer local edit', async () => {
  const context = await createRestoredContext();
  await updateRecord(context, 'dojos', 'dojo-1', { area: 'Nara' });
  await restoreJson(context, EXPORT_JSON);
  expect(await getRecord(context, 'dojos', 'dojo-1')).toMatchObject({ area: 'Nara' });
});

it("keeps the phone's text when a copy of its export has a damaged character", async () => {
  const context = await createRestoredContext();
  await restoreJson(context, EXPORT_JSON.replace('京都', '京\uFFFD'));
  expect(await getRecord(context, 'dojos', 'dojo-1')).toMatchObject({ area: '京都' });
});

it("keeps the phone's rank when a copy of its export has a damaged digit", async () => {
  const context = await createRestoredContext();
  await restoreJson(context, EXPORT_JSON.replace('"currentDan":3', '"currentDan":7'));
  expect((await readSettings(context)).rank.currentDan).toBe(3);
});

it('still exports after an edit of a record with the greatest valid updatedAt', async () => {
  const updatedAt = Date.UTC(2200, 0, 1) + 1_000_000;
  const context = await createRestoredContext(EXPORT_JSON.replaceAll('1799400001000', String(updatedAt)));
  await updateRecord(context, 'dojos', 'dojo-1', { area: 'Nara' });
  expect((await exportDocument(context)).records.dojos[0].area).toBe('Nara');
});

it('still adds a theme after one with the greatest valid order', async () => {
  const records = {
    practices: [buildPractice({ id: 'practice' })],
    themes: [buildTheme({ order: 1_001_000_000 })],
  };
  const context = await createRestoredContext(await exportJson(await createTestContext({ records })));
  await updatePractice(context, 'practice', { themeEdits: [{ id: 'new', text: 'Seme' }] });
  expect(await listLiveRecords(context, 'themes')).toHaveLength(2);
});

it("takes the file's appearance when the phone has the default", async () => {
  const source = await createTestContext();
  await updateSettings(source, { appearance: 'dark' });
  const context = await createRestoredContext(await exportJson(source));
  expect((await readSettings(context)).appearance).toBe('dark');
});

it('keeps a newer local rank', async () => {
  const context = await createTestContext();
  await updateSettings(context, { rank: { currentDan: 4, danDate: null, updatedAt: 1_800_000_000_000 } });
  await restoreJson(context, EXPORT_JSON);
  expect((await readSettings(context)).rank.currentDan).toBe(4);
});

it("applies the file's tombstone to an older local record", async () => {
  const context = await createTestContext({ records: { dojos: [buildDojo({ id: 'dojo-2' })] } });
  await restoreJson(context, EXPORT_JSON);
  expect(await getRecord(context, 'dojos', 'dojo-2')).toMatchObject({ deletedAt: 1_799_400_002_000 });
});

it('replaces a newer local tombstone with an updatedAt later than both', async () => {
  const context = await createRestoredContext();
  await deleteRecord(context, 'dojos', 'dojo-1');
  await restoreJson(context, EXPORT_JSON);
  expect(await getRecord(context, 'dojos', 'dojo-1')).toMatchObject({
    deletedAt: null,
    updatedAt: 1_800_000_000_001,
  });
});

it('relinks the history of a person that it brings back', async () => {
  const context = await createRestoredContext();
  await deleteRecord(context, 'persons', 'person-1');
  await reconcileReferences(context.database);
  await restoreJson(context, EXPORT_JSON);
  expect(await getRecord(context, 'jigeiko', 'jigeiko-1')).toMatchObject({
    personId: 'person-1',
    deletedPersonId: null,
  });
});

it('keeps a language and workoutTypes that the user has changed', async () => {
  const context = await createTestContext();
  await updateSettings(context, { language: 'en', workoutTypes: ['hiit'] });
  await restoreJson(context, EXPORT_JSON);
  expect(await readSettings(context)).toMatchObject({ language: 'en', workoutTypes: ['hiit'] });
});

it('reports increasing progress that ends at 1', async () => {
  const fractions = [];
  const backup = await readBackupFile(toPickedFile(EXPORT_JSON));
  await restoreBackup(await createTestContext(), backup, (fraction) => fractions.push(fraction));
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

describe('leaves the records, the rank and the settings unchanged', () => {
  async function expectRollback(context) {
    const initialJson = await exportJson(context);
    await expect(restoreJson(context, EXPORT_JSON)).rejects.toMatchObject({ message: 'Injected failure' });
    expect(await exportJson(context)).toBe(initialJson);
  }

  it('when the write to the last table fails', async () => {
    const context = await createTestContext();
    await sql`
      create trigger failInsert before insert on main.dojos begin select raise(abort, 'Injected failure'); end
    `.execute(context.database);
    await expectRollback(context);
  });

  it('when one settings write fails', async () => {
    const context = await createTestContext();
    jest.spyOn(context.settingsStorage, 'setItem').mockRejectedValueOnce(new Error('Injected failure'));
    await expectRollback(context);
  });

  it('when the commit fails', async () => {
    const sqlDriver = openNodeSqlDriver();
    const { executeStatement } = sqlDriver;
    const context = { ...(await createTestContext()), database: await openDatabase(sqlDriver) };
    sqlDriver.executeStatement = async (statement, parameters) => {
      if (statement === 'commit') throw new Error('Injected failure');
      return executeStatement(statement, parameters);
    };
    await expectRollback(context);
  });
});
