import { applyThemeAddition, applyThemeText, listFormThemes } from './themeEdits';

const buildStoredTheme = (text, id = text) => ({ id, text, themeKey: text.toLowerCase() });
const buildForm = (texts, edits = []) => ({
  storedThemes: texts.map((text) => buildStoredTheme(text)),
  edits,
});
const setText = (form, id, text) => ({ ...form, edits: applyThemeText(form, id, text) });
const addTheme = (form, text) => ({ ...form, edits: applyThemeAddition(form, 'added', text) });
const listIds = (form) => listFormThemes(form).map(({ id }) => id);
const listDuplicateFlags = (form) => listFormThemes(form).map(({ isDuplicate }) => isDuplicate);

it('keeps the position of a reworded theme', () => {
  expect(listIds(setText(addTheme(buildForm(['A', 'B']), 'C'), 'A', 'D'))).toEqual(['A', 'B', 'added']);
});

it('has no edit once a theme has its stored text again', () => {
  expect(setText(setText(buildForm(['A']), 'A', 'B'), 'A', 'A').edits).toEqual([]);
});

it('restores a removed theme when its text is added', () => {
  expect(listIds(addTheme(setText(buildForm(['A', 'B']), 'A', null), 'a'))).toEqual(['A', 'B']);
});

describe('isDuplicate', () => {
  it('is set on the theme that was reworded to the text of another', () => {
    expect(listDuplicateFlags(setText(buildForm(['A', 'B']), 'A', ' ｂ '))).toEqual([true, false]);
  });

  it('is not set on equal stored themes', () => {
    const storedThemes = [buildStoredTheme('A', 'first'), buildStoredTheme('A', 'second')];
    expect(listDuplicateFlags({ storedThemes, edits: [] })).toEqual([false, false]);
  });

  it('is not set on cleared themes', () => {
    expect(listDuplicateFlags(setText(setText(buildForm(['A', 'B']), 'A', ''), 'B', ''))).toEqual([
      false,
      false,
    ]);
  });
});

describe('an added theme that a new date also carries in', () => {
  const form = buildForm(['A'], addTheme(buildForm([]), 'a').edits);

  it('shows once, as the carried copy', () => {
    expect(listIds(form)).toEqual(['A']);
  });

  it('is removed together with the copy', () => {
    expect(listIds(setText(form, 'A', null))).toEqual([]);
  });
});
