import { readSettings, updateSettings } from '@/services/settings/settings';
import { buildDojo } from '@/test/builders';
import { captureWarnings } from '@/test/captureWarnings';
import { listLiveRecords } from '@/test/createTestContext';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { createInstallation, createSyncedInstallation, suspendNextCall, syncInOrder } from '@/test/transfer';

let cloud;
let otherPhone;
let phone;
let syncEngine;

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloudFileStore();
  otherPhone = await createSyncedInstallation(cloud, { records: { dojos: [buildDojo()] } });
  phone = await createInstallation(cloud, { now: '1970-01-01T00:00:05Z' });
  syncEngine = phone.syncEngine;
  jest.spyOn(cloud, 'requestAccess');
  jest.spyOn(cloud, 'listFiles');
});

afterEach(() => jest.useRealTimers());

it('reports off and sends no request when sync is off', async () => {
  await syncEngine.runSync();
  expect(phone.getStatus()).toEqual({ state: 'off' });
  expect(cloud.listFiles).not.toHaveBeenCalled();
});

describe('enableSync', () => {
  it('reports syncing, then synced', async () => {
    await syncEngine.enableSync();
    expect(phone.onStatusChange.mock.calls.flat()).toEqual([
      { state: 'syncing' },
      { state: 'synced', lastSyncAt: 5000 },
    ]);
  });

  it('saves syncEnabled and lastSyncAt', async () => {
    await syncEngine.enableSync();
    expect(await readSettings(phone)).toMatchObject({ syncEnabled: true, lastSyncAt: 5000 });
  });

  it('stays on when access is refused', async () => {
    cloud.setFault('refused');
    await syncEngine.enableSync();
    expect(await readSettings(phone)).toMatchObject({ syncEnabled: true, lastSyncAt: null });
  });

  it('pulls again after 10 s', async () => {
    cloud.listFiles.mockResolvedValueOnce([]);
    await syncEngine.enableSync();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await listLiveRecords(phone, 'dojos')).toHaveLength(1);
  });

  it('requests access once, and not in the automatic runs after it', async () => {
    await syncEngine.enableSync();
    await syncEngine.runSync();
    syncEngine.scheduleSync();
    await jest.runAllTimersAsync();
    expect(cloud.requestAccess).toHaveBeenCalledTimes(1);
  });
});

