import { CloudError } from '@/adapters/sync/CloudFileStore';
import { getRecord } from '@/database/reads';
import { updateSyncState } from '@/database/syncState';
import { deleteRecord, updateRecord } from '@/database/writes';
import { reconcileReferences } from '@/services/registry/reconcileReferences';
import { readSettings, updateSettings } from '@/services/settings/settings';
import { buildJigeiko, buildPerson } from '@/test/builders';
import { captureWarnings } from '@/test/captureWarnings';
import { createTestContext } from '@/test/createTestContext';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import {
  createInstallation,
  createSyncedInstallation,
  exportJson,
  findOwnFile,
  readOwnDocument,
  restoreJson,
  startInstallation,
  suspendNextCall,
  syncInOrder,
  toSyncContent,
} from '@/test/transfer';

const RECORDS = {
  persons: [buildPerson({ id: 'person', memo: 'Initial' })],
  jigeiko: [buildJigeiko({ id: 'jigeiko', personId: 'person' })],
};

let cloud;
let phoneA;
let phoneB;

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloudFileStore();
  phoneA = await createSyncedInstallation(cloud, { records: RECORDS });
  phoneB = await createSyncedInstallation(cloud);
  await syncInOrder(phoneA);
});

afterEach(() => jest.useRealTimers());

function setMemo(phone, memo) {
  return updateRecord(phone, 'persons', 'person', { memo });
}

async function getMemo(phone) {
  return (await getRecord(phone, 'persons', 'person'))?.memo;
}

async function getPushedMemo(phone, kind) {
  return (await readOwnDocument(cloud, phone, kind)).records.persons[0]?.memo;
}

describe('merging', () => {
  it("merges Monday's offline edit after Tuesday's pull", async () => {
    phoneA.clock.setTime('2027-01-11T20:00');
    await setMemo(phoneA, 'Monday');
    phoneB.clock.setTime('2027-01-12T20:00');
    await syncInOrder(phoneB, phoneA, phoneB);
    expect(await getMemo(phoneB)).toBe('Monday');
  });

  it('lets an edit on a clock that is an hour slow win over the version it replaced', async () => {
    phoneB.clock.advanceTime(-3_600_000);
    await setMemo(phoneA, 'First');
    await syncInOrder(phoneA, phoneB);
    await setMemo(phoneB, 'Second');
    await syncInOrder(phoneB, phoneA);
    expect(await getMemo(phoneA)).toBe('Second');
  });

  it('brings back a deleted person with their history after a later edit elsewhere', async () => {
    await deleteRecord(phoneA, 'persons', 'person');
    await reconcileReferences(phoneA.database);
    phoneB.clock.advanceTime(1000);
    await setMemo(phoneB, 'Later');
    await syncInOrder(phoneA, phoneB, phoneA);
    for (const phone of [phoneA, phoneB]) {
      expect(await getRecord(phone, 'persons', 'person')).toMatchObject({ memo: 'Later', deletedAt: null });
      expect(await getRecord(phone, 'jigeiko', 'jigeiko')).toMatchObject({ personId: 'person' });
    }
  });

  it('restores records and rank to a new phone that first saw an empty cloud', async () => {
    await updateSettings(phoneA, { rank: { currentDan: 3, danDate: '2023-06-01', updatedAt: 1 } });
    await syncInOrder(phoneA);
    jest.spyOn(cloud, 'listFiles').mockResolvedValueOnce([]);
    const newPhone = await createSyncedInstallation(cloud);
    await syncInOrder(newPhone);
    expect(await getMemo(newPhone)).toBe('Initial');
    expect((await readSettings(newPhone)).rank).toEqual({
      currentDan: 3,
      danDate: '2023-06-01',
      updatedAt: 1,
    });
  });

  it("lets the cloud's newer edit win over an old export restored on a new phone", async () => {
    const oldJson = await exportJson(phoneA);
    await setMemo(phoneA, 'Newer');
    await syncInOrder(phoneA);
    const newPhone = await createInstallation(cloud, { now: '2027-06-01T12:00' });
    await restoreJson(newPhone, oldJson);
    await newPhone.syncEngine.enableSync();
    expect(await getMemo(newPhone)).toBe('Newer');
  });

  it('uploads no setting besides the rank', async () => {
    expect(Object.keys(await readOwnDocument(cloud, phoneA, 'snapshot'))).toEqual([
      'format',
      'formatVersion',
      'rank',
      'records',
    ]);
  });

  it('reads a file again after its merge failed', async () => {
    await updateSettings(phoneA, { rank: { currentDan: 3, danDate: null, updatedAt: 1 } });
    jest.spyOn(phoneB.settingsStorage, 'setItem').mockRejectedValueOnce(new Error('Injected failure'));
    await syncInOrder(phoneA, phoneB, phoneB);
    expect((await readSettings(phoneB)).rank.currentDan).toBe(3);
  });
});

