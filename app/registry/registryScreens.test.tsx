import { screen } from '@testing-library/react-native';

import { buildDojo, buildJigeiko, buildPerson, buildReviewedPractice } from '@/test/builders';
import { openTab, pressButton, renderApp, selectOption, typeText } from '@/test/renderApp';

beforeEach(async () => {
  await renderApp({
    records: {
      dojos: [buildDojo({ id: 'dojo', name: 'Meirinkan' })],
      persons: [buildPerson({ id: 'person', name: 'Müller', dojoId: 'dojo' }), buildPerson({ name: 'Sato' })],
      practices: [buildReviewedPractice({ id: 'practice', date: '2024-11-05', dojoId: 'dojo' })],
      jigeiko: [buildJigeiko({ advice: 'Hips first' })],
    },
  });
  await openTab('Registry');
});

async function deleteOpenRecord() {
  await pressButton('Edit');
  await pressButton('Delete');
  await pressButton('Delete');
}

describe('persons', () => {
  it('filters by the search key', async () => {
    await typeText('Search by name', 'muller');
    expect(screen.getByText('Müller')).toBeOnTheScreen();
    expect(screen.queryByText('Sato')).toBeNull();
  });

  it('lists a new person with rank and home dojo', async () => {
    await pressButton('Add');
    await typeText('Name', 'Mori');
    await typeText('Rank', '7th dan');
    await pressButton('Choose a dojo');
    await selectOption('Meirinkan');
    await pressButton('Save');
    expect(screen.getByLabelText('Mori, 7th dan · Meirinkan')).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await pressButton('Add');
    await pressButton('Save');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('shows how long ago a person was last met', async () => {
    await pressButton('Müller');
    expect(screen.getByText('last met 2 years 2 months ago')).toBeOnTheScreen();
  });

  it('opens a jigeiko from the history', async () => {
    await pressButton('Müller');
    await pressButton('Hips first');
    expect(screen.getByLabelText('Advice or insight')).toHaveDisplayValue('Hips first');
  });

  it('shows an edit on the detail screen', async () => {
    await pressButton('Müller');
    await pressButton('Edit');
    await typeText('Memo', 'Fast kote');
    await pressButton('Save');
    expect(screen.getByText('Fast kote')).toBeOnTheScreen();
  });

  it('shows "(deleted)" in the jigeiko of a deleted person', async () => {
    await pressButton('Müller');
    await deleteOpenRecord();
    await openTab('Log');
    await pressButton('Meirinkan');
    await pressButton('Jigeiko');
    expect(screen.getByText('(deleted)')).toBeOnTheScreen();
  });
});

describe('dojos', () => {
  beforeEach(() => selectOption('Dojos'));

  it('lists a new dojo', async () => {
    await pressButton('Add');
    await typeText('Name', 'Budokan');
    await typeText('Area', 'Kyoto');
    await pressButton('Save');
    expect(screen.getByLabelText('Budokan, Kyoto · 0 practices')).toBeOnTheScreen();
  });

  it("lists a dojo's members and practices", async () => {
    await pressButton('Meirinkan');
    expect(screen.getByLabelText('Müller')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Tue, Nov 5, 2024/)).toBeOnTheScreen();
  });

  it('shows "(deleted)" in the Log and the editor for a deleted dojo', async () => {
    await pressButton('Meirinkan');
    await deleteOpenRecord();
    await openTab('Log');
    await pressButton('(deleted)');
    expect(screen.getByLabelText('Dojo, (deleted)')).toBeOnTheScreen();
  });
});
