import { screen } from '@testing-library/react-native';

import { buildPractice, buildTheme } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import { advanceTimers, openTab, pressButton, pressControl, renderApp, selectOption } from '@/test/renderApp';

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
  it('brings the log back after Delete all data', async () => {
    const { adapters } = await openSettings();
    await pressButton('Export as JSON');
    const [, json] = adapters.fileSharing.shareJsonFile.mock.lastCall;
    await pressButton('Delete all data');
    await pressButton('Delete');
    expect(screen.getByText('No practices yet — start your first one.')).toBeOnTheScreen();

    await openTab('Settings');
    await chooseRestoreFile(adapters, json);
    expect(screen.getByText(/^Practices: 1 /)).toBeOnTheScreen();
    await pressButton('Restore');
    await openTab('Home');
    expect(screen.getByText('攻め 🥋')).toBeOnTheScreen();
  });

  it.each([
    ['{"format":"keikocho","formatVer', /^This file is incomplete/],
    ['{"workouts":[]}', /^This file was not made by Keikocho/],
    ['{"format":"keikocho","formatVersion":99}', /^This file was made by a newer version/],
  ])('names the cause for the file %s', async (text, expectedMessage) => {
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
    expect(screen.getByText(/including heart rate and calories/)).toBeOnTheScreen();
    await pressButton('Cancel');
    await advanceTimers(60_000);
    expect(await adapters.cloudFileStore.listFiles()).toEqual([]);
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
    const isOnline = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    await enableSync({ adapters: { connectivity: { isOnline } } });
    await pressButton('Retry');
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

    it('says that nothing was deleted when the cloud is unreachable', async () => {
      const { adapters } = await enableSync();
      adapters.cloudFileStore.setFault('offline');
      await deleteWithCloudCopy();
      expect(screen.getByText('Nothing was deleted. You are offline.')).toBeOnTheScreen();
    });
  });
});
