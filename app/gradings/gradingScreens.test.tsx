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

  it('counts an earlier attempt on the same day as 0 months', async () => {
    await openNewGrading([buildGrading({ date: '2027-01-09' })]);
    expect(screen.getByText('0 months since the first')).toBeOnTheScreen();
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

it('does not repeat a declined rank update on a later save', async () => {
  await openNewGrading();
  await selectOption('Passed');
  await pressButton('Save');
  await pressButton('Not now');
  await pressButton('4th dan grading');
  await typeText('Venue', 'Budokan');
  await pressButton('Save');
  expect(screen.queryByText('Update rank')).toBeNull();
});

it('saves each part as passed, failed or not taken', async () => {
  const { context } = await openNewGrading();
  for (const [part, name] of [
    ['Jitsugi', 'Pass'],
    ['Kata', 'Fail'],
    ['Written', 'Pass'],
    ['Written', 'Pass'],
  ]) {
    await pressElement(within(screen.getByLabelText(part)).getByRole('radio', { name }));
  }
  await pressButton('Save');
  const [{ parts }] = await listLiveRecords(context, 'gradings');
  expect(parts.map(({ passed }) => passed)).toEqual([true, false, null]);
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
    expect(screen.getByLabelText('3rd dan in, 2 years')).toBeOnTheScreen();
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