describe('pushing', () => {
  it.each(['readFile', 'writeFile'])('keeps and then pushes an edit made during %s', async (methodName) => {
    await setMemo(phoneB, 'Remote');
    await syncInOrder(phoneB);
    const request = suspendNextCall(cloud, methodName);
    const run = phoneA.syncEngine.runSync();
    await request.started;
    phoneA.clock.advanceTime(1000);
    await setMemo(phoneA, 'Concurrent');
    request.resumeCall();
    await run;
    await syncInOrder(phoneA);
    expect(await getPushedMemo(phoneA, 'delta')).toBe('Concurrent');
  });

  it('transfers no file once an edit has reached both phones', async () => {
    await setMemo(phoneA, 'Edited');
    await syncInOrder(phoneA, phoneB, phoneA);
    jest.spyOn(cloud, 'readFile');
    jest.spyOn(cloud, 'writeFile');
    await syncInOrder(phoneB, phoneA);
    expect(cloud.readFile).not.toHaveBeenCalled();
    expect(cloud.writeFile).not.toHaveBeenCalled();
  });

  it('reports synced after replacing an own file', async () => {
    for (const memo of ['First', 'Second']) {
      await setMemo(phoneA, memo);
      await syncInOrder(phoneA);
    }
    expect(phoneA.getStatus().state).toBe('synced');
  });

  it('pushes when only the rank changed', async () => {
    await updateSettings(phoneA, { rank: { currentDan: 3, danDate: null, updatedAt: 1 } });
    await syncInOrder(phoneA);
    expect((await readOwnDocument(cloud, phoneA, 'delta')).rank.currentDan).toBe(3);
  });

  it.each(['snapshot', 'delta'])('pushes again when the own %s is missing', async (kind) => {
    await setMemo(phoneA, 'Edited');
    await syncInOrder(phoneA);
    await cloud.deleteFile(await findOwnFile(cloud, phoneA, kind));
    await syncInOrder(phoneA);
    expect(await getPushedMemo(phoneA, kind)).toBe('Edited');
  });

  it('pushes again when an older upload replaces the confirmed one', async () => {
    await setMemo(phoneA, 'First');
    await syncInOrder(phoneA);
    const file = await findOwnFile(cloud, phoneA, 'delta');
    const oldContent = await cloud.readFile(file);
    await setMemo(phoneA, 'Second');
    await syncInOrder(phoneA);
    await cloud.writeFile(file.name, oldContent, file.id);
    await syncInOrder(phoneA);
    expect(await getPushedMemo(phoneA, 'delta')).toBe('Second');
  });

  it('writes a new file when the cache directory was purged', async () => {
    await phoneA.syncFileNameStorage.deleteFileName();
    await syncInOrder(phoneA);
    expect(await cloud.listFiles()).toHaveLength(3);
  });

  it.each(['{"formatVer', '[]'])('pushes an edit when checkpointJson is %s', async (checkpointJson) => {
    captureWarnings();
    await setMemo(phoneA, 'Edited');
    await updateSyncState(phoneA.database, { checkpointJson });
    await syncInOrder(phoneA, phoneB);
    expect(await getMemo(phoneB)).toBe('Edited');
  });

  describe("when the download of another installation's file fails", () => {
    beforeEach(async () => {
      await updateRecord(phoneB, 'jigeiko', 'jigeiko', { notes: 'Remote' });
      await syncInOrder(phoneB);
      await setMemo(phoneA, 'Edited');
      jest.spyOn(cloud, 'readFile').mockRejectedValueOnce(new CloudError('timeout', 'Injected fault'));
      await syncInOrder(phoneA);
    });

    it('still uploads', async () => {
      expect(await getPushedMemo(phoneA, 'delta')).toBe('Edited');
    });

    it('pauses with the reason of the failure', () => {
      expect(phoneA.getStatus()).toEqual({ state: 'paused', reason: 'timeout' });
    });
  });

  describe('when the file name outlives the database', () => {
    let emptyPhone;

    beforeEach(async () => {
      await cloud.deleteFile(await findOwnFile(cloud, phoneB, 'snapshot'));
      emptyPhone = startInstallation(cloud, await createTestContext(), phoneA.syncFileNameStorage);
    });

    it('merges the own file before replacing it', async () => {
      await emptyPhone.syncEngine.enableSync();
      expect(await getMemo(emptyPhone)).toBe('Initial');
    });

    it('keeps the own file while it is not readable', async () => {
      jest.spyOn(cloud, 'readFile').mockResolvedValueOnce(null);
      await emptyPhone.syncEngine.enableSync();
      expect(await getPushedMemo(emptyPhone, 'snapshot')).toBe('Initial');
    });
  });
});

