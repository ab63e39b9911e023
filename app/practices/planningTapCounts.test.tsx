import { screen } from '@testing-library/react-native';

import { buildDojo, buildPractice, buildReviewedPractice, buildTheme } from '@/test/builders';
import { pressButton, renderApp } from '@/test/renderApp';

const TUESDAY = { id: 'practice', date: '2027-01-12', startTime: '19:00', dojoId: 'tuesday' };

/** Renders a Tuesday and Thursday routine, with `practice` and its `theme` after the first week. */
function renderRoutine(now, practice, theme) {
  const practices = [
    buildReviewedPractice({ date: '2027-01-05', startTime: '19:00', dojoId: 'tuesday' }),
    buildReviewedPractice({ date: '2027-01-07', startTime: '20:00', durationMin: 60, dojoId: 'thursday' }),
    practice,
  ];
  const dojos = [buildDojo({ id: 'tuesday' }), buildDojo({ id: 'thursday', name: 'Meirinkan' })];
  return renderApp({ now, records: { practices, dojos, themes: [theme] } });
}

it("plans Thursday with its carried theme in two taps after Tuesday's review", async () => {
  await renderRoutine(
    '2027-01-12T21:30',
    buildReviewedPractice(TUESDAY),
    buildTheme({ text: 'A', rating: 'not' }),
  );
  await pressButton('Plan next practice');
  await pressButton('Save');
  expect(
    screen.getByLabelText('Next practice, Thu, Jan 14, 20:00, Meirinkan · 60 min, A, carried'),
  ).toBeOnTheScreen();
});

describe("in the review of Tuesday's skipped plan", () => {
  beforeEach(async () => {
    await renderRoutine('2027-01-13T07:00', buildPractice(TUESDAY), buildTheme({ text: 'A' }));
    await pressButton('Review');
  });

  it("moves the plan to Thursday's time and dojo in two taps", async () => {
    await pressButton(/^Could not make it\?/);
    await pressButton(/^Move to Thu, Jan 14/);
    expect(screen.getByLabelText('Next practice, Tomorrow, 20:00, Meirinkan · 60 min, A')).toBeOnTheScreen();
  });

  it('deletes the plan after a confirmation', async () => {
    await pressButton(/^Could not make it\?/);
    await pressButton('Delete this plan');
    await pressButton('Delete');
    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  });
});
