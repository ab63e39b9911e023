import { screen } from '@testing-library/react-native';

import { createFakeWorkoutSource } from '@/dev/fakes/fakeWorkoutSource';
import { buildJigeiko, buildPerson, buildPractice, buildReviewedPractice, buildTheme } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import { openTab, pressButton, pressControl, renderApp } from '@/test/renderApp';

it('acceptance 1: a fresh install shows the empty states of Home and Stats', async () => {
  await renderApp();
  expect(screen.getByText('No practices yet — start your first one.')).toBeOnTheScreen();

  await openTab('Stats');
  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
});

it('acceptance 2: a new practice has only the theme rated not, marked carried', async () => {
  await renderApp({
    records: {
      practices: [buildReviewedPractice({ id: 'practice', date: '2027-01-07' })],
      themes: [buildTheme({ text: 'A', rating: 'not' }), buildTheme({ text: 'B', rating: 'achieved' })],
    },
  });

  await pressButton('New practice');

  expect(screen.getByLabelText('Theme 1')).toHaveDisplayValue('A');
  expect(screen.getByText('carried')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Theme 2')).toBeNull();
});

it('acceptance 3: minus at 0 followed by three plus presses shows 3', async () => {
  await renderApp();
  await pressButton('Quick suburi');

  await pressButton('Decrease Men');
  await pressButton('Increase Men');
  await pressButton('Increase Men');
  await pressButton('Increase Men');

  expect(screen.getByLabelText('Men count')).toHaveDisplayValue('3');
});

it('acceptance 4: a jigeiko on 2024-05-01 after one on 2021-04-01 shows a reunion of 3 years', async () => {
  await renderApp({
    now: '2024-05-01T12:00',
    records: {
      persons: [buildPerson({ id: 'person', name: 'Mori' })],
      practices: [
        buildReviewedPractice({ id: 'practice', date: '2021-04-01' }),
        buildPractice({ date: '2024-05-01' }),
      ],
      jigeiko: [buildJigeiko()],
    },
  });

  await pressButton('Next practice');
  await pressButton('Jigeiko');
  await pressButton('Add partners');
  await pressControl('checkbox', 'Mori');
  await pressButton('Next');

  expect(screen.getByText('First practice together in 3 years')).toBeOnTheScreen();
});

it('acceptance 7: denied health access shows the explanation and the settings button', async () => {
  const { adapters } = await renderApp({
    adapters: { workoutSource: createFakeWorkoutSource('denied', []) },
  });

  await pressButton('Import workout');
  await pressButton('Open settings');

  expect(screen.getByText(/^Keikocho reads your workouts to fill in/)).toBeOnTheScreen();
  expect(adapters.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

it('acceptance 8: an imported 90-minute fencing workout becomes a practice and leaves the list', async () => {
  const { context } = await renderApp();

  await pressButton('Import workout');
  await pressButton(/Fencing, 90 min/);
  expect(screen.getByText('642')).toBeOnTheScreen();
  expect(await listLiveRecords(context, 'practices')).toMatchObject([
    { durationMin: 90, avgHr: 138, maxHr: 181, kcal: 642 },
  ]);

  await pressButton('Back');
  await pressButton('Import workout');
  expect(screen.getByLabelText(/Fencing, 75 min/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Fencing, 90 min/)).toBeNull();
});
