import { screen } from '@testing-library/react-native';

import { deleteRecord, updateRecord } from '@/database/writes';
import { synchronizeLog } from '@/services/sync/synchronizeLog';
import { buildLongTermTheme, buildPractice } from '@/test/builders';
import { createTestContext, listLiveRecords } from '@/test/createTestContext';
import { createFakeSyncFileNameStorage } from '@/test/fakes/fakeSyncFileNameStorage';
import { advanceTimers, pressButton, renderApp, typeText, waitUntilIdle } from '@/test/renderApp';
import { suspendNextCall } from '@/test/transfer';

describe('a sync while an editor is open', () => {
  const records = {
    practices: [buildPractice({ id: 'practice' })],
    longTermThemes: [buildLongTermTheme({ id: 'theme', text: 'Old' })],
  };
  let app;

  beforeEach(async () => {
    app = await renderApp({ records, settings: { syncEnabled: true } });
  });

  async function mergeRemoteWrite(writeRecord) {
    const context = await createTestContext({ records });
    await writeRecord(context);
    const dependencies = {
      context,
      cloudFileStore: app.adapters.cloudFileStore,
      syncFileNameStorage: createFakeSyncFileNameStorage(),
      onMerge: () => {},
    };
    await synchronizeLog(dependencies, new AbortController().signal);
    await app.setAppState('active');
  }

  const mergeRemoteText = () =>
    mergeRemoteWrite((context) => updateRecord(context, 'longTermThemes', 'theme', { text: 'Remote' }));

  it('shows the merged text in an unedited form', async () => {
    await pressButton('Old');
    await mergeRemoteText();
    expect(screen.getByLabelText('Theme')).toHaveDisplayValue('Remote');
  });

  it('keeps the text of an edited form', async () => {
    await pressButton('Old');
    await typeText('Theme', 'Local');
    await mergeRemoteText();
    await pressButton('Save');
    expect(await listLiveRecords(app.context, 'longTermThemes')).toMatchObject([{ text: 'Local' }]);
  });

  it('saves a theme into a practice that the sync deleted', async () => {
    await pressButton('Next practice');
    await typeText('Add a theme', 'A');
    await mergeRemoteWrite((context) => deleteRecord(context, 'practices', 'practice'));
    await pressButton('Save');
    expect(screen.getByLabelText('Next practice, Today, 90 min, A')).toBeOnTheScreen();
  });
});

it("keeps a new record's date and text past midnight", async () => {
  const { context } = await renderApp({ now: '2027-01-09T23:59' });
  await pressButton('New practice');
  await typeText('Duration (min)', '60');
  context.clock.advanceTime(60_000);
  await advanceTimers(60_000);
  await pressButton('Save');
  expect(await listLiveRecords(context, 'practices')).toMatchObject([
    { date: '2027-01-09', durationMin: 60 },
  ]);
});

it('writes text that was typed during a slow save with the next save', async () => {
  const { context } = await renderApp();
  await pressButton('New practice');
  await typeText('Duration (min)', '60');
  const { resumeCall } = suspendNextCall(context.sqlDriver, 'executeStatement');
  await pressButton('Suburi');
  await typeText('Duration (min)', '75');
  resumeCall();
  await waitUntilIdle();
  await pressButton('Done');
  await pressButton('Save');
  expect(await listLiveRecords(context, 'practices')).toMatchObject([{ durationMin: 75 }]);
});

describe('Back from a new editor that opened a child screen', () => {
  it.each([
    ['leaves no record when nothing was entered', [], 0],
    ['keeps the record when something was entered there', ['Increase Men'], 1],
  ])('%s', async (_title, buttonNames, expectedCount) => {
    const { context } = await renderApp();
    for (const name of ['New practice', 'Suburi', ...buttonNames, 'Done', 'Back']) await pressButton(name);
    expect(await listLiveRecords(context, 'practices')).toHaveLength(expectedCount);
  });
});

it('does not reread the settings when it saves a record', async () => {
  const { context } = await renderApp();
  await pressButton('New practice');
  const getItem = jest.spyOn(context.settingsStorage, 'getItem');
  await pressButton('Save');
  expect(getItem).not.toHaveBeenCalled();
});
