import { screen } from '@testing-library/react-native';

import { buildGrading, buildLongTermTheme } from '@/test/builders';
import { buildThemeHistory } from '@/test/buildThemeHistory';
import { pressButton, renderApp, selectOption, typeText } from '@/test/renderApp';

const renderWithTheme = (overrides = {}, records = {}) =>
  renderApp({ records: { longTermThemes: [buildLongTermTheme({ text: 'A', ...overrides })], ...records } });

it('shows a theme added by hand on Home', async () => {
  await renderApp();
  await pressButton('Add a long-term theme');
  await typeText('Theme', 'A');
  await pressButton('Save');
  expect(screen.getByLabelText('A, Added by you')).toBeOnTheScreen();
});

it('refuses an empty theme', async () => {
  await renderApp();
  await pressButton('Add a long-term theme');
  await pressButton('Save');
  expect(screen.getByText('Enter a theme.')).toBeOnTheScreen();
});

it('saves an edit when the editor archives the theme', async () => {
  await renderWithTheme();
  await pressButton('A');
  await typeText('Theme', 'B');
  await pressButton('Archive');
  await pressButton('See all');
  await selectOption('Archived');
  expect(screen.getByLabelText('Restore “B”')).toBeOnTheScreen();
});

it('restores an archived theme from the list', async () => {
  await renderWithTheme({ status: 'archived' });
  await pressButton('See all');
  await selectOption('Archived');
  await pressButton('Restore “A”');
  await selectOption('Active');
  expect(screen.getByLabelText('Archive “A”')).toBeOnTheScreen();
});

it('deletes a theme after a confirmation', async () => {
  await renderWithTheme();
  await pressButton('See all');
  await pressButton('A');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText('No long-term themes')).toBeOnTheScreen();
});

it('opens the source of a theme', async () => {
  await renderWithTheme(
    { source: 'grading', sourceId: 'grading' },
    { gradings: [buildGrading({ id: 'grading', reflection: 'B' })] },
  );
  await pressButton('A');
  await pressButton('4th dan grading');
  expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('B');
});

it('shows a theme that is added while the Archived filter is on', async () => {
  await renderApp();
  await pressButton('See all');
  await selectOption('Archived');
  await pressButton('Add a long-term theme');
  await typeText('Theme', 'A');
  await pressButton('Save');
  expect(screen.getByLabelText('Archive “A”')).toBeOnTheScreen();
});

it('offers a new theme once the text of the source is replaced', async () => {
  await renderWithTheme(
    { source: 'grading', sourceId: 'grading' },
    { gradings: [buildGrading({ id: 'grading', reflection: 'A' })] },
  );
  await pressButton('A');
  await pressButton('4th dan grading');
  expect(screen.getByText('Added to your long-term themes')).toBeOnTheScreen();
  await typeText('Reflection', 'B');
  expect(screen.getByRole('button', { name: 'Carry to long-term theme' })).toBeEnabled();
});

it('shows the last three ratings of a theme on Home', async () => {
  await renderWithTheme({}, buildThemeHistory({ a: '○×△○' }));
  expect(screen.getByLabelText('A, Added by you, Not achieved, So-so, Achieved')).toBeOnTheScreen();
});

it('opens the history of a theme', async () => {
  await renderWithTheme({}, buildThemeHistory({ A: '×△○' }));
  await pressButton('A');
  await pressButton('1 of 3 achieved');
  expect(screen.getByText('Rated 3 times since November 2026')).toBeOnTheScreen();
});

it('links Home to the themes that it hides', async () => {
  await renderApp({
    records: { longTermThemes: [...'ABCDEFG'].map((text) => buildLongTermTheme({ text })) },
  });
  await pressButton('2 more themes');
  expect(screen.getByLabelText('Archive “A”')).toBeOnTheScreen();
});
