// Performs a user's planning and reviewing steps through the services.
import { getRecord } from '@/database/reads';
import { listThemes } from '@/services/practices/carryOver';
import { createPractice, updatePractice } from '@/services/practices/practices';
import { finishReview, rateTheme } from '@/services/practices/review';

/** Saves a new plan with the typed themes `texts`, and returns its id. */
export async function planPractice(context, date, texts = [], overrides = {}) {
  const id = context.generateId();
  const themeEdits = texts.map((text) => ({ id: context.generateId(), text }));
  const fields = { date, startTime: null, durationMin: 90, dojoId: null, isVisiting: false };
  await createPractice(context, id, { ...fields, themeEdits, ...overrides });
  return id;
}

export async function listPracticeThemes(context, practiceId) {
  return listThemes(context, await getRecord(context, 'practices', practiceId));
}

async function getThemeId(context, practiceId, text) {
  const theme = (await listPracticeThemes(context, practiceId)).find((candidate) => candidate.text === text);
  if (!theme) throw new Error(`Practice ${practiceId} has no theme with text "${text}"`);
  return theme.id;
}

export async function rateThemes(context, practiceId, ratingsByText) {
  for (const [text, rating] of Object.entries(ratingsByText)) {
    await rateTheme(context, practiceId, await getThemeId(context, practiceId, text), rating);
  }
}

export async function reviewPractice(context, practiceId, ratingsByText = {}, { isDeferred = false } = {}) {
  await rateThemes(context, practiceId, ratingsByText);
  await finishReview(context, practiceId, { isDeferred });
}

/** Plans a practice with the keys of `ratingsByText` as its themes, reviews it, and returns its id. */
export async function logPractice(context, date, ratingsByText, overrides = {}) {
  const id = await planPractice(context, date, Object.keys(ratingsByText), overrides);
  await reviewPractice(context, id, ratingsByText);
  return id;
}

export async function rewordTheme(context, practiceId, text, newText) {
  const themeEdits = [{ id: await getThemeId(context, practiceId, text), text: newText }];
  await updatePractice(context, practiceId, { themeEdits });
}

export const removeTheme = (context, practiceId, text) => rewordTheme(context, practiceId, text, null);

/** Returns a `[text, unmetCount]` pair for each theme of the practice. */
export async function listCarryCounts(context, practiceId) {
  return (await listPracticeThemes(context, practiceId)).map(({ text, unmetCount }) => [text, unmetCount]);
}
