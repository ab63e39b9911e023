import { screen } from '@testing-library/react-native';
import { useCalendars, useLocales } from 'expo-localization';

import { buildPractice } from '@/test/builders';
import { openTab, pressButton, renderApp } from '@/test/renderApp';

describe('when the database fails to open', () => {
  async function restartWithFailure() {
    const { failStatements, restartApp } = await renderApp({ records: { practices: [buildPractice()] } });
    const endFailure = failStatements(/pragma/);
    await restartApp();
    return endFailure;
  }

  it('shows the error screen', async () => {
    await restartWithFailure();
    expect(screen.getByText('Could not open your log')).toBeOnTheScreen();
  });

  it('opens the unchanged log on Retry', async () => {
    const endFailure = await restartWithFailure();
    endFailure();
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: 'Next practice, Today, 90 min' })).toBeOnTheScreen();
  });
});

it('shows the error screen when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const generateId = () => {
    throw new Error('Injected generateId failure');
  };
  await renderApp({ adapters: { generateId } });
  await pressButton('New practice');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('reloads a failed query on Retry', async () => {
  const { failStatements } = await renderApp();
  const endFailure = failStatements(/^select/);
  await openTab('Log');
  endFailure();
  await pressButton('Retry');
  expect(screen.getByText('Your log is empty')).toBeOnTheScreen();
});

it("follows the device's language", async () => {
  useLocales.mockReturnValue([{ languageCode: 'ja' }]);
  await renderApp();
  expect(screen.getByText('稽古帳')).toBeOnTheScreen();
});

it("follows the device's 12-hour clock", async () => {
  useCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);
  await renderApp({ records: { practices: [buildPractice({ startTime: '19:00' })] } });
  expect(screen.getByText('Today, 7:00 PM')).toBeOnTheScreen();
});

it("follows the device's first weekday", async () => {
  useCalendars.mockReturnValue([{ firstWeekday: 2, uses24hourClock: true }]);
  await renderApp({ records: { practices: [buildPractice()] } });
  await openTab('Stats');
  expect(screen.getByText('Week of Jan 4')).toBeOnTheScreen();
});
