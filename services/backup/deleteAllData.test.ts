import { CloudError } from '@/adapters/sync/CloudFileStore';
import { resetDatabase } from '@/database/resetDatabase';
import { updateRecord } from '@/database/writes';
import { DEFAULT_SETTINGS } from '@/lib/schemas/settings';
import { readSettings, updateSettings } from '@/services/settings/settings';
import { buildDojo } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { readFixture } from '@/test/readFixture';
import {
  createSyncedInstallation,
  exportDocument,
  exportJson,
  restoreJson,
  suspendNextCall,
} from '@/test/transfer';

import { createDocument } from './createDocument';
import { deleteAllData, finishPendingDeletion } from './deleteAllData';

const EXPORT_JSON = readFixture('version1/export.json').toString();

let cloud;
let phone;
let fileSharing;

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloudFileStore('googleDrive');
  fileSharing = { deleteCachedFiles: jest.fn() };
  phone = await createSyncedInstallation(cloud);
  await restoreJson(phone, EXPORT_JSON);
  await phone.syncEngine.runSync();
});

afterEach(() => jest.useRealTimers());

function deletePhoneData({ includesCloudCopy = false } = {}) {
  return deleteAllData(phone, { syncEngine: phone.syncEngine, fileSharing, includesCloudCopy });
}

it('leaves the log of a fresh install, without tombstones', async () => {
  await deletePhoneData();
  expect(await exportDocument(phone)).toEqual(await exportDocument(await createTestContext()));
});

it('resets every setting', async () => {
  await deletePhoneData();
  expect(await readSettings(phone)).toEqual(DEFAULT_SETTINGS);
});

it('reports the sync status off', async () => {
  await deletePhoneData();
  expect(phone.getStatus()).toEqual({ state: 'off' });
});

it('deletes cached exports', async () => {
  await deletePhoneData();
  expect(fileSharing.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

it('discards the sync file name', async () => {
  await deletePhoneData();
  expect(await phone.syncFileNameStorage.readFileName()).toBeNull();
});

it('signs out of the cloud account, also when sync is already off', async () => {
  await phone.syncEngine.enableSync();
  await phone.syncEngine.disableSync();
  await deletePhoneData();
  expect(cloud.isSignedIn()).toBe(false);
});

it('deletes the log when the sign-out fails', async () => {
  jest.spyOn(cloud, 'signOut').mockRejectedValue(new Error('Injected failure'));
  await deletePhoneData();
  expect(await listLiveRecords(phone, 'dojos')).toEqual([]);
});

describe('finishPendingDeletion', () => {
  it('resets every setting when the process was killed after the database reset', async () => {
    await resetDatabase(phone.database);
    await finishPendingDeletion(phone, fileSharing);
    expect(await readSettings(phone)).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps the settings that were saved after the cached exports failed to delete', async () => {
    fileSharing.deleteCachedFiles.mockRejectedValue(new Error('Injected failure'));
    await Promise.allSettled([deletePhoneData()]);
    await updateSettings(phone, { language: 'en' });
    await finishPendingDeletion(phone, fileSharing);
    expect((await readSettings(phone)).language).toBe('en');
  });

  it('keeps the settings that were saved after a complete deletion', async () => {
    await deletePhoneData();
    await updateSettings(phone, { language: 'en' });
    await finishPendingDeletion(phone, fileSharing);
    expect((await readSettings(phone)).language).toBe('en');
  });
});

it('cancels a scheduled sync', async () => {
  phone.syncEngine.scheduleSync();
  await deletePhoneData();
  expect(jest.getTimerCount()).toBe(0);
});

it('is undone by restoring an export', async () => {
  const json = await exportJson(phone);
  await deletePhoneData();
  await restoreJson(phone, json);
  expect(await exportJson(phone)).toBe(json);
});

it('keeps the log empty when a pull was running', async () => {
  await createSyncedInstallation(cloud, { records: { dojos: [buildDojo()] } });
  const download = suspendNextCall(cloud, 'readFile');
  const run = phone.syncEngine.runSync();
  await download.started;
  await deletePhoneData();
  download.resumeCall();
  await run;
  await jest.runAllTimersAsync();
  expect(await listLiveRecords(phone, 'dojos')).toEqual([]);
});

it('gets everything back from a kept cloud copy when sync is turned on again', async () => {
  await deletePhoneData();
  await phone.syncEngine.enableSync();
  const { records, rank } = JSON.parse(EXPORT_JSON);
  expect(await createDocument(phone)).toMatchObject({ records, rank });
});

describe('with includesCloudCopy', () => {
  it("deletes every installation's file", async () => {
    await createSyncedInstallation(cloud);
    await deletePhoneData({ includesCloudCopy: true });
    expect(await cloud.listFiles()).toEqual([]);
  });

  it('deletes the file of an upload that was running', async () => {
    await updateRecord(phone, 'dojos', 'dojo-1', { area: 'Nara' });
    const upload = suspendNextCall(cloud, 'writeFile');
    const run = phone.syncEngine.runSync();
    await upload.started;
    const deletion = deletePhoneData({ includesCloudCopy: true });
    await jest.advanceTimersByTimeAsync(1000);
    upload.resumeCall();
    await Promise.all([run, deletion]);
    expect(await cloud.listFiles()).toEqual([]);
  });

  it('uploads nothing for a run that is requested during the deletion', async () => {
    await Promise.all([deletePhoneData({ includesCloudCopy: true }), phone.syncEngine.runSync()]);
    expect(await cloud.listFiles()).toEqual([]);
  });

  it('deletes nothing local when the cloud refuses', async () => {
    const json = await exportJson(phone);
    cloud.setFault('refused');
    await expect(deletePhoneData({ includesCloudCopy: true })).rejects.toMatchObject({ reason: 'refused' });
    expect(await exportJson(phone)).toBe(json);
  });

  it.each([
    ['listFiles', false],
    ['deleteFile', true],
  ])('rejects after a failure of %s with hasStarted %p', async (methodName, hasStarted) => {
    jest.spyOn(cloud, methodName).mockRejectedValue(new CloudError('timeout', 'Injected fault'));
    await expect(deletePhoneData({ includesCloudCopy: true })).rejects.toMatchObject({ hasStarted });
  });

  it('rejects offline although the store accepts deletions', async () => {
    phone.connectivity.setOnline(false);
    await expect(deletePhoneData({ includesCloudCopy: true })).rejects.toMatchObject({ reason: 'offline' });
  });

  it('resumes sync after a failed deletion', async () => {
    cloud.setFault('signedOut');
    await Promise.allSettled([deletePhoneData({ includesCloudCopy: true })]);
    await jest.advanceTimersByTimeAsync(3000);
    expect(phone.getStatus()).toEqual({ state: 'paused', reason: 'signedOut' });
  });
});
