import { screen } from '@testing-library/react-native';

import { buildJigeiko, buildPerson, buildPractice, buildReviewedPractice } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import { pressButton, pressControl, pressElement, renderApp, selectOption, typeText } from '@/test/renderApp';

const persons = [buildPerson({ id: 'person', name: '佐藤', phoneticName: 'さとう' })];

async function openJigeikoList(records = {}) {
  const practices = [
    buildPractice({ id: 'practice' }),
    buildReviewedPractice({ id: 'earlier', date: '2025-12-01' }),
  ];
  const app = await renderApp({ records: { practices, persons, ...records } });
  await pressButton('Next practice');
  await pressButton('Jigeiko');
  return app;
}

describe('the partner picker', () => {
  it('adds 15 known partners in 18 taps from the practice', async () => {
    const { context } = await openJigeikoList({ persons: Array.from({ length: 15 }, () => buildPerson()) });
    await pressButton('Add partners');
    for (const checkbox of screen.getAllByRole('checkbox')) await pressElement(checkbox);
    await pressButton('Add 15 partners');
    expect(await listLiveRecords(context, 'jigeiko')).toHaveLength(15);
  });

  it('offers an existing match before Create', async () => {
    await openJigeikoList();
    await pressButton('Add partners');
    await typeText('Search, or type a new name', 'ｻﾄｳ');
    const rows = screen.getAllByLabelText(/^(佐藤|Create)/);
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(['佐藤', 'Create “ｻﾄｳ”']);
  });

  it('creates and selects a namesake', async () => {
    await openJigeikoList();
    await pressButton('Add partners');
    await typeText('Search, or type a new name', '佐藤');
    await pressButton('Create “佐藤”');
    expect(screen.getAllByRole('checkbox', { name: '佐藤' })).toHaveLength(2);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  });

  it('shows a failed Create inside the sheet', async () => {
    const { failStatements } = await openJigeikoList();
    await pressButton('Add partners');
    await typeText('Search, or type a new name', 'Mori');
    failStatements(/^insert/);
    await pressButton('Create “Mori”');
    expect(screen.getByText('Could not save. Please try again.')).toBeOnTheScreen();
  });
});

describe('a new entry', () => {
  async function openNewEntry() {
    const app = await openJigeikoList({
      jigeiko: [buildJigeiko({ practiceId: 'earlier', stance: 'jodan', advice: 'Hips first' })],
    });
    await pressButton('Add partners');
    await pressControl('checkbox', '佐藤');
    await pressButton('Next');
    return app;
  }

  it("starts with the partner's last stance", async () => {
    await openNewEntry();
    expect(screen.getByRole('radio', { name: 'Jodan' })).toBeChecked();
  });

  it("shows the partner's previous advice", async () => {
    await openNewEntry();
    expect(screen.getByText('Hips first')).toBeOnTheScreen();
  });

  it('appears in the list with its reunion after Save', async () => {
    await openNewEntry();
    await selectOption('Nito');
    await typeText('Notes', 'Lost the center');
    await pressButton('Save');
    expect(
      screen.getByLabelText('佐藤, Nito, First practice together in 1 year, Lost the center'),
    ).toBeOnTheScreen();
  });

  it('makes a long-term theme from the unsaved advice', async () => {
    const { restartApp } = await openNewEntry();
    await typeText('Advice or insight', 'Win the center');
    await pressButton('Make long-term theme');
    await restartApp();
    expect(screen.getByLabelText('Win the center, Jigeiko with 佐藤')).toBeOnTheScreen();
  });
});

describe('a saved entry', () => {
  it('can be deleted', async () => {
    await openJigeikoList({ jigeiko: [buildJigeiko()] });
    await pressButton('佐藤');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No partners yet')).toBeOnTheScreen();
  });

  it('keeps its deleted partner when the notes change', async () => {
    const { context } = await openJigeikoList({
      jigeiko: [buildJigeiko({ personId: null, deletedPersonId: 'deleted' })],
    });
    await pressButton('(deleted)');
    await typeText('Notes', 'A');
    await pressButton('Save');
    expect(await listLiveRecords(context, 'jigeiko')).toMatchObject([
      { notes: 'A', personId: null, deletedPersonId: 'deleted' },
    ]);
  });
});
