import { screen } from '@testing-library/react-native';

import { createFakeWorkoutSource } from '@/dev/fakes/fakeWorkoutSource';
import { buildPractice, buildReviewedPractice, buildTheme, buildWorkout } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import { openTab, pressButton, pressElement, renderApp } from '@/test/renderApp';
import { WORKOUT_DATE } from '@/test/workoutBuilders';

const buildPlan = (overrides = {}) =>
  buildPractice({ id: 'practice', date: WORKOUT_DATE, startTime: '19:00', durationMin: 120, ...overrides });

/** Starts the app an hour after the default workout has ended. */
function renderAfterWorkout({ scenario = 'fixed', workouts = [buildWorkout()], ...options } = {}) {
  return renderApp({
    now: `${WORKOUT_DATE}T21:30:00`,
    records: { practices: [buildPlan()] },
    settings: { hasRequestedHealthAccess: true },
    adapters: { workoutSource: createFakeWorkoutSource(scenario, workouts) },
    ...options,
  });
}

async function openPractice(practice) {
  const app = await renderAfterWorkout({ records: { practices: [practice] } });
  await openTab('Log');
  await pressButton(new RegExp(`${practice.durationMin}\\smin`));
  return app;
}

describe('Review', () => {
  it('links the workout and rates three themes in 6 taps from Home', async () => {
    const themes = ['A', 'B', 'C'].map((text, order) => buildTheme({ text, order }));
    const { context } = await renderAfterWorkout({ records: { practices: [buildPlan()], themes } });

    await pressButton('Review');
    for (const button of screen.getAllByRole('radio', { name: 'Achieved' })) await pressElement(button);
    await pressButton('Link');
    await pressButton('Finish review');

    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { status: 'reviewed', workoutId: 'workout', durationMin: 90 },
    ]);
  });

  it("describes that day's workout", async () => {
    await renderAfterWorkout();
    await pressButton('Review');
    expect(screen.getByText('Fencing, 19:02')).toBeOnTheScreen();
    expect(screen.getByText('90 min · 138 bpm · 642 kcal')).toBeOnTheScreen();
  });

  it.each([
    ['before access is requested', { settings: {} }],
    ['while the read is pending', { scenario: 'timeout' }],
    ['after a failed read', { scenario: 'error' }],
  ])('shows "Link a workout" without a prompt %s', async (_name, options) => {
    const { adapters } = await renderAfterWorkout(options);
    const requestAccess = jest.spyOn(adapters.workoutSource, 'requestAccess');
    await pressButton('Review');
    expect(screen.getByText('Link a workout')).toBeOnTheScreen();
    expect(requestAccess).not.toHaveBeenCalled();
  });

  it('offers a workout that the watch delivered while the app was in the background', async () => {
    const workouts = [];
    const { setAppState } = await renderAfterWorkout({ workouts });
    await pressButton('Review');
    await setAppState('background');
    workouts.push(buildWorkout());
    await setAppState('active');
    expect(screen.getByText('Fencing, 19:02')).toBeOnTheScreen();
  });

  it('offers the workout after the import screen has requested access', async () => {
    await renderAfterWorkout({ settings: {} });
    await pressButton('Review');
    await pressButton('Link a workout');
    await pressButton('Back');
    expect(screen.getByText('Fencing, 19:02')).toBeOnTheScreen();
  });
});

describe('the practice editor', () => {
  async function selectWorkoutFor(plan) {
    const app = await openPractice(plan);
    await pressButton('Link a workout');
    await pressButton(/Fencing, 90 min/);
    return app;
  }

  it('shows the values of the selected workout', async () => {
    await selectWorkoutFor(buildPlan());
    expect(screen.getByLabelText('Duration (min)')).toHaveDisplayValue('90');
    expect(screen.getByText('642')).toBeOnTheScreen();
  });

  it("does not show an edited duration as the watch's", async () => {
    await openPractice(buildPlan({ workoutId: 'workout', kcal: 642, durationMin: 200 }));
    expect(screen.getByText('642')).toBeOnTheScreen();
    expect(screen.queryByText('200')).toBeNull();
  });

  it('unlinks after a confirmation and keeps the duration', async () => {
    const { context } = await selectWorkoutFor(buildPlan());
    await pressButton('Unlink');
    await pressButton('Unlink');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { workoutId: null, kcal: null, durationMin: 90 },
    ]);
  });

  it.each([
    ['2027-01-06', 'Wed, Jan 6'],
    ['2027-01-12', 'Tue, Jan 12'],
  ])('names both dates before it moves a plan from %s', async (date, dateText) => {
    await selectWorkoutFor(buildPlan({ date }));
    expect(screen.getByText(new RegExp(`is on ${dateText}.+moves it to Fri, Jan 8`))).toBeOnTheScreen();
  });

  it.each(['2027-01-06', '2027-01-12'])('moves a plan from %s after the confirmation', async (date) => {
    const { context } = await selectWorkoutFor(buildPlan({ date }));
    await pressButton('Move and link');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { date: WORKOUT_DATE, workoutId: 'workout' },
    ]);
  });

  it('changes nothing when the move is canceled', async () => {
    const plan = buildPlan({ date: '2027-01-12' });
    const { context } = await selectWorkoutFor(plan);
    await pressButton('Cancel');
    expect(await listLiveRecords(context, 'practices')).toEqual([plan]);
  });

  it('leaves no new practice after a failed read', async () => {
    const { context } = await renderAfterWorkout({ scenario: 'error', records: {} });
    await pressButton('New practice');
    await pressButton('Link a workout');
    await pressButton('Back');
    await pressButton('Back');
    expect(await listLiveRecords(context, 'practices')).toEqual([]);
  });
});

describe('the practice page', () => {
  it('shows the metrics that iCloud omitted from Apple Health, without a write', async () => {
    const practice = buildReviewedPractice({ date: WORKOUT_DATE, workoutId: 'workout' });
    const { context } = await openPractice(practice);
    expect(screen.getByText('642')).toBeOnTheScreen();
    expect(await listLiveRecords(context, 'practices')).toEqual([practice]);
  });
});
