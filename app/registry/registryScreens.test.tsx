import { screen } from '@testing-library/react-native';

import { buildDojo, buildJigeiko, buildPerson, buildReviewedPractice } from '@/test/builders';
import { dispatchEvent, openTab, pressButton, renderApp, selectOption, typeText } from '@/test/renderApp';

beforeEach(async () => {
  await renderApp({
    records: {
      dojos: [buildDojo({ id: 'dojo', name: 'Meirinkan' })],
      persons: [
        buildPerson({ id: 'person', name: 'Müller', dojoId: 'dojo' }),
        buildPerson({ name: 'Sato', memo: 'Long memo' }),
      ],
      practices: [buildReviewedPractice({ id: 'practice', date: '2024-11-05', dojoId: 'dojo' })],
      jigeiko: [
        buildJigeiko({ advice: 'Hips first', notes: 'Lost the center' }),
        buildJigeiko({ notes: 'Landed kote' }),
      ],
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

  it('prefills a new person with the search text', async () => {
    await typeText('Search by name', 'Mori ');
    await pressButton('Add');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mori');
  });

  it('lists a new person whom the search does not match', async () => {
    await typeText('Search by name', 'Mory');
    await pressButton('Add');
    await typeText('Name', 'Mori');
    await pressButton('Save');
    expect(screen.getByText('Mori')).toBeOnTheScreen();
  });

  it('asks before renaming a person to the name of another', async () => {
    await pressButton('Sato');
    await pressButton('Edit');
    await typeText('Name', 'MULLER');
    await pressButton('Save');
    expect(screen.getByText('Use the same name?')).toBeOnTheScreen();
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

  it('filters the history to the entries with advice, and shows their notes', async () => {
    await pressButton('Müller');
    await selectOption('Advice');
    expect(screen.getByText('Lost the center')).toBeOnTheScreen();
    expect(screen.queryByText('Landed kote')).toBeNull();
  });

  it("opens the page of a reviewed practice from a jigeiko's date", async () => {
    await pressButton('Müller');
    await pressButton('Hips first');
    await pressButton('Tue, Nov 5, 2024');
    expect(screen.getByText('Jigeiko · 1 partner')).toBeOnTheScreen();
  });

  it('expands a truncated memo', async () => {
    const reportHeight = (element, height) =>
      dispatchEvent(element, 'layout', { nativeEvent: { layout: { height } } });
    await pressButton('Sato');
    const [measuringText, visibleText] = screen.getAllByText('Long memo', { includeHiddenElements: true });
    await reportHeight(measuringText, 80);
    await reportHeight(visibleText, 60);
    await pressButton('Show more');
    expect(visibleText).not.toHaveProp('numberOfLines', 3);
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
    await pressButton('See all');
    expect(screen.getAllByText('(deleted)')).toHaveLength(2);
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

  it('lists a namesake after a confirmation', async () => {
    await pressButton('Add');
    await typeText('Name', 'Meirinkan');
    await pressButton('Save');
    await pressButton('Keep both');
    expect(screen.getAllByText('Meirinkan')).toHaveLength(2);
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
    await pressButton('Edit practice');
    expect(screen.getByLabelText('Dojo, (deleted)')).toBeOnTheScreen();
  });
});