describe('when sync is on', () => {
  beforeEach(() => updateSettings(phone, { syncEnabled: true }));

  it.each(['offline', 'signedOut', 'refused'])('pauses with reason %s', async (reason) => {
    cloud.setFault(reason);
    await syncEngine.runSync();
    expect(phone.getStatus()).toEqual({ state: 'paused', reason });
  });

  it('pauses with reason timeout after 15 s', async () => {
    cloud.setFault('timeout');
    await Promise.all([syncEngine.runSync(), jest.advanceTimersByTimeAsync(15_000)]);
    expect(phone.getStatus()).toEqual({ state: 'paused', reason: 'timeout' });
  });

  it('reports one steady paused status while the phone is offline', async () => {
    phone.connectivity.setOnline(false);
    await syncInOrder(phone, phone);
    expect(phone.onStatusChange.mock.calls.flat()).toEqual([{ state: 'paused', reason: 'offline' }]);
  });

  it('pauses with reason localError when the database fails', async () => {
    jest.spyOn(phone.sqlDriver, 'executeStatement').mockRejectedValue(new Error('Injected failure'));
    await syncEngine.runSync();
    expect(phone.getStatus()).toEqual({ state: 'paused', reason: 'localError' });
  });

  it('logs a failure with its cause', async () => {
    const warnings = captureWarnings();
    cloud.setFault('refused');
    await syncEngine.runSync();
    expect(warnings).toMatchObject([{ reason: 'refused', message: 'Injected fault refused' }]);
  });

  it('keeps the paused status until a run succeeds', async () => {
    cloud.setFault('refused');
    await syncInOrder(phone, phone);
    cloud.setFault(null);
    await syncEngine.runSync();
    const states = phone.onStatusChange.mock.calls.map(([{ state }]) => state);
    expect(states).toEqual(['syncing', 'paused', 'synced']);
  });

  it('requests access and resumes on retrySync', async () => {
    cloud.setFault('signedOut');
    await syncEngine.runSync();
    cloud.setFault(null);
    await syncEngine.retrySync();
    expect(cloud.requestAccess).toHaveBeenCalledTimes(1);
    expect(phone.getStatus().state).toBe('synced');
  });

  it('calls onMerge only for a merge that changed the log', async () => {
    await syncInOrder(phone, otherPhone);
    expect(phone.onMerge).toHaveBeenCalledTimes(1);
    expect(otherPhone.onMerge).toHaveBeenCalledTimes(0);
  });

  it('calls onMerge when only the rank changed', async () => {
    await updateSettings(phone, { rank: { currentDan: 3, danDate: null, updatedAt: 1 } });
    await syncInOrder(phone, otherPhone);
    expect(otherPhone.onMerge).toHaveBeenCalledTimes(1);
  });

  it('keeps the local log on disableSync', async () => {
    await syncEngine.runSync();
    await syncEngine.disableSync();
    expect(await listLiveRecords(phone, 'dojos')).toHaveLength(1);
  });

  it('leaves no timer after stopSync', async () => {
    syncEngine.startSync();
    await syncEngine.retrySync();
    syncEngine.scheduleSync();
    syncEngine.stopSync();
    expect(jest.getTimerCount()).toBe(0);
  });

  describe('and a listed file is not readable yet', () => {
    beforeEach(async () => {
      jest.spyOn(cloud, 'readFile').mockResolvedValue(null);
      await syncEngine.runSync();
    });

    it('keeps the status syncing', () => {
      expect(phone.getStatus()).toEqual({ state: 'syncing' });
    });

    it('merges the file once it is readable', async () => {
      cloud.readFile.mockRestore();
      await jest.advanceTimersByTimeAsync(10_000);
      expect(await listLiveRecords(phone, 'dojos')).toHaveLength(1);
    });

    it('pauses with reason unavailable after one minute', async () => {
      await jest.advanceTimersByTimeAsync(60_000);
      expect(phone.getStatus()).toEqual({ state: 'paused', reason: 'unavailable' });
    });
  });

  describe('and a download is in progress', () => {
    let finishRuns;

    beforeEach(async () => {
      const download = suspendNextCall(cloud, 'readFile');
      const run = syncEngine.runSync();
      await download.started;
      finishRuns = async () => {
        download.resumeCall();
        await run;
        await jest.runAllTimersAsync();
      };
    });

    it('starts no second run', async () => {
      syncEngine.scheduleSync();
      await jest.advanceTimersByTimeAsync(3000);
      expect(cloud.listFiles).toHaveBeenCalledTimes(1);
    });

    it('serves several runSync calls with one further run', async () => {
      await Promise.all([syncEngine.runSync(), syncEngine.runSync(), finishRuns()]);
      expect(cloud.listFiles).toHaveBeenCalledTimes(2);
    });

    it('keeps the status off after disableSync', async () => {
      await syncEngine.disableSync();
      await finishRuns();
      expect(phone.getStatus()).toEqual({ state: 'off' });
    });

    it('uploads nothing after disableSync', async () => {
      jest.spyOn(cloud, 'writeFile');
      await syncEngine.disableSync();
      await finishRuns();
      expect(cloud.writeFile).not.toHaveBeenCalled();
    });

    it('calls no callback after stopSync', async () => {
      phone.onStatusChange.mockClear();
      syncEngine.stopSync();
      await finishRuns();
      expect(phone.onStatusChange).not.toHaveBeenCalled();
      expect(phone.onMerge).not.toHaveBeenCalled();
    });
  });
});
