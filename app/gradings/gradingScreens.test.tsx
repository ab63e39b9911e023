import { screen, within } from '@testing-library/react-native';

import { readSettings } from '@/services/settings/settings';
import { buildGrading } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import { openTab, pressButton, pressElement, renderApp, selectOption, typeText } from '@/test/renderApp';

const THIRD_DAN = { currentDan: 3, danDate: '2023-06-01', updatedAt: 1 };

async function openNewGrading(gradings = []) {
  const app = await renderApp({ records: { gradings }, settings: { rank: THIRD_DAN } });
  await openTab('Log');
  await pressButton('Add');
  await pressButton('New grading');
  return app;
}

const selectPartOutcome = (part, name) =>
  pressElement(within(screen.getByLabelText(part)).getByRole('radio', { name }));

describe('the attempt number', () => {
  it('follows the unsaved date', async () => {
    const { pickDateTime } = await openNewGrading([
      buildGrading({ date: '2026-05-01' }),
      buildGrading({ date: '2026-11-01' }),
    ]);
    await pickDateTime('Date', '2026-08-01T00:00');
    expect(screen.getByText('Attempt 2')).toBeOnTheScreen();
  });

  it('follows the unsaved dan', async () => {
    await openNewGrading([buildGrading({ dan: 5 })]);
    await selectOption('5th dan');
    expect(screen.getByText('Attempt 2')).toBeOnTheScreen();
  });

  it.each(['2027-01-09', '2026-12-19'])('is less than a month after an attempt on %s', async (date) => {
    await openNewGrading([buildGrading({ date })]);
    expect(screen.getByText('Less than a month since the first')).toBeOnTheScreen();
  });
});

describe('a pass of the next dan', () => {
  it.each([
    ['Update rank', { currentDan: 4, danDate: '2027-01-10' }],
    ['Not now', THIRD_DAN],
  ])('after "%s" leaves the rank %j', async (buttonName, expectedRank) => {
    const { context, pickDateTime } = await openNewGrading();
    await pickDateTime('Date', '2027-01-10T00:00');
    await selectOption('Passed');
    await pressButton('Save');
    await pressButton(buttonName);
    expect((await readSettings(context)).rank).toMatchObject(expectedRank);
  });
});

describe('a declined rank offer', () => {
  let app;

  beforeEach(async () => {
    app = await openNewGrading();
    await selectOption('Passed');
    await pressButton('Save');
    await pressButton('Not now');
    await pressButton('4th dan grading');
  });

  it('can be accepted on its grading later', async () => {
    await pressButton('Update rank');
    expect((await readSettings(app.context)).rank).toMatchObject({ currentDan: 4, danDate: '2027-01-09' });
  });

  it('opens no dialog when another field is saved', async () => {
    await typeText('Venue', 'Budokan');
    await pressButton('Save');
    expect(screen.queryByText('Not now')).toBeNull();
  });
});

it('offers to correct the rank after its grading is corrected', async () => {
  const gradings = [buildGrading({ dan: 3, date: THIRD_DAN.danDate, result: 'passed' })];
  const { context, pickDateTime } = await renderApp({ records: { gradings }, settings: { rank: THIRD_DAN } });
  await openTab('Log');
  await pressButton('3rd dan grading');
  await pickDateTime('Date', '2023-05-01T00:00');
  await pressButton('Save');
  await pressButton('Update rank');
  expect((await readSettings(context)).rank).toMatchObject({ currentDan: 3, danDate: '2023-05-01' });
});

it('saves each part as passed, failed or not taken', async () => {
  const { context } = await openNewGrading();
  for (const [part, name] of [
    ['Jitsugi', 'Pass'],
    ['Kata', 'Fail'],
    ['Written', 'Pass'],
    ['Written', 'Pass'],
  ]) {
    await selectPartOutcome(part, name);
  }
  await pressButton('Save');
  const [{ parts }] = await listLiveRecords(context, 'gradings');
  expect(parts.map(({ passed }) => passed)).toEqual([true, false, null]);
});

describe('the result', () => {
  it('follows the exam parts', async () => {
    const { context } = await openNewGrading();
    await selectPartOutcome('Jitsugi', 'Fail');
    await pressButton('Save');
    expect(await listLiveRecords(context, 'gradings')).toMatchObject([{ result: 'failed' }]);
  });

  it('shows a hint when it contradicts the exam parts', async () => {
    await openNewGrading();
    for (const part of ['Jitsugi', 'Kata', 'Written']) await selectPartOutcome(part, 'Fail');
    await selectOption('Passed');
    expect(screen.getByText('The parts suggest Failed')).toBeOnTheScreen();
  });
});

it('refuses a grading dated two days ahead', async () => {
  const { pickDateTime } = await openNewGrading();
  await pickDateTime('Date', '2027-01-11T00:00');
  await pressButton('Save');
  expect(screen.getByText('Choose a date no later than tomorrow.')).toBeOnTheScreen();
});

it('carries the reflection to a long-term theme once', async () => {
  const { context } = await openNewGrading();
  await typeText('Reflection', 'Commit to the first cut');
  await pressButton('Carry to long-term theme');
  expect(await listLiveRecords(context, 'longTermThemes')).toMatchObject([
    { text: 'Commit to the first cut', source: 'grading' },
  ]);
  expect(screen.queryByText('Carry to long-term theme')).toBeNull();
});

describe('the rank editor', () => {
  async function saveRank(dateTime) {
    const { pickDateTime } = await renderApp();
    await pressButton('Set your current rank');
    await selectOption('2nd dan');
    await pickDateTime('Date gained', dateTime);
    await pressButton('Save');
  }

  it('starts the countdown for a danDate of tomorrow', async () => {
    await saveRank('2027-01-10T00:00');
    expect(screen.getByLabelText('3rd dan exam in, 2 years')).toBeOnTheScreen();
  });

  it('refuses a danDate two days ahead', async () => {
    await saveRank('2027-01-11T00:00');
    expect(screen.getByText('Choose a date no later than tomorrow.')).toBeOnTheScreen();
  });

  it('requires a dan', async () => {
    await renderApp();
    await pressButton('Set your current rank');
    await pressButton('Save');
    expect(screen.getByText('Choose your rank.')).toBeOnTheScreen();
  });
});

describe('another dan in the rank editor', () => {
  beforeEach(async () => {
    await renderApp({ settings: { rank: THIRD_DAN } });
    await pressButton('Eligible');
    await selectOption('2nd dan');
  });

  it('asks for the date of that dan', () => {
    expect(screen.getByText(/^When did you gain 2nd dan\?/)).toBeOnTheScreen();
  });

  it('restores the stored date with the stored dan', async () => {
    await selectOption('3rd dan');
    expect(screen.getByLabelText('Date gained, Jun 1, 2023')).toBeOnTheScreen();
  });

  it('says that the date is missing after a save without one', async () => {
    await pressButton('Save');
    expect(
      screen.getByLabelText('Set your current rank, The date of your 2nd dan is missing'),
    ).toBeOnTheScreen();
  });
});

it('says what shodan needs', async () => {
  await renderApp({ settings: { rank: { currentDan: 0, danDate: null, updatedAt: 1 } } });
  await openTab('Stats');
  expect(screen.getByText('Shodan needs 1st kyu, and federations may add a wait')).toBeOnTheScreen();
});
