import { screen } from '@testing-library/react-native';

import { buildDojo, buildGrading, buildMatch, buildPractice } from '@/test/builders';
import { dispatchEvent, openTab, pressButton, renderApp, selectOption, typeText } from '@/test/renderApp';

const listTitles = () =>
  screen
    .queryAllByText(/^(Seishinkan|City Championship|4th dan grading)$/)
    .map((title) => title.props.children);
const requestDelete = (name) =>
  dispatchEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

beforeEach(async () => {
  await renderApp({
    records: {
      dojos: [buildDojo({ id: 'dojo' })],
      practices: [buildPractice({ dojoId: 'dojo' })],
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

it('filters by record type', async () => {
  await selectOption('Match');
  expect(listTitles()).toEqual(['City Championship']);
});

it('searches by dojo', async () => {
  await typeText('Search by person or dojo', 'SEISHIN');
  expect(listTitles()).toEqual(['Seishinkan']);
});

it('clears a search without results', async () => {
  await typeText('Search by person or dojo', 'zzz');
  await pressButton('Show all');
  expect(listTitles()).toHaveLength(3);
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
