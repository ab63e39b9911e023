import { screen } from '@testing-library/react-native';

import {
  buildDojo,
  buildGrading,
  buildJigeiko,
  buildMatch,
  buildPerson,
  buildPracticeNote,
  buildReviewedPractice,
  buildTheme,
} from '@/test/builders';
import {
  dispatchEvent,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
  typeText,
} from '@/test/renderApp';

const getTextContent = (node) => node.children?.map(getTextContent).join('') ?? node;
const listTitles = () =>
  screen.queryAllByText(/^(Seishinkan|City Championship|4th dan grading|Spring Cup)$/).map(getTextContent);
const searchLog = (searchText) => typeText('Search people, dojos and notes', searchText);
const requestDelete = (name) =>
  dispatchEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

let app;

beforeEach(async () => {
  app = await renderApp({
    records: {
      dojos: [buildDojo({ id: 'dojo' })],
      persons: [buildPerson({ id: 'person', name: 'Mori' })],
      practices: [buildReviewedPractice({ id: 'practice', dojoId: 'dojo' })],
      themes: ['achieved', 'not', 'soso', 'soso', 'none'].map((rating, order) =>
        buildTheme({ text: `Theme ${order}`, rating, order }),
      ),
      practiceNotes: [buildPracticeNote({ text: 'Decide first.\nThen step in.' })],
      jigeiko: [buildJigeiko({ advice: 'Start from the hips.', notes: 'My hips were late.' })],
      matches: [buildMatch()],
      gradings: [buildGrading()],
    },
  });
  await openTab('Log');
});

it('groups the records by month, newest first', () => {
  expect(screen.getAllByText(/^\w+ 202\d$/).map((heading) => heading.props.children)).toEqual([
    'January 2027',
    'December 2026',
    'November 2026',
  ]);
});

it('describes a reviewed practice by three themes, the count of the others, and its note', () => {
  expect(screen.getByRole('button', { name: 'Seishinkan' })).toHaveAccessibleName(
    /Theme 0, Achieved, Theme 1, Not achieved, Theme 2, So-so, \+2 more, Decide first\. Then step in\.$/,
  );
});

it('opens a reviewed practice as its page', async () => {
  await pressButton('Seishinkan');
  expect(screen.getByLabelText('Practice note')).toBeOnTheScreen();
});

it('filters by record type', async () => {
  await selectOption('Match');
  expect(listTitles()).toEqual(['City Championship']);
});

it('searches by dojo', async () => {
  await searchLog('SEISHIN');
  expect(listTitles()).toEqual(['Seishinkan']);
});

it('labels matching advice with its speaker, and matching notes with their field too', async () => {
  await searchLog('hips');
  expect(screen.getByRole('button', { name: 'Seishinkan' })).toHaveAccessibleName(
    /Mori, Start from the hips\., Mori · Notes, My hips were late\.$/,
  );
});

it('narrows a search to advice', async () => {
  await searchLog('mori hips');
  await pressControl('checkbox', 'Advice only');
  expect(screen.getByRole('button', { name: 'Seishinkan' })).toHaveAccessibleName(
    /Mori, Start from the hips\.$/,
  );
});

it('clears a search without results', async () => {
  await searchLog('zzz');
  await pressButton('Show all');
  expect(listTitles()).toHaveLength(3);
});

it('offers to search all records when the filter hides every result', async () => {
  await selectOption('Match');
  await searchLog('hips');
  await pressButton('Search all records');
  expect(listTitles()).toEqual(['Seishinkan']);
});

it('repeats a failed search on Retry', async () => {
  const endFailure = app.failStatements(/searchTexts/);
  await searchLog('hips');
  endFailure();
  await pressButton('Retry');
  expect(listTitles()).toEqual(['Seishinkan']);
});

describe('with a filter and a search', () => {
  beforeEach(async () => {
    await selectOption('Practice');
    await searchLog('hips');
    await pressButton('Add');
    await pressButton('New match');
  });

  it('shows an added record that they hide', async () => {
    await typeText('Event name', 'Spring Cup');
    await pressButton('Save');
    expect(listTitles()).toContain('Spring Cup');
  });

  it('keeps both when nothing is added', async () => {
    await pressButton('Back');
    expect(listTitles()).toEqual(['Seishinkan']);
  });
});

it.each([
  ['Seishinkan', ['City Championship', '4th dan grading']],
  ['City Championship', ['Seishinkan', '4th dan grading']],
  ['4th dan grading', ['Seishinkan', 'City Championship']],
])('deletes "%s" after a confirmation', async (title, expectedTitles) => {
  await requestDelete(title);
  await pressButton('Delete');
  expect(listTitles()).toEqual(expectedTitles);
});

it('keeps the record after Cancel', async () => {
  await requestDelete('Seishinkan');
  await pressButton('Cancel');
  expect(listTitles()).toHaveLength(3);
});
