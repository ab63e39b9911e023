import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, typeText } from '@/test/renderApp';

it('does not show an earlier toast again when a sheet closes', async () => {
  await renderApp();
  await pressButton('New practice');
  await pressButton('Save');
  await openTab('Log');
  await pressButton('Add');
  await pressButton('New match');
  expect(screen.queryByText('Saved')).toBeNull();
});

it('shows no error after a failed write succeeds on a retry inside the sheet', async () => {
  const { failStatements } = await renderApp();
  await pressButton('New practice');
  await pressButton('Choose a dojo');
  await typeText('Search, or type a new name', 'Meirinkan');
  const endFailure = failStatements(/^insert/);
  await pressButton('Create “Meirinkan”');
  endFailure();
  await pressButton('Create “Meirinkan”');
  expect(screen.queryByText('Could not save. Please try again.')).toBeNull();
});
