import * as fc from 'fast-check';

import { createTestContext } from '@/test/createTestContext';
import { planPractice, rateThemes, reviewPractice } from '@/test/practiceActions';

import { listThemes } from './themes';

const TEXTS = ['A', 'B', 'C'];
const DATES = ['2027-01-03', '2027-01-05', '2027-01-07'];

const ratingsArbitrary = fc.dictionary(
  fc.constantFrom(...TEXTS),
  fc.constantFrom('not', 'not', 'achieved', 'soso', 'none'),
  { minKeys: 1 },
);
const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constant('plan'), date: fc.constantFrom(...DATES), texts: fc.subarray(TEXTS) }),
  fc.record({ type: fc.constantFrom('rate', 'review'), practiceIndex: fc.nat(), ratings: ratingsArbitrary }),
);

/** An in-memory reference model of the carry-over rules. A practice's `themes` maps text to its state. */
function createModel() {
  const practices = [];
  let latestPractice = null;

  function updatePlans(text) {
    const isUnmet = latestPractice.themes[text].rating === 'not';
    for (const { themes } of practices.filter(
      ({ isReviewed, date }) => !isReviewed && date >= latestPractice.date,
    )) {
      if (isUnmet) themes[text] ??= { rating: 'none', isCarried: true };
      else if (themes[text]?.isCarried && themes[text].rating === 'none') delete themes[text];
    }
  }

  const listUnmetTexts = () => TEXTS.filter((text) => latestPractice?.themes[text]?.rating === 'not');

  return {
    practices,
    listUnmetTexts,
    addPlan(id, date, typedTexts) {
      const entries = [...listUnmetTexts(), ...typedTexts].map((text) => [
        text,
        { rating: 'none', isCarried: !typedTexts.includes(text) },
      ]);
      practices.push({ id, date, isReviewed: false, themes: Object.fromEntries(entries) });
    },
    applyRatings(practice, ratings) {
      for (const [text, rating] of Object.entries(ratings)) {
        if (!practice.themes[text] || practice.themes[text].rating === rating) continue;
        practice.themes[text].rating = rating;
        if (practice === latestPractice) updatePlans(text);
      }
    },
    finishReview(practice) {
      if (practice.isReviewed) return;
      practice.isReviewed = true;
      if (latestPractice && practice.date < latestPractice.date) return;
      latestPractice = practice;
      Object.keys(practice.themes).forEach(updatePlans);
    },
  };
}

async function applyAction(context, model, action) {
  if (action.type === 'plan') {
    const typedTexts = action.texts.filter((text) => !model.listUnmetTexts().includes(text));
    return model.addPlan(await planPractice(context, action.date, typedTexts), action.date, typedTexts);
  }
  const practice = model.practices[action.practiceIndex % model.practices.length];
  if (!practice) return;
  await (action.type === 'review' ? reviewPractice : rateThemes)(context, practice.id, action.ratings);
  model.applyRatings(practice, action.ratings);
  if (action.type === 'review') model.finishReview(practice);
}

it('matches the reference model after any sequence of plans, ratings and reviews', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 8, maxLength: 24 }),
    async (actions) => {
      const context = await createTestContext();
      const model = createModel();
      for (const action of actions) await applyAction(context, model, action);

      for (const practice of model.practices) {
        const themes = await listThemes(context, practice.id);
        const entries = themes.map(({ text, rating, carryCount }) => [
          text,
          { rating, isCarried: carryCount > 0 },
        ]);
        expect(entries.sort()).toEqual(Object.entries(practice.themes).sort());
      }
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 100 });
});