describe.each([
  ['is not gzip', new Uint8Array([1, 2, 3, 4, 5])],
  ['violates the schema', toSyncContent({ format: 'keikocho', formatVersion: 1, records: {} })],
])('with a file that %s', (_title, content) => {
  let file;
  let warnings;

  beforeEach(async () => {
    warnings = captureWarnings();
    file = await cloud.writeFile('other.json.gz', content, null);
    jest.spyOn(cloud, 'readFile');
    await syncInOrder(phoneA);
  });

  it('completes the run', () => {
    expect(phoneA.getStatus().state).toBe('synced');
  });

  it('logs the file name and the cause', () => {
    expect(warnings).toMatchObject([
      { message: expect.stringContaining('other.json.gz'), cause: { name: 'DocumentError' } },
    ]);
  });

  it('does not download the same revision again', async () => {
    await syncInOrder(phoneA);
    expect(cloud.readFile).toHaveBeenCalledTimes(1);
  });

  it('downloads its next revision', async () => {
    await cloud.writeFile(file.name, content, file.id);
    await syncInOrder(phoneA);
    expect(cloud.readFile).toHaveBeenCalledTimes(2);
  });
});

describe('with a file of a newer formatVersion', () => {
  let file;

  beforeEach(async () => {
    captureWarnings();
    file = await cloud.writeFile(
      'other.json.gz',
      toSyncContent({ format: 'keikocho', formatVersion: 99 }),
      null,
    );
    await syncInOrder(phoneA);
  });

  it('stays paused with reason newerVersion in later runs', async () => {
    await syncInOrder(phoneA);
    expect(phoneA.getStatus()).toEqual({ state: 'paused', reason: 'newerVersion' });
  });

  it('still exchanges edits with the other files', async () => {
    await setMemo(phoneA, 'Edited');
    await syncInOrder(phoneA, phoneB);
    expect(await getMemo(phoneB)).toBe('Edited');
  });

  it('reports synced once the file is gone', async () => {
    await cloud.deleteFile(file);
    await syncInOrder(phoneA);
    expect(phoneA.getStatus().state).toBe('synced');
  });
});
