import { screen } from '@testing-library/react-native';

import { buildPractice } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import { advanceTimers, openTab, pressButton, renderApp, selectOption, typeText } from '@/test/renderApp';

const JAPANESE_TEXT_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/;

it('acceptance 10: switching to English changes every label without a restart', async () => {
  await renderApp({ settings: { language: 'ja' } });
  await openTab('設定');

  await pressButton('言語');
  await selectOption('English');

  expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
  expect(screen.queryAllByText(JAPANESE_TEXT_PATTERN, { includeHiddenElements: true })).toHaveLength(0);
});

it('acceptance 11: an offline edit is saved locally and shows "Sync paused"', async () => {
  const { context, adapters } = await renderApp({
    records: { practices: [buildPractice()] },
    settings: { syncEnabled: true },
  });
  adapters.connectivity.setOnline(false);

  await pressButton('Next practice');
  await typeText('Duration (min)', '120');
  await pressButton('Save');
  await advanceTimers(3000);

  expect(await listLiveRecords(context, 'practices')).toMatchObject([{ durationMin: 120 }]);
  expect(screen.getByText('Sync paused')).toBeOnTheScreen();
});
