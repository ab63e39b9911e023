import { screen } from '@testing-library/react-native';

import { buildLongTermTheme } from '@/test/builders';
import { advanceTimers, pressButton, pressElement, renderApp } from '@/test/renderApp';

const POSITION = { pageX: 300, pageY: 200 };

async function tapTwice(name, intervalMs, secondPosition = POSITION) {
  await pressElement(screen.getAllByRole('button', { name })[0], POSITION);
  await advanceTimers(intervalMs);
  await pressElement(screen.getAllByRole('button', { name })[0], secondPosition);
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

it('counts both of two rapid taps on a counter', async () => {
  await renderApp();
  await pressButton('Quick suburi');
  await tapTwice('Increase Men', 100);
  expect(screen.getByLabelText('Men count')).toHaveDisplayValue('2');
});
