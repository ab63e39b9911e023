import { screen } from '@testing-library/react-native';

import {
  buildJigeiko,
  buildPerson,
  buildPractice,
  buildReviewedPractice,
  buildSuburiEntry,
} from '@/test/builders';
import { openTab, pressButton, renderApp, selectOption } from '@/test/renderApp';

beforeEach(async () => {
  await renderApp({
    records: {
      persons: [buildPerson({ id: 'person', name: 'Ito' })],
      practices: [
        buildReviewedPractice({ id: 'practice', date: '2026-12-01', durationMin: 60 }),
        buildReviewedPractice({ date: '2027-01-05', durationMin: 75 }),
        buildPractice({ date: '2027-01-12' }),
      ],
      jigeiko: ['chudan', 'chudan', 'chudan', 'jodan'].map((stance) => buildJigeiko({ stance })),
      suburiEntries: [buildSuburiEntry({ date: '2027-01-07', count: 1200 })],
    },
  });
  await openTab('Stats');
});

describe('the calendar', () => {
  it('distinguishes practices from plans', () => {
    expect(screen.getByLabelText('Tue, Jan 5, Practice')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tue, Jan 12, Planned')).toBeOnTheScreen();
  });

  it('opens a record of the tapped day', async () => {
    await pressButton('Tue, Jan 5, Practice');
    await pressButton(/75 min, Reviewed/);
    expect(screen.getByLabelText('Practice note')).toBeOnTheScreen();
  });

  it("opens the tapped day's Quick suburi", async () => {
    await pressButton('Thu, Jan 7');
    await pressButton('Quick suburi, 1,200 swings');
    expect(screen.getByLabelText('Men count')).toHaveDisplayValue('1200');
  });

  it('starts a practice on the tapped day', async () => {
    await pressButton('Wed, Jan 20');
    await pressButton('New practice');
    expect(screen.getByRole('radio', { name: 'Wed, Jan 20' })).toBeChecked();
  });
});

describe('the chart', () => {
  it("shows a tapped bar's value", async () => {
    await selectOption(/^Week of Nov 29/);
    expect(screen.getByText('60 min')).toBeOnTheScreen();
  });

  it("ends with the calendar's month", async () => {
    await pressButton('Previous month');
    await selectOption('Month');
    await selectOption('Practices');
    expect(screen.getAllByLabelText(/, \d practices?$/).at(-1)).toHaveAccessibleName(
      'December 2026, 1 practice',
    );
  });
});

it('shows each stance as a percentage', () => {
  expect(screen.getByText('Jodan 25%')).toBeOnTheScreen();
});

it('opens a ranked person', async () => {
  await pressButton('1, Ito, 4 jigeiko');
  expect(screen.getByRole('heading', { name: 'Ito' })).toBeOnTheScreen();
});

it("shows each card's empty state for a period without records", async () => {
  await selectOption('30 days');
  expect(screen.getAllByText(/^No (partners|jigeiko|points) in this period/)).toHaveLength(3);
});
