import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeWorkoutSource } from '@/dev/fakes/fakeWorkoutSource';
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

  it('offers Retry after a timeout', async () => {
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

describe('a workout on the date of a plan', () => {
  const records = { practices: [buildPractice({ id: 'plan', date: '2027-01-08', durationMin: 120 })] };

  it('links to the plan that is chosen in the sheet', async () => {
    const { context } = await openImport({ records });
    await pressButton('Matches your plan');
    await pressButton(/Practice, 120 min/);
    expect(await listLiveRecords(context, 'practices')).toMatchObject([{ id: 'plan', workoutId: 'workout' }]);
  });

  it('can become a separate practice', async () => {
    const { context } = await openImport({ records });
    await pressButton('Matches your plan');
    await pressButton('New practice');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { workoutId: null },
      { workoutId: 'workout' },
    ]);
  });
});

describe('the practice editor', () => {
  async function linkFromEditor() {
    const app = await renderApp({ records: { practices: [buildPractice({ durationMin: 120 })] } });
    await pressButton('Next practice');
    await pressButton('Link a workout');
    await pressButton(/Fencing, 75 min/);
    return app;
  }

  it('shows the values of a linked workout', async () => {
    await linkFromEditor();
    expect(screen.getByLabelText('Duration (min)')).toHaveDisplayValue('75');
    expect(screen.getByText('518')).toBeOnTheScreen();
  });

  it('unlinks after a confirmation and keeps the duration', async () => {
    const { context } = await linkFromEditor();
    await pressButton('Unlink');
    await pressButton('Unlink');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { workoutId: null, kcal: null, durationMin: 75 },
    ]);
  });
});

it('keeps the copied values when the workout leaves the health store', async () => {
  const workouts = [buildWorkout()];
  const { restartApp } = await openImport({ workouts });
  await pressButton(/Fencing, 90 min/);
  workouts.pop();
  await restartApp();
  await pressButton('Import workout');
  await pressButton('Back');
  await openTab('Log');
  expect(screen.getByText('19:02 · 90 min · 138 bpm · 642 kcal')).toBeOnTheScreen();
});
