import { screen } from '@testing-library/react-native';

import { buildLongTermTheme, buildPractice, buildTheme } from '@/test/builders';
import { advanceTimers, openTab, pressButton, pressElement, renderApp, selectOption } from '@/test/renderApp';

const POSITION = { pageX: 300, pageY: 200 };

const tapButton = (name, position = POSITION) =>
  pressElement(screen.getAllByRole('button', { name })[0], position);

async function tapTwice(name, intervalMs, secondPosition = POSITION) {
  await tapButton(name);
  await advanceTimers(intervalMs);
  await tapButton(name, secondPosition);
}

async function openNewRecord(buttonName) {
  await renderApp();
  await openTab('Log');
  await pressButton('Add');
  await pressButton(buttonName);
}

it.each([
  ['one row for taps 150 ms apart', 150, POSITION, 1],
  ['one row for taps 300 ms apart', 300, POSITION, 1],
  ['both rows for taps 600 ms apart', 600, POSITION, 0],
  ['both rows for quick taps at two positions', 150, { pageX: 300, pageY: 260 }, 0],
])('archives %s', async (_title, intervalMs, secondPosition, expectedRowCount) => {
  await renderApp({ records: { longTermThemes: [buildLongTermTheme(), buildLongTermTheme()] } });
  await pressButton('See all');
  await tapTwice(/^Archive “/, intervalMs, secondPosition);
  expect(screen.queryAllByLabelText(/^Archive “/)).toHaveLength(expectedRowCount);
});

it('removes one theme for a double tap', async () => {
  const themes = ['A', 'B'].map((text) => buildTheme({ text }));
  await renderApp({ records: { practices: [buildPractice({ id: 'practice' })], themes } });
  await pressButton('Next practice');
  await tapTwice(/^Remove “/, 200);
  expect(screen.getAllByLabelText(/^Remove “/)).toHaveLength(1);
});

it('counts both of two rapid taps on a counter', async () => {
  await renderApp();
  await pressButton('Quick suburi');
  await tapTwice('Increase Men', 100);
  expect(screen.getByLabelText('Men count')).toHaveDisplayValue('2');
});

it('adds two points for two rapid taps on a technique', async () => {
  await openNewRecord('New match');
  await pressButton('Add bout');
  await tapTwice('Scored: add Men', 100);
  expect(screen.getAllByLabelText('Scored: remove Men')).toHaveLength(2);
});

it('adds no point when the second tap on Add bout hits a technique', async () => {
  await openNewRecord('New match');
  await tapButton('Add bout');
  await advanceTimers(200);
  await tapButton('Conceded: add Do');
  expect(screen.queryByLabelText('Conceded: remove Do')).toBeNull();
});

it('keeps the rank offer open when the second tap on Save hits it', async () => {
  await openNewRecord('New grading');
  await selectOption('Passed');
  await tapButton('Save');
  await advanceTimers(200);
  await tapButton('Not now');
  expect(screen.getByText('Update rank')).toBeOnTheScreen();
});
