import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeWorkoutSource } from '@/dev/fakes/fakeWorkoutSource';
import { shiftDate } from '@/lib/dates';
import { buildPractice, buildWorkout } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import {
  advanceTimers,
  dispatchEvent,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@/test/renderApp';
import { WORKOUT_DATE } from '@/test/workoutBuilders';

async function openImport({
  scenario = 'fixed',
  workouts = [buildWorkout()],
  adapters = {},
  ...options
} = {}) {
  const app = await renderApp({
    ...options,
    adapters: { workoutSource: createFakeWorkoutSource(scenario, workouts), ...adapters },
  });
  await pressButton('Import workout');
  return app;
}

describe('the list', () => {
  it('shows a dash for each missing metric', async () => {
    await openImport({ workouts: [buildWorkout({ avgHr: null, maxHr: null, kcal: null })] });
    expect(screen.getAllByText('–')).toHaveLength(3);
  });

  it('follows the selected workout types', async () => {
    await openImport({ workouts: [buildWorkout({ type: 'running' })] });
    await pressButton('Choose workout types');
    await pressControl('checkbox', 'Running');
    await pressButton('Back');
    expect(screen.getByText('19:02 · Running')).toBeOnTheScreen();
  });

  it('reloads on foreground', async () => {
    const workouts = [];
    const { setAppState } = await openImport({ workouts });
    await setAppState('background');
    workouts.push(buildWorkout());
    await setAppState('active');
    expect(screen.getByText('19:02 · Fencing')).toBeOnTheScreen();
  });

  it('reloads on pull to refresh', async () => {
    const workouts = [];
    await openImport({ workouts });
    workouts.push(buildWorkout());
    await dispatchEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(screen.getByText('19:02 · Fencing')).toBeOnTheScreen();
  });

  it('does not request access again when the permission prompt closes', async () => {
    const requestAccess = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000, 'denied')));
    const { setAppState } = await openImport({
      adapters: { workoutSource: { provider: 'healthConnect', requestAccess } },
    });
    await setAppState('background');
    await advanceTimers(1000);
    await setAppState('active');
    expect(requestAccess).toHaveBeenCalledTimes(1);
  });
});

describe('the states without a list', () => {
  it.each([
    [{ scenario: 'empty' }, 'There are no Fencing workouts in the last 30 days.'],
    [{ settings: { workoutTypes: [] } }, 'No workout type selected'],
  ])('for %j names the cause and shows the access help', async (options, expectedText) => {
    await openImport(options);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Open Privacy & Security, then Health')).toBeOnTheScreen();
  });

  it.each([
    ['Health is not available', { scenario: 'unavailable' }],
    ['Could not read your workouts', { scenario: 'error' }],
    ['All caught up', { records: { practices: [buildPractice({ workoutId: 'workout' })] } }],
  ])('shows "%s"', async (expectedText, options) => {
    await openImport(options);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the skeleton only after 150 ms', async () => {
    await openImport({ scenario: 'timeout' });
    expect(screen.queryByLabelText('Loading')).toBeNull();
    await advanceTimers(150);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('logs the cause of a failed read', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await openImport({ scenario: 'error' });
    expect(logWarning).toHaveBeenLastCalledWith(new Error('Injected health store failure'));
  });

  it('offers Retry after a timeout', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { adapters } = await openImport({ scenario: 'timeout' });
    await advanceTimers(15_000);
    adapters.workoutSource.listRecent = async () => [buildWorkout()];
    await pressButton('Retry');
    expect(screen.getByText('19:02 · Fencing')).toBeOnTheScreen();
  });

  it('opens Health Connect when its access is denied', async () => {
    const systemSettings = { openAppSettings: jest.fn(), openHealthConnectSettings: jest.fn(async () => {}) };
    await openImport({
      adapters: { systemSettings, workoutSource: createFakeWorkoutSource('denied', [], 'healthConnect') },
    });
    await pressButton('Open Health Connect');
    expect(systemSettings.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a tap on a workout', () => {
  const buildRecords = (overrides) => ({
    practices: [buildPractice({ id: 'practice', date: WORKOUT_DATE, durationMin: 120, ...overrides })],
  });

  it('opens the page of a new practice that has nothing to rate', async () => {
    await openImport();
    await pressButton(/Fencing, 90 min/);
    expect(screen.getByText('Reviewed')).toBeOnTheScreen();
  });

  it('links the matching plan and opens its Review', async () => {
    const { context } = await openImport({ records: buildRecords({ startTime: '19:00' }) });
    await pressButton('Matches your plan');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { id: 'practice', workoutId: 'workout' },
    ]);
    expect(screen.getByRole('button', { name: 'Finish review' })).toBeOnTheScreen();
  });

  it('links the practice that is chosen in the sheet', async () => {
    const { context } = await openImport({ records: buildRecords({ startTime: '10:00' }) });
    await pressButton('Which practice?');
    await pressButton(/120 min/);
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { id: 'practice', workoutId: 'workout' },
    ]);
  });

  it('creates a separate practice from the sheet', async () => {
    const { context } = await openImport({ records: buildRecords({ startTime: '10:00' }) });
    await pressButton('Which practice?');
    await pressButton('New practice');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { workoutId: null },
      { workoutId: 'workout' },
    ]);
  });

  it('keeps the workout in the list when the write fails', async () => {
    const { failStatements } = await openImport();
    failStatements(/^insert/);
    await pressButton(/Fencing, 90 min/);
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByText('19:02 · Fencing')).toBeOnTheScreen();
  });
});

describe('Import all', () => {
  it('imports a month of workouts in 2 taps from Home, with nothing to review', async () => {
    const dates = Array.from({ length: 13 }, (_, index) => shiftDate(WORKOUT_DATE, -2 * index));
    const workouts = dates.map((date) => buildWorkout({ id: date, start: `${date}T19:02:00+09:00` }));
    const { context } = await openImport({ workouts });
    await pressButton('Import all');
    expect(await listLiveRecords(context, 'practices')).toMatchObject(
      dates.map((date) => ({ date, status: 'reviewed' })),
    );
    expect(screen.getByText('13 workouts imported')).toBeOnTheScreen();
  });

  it('leads to the Log once no workout is left', async () => {
    await openImport();
    await pressButton('Import all');
    await pressButton('Open the Log');
    expect(screen.getByText('19:02 · 90 min')).toBeOnTheScreen();
  });

  it('is absent once only the workouts that need a choice are left', async () => {
    await openImport({
      workouts: [buildWorkout(), buildWorkout({ id: 'earlier', start: '2027-01-05T19:00:00+09:00' })],
      records: { practices: [buildPractice({ date: WORKOUT_DATE, startTime: '10:00' })] },
    });
    await pressButton('Import all');
    expect(screen.getByText('Which practice?')).toBeOnTheScreen();
    expect(screen.queryByText('Import all')).toBeNull();
  });
});

it('keeps the copied values when the workout leaves the health store', async () => {
  const workouts = [buildWorkout()];
  const { restartApp } = await openImport({ workouts });
  await pressButton(/Fencing, 90 min/);
  workouts.pop();
  await restartApp();
  await openTab('Log');
  await pressButton(/90 min/);
  expect(screen.getByText('642')).toBeOnTheScreen();
});
