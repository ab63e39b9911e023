import { screen } from '@testing-library/react-native';

import { buildBout, buildGrading, buildMatch } from '@/test/builders';
import { openTab, pressButton, renderApp, selectOption } from '@/test/renderApp';

it('acceptance 5: a third 4th dan grading shows attempt 3 and the time since the first', async () => {
  const gradings = ['2025-07-09', '2026-04-05'].map((date) =>
    buildGrading({ dan: 4, date, result: 'failed' }),
  );
  await renderApp({ now: '2027-01-09T12:00', records: { gradings } });

  await openTab('Log');
  await pressButton('Add');
  await pressButton('New grading');
  await selectOption('4th dan');

  expect(screen.getByText('Attempt 3')).toBeOnTheScreen();
  expect(screen.getByText('1 year 6 months since the first')).toBeOnTheScreen();
});

it('acceptance 6: a 3rd dan gained on 2023-06-01 has one year remaining on 2025-06-01', async () => {
  await renderApp({
    now: '2025-06-01T12:00',
    settings: { rank: { currentDan: 3, danDate: '2023-06-01', updatedAt: 1 } },
  });

  expect(screen.getByRole('button', { name: '4th dan exam in, 1 year' })).toBeOnTheScreen();
});

it('acceptance 9: the technique table shows men 2, kote 1 and conceded do 1', async () => {
  await renderApp({
    records: {
      matches: [buildMatch({ id: 'match' })],
      bouts: [buildBout({ scored: ['men', 'men'] }), buildBout({ scored: ['kote'], conceded: ['do'] })],
    },
  });

  await openTab('Stats');

  expect(screen.getByLabelText('Men: scored 2, conceded 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Kote: scored 1, conceded 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Do: scored 0, conceded 1')).toBeOnTheScreen();
});
