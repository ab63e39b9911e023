import { fireEvent, screen } from '@testing-library/react-native';

import { buildPractice, buildReviewedPractice, buildTheme } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import {
  buildPressEvent,
  dispatchEvent,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  selectOption,
  typeText,
} from '@/test/renderApp';

async function openReview(date = '2027-01-09') {
  const app = await renderApp({
    records: { practices: [buildPractice({ id: 'practice', date })], themes: [buildTheme()] },
  });
  await pressButton('Next practice');
  await pressButton('Review');
  return app;
}

describe('a rating tap', () => {
  it('is written at once', async () => {
    const { context } = await openReview();
    await selectOption('So-so');
    expect(await listLiveRecords(context, 'themes')).toMatchObject([{ rating: 'soso' }]);
  });

  it('clears the selected rating', async () => {
    const { context } = await openReview();
    await selectOption('So-so');
    await selectOption('So-so');
    expect(await listLiveRecords(context, 'themes')).toMatchObject([{ rating: 'none' }]);
  });

  it('shows before the write completes', async () => {
    const { context } = await openReview();
    context.sqlDriver.executeStatement = () => new Promise(() => {});
    fireEvent.press(screen.getByRole('radio', { name: 'So-so' }), buildPressEvent());
    expect(screen.getByRole('radio', { name: 'So-so' })).toBeChecked();
  });

  it('is reverted, with an error, when the write fails', async () => {
    const { failStatements } = await openReview();
    failStatements(/^update/);
    await selectOption('So-so');
    expect(screen.getByRole('radio', { name: 'So-so' })).not.toBeChecked();
    expect(screen.getByText('Could not save. Please try again.')).toBeOnTheScreen();
  });
});

it('says how many themes will carry', async () => {
  await openReview();
  await selectOption('Not achieved');
  expect(screen.getByText('1 theme')).toBeOnTheScreen();
});

it('says that unrated themes will not carry', async () => {
  await openReview();
  expect(screen.getByText('Unrated themes do not carry forward.')).toBeOnTheScreen();
});

it('shows how often a theme was carried', async () => {
  const dates = ['2027-01-02', '2027-01-05', '2027-01-07'];
  const practices = [...dates.map((date) => buildReviewedPractice({ date })), buildPractice()];
  const themes = practices.map(({ id }, index) =>
    buildTheme({
      id: `${index}`,
      practiceId: id,
      rating: index < 3 ? 'not' : 'none',
      carriedFromId: index > 0 ? `${index - 1}` : null,
    }),
  );
  await renderApp({ records: { practices, themes } });
  await pressButton('Review');
  expect(screen.getByText('carried ×3')).toBeOnTheScreen();
});

it('says why a theme that a later practice achieved will not carry', async () => {
  await renderApp({
    records: {
      practices: [
        buildPractice({ id: 'practice', date: '2027-01-05' }),
        buildReviewedPractice({ id: 'later', date: '2027-01-07' }),
      ],
      themes: [buildTheme(), buildTheme({ practiceId: 'later', rating: 'achieved' })],
    },
  });
  await pressButton('To review');
  await selectOption('Not achieved');
  expect(screen.getByText(/^This will not carry forward: you rated it/)).toBeOnTheScreen();
});

describe('Finish review with an unrated carried theme', () => {
  beforeEach(async () => {
    await renderApp({
      records: {
        practices: [buildReviewedPractice({ id: 'practice', date: '2027-01-07' }), buildPractice()],
        themes: [buildTheme({ text: 'A', rating: 'not' })],
      },
    });
    await pressButton('Review');
    await pressButton('Finish review');
  });

  it('names the theme', () => {
    expect(screen.getByText('“A”')).toBeOnTheScreen();
  });

  it('carries it after Keep for next time', async () => {
    await pressButton('Keep for next time');
    expect(screen.getByText('Review finished. 1 theme carries forward.')).toBeOnTheScreen();
    expect(screen.getByText('carried')).toBeOnTheScreen();
  });

  it('drops it after Finish anyway', async () => {
    await pressButton('Finish anyway');
    expect(screen.getByText('Review finished')).toBeOnTheScreen();
    expect(screen.queryByText('carried')).toBeNull();
  });

  it.each(['requestClose', 'accessibilityEscape'])('returns to Review after %s', async (eventName) => {
    await dispatchEvent(screen.getByText('“A”'), eventName);
    expect(screen.queryByText('“A”')).toBeNull();
    expect(screen.getByRole('button', { name: 'Finish review' })).toBeOnTheScreen();
  });

  it('does not say later that the deferred theme will not carry', async () => {
    await pressButton('Keep for next time');
    await openTab('Log');
    await pressButton(/Jan 9/);
    await pressButton('Review');
    expect(screen.queryByText('Unrated themes do not carry forward.')).toBeNull();
  });
});

describe('finishing the review of a plan dated after today', () => {
  it('moves the practice to today after the confirmation', async () => {
    const { context } = await openReview('2027-01-14');
    await pressButton('Finish review');
    await pressButton('Move to today');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { date: '2027-01-09', status: 'reviewed' },
    ]);
  });

  it('changes nothing after Cancel', async () => {
    const { context } = await openReview('2027-01-14');
    await pressButton('Finish review');
    await pressButton('Cancel');
    expect(await listLiveRecords(context, 'practices')).toMatchObject([
      { date: '2027-01-14', status: 'planned' },
    ]);
  });
});

describe('the earlier ratings of a theme', () => {
  beforeEach(async () => {
    const practices = [
      buildReviewedPractice({ id: 'earlier', date: '2027-01-05' }),
      buildReviewedPractice({ id: 'practice', date: '2027-01-07' }),
      buildPractice({ id: 'plan' }),
    ];
    const themes = [
      buildTheme({ practiceId: 'earlier', rating: 'soso' }),
      buildTheme({ rating: 'not' }),
      buildTheme({ practiceId: 'plan', text: 'New theme' }),
    ];
    await renderApp({ records: { practices, themes } });
    await pressButton('Review');
  });

  it('are shown oldest first, and not for a new theme', () => {
    expect(screen.getByLabelText(/^Before/)).toHaveAccessibleName('Before, So-so, Not achieved');
  });

  it("open the theme's history", async () => {
    await pressButton(/^Before/);
    expect(screen.getByText(/^Rated 2 times/)).toBeOnTheScreen();
  });

  it('are followed by the try number once a carried theme is achieved', async () => {
    await pressElement(screen.getAllByLabelText('Achieved')[0]);
    expect(screen.getByText('Achieved on try 2')).toBeOnTheScreen();
  });
});

it('returns to Home, not to the form, after Finish review', async () => {
  await openReview();
  await pressButton('Finish review');
  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

it('is shown again after saving the form that it opened', async () => {
  await renderApp({ records: { practices: [buildPractice()] } });
  await pressButton('Review');
  await pressButton('Add themes');
  await typeText('Add a theme', 'A');
  await pressButton('Save');
  expect(screen.getByText(/0 of 1 rated$/)).toBeOnTheScreen();
});

it('takes a note on an unplanned evening in four taps', async () => {
  const { context } = await renderApp();
  await pressButton('New practice');
  await pressButton('Review');
  await typeText('Practice note', 'Decide first');
  await pressButton('Finish review');
  expect(await listLiveRecords(context, 'practiceNotes')).toMatchObject([{ text: 'Decide first' }]);
  expect(await listLiveRecords(context, 'practices')).toMatchObject([{ status: 'reviewed' }]);
});
