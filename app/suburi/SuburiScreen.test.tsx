import { fireEvent, screen } from '@testing-library/react-native';

import { buildPractice, buildSuburiEntry, buildSuburiType } from '@/test/builders';
import { listLiveRecords } from '@/test/createTestContext';
import {
  buildPressEvent,
  advanceTimers,
  dispatchEvent,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '@/test/renderApp';

async function openQuickSuburi(count = 0) {
  const app = await renderApp({ records: { suburiEntries: count > 0 ? [buildSuburiEntry({ count })] : [] } });
  await pressButton('Quick suburi');
  return app;
}

describe('the step buttons', () => {
  it('store 30 rapid taps when the user leaves at once', async () => {
    await openQuickSuburi();
    const increaseButton = screen.getByLabelText('Increase Men');
    for (let tapIndex = 0; tapIndex < 30; tapIndex += 1) fireEvent.press(increaseButton, buildPressEvent());
    await pressButton('Done');
    expect(screen.getByLabelText('Today’s suburi, 30')).toBeOnTheScreen();
  });

  it('repeat a step of 10 until a long press ends', async () => {
    await openQuickSuburi();
    await dispatchEvent(screen.getByLabelText('Increase Men'), 'longPress');
    await advanceTimers(500);
    await advanceTimers(500);
    await dispatchEvent(screen.getByLabelText('Increase Men'), 'pressOut');
    await advanceTimers(1000);
    expect(screen.getByLabelText('Men count')).toHaveDisplayValue('30');
  });

  it.each([
    ['Decrease Men', 7, '0'],
    ['Increase Men', 99_995, '99999'],
    ['Increase Men', 99_999, '99999'],
  ])('clamp a long press on "%s" at %i to %s', async (label, count, expectedText) => {
    await openQuickSuburi(count);
    await dispatchEvent(screen.getByLabelText(label), 'longPress');
    expect(screen.getByLabelText('Men count')).toHaveDisplayValue(expectedText);
  });
});

describe('the number field', () => {
  it.each([
    [['1', '1,', '1,0', '1,00', '1,000'], 1000],
    [['1', '1.', '1.5'], 50],
    [['10000', '100000'], 50],
    [[''], 0],
  ])('after the keystrokes %j over 50 stores %i', async (texts, count) => {
    const { context } = await openQuickSuburi(50);
    for (const text of texts) await typeText('Men count', text);
    expect(await listLiveRecords(context, 'suburiEntries')).toMatchObject([{ count }]);
  });

  it('names the range for invalid text', async () => {
    await openQuickSuburi();
    await typeText('Men count', '-3');
    expect(screen.getByText('Enter a whole number from 0 to 99,999.')).toBeOnTheScreen();
  });
});

describe('the day stepper', () => {
  it.each([
    ['Previous day', '2027-01-08'],
    ['Next day', '2027-01-10'],
  ])('after "%s" writes to %s', async (buttonName, date) => {
    const { context } = await openQuickSuburi();
    await pressButton(buttonName);
    await pressButton('Increase Kote');
    expect(await listLiveRecords(context, 'suburiEntries')).toMatchObject([
      { date, typeId: 'kote', count: 1 },
    ]);
  });

  it('refuses two days ahead with the reason', async () => {
    await openQuickSuburi();
    await pressButton('Next day');
    await pressButton('Next day');
    expect(screen.getByText('Choose a date no later than tomorrow.')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow, Jan 10')).toBeOnTheScreen();
  });
});

describe('Quick suburi past midnight', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      now: '2027-01-09T23:59',
      records: { suburiEntries: [buildSuburiEntry({ count: 50 })] },
    });
    await pressButton('Quick suburi');
    app.context.clock.advanceTime(60_000);
    await advanceTimers(60_000);
  });

  it('keeps counting on its date', async () => {
    await pressButton('Increase Men');
    expect(await listLiveRecords(app.context, 'suburiEntries')).toMatchObject([
      { date: '2027-01-09', count: 51 },
    ]);
  });

  it('moves to the new date when the app is foregrounded', async () => {
    await app.setAppState('active');
    expect(screen.getByLabelText('Men count')).toHaveDisplayValue('0');
  });

  it('keeps a date that the user stepped to when the app is foregrounded', async () => {
    await pressButton('Previous day');
    await app.setAppState('active');
    expect(screen.getByText('Fri, Jan 8')).toBeOnTheScreen();
  });
});

describe("the practice's part of Home's total", () => {
  beforeEach(async () => {
    const suburiEntries = [
      buildSuburiEntry({ count: 148 }),
      buildSuburiEntry({ practiceId: 'practice', count: 211 }),
    ];
    await renderApp({ records: { practices: [buildPractice({ id: 'practice' })], suburiEntries } });
    await pressButton('Today’s suburi, 359');
  });

  it('is included in the total of Quick suburi', () => {
    expect(screen.getByText('359')).toBeOnTheScreen();
  });

  it("opens the practice's counters", async () => {
    await pressButton('211 at practice');
    expect(screen.getByLabelText('Men count')).toHaveDisplayValue('211');
  });
});

it('explains a built-in type in English', async () => {
  await openQuickSuburi();
  expect(screen.getByText('Left and right head cuts')).toBeOnTheScreen();
});

describe('a custom type', () => {
  async function openSuburiTypes(suburiTypes = []) {
    await renderApp({ records: { suburiTypes } });
    await openTab('Settings');
    await pressButton('Suburi types');
  }

  it('gets a counter once it is added', async () => {
    await openSuburiTypes();
    await pressButton('Add a type');
    await typeText('Name', '片手素振り');
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Home');
    await pressButton('Quick suburi');
    expect(screen.getByLabelText('片手素振り count')).toHaveDisplayValue('0');
  });

  it('can be renamed', async () => {
    await openSuburiTypes([buildSuburiType({ name: 'A' })]);
    await pressButton('A');
    await typeText('Name', 'B');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'B' })).toBeOnTheScreen();
  });

  it('is refused with the name of an existing type', async () => {
    await openSuburiTypes();
    await pressButton('Add a type');
    await typeText('Name', 'men');
    await pressButton('Save');
    expect(screen.getByText('There is already a type with this name.')).toBeOnTheScreen();
  });

  it('can change the case of its own name', async () => {
    await openSuburiTypes([buildSuburiType({ name: 'katate' })]);
    await pressButton('katate');
    await typeText('Name', 'Katate');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Katate' })).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await openSuburiTypes([buildSuburiType({ name: 'A' })]);
    await pressButton('A');
    await pressButton('Delete');
    await pressButton('Delete');
    await pressButton('Back');
    expect(screen.getByLabelText('Suburi types, 7')).toBeOnTheScreen();
  });
});
