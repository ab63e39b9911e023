import { screen } from '@testing-library/react-native';

import { buildLongTermTheme, buildPractice, buildTheme } from '@/test/builders';
import { buildThemeHistory } from '@/test/buildThemeHistory';
import { listLiveRecords } from '@/test/createTestContext';
import {
  listThemeTexts,
  openNewPractice,
  openReviewedPractice,
  openSavedPlan,
  REVIEWED_RECORDS,
} from '@/test/practiceEditorActions';
import { dispatchEvent, pressButton, typeText } from '@/test/renderApp';

async function submitTheme(text) {
  await typeText('Add a theme', text);
  await dispatchEvent(screen.getByLabelText('Add a theme'), 'submitEditing');
}

it('saves the submitted themes and the text still in the add field', async () => {
  const { context } = await openNewPractice();
  await submitTheme(' A ');
  await submitTheme('  ');
  await typeText('Add a theme', 'B');
  await pressButton('Save');
  expect(await listThemeTexts(context)).toEqual(['A', 'B']);
});

it('saves an edit and a removal', async () => {
  const themes = [buildTheme({ text: 'A' }), buildTheme({ text: 'B', order: 1 })];
  const { context } = await openSavedPlan({ practices: [buildPractice({ id: 'practice' })], themes });
  await typeText('Theme 2', 'C');
  await pressButton('Remove “A”');
  await pressButton('Save');
  expect(await listThemeTexts(context)).toEqual(['C']);
});

it('saves a theme of 200 supplementary-plane characters', async () => {
  const { context } = await openNewPractice();
  await typeText('Add a theme', '𠮷'.repeat(200));
  await pressButton('Save');
  expect(await listThemeTexts(context)).toEqual(['𠮷'.repeat(200)]);
});

it('keeps a theme of 201 characters in its field, with the error', async () => {
  const { context } = await openNewPractice();
  await typeText('Add a theme', '𠮷'.repeat(201));
  await pressButton('Save');
  expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('201/200')).toBeOnTheScreen();
  expect(await listLiveRecords(context, 'practices')).toEqual([]);
});

it('removes the row of a cleared theme on a save that keeps the editor open', async () => {
  await openSavedPlan({ practices: [buildPractice()] });
  await submitTheme('A');
  await typeText('Theme 1', '');
  await pressButton(/^Suburi/);
  await pressButton('Done');
  expect(screen.queryByLabelText('Theme 1')).toBeNull();
});

it('moves a tapped suggestion into the list', async () => {
  await openNewPractice({ longTermThemes: [buildLongTermTheme({ text: 'A' })] });
  await pressButton('Add “A”');
  expect(screen.getByLabelText('Theme 1')).toHaveDisplayValue('A');
  expect(screen.queryByLabelText('Add “A”')).toBeNull();
});

it('keeps the carried badge of an edited new plan after another write', async () => {
  await openNewPractice(REVIEWED_RECORDS);
  await submitTheme('B');
  await pressButton('Choose a dojo');
  await typeText('Search, or type a new name', 'Meirinkan');
  await pressButton('Create “Meirinkan”');
  expect(screen.getByText('carried')).toBeOnTheScreen();
});

it('replaces the typed text with a tapped completion', async () => {
  const { context } = await openNewPractice(buildThemeHistory({ 'Seme first': '○' }));
  await typeText('Add a theme', 'sem');
  await pressButton('Add “Seme first”');
  await pressButton('Save');
  expect(await listThemeTexts(context)).toEqual(['Seme first', 'Seme first']);
});

it('offers three starter themes in an empty log', async () => {
  await openNewPractice();
  expect(screen.getAllByLabelText(/^Add “/)).toHaveLength(3);
});

it('says that a submitted theme is already in the practice', async () => {
  await openNewPractice(REVIEWED_RECORDS);
  await submitTheme('ａ');
  expect(screen.getByText('This practice already has this theme.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Theme 2')).toBeNull();
});

it('does not save a theme that was reworded to the text of another', async () => {
  const { context } = await openNewPractice();
  await submitTheme('A');
  await submitTheme('B');
  await typeText('Theme 2', 'a');
  await pressButton('Save');
  expect(await listLiveRecords(context, 'practices')).toEqual([]);
});

it('shows the rating of a carried theme instead of its badge', async () => {
  const themes = [buildTheme({ rating: 'not', carriedFromId: 'source' })];
  await openReviewedPractice({ ...REVIEWED_RECORDS, themes });
  expect(screen.getByRole('img', { name: 'Not achieved' })).toBeOnTheScreen();
  expect(screen.queryByText(/carried/)).toBeNull();
});
