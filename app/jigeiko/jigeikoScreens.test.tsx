import { screen } from '@testing-library/react-native';

import { buildJigeiko, buildPerson, buildPractice, buildReviewedPractice } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import {
  advanceTimers,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
  selectOption,
  typeText,
} from '@/test/renderApp';

const persons = [
  buildPerson({ id: 'person', name: '佐藤', phoneticName: 'さとう' }),
  buildPerson({ name: 'Weber' }),
];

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

async function searchPartners(searchText) {
  await pressButton('Add partners');
  await typeText('Search, or type a new name', searchText);
}

async function selectPartner(name) {
  await pressButton('Add partners');
  await pressControl('checkbox', name);
}

async function changePartner(name) {
  await pressButton(/^Partner, /);
  await selectOption(name);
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
    await searchPartners('ｻﾄｳ');
    const rows = screen.getAllByLabelText(/^(佐藤|Create)/);
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(['佐藤', 'Create “ｻﾄｳ”']);
  });

  it('lists an exact match before a partial one', async () => {
    await openJigeikoList({ persons: [buildPerson({ name: 'Amori' }), buildPerson({ name: 'Mori' })] });
    await searchPartners('mori');
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Mori');
  });

  it.each([
    ['Keep both', 1],
    ['Cancel', 0],
  ])('asks before creating a namesake; %s adds %i', async (choice, addedCount) => {
    const { context } = await openJigeikoList();
    await searchPartners('佐 藤');
    await pressButton('Create another “佐 藤”');
    await pressButton(choice);
    expect(await listLiveRecords(context, 'persons')).toHaveLength(persons.length + addedCount);
  });

  it('shows a created person as a chip', async () => {
    await openJigeikoList();
    await searchPartners('Newcomer');
    await pressButton('Create “Newcomer”');
    expect(screen.getByLabelText('Remove Newcomer')).toBeOnTheScreen();
  });

  it('deselects the person of a pressed chip', async () => {
    await openJigeikoList();
    await selectPartner('佐藤');
    await pressButton('Remove 佐藤');
    expect(screen.getByRole('checkbox', { name: '佐藤' })).not.toBeChecked();
  });

  it('selects one person for a double tap on a search result', async () => {
    const tapFirstRow = () => pressElement(screen.getAllByRole('checkbox')[0], { pageX: 200, pageY: 200 });
    await openJigeikoList({ persons: [buildPerson({ name: 'Ito' }), buildPerson({ name: 'Mori' })] });
    await searchPartners('mori');
    await tapFirstRow();
    await advanceTimers(200);
    await tapFirstRow();
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Mori');
  });

  it('keeps the selection after a failed write', async () => {
    const { failStatements } = await openJigeikoList();
    await selectPartner('佐藤');
    failStatements(/^insert/);
    await pressButton('Next');
    expect(screen.getByText('Could not save. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: '佐藤' })).toBeChecked();
  });

  it('shows a failed Create inside the sheet', async () => {
    const { failStatements } = await openJigeikoList();
    await searchPartners('Mori');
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
    await selectPartner('佐藤');
    await pressButton('Next');
    return app;
  }

  it("starts with the partner's last stance", async () => {
    await openNewEntry();
    expect(screen.getByRole('radio', { name: 'Jodan' })).toBeChecked();
  });

  it('is recorded without Save', async () => {
    await openNewEntry();
    await pressButton('Back');
    expect(screen.getByText('1 partner')).toBeOnTheScreen();
  });

  it("saves the new partner's stance when the stance is untouched", async () => {
    await openNewEntry();
    await changePartner('Weber');
    await pressButton('Save');
    expect(screen.getByLabelText('Weber, Chudan')).toBeOnTheScreen();
  });

  it('keeps a selected stance when the partner changes', async () => {
    await openNewEntry();
    await selectOption('Nito');
    await changePartner('Weber');
    expect(screen.getByRole('radio', { name: 'Nito' })).toBeChecked();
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
