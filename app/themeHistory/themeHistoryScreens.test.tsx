import { screen } from '@testing-library/react-native';

import { buildPractice, buildPracticeNote, buildReviewedPractice } from '@/test/builders';
import { buildThemeHistory } from '@/test/buildThemeHistory';
import { openTab, pressButton, renderApp, selectOption, typeText } from '@/test/renderApp';

async function renderStats(records) {
  const app = await renderApp({ records });
  await openTab('Stats');
  return app;
}

async function renderHistory(records) {
  const app = await renderStats(records);
  await pressButton(/^Seme, /);
  return app;
}

async function submitRename(text) {
  await pressButton('Rename');
  await typeText('Theme', text);
  await pressButton('Save');
}

const listThemeRows = () =>
  screen
    .getAllByRole('button', { name: /, \d+ of \d+ achieved/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);

describe('the Themes card', () => {
  it('shows a hint when no theme is rated', async () => {
    await renderStats({ practices: [buildReviewedPractice()] });
    expect(screen.getByText(/^Rate your themes after a practice/)).toBeOnTheScreen();
  });

  it('leads from Home to the trend of a theme in two taps', async () => {
    await renderHistory(buildThemeHistory({ Seme: '××○△○○' }));
    expect(screen.getAllByText(/^\d of 3$/).map((text) => text.props.children)).toEqual(['2 of 3', '1 of 3']);
  });

  it('leads from Home to the notes of the hardest theme in three taps', async () => {
    await renderStats({
      ...buildThemeHistory({ A: '○○○', B: '○○○', C: '○○○', Seme: '××' }),
      practiceNotes: [buildPracticeNote({ practiceId: 'day1', text: 'Stepped in too late' })],
    });
    await selectOption('Hardest');
    await pressButton(/^Seme, /);
    expect(screen.getByText('Stepped in too late')).toBeOnTheScreen();
  });
});

describe('the theme list', () => {
  beforeEach(async () => {
    await renderStats(buildThemeHistory({ 'Left hand': '○', 'Snap the left foot': '×', ザンシン: '△' }));
    await pressButton('See all themes');
  });

  it.each([
    ['FOOT left', 'Snap the left foot'],
    ['ざんしん', 'ザンシン'],
  ])('finds %s', async (searchText, expectedText) => {
    await typeText('Search themes', searchText);
    expect(listThemeRows()).toEqual([expectedText]);
  });

  it('offers to clear a search without results', async () => {
    await typeText('Search themes', 'tsuki');
    await pressButton('Show all');
    expect(listThemeRows()).toHaveLength(3);
  });
});

describe('the history of a theme', () => {
  it('describes each month of the chart in text', async () => {
    await renderHistory(buildThemeHistory({ Seme: '△×○○' }, '2026-11-30'));
    expect(screen.getByLabelText('December 2026, Achieved: 2, Not achieved: 1')).toBeOnTheScreen();
  });

  it('offers Retry when the ratings fail to load', async () => {
    const app = await renderStats(buildThemeHistory({ Seme: '○' }));
    const endFailure = app.failStatements(/noteText/);
    await pressButton(/^Seme, /);
    endFailure();
    await pressButton('Retry');
    expect(screen.getByLabelText('Sun, Nov 1, 2026, Achieved')).toBeOnTheScreen();
  });

  it('adds the theme to the next plan', async () => {
    const { practices, themes } = buildThemeHistory({ Seme: '○' });
    await renderHistory({ themes, practices: [...practices, buildPractice({ date: '2027-01-12' })] });
    await pressButton('Add to next practice');
    await pressButton('Planned for Tue, Jan 12');
    expect(screen.getByDisplayValue('Seme')).toBeOnTheScreen();
  });

  it('opens a new plan with the theme when there is no plan', async () => {
    await renderHistory(buildThemeHistory({ Seme: '○' }));
    await pressButton('Add to next practice');
    await pressButton('Save');
    expect(screen.getByText('Planned for Sat, Jan 9')).toBeOnTheScreen();
  });
});

describe('Rename', () => {
  beforeEach(() => renderHistory(buildThemeHistory({ Seme: '○-', Pressure: '-△' })));

  it('refuses an empty text', async () => {
    await submitRename(' ');
    expect(screen.getByText('Enter a theme.')).toBeOnTheScreen();
  });

  it('asks nothing for a change of case', async () => {
    await submitRename('SEME');
    expect(screen.getByRole('heading', { name: 'SEME' })).toBeOnTheScreen();
  });

  it('merges with an existing theme after a confirmation', async () => {
    await submitRename('pressure');
    await pressButton('Merge');
    expect(screen.getByText('Rated 2 times since November 2026')).toBeOnTheScreen();
  });

  it('keeps the form when the merge is canceled', async () => {
    await submitRename('pressure');
    await pressButton('Cancel');
    expect(screen.getByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
  });

  it('updates an earlier screen of the same theme in the stack', async () => {
    await pressButton(/^Sun, Nov 1/);
    await pressButton(/^Seme/);
    await submitRename('Kizeme');
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Kizeme' })).toBeOnTheScreen();
  });
});
