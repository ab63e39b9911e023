import { screen } from '@testing-library/react-native';

import { RatingMark } from '@/components/practices/RatingMark';
import { buildReviewedPractice, buildTheme } from '@/test/builders';
import { openTab, pressButton, renderApp } from '@/test/renderApp';
import { setWindow } from '@/test/setWindow';

it("keeps a theme's rating mark at 200% text size", async () => {
  setWindow({ width: 320, fontScale: 2 });
  await renderApp({
    records: {
      practices: [buildReviewedPractice({ id: 'practice' })],
      themes: [buildTheme({ text: 'Seme', rating: 'not' })],
    },
  });
  await openTab('Log');
  await pressButton(/90 min/);
  const themeRow = screen.getByRole('button', { name: 'Seme, Not achieved' });
  expect(themeRow.findByType(RatingMark).props.rating).toBe('not');
});
