import { screen } from '@testing-library/react-native';

import { CloudError } from '@/adapters/sync/CloudFileStore';
import { updateSettings } from '@/services/settings/settings';
import { buildPractice, buildTheme } from '@/test/builders';
import { captureWarnings } from '@/test/captureWarnings';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import {
  advanceTimers,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
  dispatchEvent,
} from '@/test/renderApp';
import { exportJson } from '@/test/transfer';

const RECORDS = { practices: [buildPractice({ id: 'practice' })], themes: [buildTheme({ text: '攻め 🥋' })] };

async function openSettings(options = {}) {
  const app = await renderApp({ records: RECORDS, ...options });
  await openTab('Settings');
  return app;
}

async function chooseRestoreFile({ filePicker }, text) {
  filePicker.pickFile.mockResolvedValue({ byteCount: text.length, readText: async () => text });
  await pressButton('Restore from a file');
}

async function chooseExportOnEmptyPhone(settings = {}) {
  const source = await createTestContext({ records: RECORDS });
  await updateSettings(source, settings);
  const json = await exportJson(source);
  await chooseRestoreFile((await openSettings({ records: {} })).adapters, json);
}

it('keeps the appearance after a restart', async () => {
  const { adapters, restartApp } = await openSettings();
  await pressButton('Appearance');
  await selectOption('Dark');
  await restartApp();
  expect(adapters.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('names the cloud provider on the Privacy screen', async () => {
  await openSettings();
  await pressButton('Privacy');
  expect(screen.getByText(/your own iCloud and nowhere else/)).toBeOnTheScreen();
});

describe('export and restore', () => {
  it('shares the log on Export', async () => {
    const { adapters } = await openSettings();
    await pressButton('Export as JSON');
    expect(adapters.fileSharing.shareJsonFile).toHaveBeenCalledWith(
      'keikocho-2027-01-09.json',
      expect.stringContaining('攻め 🥋'),
    );
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('follows a saveJsonFile result of %p with %i confirmation', async (isSaved, expectedToastCount) => {
    await openSettings({ adapters: { fileSharing: { saveJsonFile: async () => isSaved } } });
    await pressButton('Export as JSON');
    await pressButton(/^Save to this phone/);
    expect(screen.queryAllByText('Export file saved')).toHaveLength(expectedToastCount);
  });

  it("shows the file's counts before restoring it", async () => {
    await chooseExportOnEmptyPhone();
    expect(screen.getByText(/^Practices: 1 /)).toBeOnTheScreen();
  });

  it('shows the restored log on Home', async () => {
    await chooseExportOnEmptyPhone();
    await pressButton('Restore');
    await openTab('Home');
    expect(screen.getByText('攻め 🥋')).toBeOnTheScreen();
  });

  it('confirms a restore in the language that the file sets', async () => {
    await chooseExportOnEmptyPhone({ language: 'ja' });
    await pressButton('Restore');
    expect(screen.getByText('記録を復元しました')).toBeOnTheScreen();
  });

  it('logs a failed restore with its cause', async () => {
    const warnings = captureWarnings();
    const { adapters } = await openSettings();
    await chooseRestoreFile(adapters, '{"format"');
    expect(warnings).toMatchObject([{ reason: 'invalidJson', cause: { name: 'SyntaxError' } }]);
  });

  it.each([
    ['{"format":"keikocho","formatVer', /^This file is incomplete/],
    ['{"workouts":[]}', /^This file was not made by Keikocho/],
    ['{"format":"keikocho","formatVersion":99}', /^This file was made by a newer version/],
  ])('names the cause for the file %s', async (text, expectedMessage) => {
    captureWarnings();
    const { adapters } = await openSettings();
    await chooseRestoreFile(adapters, text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports a failed export', async () => {
    const { adapters } = await openSettings();
    adapters.fileSharing.shareJsonFile.mockRejectedValue(new Error('Injected write failure'));
    await pressButton('Export as JSON');
    expect(screen.getByText(/^Could not export/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('shows the empty Home', async () => {
    await openSettings();
    await pressButton('Delete all data');
    await pressButton('Delete');
    expect(screen.getByText('No practices yet — start your first one.')).toBeOnTheScreen();
  });

  it("clears the Log's search", async () => {
    await renderApp({ records: RECORDS });
    await openTab('Log');
    await dispatchEvent(screen.getByPlaceholderText(/^Search/), 'changeText', 'seme');
    await openTab('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete');
    await openTab('Log');
    expect(screen.getByText('Your log is empty')).toBeOnTheScreen();
  });

  it("confirms in the device's language once the language setting is gone", async () => {
    await renderApp({ settings: { language: 'ja' } });
    await openTab('設定');
    await pressButton('すべてのデータを削除');
    await pressButton('削除');
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });
});

describe('cloud sync', () => {
  async function enableSync(options) {
    const app = await openSettings(options);
    await pressControl('switch', 'Cloud sync');
    await pressButton('Turn on');
    return app;
  }

  it('uploads nothing before the user agrees', async () => {
    const { adapters } = await openSettings();
    await pressControl('switch', 'Cloud sync');
    await pressButton('Cancel');
    await advanceTimers(60_000);
    expect(await adapters.cloudFileStore.listFiles()).toEqual([]);
  });

  it.each([
    ['iCloud', /Heart rate and calories are left out/],
    ['googleDrive', /including heart rate and calories/],
  ])('says what is uploaded to %s', async (provider, expectedText) => {
    await openSettings({ adapters: { cloudFileStore: createFakeCloudFileStore(provider) } });
    await pressControl('switch', 'Cloud sync');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('runs at launch', async () => {
    const { adapters } = await renderApp({ settings: { syncEnabled: true } });
    expect(await adapters.cloudFileStore.listFiles()).toHaveLength(1);
  });

  it('shows the time of the last sync', async () => {
    await enableSync();
    expect(screen.getByText('Last synced: Today, 12:00')).toBeOnTheScreen();
  });

  it("shows another phone's records on Home", async () => {
    const { cloudFileStore } = (await enableSync()).adapters;
    screen.unmount();
    await enableSync({ records: {}, adapters: { cloudFileStore } });
    await openTab('Home');
    expect(screen.getByText('攻め 🥋')).toBeOnTheScreen();
  });

  it.each([
    ['signedOut', 'Sync paused · Sign in to iCloud'],
    ['refused', 'Sync paused · iCloud refused access'],
    ['timeout', 'Sync paused · iCloud is not responding'],
  ])('pauses on foreground after the fault %s', async (fault, expectedText) => {
    const { adapters, setAppState } = await enableSync();
    adapters.cloudFileStore.setFault(fault);
    await setAppState('active');
    await advanceTimers(30_000);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('resumes on Retry', async () => {
    const cloudFileStore = createFakeCloudFileStore();
    cloudFileStore.setFault('refused');
    await enableSync({ adapters: { cloudFileStore } });
    cloudFileStore.setFault(null);
    await pressButton('Retry');
    expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  });

  it('resumes when the network returns', async () => {
    const { adapters } = await enableSync();
    adapters.connectivity.setOnline(false);
    await advanceTimers(10_000);
    expect(screen.getByText('Sync paused · You are offline')).toBeOnTheScreen();
    adapters.connectivity.setOnline(true);
    await advanceTimers(0);
    expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  });

  it('keeps the local log when it is turned off', async () => {
    const { context } = await enableSync();
    await pressControl('switch', 'Cloud sync');
    expect(screen.getByRole('switch', { name: 'Cloud sync' })).not.toBeChecked();
    expect(await listLiveRecords(context, 'practices')).toHaveLength(1);
  });

  describe('and Delete all data', () => {
    async function deleteWithCloudCopy() {
      await pressButton('Delete all data');
      await pressControl('checkbox', 'Delete the cloud copy too');
      await pressButton('Delete');
    }

    it('keeps the cloud copy by default', async () => {
      const { adapters } = await enableSync();
      await pressButton('Delete all data');
      await pressButton('Delete');
      expect(await adapters.cloudFileStore.listFiles()).toHaveLength(1);
    });

    it('deletes the cloud copy on request', async () => {
      const { adapters } = await enableSync();
      await deleteWithCloudCopy();
      expect(await adapters.cloudFileStore.listFiles()).toEqual([]);
    });

    it('offers to delete the cloud copy after sync was turned off', async () => {
      const { adapters } = await enableSync();
      await pressControl('switch', 'Cloud sync');
      await deleteWithCloudCopy();
      expect(await adapters.cloudFileStore.listFiles()).toEqual([]);
    });

    it('mentions no cloud copy when this installation has never synced', async () => {
      await openSettings();
      await pressButton('Delete all data');
      expect(screen.queryByText('Delete the cloud copy too')).toBeNull();
    });

    it('says that part of the cloud copy may be deleted when a deletion fails', async () => {
      const { adapters } = await enableSync();
      jest
        .spyOn(adapters.cloudFileStore, 'deleteFile')
        .mockRejectedValue(new CloudError('timeout', 'Injected fault'));
      await deleteWithCloudCopy();
      expect(screen.getByText(/^iCloud is not responding. Part of the cloud copy/)).toBeOnTheScreen();
    });

    it('says that nothing was deleted when the cloud is unreachable', async () => {
      const { adapters } = await enableSync();
      adapters.cloudFileStore.setFault('offline');
      await deleteWithCloudCopy();
      expect(screen.getByText('Nothing was deleted. You are offline.')).toBeOnTheScreen();
    });
  });
});
