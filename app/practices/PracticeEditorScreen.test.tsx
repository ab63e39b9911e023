import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateRecord } from '@/database/writes';
import {
  buildDojo,
  buildLongTermTheme,
  buildPractice,
  buildReviewedPractice,
  buildTheme,
} from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import {
  buildPressEvent,
  dispatchEvent,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
  typeText,
  waitUntilIdle,
} from '@/test/renderApp';

const REVIEWED_RECORDS = {
  practices: [buildReviewedPractice({ id: 'practice', date: '2027-01-07' })],
  themes: [buildTheme({ text: 'A', rating: 'not' })],
};

async function openNewPractice(records = {}) {
  const app = await renderApp({ records });
  await pressButton('New practice');
  return app;
}

async function openSavedPractice(records) {
  const app = await renderApp({ records });
  await openTab('Log');
  await pressButton(/90 min/);
  return app;
}

async function submitTheme(text) {
  await typeText('Add a theme', text);
  await dispatchEvent(screen.getByLabelText('Add a theme'), 'submitEditing');
}

const listThemeTexts = async (context) => (await listLiveRecords(context, 'themes')).map(({ text }) => text);

describe('themes', () => {
  it('saves the submitted themes and the text still in the add field', async () => {
    const { context } = await openNewPractice();
    await submitTheme(' A ');
    await submitTheme('  ');
    await typeText('Add a theme', 'B');
    await pressButton('Save');
    expect(await listThemeTexts(context)).toEqual(['A', 'B']);
  });

  it('saves an edit and a removal', async () => {
    const themes = [buildTheme({ text: 'A' }), buildTheme({ text: 'B', order: 1 })];
    const { context } = await openSavedPractice({ practices: [buildPractice({ id: 'practice' })], themes });
    await typeText('Theme 2', 'C');
    await pressButton('Remove “A”');
    await pressButton('Save');
    expect(await listThemeTexts(context)).toEqual(['C']);
  });

  it('saves a theme of 200 supplementary-plane characters', async () => {
    const { context } = await openNewPractice();
    await typeText('Add a theme', '𠮷'.repeat(200));
    await pressButton('Save');
    expect(await listThemeTexts(context)).toEqual(['𠮷'.repeat(200)]);
  });

  it('keeps a theme of 201 characters in its field, with the error', async () => {
    const { context } = await openNewPractice();
    await typeText('Add a theme', '𠮷'.repeat(201));
    await pressButton('Save');
    expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByText('201/200')).toBeOnTheScreen();
    expect(await listLiveRecords(context, 'practices')).toEqual([]);
  });

  it('removes the row of a cleared theme on a save that keeps the editor open', async () => {
    await openSavedPractice({ practices: [buildPractice()] });
    await submitTheme('A');
    await typeText('Theme 1', '');
    await pressButton('Suburi');
    await pressButton('Done');
    expect(screen.queryByLabelText('Theme 1')).toBeNull();
  });

  it('moves a tapped suggestion into the list', async () => {
    await openNewPractice({ longTermThemes: [buildLongTermTheme({ text: 'A' })] });
    await pressButton('Add “A”');
    expect(screen.getByLabelText('Theme 1')).toHaveDisplayValue('A');
    expect(screen.queryByLabelText('Add “A”')).toBeNull();
  });

  it('keeps the carried badge of an edited new plan after another write', async () => {
    await openNewPractice(REVIEWED_RECORDS);
    await submitTheme('B');
    await pressButton('Choose a dojo');
    await typeText('Search, or type a new name', 'Meirinkan');
    await pressButton('Create “Meirinkan”');
    expect(screen.getByText('carried')).toBeOnTheScreen();
  });

  it('shows the ratings of a reviewed practice', async () => {
    await openSavedPractice(REVIEWED_RECORDS);
    expect(screen.getByRole('img', { name: 'Not achieved' })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('saves the date, time, duration, dojo and visiting toggle', async () => {
    const { context, pickDateTime } = await openNewPractice({ dojos: [buildDojo({ id: 'dojo' })] });
    await pickDateTime('Choose another date', '2027-02-20T00:00');
    await pickDateTime('Start time', '2027-02-20T06:30');
    await typeText('Duration (min)', '７５');
    await pressButton('Choose a dojo');
    await selectOption('Seishinkan');
    await pressControl('switch', 'Visiting practice');
    await pressButton('Save');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { date: '2027-02-20', startTime: '06:30', durationMin: 75, dojoId: 'dojo', isVisiting: true },
    ]);
  });

  it("prefills the untouched fields from the new date's weekday", async () => {
    const practices = [
      buildPractice({ date: '2027-01-02', startTime: '10:00' }),
      buildPractice({ date: '2027-01-04', startTime: '19:00', durationMin: 60 }),
    ];
    await openNewPractice({ practices });
    await typeText('Duration (min)', '45');
    await selectOption('Mon, Jan 11');
    expect(screen.getByLabelText('Start time, 19:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration (min)')).toHaveDisplayValue('45');
  });

  it('names the range for an invalid duration', async () => {
    await openNewPractice();
    await typeText('Duration (min)', '1.5');
    await pressButton('Save');
    expect(screen.getByText('Enter a whole number from 1 to 1,440.')).toBeOnTheScreen();
  });

  it('refuses a reviewed practice dated two days ahead', async () => {
    const { pickDateTime } = await openSavedPractice(REVIEWED_RECORDS);
    await pickDateTime('Choose another date', '2027-01-11T00:00');
    await pressButton('Save');
    expect(screen.getByText('Choose a date no later than tomorrow.')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('plans a practice with its carried themes in two taps', async () => {
    await openNewPractice(REVIEWED_RECORDS);
    await pressButton('Save');
    expect(screen.getByLabelText('Next practice, Today, 90 min, A, carried')).toBeOnTheScreen();
  });

  it('creates one record for a double tap', async () => {
    const { context } = await openNewPractice();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton, buildPressEvent());
      fireEvent.press(saveButton, buildPressEvent());
    });
    await waitUntilIdle();
    expect(await listLiveRecords(context, 'practices')).toHaveLength(1);
  });

  it('writes only the changed fields', async () => {
    const { context } = await openSavedPractice({ practices: [buildPractice({ id: 'practice' })] });
    await updateRecord(context, 'practices', 'practice', { isVisiting: true });
    await typeText('Duration (min)', '60');
    await pressButton('Save');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { durationMin: 60, isVisiting: true },
    ]);
  });

  it('shows an error when the write fails', async () => {
    const { failStatements } = await openNewPractice();
    failStatements(/^insert/);
    await pressButton('Save');
    expect(screen.getByText('Could not save. Please try again.')).toBeOnTheScreen();
  });

  it('keeps the values when the write fails', async () => {
    const { context, failStatements } = await openNewPractice();
    await typeText('Add a theme', 'A');
    const endFailure = failStatements(/^insert into "main"."themes"/);
    await pressButton('Save');
    endFailure();
    await pressButton('Save');
    expect(await listThemeTexts(context)).toEqual(['A']);
  });

  it.each(['Review', 'Suburi', 'Jigeiko', 'Link a workout'])(
    'saves before it opens %s',
    async (buttonName) => {
      const { context } = await openNewPractice();
      await typeText('Add a theme', 'A');
      await pressButton(buttonName);
      expect(await listThemeTexts(context)).toEqual(['A']);
    },
  );

  it('updates the same record on a second save', async () => {
    const { context } = await openNewPractice();
    await typeText('Add a theme', 'A');
    await pressButton('Suburi');
    await pressButton('Done');
    await typeText('Add a theme', 'B');
    await pressButton('Save');
    expect(await listThemeTexts(context)).toEqual(['A', 'B']);
  });
});

describe('leaving', () => {
  it('leaves no record for an untouched new practice', async () => {
    const { context } = await openNewPractice();
    await pressButton('Back');
    expect(screen.getByText('Keikocho')).toBeOnTheScreen();
    expect(await listLiveRecords(context, 'practices')).toEqual([]);
  });

  it('keeps the changes after Keep editing', async () => {
    await openNewPractice();
    await typeText('Duration (min)', '60');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Duration (min)')).toHaveDisplayValue('60');
  });

  it('asks before discarding the removal of the only theme', async () => {
    await openSavedPractice(REVIEWED_RECORDS);
    await pressButton('Remove “A”');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves nothing after Discard', async () => {
    await openNewPractice();
    await typeText('Add a theme', 'A');
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText('No practices yet — start your first one.')).toBeOnTheScreen();
  });

  it('deletes an edited practice after one confirmation', async () => {
    await openSavedPractice({ practices: [buildPractice()] });
    await typeText('Duration (min)', '60');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('Your log is empty')).toBeOnTheScreen();
  });
});
