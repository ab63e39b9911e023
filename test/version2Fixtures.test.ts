// Users hold files like these. Every later version must open them, so the fixtures are never regenerated.
import { readSettings } from '@/services/settings/settings';

import { createFixtureContext } from './createFixtureContext';
import { createTestContext } from './createTestContext';
import { createFakeCloudFileStore } from './fakes/fakeCloudFileStore';
import { createFakeSettingsStorage } from './fakes/fakeSettingsStorage';
import { readFixture } from './readFixture';
import { createSyncedInstallation, exportDocument, restoreJson } from './transfer';

const EXPORT_JSON = readFixture('version2/export.json').toString();
const { records, rank, settings } = JSON.parse(EXPORT_JSON);

it('opens a version 2 database', async () => {
  const context = await createFixtureContext('version2/database.sql');
  expect(await exportDocument(context)).toMatchObject({ records });
});

it('reads version 2 settings', async () => {
  const settingsStorage = createFakeSettingsStorage(JSON.parse(readFixture('version2/settings.json')));
  expect(await readSettings({ settingsStorage })).toMatchObject({
    ...settings,
    rank,
    hasRequestedHealthAccess: true,
    syncEnabled: true,
    lastSyncAt: 1_799_400_003_000,
    storeReviewVersion: '1.0.0',
  });
});

it('restores a version 2 export', async () => {
  const context = await createTestContext();
  await restoreJson(context, EXPORT_JSON);
  expect(await exportDocument(context)).toMatchObject({ records, rank, settings });
});

it('merges a version 2 snapshot and its delta', async () => {
  const cloud = createFakeCloudFileStore('googleDrive');
  for (const fileName of ['snapshot.json.gz', 'delta.json.gz']) {
    await cloud.writeFile(fileName, readFixture(`version2/${fileName}`), null);
  }
  expect(await exportDocument(await createSyncedInstallation(cloud))).toMatchObject({ records, rank });
});
