import { screen } from '@testing-library/react-native';

import { buildPerson } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import { openTab, pressButton, renderApp, selectOption, typeText } from '@/test/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp({ records: { persons: [buildPerson({ name: 'Ito' })] } });
  await openTab('Log');
  await pressButton('Add');
  await pressButton('New match');
});

describe('a match', () => {
  it('appears in the Log with its results and award', async () => {
    await selectOption('Match practice');
    await typeText('Event name', 'Renseikai');
    await typeText('Award', '3rd place');
    await pressButton('Add bout');
    await pressButton('Scored: add Men');
    await pressButton('Save');
    await pressButton('Save');
    expect(
      screen.getByLabelText('Sat, Jan 9, Renseikai, Match practice · 1 win, 3rd place'),
    ).toBeOnTheScreen();
  });

  it('leaves no record after Add bout, Back and Back', async () => {
    for (const name of ['Add bout', 'Back', 'Back']) await pressButton(name);
    expect(await listLiveRecords(app.context, 'matches')).toEqual([]);
  });

  it('saves when dated tomorrow', async () => {
    await app.pickDateTime('Date', '2027-01-10T00:00');
    await pressButton('Save');
    expect(screen.getByLabelText('Sun, Jan 10, Tournament')).toBeOnTheScreen();
  });

  it('is refused when dated two days ahead', async () => {
    await app.pickDateTime('Date', '2027-01-11T00:00');
    await pressButton('Save');
    expect(screen.getByText('Choose a date no later than tomorrow.')).toBeOnTheScreen();
  });
});

describe('a bout', () => {
  beforeEach(() => pressButton('Add bout'));

  it('appends a point per tap, beyond two', async () => {
    await pressButton('Choose a person');
    await selectOption('Ito');
    for (const technique of ['Men', 'Men', 'Hansoku']) await pressButton(`Scored: add ${technique}`);
    await pressButton('Save');
    expect(
      screen.getByLabelText('Ito, Individual, Win, Scored, Men, Men, Hansoku, Conceded, None'),
    ).toBeOnTheScreen();
  });

  it('updates the suggested result when a point is removed', async () => {
    await pressButton('Scored: add Men');
    await pressButton('Conceded: add Do');
    await pressButton('Scored: remove Men');
    expect(screen.getByRole('radio', { name: 'Loss' })).toBeChecked();
  });

  it('keeps an overridden result when the points change', async () => {
    await selectOption('Win');
    await pressButton('Scored: add Men');
    await pressButton('Conceded: add Do');
    expect(screen.getByRole('radio', { name: 'Win' })).toBeChecked();
  });

  it('shows a hint when the result contradicts the points', async () => {
    await selectOption('Win');
    for (const technique of ['Men', 'Do']) await pressButton(`Conceded: add ${technique}`);
    expect(screen.getByText('The points suggest a loss')).toBeOnTheScreen();
  });

  it('shows no hint for a win without points', async () => {
    await selectOption('Win');
    expect(screen.queryByText(/^The points suggest/)).toBeNull();
  });

  it('keeps a stored overridden result when the points change', async () => {
    await selectOption('Win');
    await pressButton('Save');
    await pressButton('Win');
    await pressButton('Conceded: add Do');
    expect(screen.getByRole('radio', { name: 'Win' })).toBeChecked();
  });

  it("takes the previous bout's team position", async () => {
    await selectOption('Chuken');
    await pressButton('Save');
    await pressButton('Add bout');
    expect(screen.getByRole('radio', { name: 'Chuken' })).toBeChecked();
  });

  it('can be deleted', async () => {
    await pressButton('Save');
    await pressButton('Draw');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('Add each bout with the points scored and conceded.')).toBeOnTheScreen();
  });
});
