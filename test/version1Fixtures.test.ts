// Users hold files like these. Every later version must open them, so the fixtures are never regenerated.
import { EMPTY_METRICS } from '@/lib/fillMetrics';
import { createDocument } from '@/services/backup/createDocument';
import { getLogPage } from '@/services/log/logEntries';
import { readSettings, updateSettings } from '@/services/settings/settings';

import { createFixtureContext } from './createFixtureContext';
import { createTestContext } from './createTestContext';
import { createFakeCloudFileStore } from './fakes/fakeCloudFileStore';
import { createFakeSettingsStorage } from './fakes/fakeSettingsStorage';
import { readFixture } from './readFixture';
import { createSyncedInstallation, readOwnDocument, restoreJson, startInstallation } from './transfer';

const EXPORT_JSON = readFixture('version1/export.json').toString();
const VERSION_1_RECORDS = JSON.parse(EXPORT_JSON).records;
const EXPECTED_RECORDS = {
  ...VERSION_1_RECORDS,
  themes: VERSION_1_RECORDS.themes.map((theme) => ({ ...theme, isDeferred: false })),
  practiceNotes: [],
};
const SYNC_FILE_NAME = 'keikocho-installation-1.json.gz';
const EXPECTED_RANK = { currentDan: 3, danDate: '2023-06-01', updatedAt: 1_799_400_000_000 };

it('opens a version 1 database', async () => {
  const { records } = await createDocument(await createFixtureContext('version1/database.sql'));
  expect(records).toMatchObject(EXPECTED_RECORDS);
});

it('searches the text of a version 1 database', async () => {
  const { entries } = await getLogPage(
    await createFixtureContext('version1/database.sql'),
    { searchText: '吉田 出小手' },
    null,
  );
  expect(entries.map(({ id }) => id)).toEqual(['practice-1']);
});

it('reads version 1 settings', async () => {
  const settingsStorage = createFakeSettingsStorage(JSON.parse(readFixture('version1/settings.json')));
  expect(await readSettings({ settingsStorage })).toMatchObject({
    language: 'ja',
    appearance: 'dark',
    workoutTypes: ['fencing', 'martialArts'],
    rank: EXPECTED_RANK,
    syncEnabled: true,
    lastSyncAt: 1_799_400_003_000,
    storeReviewVersion: '1.0.0',
  });
});

it('restores a version 1 export', async () => {
  const context = await createTestContext();
  await restoreJson(context, EXPORT_JSON);
  expect(await createDocument(context)).toMatchObject({ records: EXPECTED_RECORDS, rank: EXPECTED_RANK });
});

it('restores the settings of a version 1 export', async () => {
  const context = await createTestContext();
  await restoreJson(context, EXPORT_JSON);
  expect(await readSettings(context)).toMatchObject({
    language: 'ja',
    workoutTypes: ['fencing', 'martialArts'],
  });
});

describe('a version 1 sync file in iCloud', () => {
  let cloud;

  beforeEach(async () => {
    cloud = createFakeCloudFileStore('iCloud');
    await cloud.writeFile(SYNC_FILE_NAME, readFixture('version1/sync.json.gz'), null);
  });

  it('is merged by another installation', async () => {
    const phone = await createSyncedInstallation(cloud);
    expect(await createDocument(phone)).toMatchObject({ records: EXPECTED_RECORDS, rank: EXPECTED_RANK });
  });

  it('loses its heart rate and calories at the first run of the updated installation', async () => {
    const phone = startInstallation(cloud, await createFixtureContext('version1/database.sql'));
    await phone.syncFileNameStorage.writeFileName(SYNC_FILE_NAME);
    await updateSettings(phone, { syncEnabled: true });
    await phone.syncEngine.runSync();
    const { records } = await readOwnDocument(cloud, phone, 'snapshot');
    expect(records.practices).toMatchObject([EMPTY_METRICS, EMPTY_METRICS]);
  });
});
