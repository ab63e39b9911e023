import { screen } from '@testing-library/react-native';
import { useCalendars, useLocales } from 'expo-localization';

import { resetDatabase } from '@/database/resetDatabase';
import { buildDojo, buildPractice } from '@/test/builders';
import { captureWarnings } from '@/test/captureWarnings';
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

describe('when a screen throws', () => {
  async function crashScreen() {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const generateId = () => {
      throw new Error('Injected generateId failure');
    };
    const app = await renderApp({ records: { dojos: [buildDojo()] }, adapters: { generateId } });
    await pressButton('New practice');
    return app;
  }

  it('shows the crash screen', async () => {
    await crashScreen();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('still exports the log', async () => {
    const { adapters } = await crashScreen();
    await pressButton(/^Export as JSON/);
    expect(adapters.fileSharing.shareJsonFile.mock.lastCall[1]).toContain('Seishinkan');
  });

  it('returns to Home on Retry', async () => {
    await crashScreen();
    await pressButton('Retry');
    expect(screen.getByText('No practices yet — start your first one.')).toBeOnTheScreen();
  });
});

it('starts when a stored setting is unreadable', async () => {
  const { context, restartApp } = await renderApp();
  captureWarnings();
  await context.settingsStorage.setItem('rank', '{"curr');
  await restartApp();
  expect(screen.getByText('No practices yet — start your first one.')).toBeOnTheScreen();
});

it('clears the settings at launch when Delete all data was killed midway', async () => {
  const { context, restartApp } = await renderApp({ settings: { language: 'ja' } });
  await resetDatabase(context.database);
  await restartApp();
  expect(screen.getByText('Keikocho')).toBeOnTheScreen();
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
