// Performs a user's planning and reviewing steps through the services.
import { buildCarriedThemes } from '@/services/practices/carryOver';
import { createPractice, updatePractice } from '@/services/practices/practices';
import { finishReview, rateTheme } from '@/services/practices/review';
import { listThemes } from '@/services/practices/themes';

/** Saves a new plan with its carried themes and `texts`, and returns its id. */
export async function planPractice(context, date, texts = [], overrides = {}) {
  const id = context.generateId();
  const newThemes = texts.map((text) => ({ id: context.generateId(), text, carriedFromId: null }));
  const themes = [...(await buildCarriedThemes(context, id)), ...newThemes];
  await createPractice(context, id, {
    date,
    startTime: null,
    durationMin: 90,
    dojoId: null,
    isVisiting: false,
    themes,
    ...overrides,
  });
  return id;
}

export async function rateThemes(context, practiceId, ratingsByText) {
  for (const { id, text } of await listThemes(context, practiceId)) {
    if (text in ratingsByText) await rateTheme(context, id, ratingsByText[text]);
  }
}

export async function reviewPractice(context, practiceId, ratingsByText = {}) {
  await rateThemes(context, practiceId, ratingsByText);
  await finishReview(context, practiceId);
}

export async function editThemes(context, practiceId, transformThemes) {
  const themes = await listThemes(context, practiceId);
  await updatePractice(context, practiceId, { themes: transformThemes(themes) }, { themes });
}

/** Returns a `[text, carryCount]` pair for each theme of the practice. */
export async function listCarryCounts(context, practiceId) {
  return (await listThemes(context, practiceId)).map(({ text, carryCount }) => [text, carryCount]);
}
