import { screen } from '@testing-library/react-native';

import { deletePractice } from '@/services/practices/practices';
import { buildJigeiko, buildPerson, buildPractice } from '@/test/builders';
import { captureWarnings } from '@/test/captureWarnings';
import { advanceTimers, pressButton, renderApp, typeText } from '@/test/renderApp';
import { createSyncedInstallation, readOwnDocument, syncInOrder } from '@/test/transfer';

async function typeJigeikoNotes(text) {
  const app = await renderApp({
    records: {
      practices: [buildPractice({ id: 'practice' })],
      persons: [buildPerson({ id: 'person', name: 'Mori' })],
      jigeiko: [buildJigeiko()],
    },
    settings: { syncEnabled: true },
  });
  await pressButton('Next practice');
  await pressButton('Jigeiko');
  await pressButton(/^Mori/);
  await typeText('Notes', text);
  return app;
}

it('uploads a saved edit at once when the app goes to the background', async () => {
  const { adapters, setAppState } = await typeJigeikoNotes('Debana kote');
  await pressButton('Save');
  await setAppState('background');
  const { records } = await readOwnDocument(adapters.cloudFileStore, adapters, 'delta');
  expect(records.jigeiko).toMatchObject([{ notes: 'Debana kote' }]);
});

describe('Save, after another phone has deleted the practice,', () => {
  beforeEach(async () => {
    const { adapters } = await typeJigeikoNotes('Debana kote');
    const otherPhone = await createSyncedInstallation(adapters.cloudFileStore);
    await deletePractice(otherPhone, 'practice');
    await syncInOrder(otherPhone);
    await advanceTimers(60_000);
    captureWarnings();
    await pressButton('Save');
  });

  it('says that the record is gone', () => {
    expect(screen.getByText('This record is gone')).toBeOnTheScreen();
  });

  it('keeps the typed text on the screen', () => {
    expect(screen.getByDisplayValue('Debana kote')).toBeOnTheScreen();
  });
});
