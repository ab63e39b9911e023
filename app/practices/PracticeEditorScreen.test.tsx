import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateRecord } from '@/database/writes';
import { buildDojo, buildPractice } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import {
  listThemeTexts,
  openNewPractice,
  openReviewedPractice,
  openSavedPlan,
  REVIEWED_RECORDS,
} from '@/test/practiceEditorActions';
import {
  buildPressEvent,
  pressButton,
  pressControl,
  selectOption,
  typeText,
  waitUntilIdle,
} from '@/test/renderApp';

describe('fields', () => {
  it('offers the days from 7 days back to 14 ahead', async () => {
    await openNewPractice();
    const days = screen.getAllByRole('radio');
    expect(days[0]).toHaveAccessibleName('Sat, Jan 2');
    expect(days.at(-1)).toHaveAccessibleName('Sat, Jan 23');
  });

  it('keeps the date of a new practice past midnight', async () => {
    const { context, setAppState } = await openNewPractice();
    context.clock.setTime('2027-01-10T00:05');
    await setAppState('active');
    expect(screen.getByRole('radio', { name: 'Sat, Jan 9' })).toBeChecked();
  });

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
    const { pickDateTime } = await openReviewedPractice(REVIEWED_RECORDS);
    await pickDateTime('Choose another date', '2027-01-11T00:00');
    await pressButton('Save');
    expect(screen.getByText('Choose a date no later than tomorrow.')).toBeOnTheScreen();
  });
});

describe('saving', () => {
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
    const { context } = await openSavedPlan({ practices: [buildPractice({ id: 'practice' })] });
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
    await openReviewedPractice(REVIEWED_RECORDS);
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
    await openSavedPlan({ practices: [buildPractice()] });
    await typeText('Duration (min)', '60');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No practices yet — start your first one.')).toBeOnTheScreen();
  });

  it('closes every screen of a deleted practice', async () => {
    await openNewPractice();
    await pressButton('Review');
    await pressButton('Edit practice');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No practices yet — start your first one.')).toBeOnTheScreen();
  });
});
