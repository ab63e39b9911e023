import { screen } from '@testing-library/react-native';

import { getPracticeNoteText } from '@/services/practices/practiceNotes';
import {
  buildJigeiko,
  buildPerson,
  buildPracticeNote,
  buildReviewedPractice,
  buildSuburiEntry,
  buildTheme,
} from '@/test/builders';
import { openTab, pressButton, renderApp, typeText } from '@/test/renderApp';

async function openPracticePage(records = {}, practiceFields = {}) {
  const practices = [buildReviewedPractice({ id: 'practice', ...practiceFields })];
  const app = await renderApp({ records: { practices, ...records } });
  await openTab('Log');
  await pressButton(/90 min/);
  return app;
}

it("shows the workout's heart rate and calories", async () => {
  await openPracticePage({}, { workoutId: 'workout', avgHr: 138, maxHr: 181, kcal: 642 });
  expect(screen.getAllByText(/^(138|181|642)$/)).toHaveLength(3);
});

it('lists the partners without advice or notes on one line', async () => {
  const names = ['Mori', 'Ito', 'Weber', 'Kato', 'Abe', 'Ono'];
  await openPracticePage({
    persons: names.map((name) => buildPerson({ id: name, name })),
    jigeiko: [
      buildJigeiko({ personId: 'Mori', advice: 'Start from the hips.' }),
      ...names.map((personId) => buildJigeiko({ personId })),
    ],
  });
  expect(screen.getByLabelText('Mori, Start from the hips.')).toBeOnTheScreen();
  expect(screen.getByText('Ito, Weber, Kato and 2 more')).toBeOnTheScreen();
});

it('totals the suburi by type', async () => {
  const buildEntry = (typeId, count) => buildSuburiEntry({ practiceId: 'practice', typeId, count });
  await openPracticePage({ suburiEntries: [buildEntry('men', 150), buildEntry('kote', 50)] });
  expect(screen.getByLabelText('200 suburi, Men 150 · Kote 50')).toBeOnTheScreen();
});

it("opens a theme's history", async () => {
  await openPracticePage({ themes: [buildTheme({ text: 'A', rating: 'not' })] });
  await pressButton('A, Not achieved');
  expect(screen.getByText(/^Rated (once|1 time)/)).toBeOnTheScreen();
});

it('shows and keeps a note that was extended in Review', async () => {
  const { context } = await openPracticePage({
    themes: [buildTheme()],
    practiceNotes: [buildPracticeNote({ text: 'Seme' })],
  });
  await typeText('Practice note', 'Seme first');
  await pressButton('Review');
  await typeText('Practice note', 'Seme first, then men');
  await pressButton('Back');
  expect(screen.getByLabelText('Practice note')).toHaveDisplayValue('Seme first, then men');
  await pressButton('Back');
  expect(await getPracticeNoteText(context, 'practice')).toBe('Seme first, then men');
});

it('is where Finish review returns to', async () => {
  await openPracticePage({ themes: [buildTheme()] });
  await pressButton('Review');
  await pressButton('Finish review');
  expect(screen.getByText('Reviewed')).toBeOnTheScreen();
});

it('shows a theme that was added in its form', async () => {
  await openPracticePage();
  await pressButton('Add themes');
  await typeText('Add a theme', 'A');
  await pressButton('Save');
  expect(screen.getByLabelText('A, Unrated')).toBeOnTheScreen();
});

it('deletes the practice after a confirmation', async () => {
  await openPracticePage();
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText('Your log is empty')).toBeOnTheScreen();
});

it("closes the first page too when the page that a theme's history opened deletes the practice", async () => {
  await openPracticePage({ themes: [buildTheme({ text: 'A', rating: 'not' })] });
  for (const name of ['A, Not achieved', /Jan 9/, 'Delete', 'Delete']) await pressButton(name);
  expect(screen.getByText('Your log is empty')).toBeOnTheScreen();
});
