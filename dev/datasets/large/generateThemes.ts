import type { Rating } from '@/lib/schemas/entities';

import { listPractices } from '@/dev/datasets/generatePractices';
import type { LogGenerator } from '@/dev/datasets/LogGenerator';
import { createThemeWriter } from '@/dev/datasets/practiceChildren';
import { VOCABULARIES } from '@/dev/datasets/vocabulary';

const THEMES_PER_PRACTICE = 3;
const RATING_DISTRIBUTION: Rating[] = ['achieved', 'achieved', 'soso', 'not', 'not'];
// One unmet theme, so that each plan shows one carried copy beside its own two themes.
const LATEST_RATINGS: Rating[] = ['not', 'achieved', 'soso'];
// Every text has appeared by this fraction of the log.
const LAST_NEW_TEXT_PROGRESS = 0.97;
const RECENT_TEXT_COUNT = 12;
const RECURRING_TEXT_RATE = 0.25;

const vocabularies = Object.values(VOCABULARIES);
/** These recur throughout the log, so their histories grow with it. */
const RECURRING_TEXTS = vocabularies.flatMap(({ themes }) => [themes.leftFoot.text, themes.seme.text]);
const PLAIN_TEXTS = vocabularies.flatMap(({ themes }) => Object.values(themes).map(({ text }) => text));
const QUALIFIED_TEXTS = vocabularies.flatMap(({ themes, themeContexts }) =>
  Object.values(themes).flatMap(({ text }) => themeContexts.map((context) => `${text} (${context})`)),
);

/** The vocabulary yields 600 texts. Further ones repeat them with a number. */
function listDistinctTexts({ random }: LogGenerator, textCount: number): string[] {
  const allTexts = [...PLAIN_TEXTS, ...QUALIFIED_TEXTS];
  const texts = [...new Set([...RECURRING_TEXTS, ...random.pickDistinctItems(allTexts, allTexts.length)])];
  return Array.from(
    { length: textCount },
    (_, index) => texts[index] ?? `${texts[index % texts.length]} ${Math.floor(index / texts.length) + 1}`,
  );
}

/** Adds three themes per practice on average, with `textCount` distinct texts. */
export function generateThemes(generator: LogGenerator, textCount: number): void {
  const { random } = generator;
  const { addThemes, listUnmetTexts } = createThemeWriter(generator);
  const reviewedPractices = listPractices(generator, 'reviewed');
  const plans = listPractices(generator, 'planned');
  const distinctTexts = listDistinctTexts(generator, textCount);
  const usedTexts: string[] = [];

  function pickText(progress: number): string {
    const newText = distinctTexts[usedTexts.length];
    const expectedTextCount = Math.max(RECENT_TEXT_COUNT, (textCount * progress) / LAST_NEW_TEXT_PROGRESS);
    if (newText && usedTexts.length < expectedTextCount) {
      usedTexts.push(newText);
      return newText;
    }
    return random.pickItem(
      random.getBoolean(RECURRING_TEXT_RATE) ? RECURRING_TEXTS : usedTexts.slice(-RECENT_TEXT_COUNT),
    );
  }

  reviewedPractices.forEach((practice, index) => {
    // The first practices have one more theme, for each copy that a plan does not store.
    const themeCount = index < plans.length ? THEMES_PER_PRACTICE + 1 : THEMES_PER_PRACTICE;
    const texts = new Set(listUnmetTexts());
    while (texts.size < themeCount) texts.add(pickText(index / reviewedPractices.length));
    const fixedRatings = practice === reviewedPractices.at(-1) ? LATEST_RATINGS : [];
    addThemes(
      practice,
      [...texts].map((text, order) => ({
        text,
        rating: fixedRatings[order] ?? random.pickItem(RATING_DISTRIBUTION),
      })),
    );
  });

  const closedTexts = usedTexts.slice(-RECENT_TEXT_COUNT).filter((text) => !listUnmetTexts().includes(text));
  for (const plan of plans) {
    const texts = random.pickDistinctItems(closedTexts, THEMES_PER_PRACTICE - 1);
    addThemes(
      plan,
      texts.map((text) => ({ text, rating: 'none' })),
    );
  }
}
