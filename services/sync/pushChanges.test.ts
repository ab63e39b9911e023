import { CloudError } from '@/adapters/sync/CloudFileStore';
import { getRecord } from '@/database/reads';
import { insertRecord, toDerivedWriteContext, updateRecord } from '@/database/writes';
import { seedDatabase } from '@/dev/datasets/seedDatabase';
import { getLogPage } from '@/services/log/logEntries';
import { listThemeSummaries } from '@/services/themeHistory/listThemeSummaries';
import { buildDojo, buildPractice, buildTheme } from '@/test/builders';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { logPractice } from '@/test/practiceActions';
import { createSyncedInstallation, findOwnFile, readOwnDocument, syncInOrder } from '@/test/transfer';

const DAY_MS = 86_400_000;
const METRICS = { avgHr: 132, maxHr: 178, kcal: 640 };
const RECORDS = {
  dojos: ['a', 'b', 'c'].map((id) => buildDojo({ id })),
  practices: [buildPractice({ id: 'practice', workoutId: 'workout', ...METRICS })],
};

let cloud;
let phone;

async function startCloud(provider) {
  cloud = createFakeCloudFileStore(provider);
  phone = await createSyncedInstallation(cloud, { records: RECORDS });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startCloud('iCloud');
});

afterEach(() => jest.useRealTimers());

async function editAndSync(dojoId) {
  await updateRecord(phone, 'dojos', dojoId, { memo: 'Edited' });
  await syncInOrder(phone);
}

async function listDeltaIds(tableName = 'dojos') {
  return (await readOwnDocument(cloud, phone, 'delta')).records[tableName].map(({ id }) => id);
}

/** Returns 'snapshot' or 'delta' for each file that `operation` uploads. */
async function listUploads(operation) {
  const writeFile = jest.spyOn(cloud, 'writeFile');
  await operation();
  return writeFile.mock.calls.map(([name]) => (name.startsWith('delta-') ? 'delta' : 'snapshot'));
}

describe('the delta', () => {
  it('holds only the records changed since the snapshot', async () => {
    await editAndSync('a');
    await editAndSync('c');
    expect(await listDeltaIds()).toEqual(['a', 'c']);
  });

  it('holds a derived record with updatedAt 0', async () => {
    await insertRecord(toDerivedWriteContext(phone), 'themes', buildTheme(), 'copy');
    await syncInOrder(phone);
    expect(await listDeltaIds('themes')).toEqual(['copy']);
  });

  it('holds a derived update of an old record', async () => {
    await updateRecord(toDerivedWriteContext(phone), 'dojos', 'b', { memo: 'Derived' });
    await syncInOrder(phone);
    expect(await listDeltaIds()).toEqual(['b']);
  });

  it.each([
    [DAY_MS - 1, ['a', 'c']],
    [DAY_MS, ['c']],
  ])('holds, %i ms after a new snapshot, the records %j', async (elapsedMs, expectedIds) => {
    await editAndSync('a');
    phone.clock.advanceTime(30 * DAY_MS);
    await editAndSync('b');
    phone.clock.advanceTime(elapsedMs);
    await editAndSync('c');
    expect(await listDeltaIds()).toEqual(expectedIds);
  });
});

describe('a run uploads', () => {
  it.each([
    ['delta', 4, '面'.repeat(10_000)],
    ['snapshot', 5, '面'.repeat(10_000)],
    ['snapshot', 2000, ''],
  ])('the %s for %i new records, by their size against 128 KB', async (expectedKind, length, memo) => {
    await seedDatabase(phone, { dojos: Array.from({ length }, () => buildDojo({ memo })) });
    expect(await listUploads(() => syncInOrder(phone))).toEqual([expectedKind]);
  });

  it.each([
    ['delta', 29],
    ['snapshot', 30],
  ])('the %s when the oldest change is %i days old', async (expectedKind, dayCount) => {
    await editAndSync('a');
    phone.clock.advanceTime(dayCount * DAY_MS);
    expect(await listUploads(() => editAndSync('b'))).toEqual([expectedKind]);
  });

  it('the delta for the first change after an old snapshot', async () => {
    phone.clock.advanceTime(90 * DAY_MS);
    expect(await listUploads(() => editAndSync('a'))).toEqual(['delta']);
  });

  it('nothing after reads that fill the derived key tables', async () => {
    await logPractice(phone, '2027-01-08', { Seme: 'not' });
    await syncInOrder(phone);
    await getLogPage(phone, { searchText: 'seme' }, null);
    await listThemeSummaries(phone);
    expect(await listUploads(() => syncInOrder(phone))).toEqual([]);
  });

  it('nothing without a change, however old the delta is', async () => {
    await editAndSync('a');
    phone.clock.advanceTime(90 * DAY_MS);
    expect(await listUploads(() => syncInOrder(phone))).toEqual([]);
  });
});

describe('another phone gets every record', () => {
  async function listMemos(installation) {
    const dojos = await installation.database.selectFrom('dojos').select('memo').orderBy('id').execute();
    return dojos.map(({ memo }) => memo);
  }

  it('when the process was killed between the snapshot and the delta', async () => {
    await editAndSync('a');
    phone.clock.advanceTime(30 * DAY_MS);
    const { writeFile } = cloud;
    jest.spyOn(cloud, 'writeFile').mockImplementationOnce(async (...parameters) => {
      await writeFile(...parameters);
      throw new CloudError('timeout', 'Injected fault before the checkpoint is saved');
    });
    await editAndSync('b');
    await editAndSync('c');
    expect(await listMemos(await createSyncedInstallation(cloud))).toEqual(['Edited', 'Edited', 'Edited']);
  });

  it.each(['snapshot', 'delta'])('when it first receives only the %s', async (kind) => {
    await editAndSync('a');
    const file = await findOwnFile(cloud, phone, kind);
    jest.spyOn(cloud, 'listFiles').mockResolvedValueOnce([file]);
    const otherPhone = await createSyncedInstallation(cloud);
    await syncInOrder(otherPhone);
    expect(await listMemos(otherPhone)).toEqual(['Edited', '', '']);
  });
});

describe('heart rate and calories', () => {
  async function readPushedPractice(kind) {
    await updateRecord(phone, 'practices', 'practice', { dojoId: 'a' });
    await syncInOrder(phone);
    return (await readOwnDocument(cloud, phone, kind)).records.practices[0];
  }

  it.each(['snapshot', 'delta'])('are omitted from the %s in iCloud', async (kind) => {
    expect(await readPushedPractice(kind)).toMatchObject({ avgHr: null, maxHr: null, kcal: null });
  });

  it.each(['snapshot', 'delta'])('are included in the %s in Google Drive', async (kind) => {
    await startCloud('googleDrive');
    expect(await readPushedPractice(kind)).toMatchObject(METRICS);
  });

  describe("after another iPhone changes the practice's dojo", () => {
    let otherPhone;

    beforeEach(async () => {
      otherPhone = await createSyncedInstallation(cloud);
      await updateRecord(otherPhone, 'practices', 'practice', { dojoId: 'b' });
      await syncInOrder(otherPhone, phone);
    });

    it('stay on the iPhone that imported them', async () => {
      expect(await getRecord(phone, 'practices', 'practice')).toMatchObject({ dojoId: 'b', ...METRICS });
    });

    it('cause no further upload', async () => {
      expect(await listUploads(() => syncInOrder(otherPhone, phone, otherPhone))).toEqual([]);
    });
  });
});
