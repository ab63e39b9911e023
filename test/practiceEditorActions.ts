// Opens the practice editor in a screen test.
import { buildReviewedPractice, buildTheme } from './builders';
import { listLiveRecords } from './createTestContext';
import { openTab, pressButton, renderApp } from './renderApp';

/** One reviewed practice whose theme A is rated `not`. */
export const REVIEWED_RECORDS = {
  practices: [buildReviewedPractice({ id: 'practice', date: '2027-01-07' })],
  themes: [buildTheme({ text: 'A', rating: 'not' })],
};

export async function openNewPractice(records = {}) {
  const app = await renderApp({ records });
  await pressButton('New practice');
  return app;
}

export async function openSavedPlan(records) {
  const app = await renderApp({ records });
  await pressButton(/^Next practice/);
  return app;
}

export async function openReviewedPractice(records) {
  const app = await renderApp({ records });
  await openTab('Log');
  await pressButton(/90 min/);
  await pressButton('Edit practice');
  return app;
}

export async function listThemeTexts(context) {
  return (await listLiveRecords(context, 'themes')).map(({ text }) => text);
}
