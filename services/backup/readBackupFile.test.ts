import { buildDojo, buildMatch, buildTheme } from '@/test/builders';
import { readFixture } from '@/test/readFixture';
import { toPickedFile } from '@/test/transfer';

import { readBackupFile } from './restoreBackup';

const EXPORT_JSON = readFixture('version1/export.json').toString();
const EXPORT = JSON.parse(EXPORT_JSON);

function readJson(json) {
  return readBackupFile(toPickedFile(json));
}

function replaceFields(fields) {
  return JSON.stringify({ ...EXPORT, ...fields });
}

function replaceTables(tables) {
  return replaceFields({ records: { ...EXPORT.records, ...tables } });
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it('counts live records only', async () => {
  expect((await readJson(EXPORT_JSON)).recordCounts).toMatchObject({ practices: 2, persons: 1, dojos: 1 });
});

it.each([
  ['a byte order mark', `\uFEFF${EXPORT_JSON}`],
  ['CRLF line endings', JSON.stringify(EXPORT, null, 2).replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(EXPORT, null, '\t')],
  ['reordered keys', JSON.stringify(EXPORT, reverseKeys)],
  ['U+0000 in a name', EXPORT_JSON.replace('誠心館', '\\u0000誠心館')],
  ['unknown fields', EXPORT_JSON.replaceAll('"createdAt"', '"comment":"x","createdAt"')],
])('returns the same backup for a file with %s', async (_title, json) => {
  expect(await readJson(json)).toEqual(await readJson(EXPORT_JSON));
});

it('accepts a future date, which only forms refuse', async () => {
  const backup = await readJson(replaceTables({ matches: [buildMatch({ date: '2099-01-01' })] }));
  expect(backup.recordCounts.matches).toBe(1);
});

it.each([
  ['an empty file', 'invalidJson', ''],
  ['a truncated file', 'invalidJson', EXPORT_JSON.slice(0, -20)],
  ['CSV', 'invalidJson', 'date,theme\n2027-01-09,Seme'],
  ["another app's JSON", 'foreignFile', '{"formatVersion":7,"records":[]}'],
  ['JSON null', 'foreignFile', 'null'],
  ['a newer formatVersion', 'newerVersion', '{"format":"keikocho","formatVersion":99}'],
  ['a missing table', 'invalidRecord', replaceTables({ themes: undefined })],
  ['an impossible date', 'invalidRecord', replaceTables({ matches: [buildMatch({ date: '2026-02-30' })] })],
  [
    'a duplicate id',
    'invalidRecord',
    replaceTables({ dojos: [buildDojo({ id: 'a' }), buildDojo({ id: 'a' })] }),
  ],
  ['a 9th dan', 'invalidRecord', replaceFields({ rank: { currentDan: 9, danDate: null, updatedAt: 1 } })],
  ['danDate 9999-12-31', 'invalidRecord', replaceFields({ rank: { ...EXPORT.rank, danDate: '9999-12-31' } })],
  ['date 0000-01-01', 'invalidRecord', replaceTables({ matches: [buildMatch({ date: '0000-01-01' })] })],
  ['updatedAt 2^53 - 1', 'invalidRecord', replaceTables({ dojos: [buildDojo({ updatedAt: 2 ** 53 - 1 })] })],
  ['createdAt 2^53 - 1', 'invalidRecord', replaceTables({ dojos: [buildDojo({ createdAt: 2 ** 53 - 1 })] })],
  ['order 2^53 - 1', 'invalidRecord', replaceTables({ themes: [buildTheme({ order: 2 ** 53 - 1 })] })],
  ['an id with U+0000', 'invalidRecord', replaceTables({ dojos: [buildDojo({ id: '\0a' })] })],
])('refuses %s with reason %s', async (_title, reason, json) => {
  await expect(readJson(json)).rejects.toMatchObject({ name: 'DocumentError', reason });
});

it('names the table and index of an invalid record', async () => {
  const json = replaceTables({ dojos: [buildDojo(), buildDojo({ name: '' })] });
  await expect(readJson(json)).rejects.toThrow('records.dojos[1]');
});

it('refuses a file over 40 MB without reading it', async () => {
  const readText = jest.fn();
  await expect(readBackupFile({ byteCount: 40_000_001, readText })).rejects.toMatchObject({
    reason: 'tooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});

it('refuses a file that is not text with reason invalidJson', async () => {
  const readText = jest.fn().mockRejectedValue(new Error('Invalid UTF-8'));
  await expect(readBackupFile({ byteCount: 10, readText })).rejects.toMatchObject({ reason: 'invalidJson' });
});
