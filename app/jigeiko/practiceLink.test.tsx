import { screen } from '@testing-library/react-native';

import { buildJigeiko, buildPerson, buildPractice, buildReviewedPractice } from '@/test/builders';
import { openTab, pressButton, renderApp, typeText } from '@/test/renderApp';

/** Opens `practice` from the jigeiko in a person's history. */
async function openPracticeFromPerson(practice) {
  await renderApp({
    records: {
      practices: [practice],
      persons: [buildPerson({ id: 'person', name: 'Mori' })],
      jigeiko: [buildJigeiko({ practiceId: practice.id, advice: 'Hips first' })],
    },
  });
  await openTab('Registry');
  for (const name of ['Mori', 'Hips first', 'Sat, Jan 9']) await pressButton(name);
}

it('offers Review for an unreviewed practice', async () => {
  await openPracticeFromPerson(buildPractice());
  expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

it('does not go back to the editor of a jigeiko that was deleted from the practice page', async () => {
  await openPracticeFromPerson(buildReviewedPractice());
  for (const name of ['Hips first', 'Delete', 'Delete', 'Back']) await pressButton(name);
  expect(screen.getByText('Jigeiko and bouts with this person will appear here.')).toBeOnTheScreen();
});

it('does not ask to discard advice that the save trimmed', async () => {
  await openPracticeFromPerson(buildReviewedPractice());
  await pressButton('Hips first');
  await typeText('Advice or insight', 'Left foot ');
  await pressButton('Sat, Jan 9');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
