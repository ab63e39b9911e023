import { screen } from '@testing-library/react-native';

import { buildPractice, buildReviewedPractice, buildSuburiEntry, buildTheme } from '@/test/builders';
import { advanceTimers, pressButton, renderApp } from '@/test/renderApp';

describe('the hero', () => {
  it('starts the first plan', async () => {
    await renderApp();
    await pressButton('Plan your first practice');
    expect(screen.getByRole('radio', { name: 'Sat, Jan 9' })).toBeChecked();
  });

  it("invites the review of yesterday's plan", async () => {
    await renderApp({ records: { practices: [buildPractice({ date: '2027-01-08', startTime: '19:00' })] } });
    await pressButton('To review, How did it go?, Yesterday, 19:00');
    expect(screen.getByRole('button', { name: 'Finish review' })).toBeOnTheScreen();
  });

  it('names the next usual weekday', async () => {
    await renderApp({ records: { practices: [buildReviewedPractice({ date: '2026-12-29' })] } });
    expect(screen.getByText('You usually train on Tuesday')).toBeOnTheScreen();
  });

  it('shows the themes waiting to carry when nothing is planned', async () => {
    await renderApp({
      records: {
        practices: [buildReviewedPractice({ id: 'practice' })],
        themes: [buildTheme({ text: 'A', rating: 'not' })],
      },
    });
    expect(screen.getByText('1 theme is waiting to carry forward')).toBeOnTheScreen();
    expect(screen.getByText('A')).toBeOnTheScreen();
  });

  it('has no Review button for a plan dated after today', async () => {
    await renderApp({ records: { practices: [buildPractice({ date: '2027-01-10', startTime: '10:00' })] } });
    expect(screen.getByText('Tomorrow, 10:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
  });
});

describe('the To review row', () => {
  it('opens the review of a single past plan', async () => {
    await renderApp({ records: { practices: [buildPractice({ date: '2027-01-06' })] } });
    await pressButton('To review');
    expect(screen.getByText('How did it go?')).toBeOnTheScreen();
  });

  it('lists several past plans, oldest first', async () => {
    await renderApp({
      records: { practices: [buildPractice({ date: '2027-01-06' }), buildPractice({ date: '2027-01-05' })] },
    });
    await pressButton('To review');
    expect(screen.getAllByLabelText(/, Practice, /)[0]).toHaveAccessibleName(/^Tue, Jan 5/);
  });
});

describe("today's suburi, 50 at 23:50,", () => {
  const renderBeforeMidnight = () =>
    renderApp({ now: '2027-01-09T23:50', records: { suburiEntries: [buildSuburiEntry({ count: 50 })] } });

  it('shows without any practice', async () => {
    await renderBeforeMidnight();
    expect(screen.getByLabelText('Today’s suburi, 50')).toBeOnTheScreen();
  });

  it('is 0 when the app resumes at 07:00', async () => {
    const { context, setAppState } = await renderBeforeMidnight();
    context.clock.setTime('2027-01-10T07:00');
    await setAppState('active');
    expect(screen.getByLabelText('Today’s suburi, 0')).toBeOnTheScreen();
  });

  it('is 0 at midnight while the app stays open', async () => {
    const { context } = await renderBeforeMidnight();
    context.clock.advanceTime(600_000);
    await advanceTimers(600_000);
    expect(screen.getByLabelText('Today’s suburi, 0')).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  it.each([
    [null, null, /^Set your current rank/],
    [3, null, /^Set your current rank/],
    [0, null, 'Next grading, 1st dan'],
    [8, '2000-05-01', 'Current rank, 8th dan'],
    [1, '2026-01-09', '2nd dan grading, Eligible'],
    [1, '2026-01-21', '2nd dan exam in, 12 days'],
    [2, '2026-03-09', '3rd dan exam in, 1 year 2 months'],
  ])('for currentDan %j gained %j reads %s', async (currentDan, danDate, expectedLabel) => {
    await renderApp({ settings: { rank: { currentDan, danDate, updatedAt: 1 } } });
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('the store review', () => {
  function buildRecords(practiceCount) {
    const practices = Array.from({ length: practiceCount }, () => buildReviewedPractice());
    return {
      practices,
      themes: practices.map(({ id }) => buildTheme({ practiceId: id, rating: 'achieved' })),
    };
  }

  it('is not requested after four reviewed practices', async () => {
    const { adapters } = await renderApp({ records: buildRecords(4) });
    expect(adapters.storeReview.requestReview).not.toHaveBeenCalled();
  });

  it('is requested once per version after five, even when the request rejects', async () => {
    const requestReview = jest.fn().mockRejectedValue(new Error('Injected requestReview failure'));
    const { restartApp } = await renderApp({
      records: buildRecords(5),
      adapters: { storeReview: { requestReview } },
    });
    await restartApp();
    expect(requestReview).toHaveBeenCalledTimes(1);
  });

  it('is requested again in a later version', async () => {
    const { adapters } = await renderApp({
      records: buildRecords(5),
      settings: { storeReviewVersion: '0.9.0' },
    });
    expect(adapters.storeReview.requestReview).toHaveBeenCalledTimes(1);
  });
});
