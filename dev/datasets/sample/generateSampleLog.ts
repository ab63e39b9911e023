import type { IsoDate } from '@/lib/dates';
import type { Language } from '@/lib/schemas/settings';

import { generateGradings } from '@/dev/datasets/generateGradings';
import { generateMatches } from '@/dev/datasets/generateMatches';
import { generatePractices, listPractices } from '@/dev/datasets/generatePractices';
import { addPartner, generateDojos, type Partner } from '@/dev/datasets/generateRegistry';
import { createLogGenerator, type GeneratedLog, type LogGenerator } from '@/dev/datasets/LogGenerator';
import { addJigeiko, addNote, createThemeWriter } from '@/dev/datasets/practiceChildren';
import { VOCABULARIES, type ThemeName, type Vocabulary } from '@/dev/datasets/vocabulary';
import {
  HEAD_TEACHER,
  isTeacher,
  REGULAR_PARTNERS,
  REUNION_PARTNER,
} from '@/dev/datasets/vocabulary/registry';

import { createTextComposer } from './createTextComposer';
import { generateRatings, type RatedTheme } from './generateRatings';

// With this seed, the latest reviewed practice has a note, a workout and the head teacher's advice.
const SEED = 342;
const PRACTICE_COUNT = 290;
const MATCH_COUNT = 8;
// The own themes of the plan to review and of today's plan. A plan stores no carried copy.
const PLAN_THEME_NAMES: ThemeName[][] = [
  ['center', 'kiai'],
  ['seme', 'rightHand'],
];

function generateThemes(generator: LogGenerator, { themes }: Vocabulary, reviews: RatedTheme[][]): void {
  const { addThemes } = createThemeWriter(generator);
  const planThemes = PLAN_THEME_NAMES.map((names) =>
    names.map((name) => ({ name, rating: 'none' as const })),
  );
  const themesByPracticeIndex = [...reviews, ...planThemes];
  generator.records.practices.forEach((practice, index) => {
    const practiceThemes = themesByPracticeIndex[index] ?? [];
    addThemes(
      practice,
      practiceThemes.map(({ name, rating }) => ({ text: themes[name].text, rating })),
    );
  });
}

function generateNotesAndJigeiko(
  generator: LogGenerator,
  language: Language,
  reviews: RatedTheme[][],
  regularPartners: Partner[],
): void {
  const { random, records } = generator;
  const { composeNote, composeAdvice, composeJigeikoNotes } = createTextComposer(generator, language);
  const reunionPartner = addPartner(generator, REUNION_PARTNER, language);
  const pastPractices = records.practices.slice(0, -1);
  // Newest first, so that the most visible practices choose from every sentence.
  for (const [index, practice] of [...pastPractices.entries()].reverse()) {
    const themes = reviews[index] ?? [];
    const members = regularPartners.filter((partner) => partner.dojoId === practice.dojoId);
    const partners = random.pickDistinctItems(members, random.getInteger(3, 6), 2);
    if (index === 0 || index === pastPractices.length - 1) partners.unshift(reunionPartner);
    addJigeiko(
      generator,
      practice,
      partners.map((partner) => ({
        partner,
        notes: composeJigeikoNotes(practice, partner),
        advice: composeAdvice(practice, themes, partner),
      })),
    );
    const note = practice.status === 'reviewed' ? composeNote(practice, themes, partners) : '';
    if (note) addNote(generator, practice, note);
  }
}

/** Makes `text` the head teacher's advice in the last jigeiko before it became a theme, and a long-term theme. */
function addAdvisedLongTermTheme(
  { addRecord, records }: LogGenerator,
  language: Language,
  text: string,
): void {
  const teacher = records.persons.find(({ name }) => name === HEAD_TEACHER[language]);
  const firstTheme = records.themes.find((theme) => theme.text === text);
  const practiceIndex = records.practices.findIndex(({ id }) => id === firstTheme?.practiceId);
  const earlierPracticeIds = records.practices.slice(0, practiceIndex).map(({ id }) => id);
  const entry = records.jigeiko.find(
    ({ personId, practiceId }) => personId === teacher?.id && earlierPracticeIds.includes(practiceId),
  );
  if (!entry) throw new Error(`No jigeiko with the head teacher precedes the theme "${text}"`);
  entry.advice = text;
  addRecord('longTermThemes', { text, source: 'jigeiko', sourceId: entry.id, status: 'active' });
}

/** Generates two years of one kendoka's log, ending on `today`. */
export function generateSampleLog(today: IsoDate, language: Language): GeneratedLog {
  const generator = createLogGenerator(SEED, today);
  const { addRecord, records } = generator;
  const vocabulary = VOCABULARIES[language];
  generateDojos(generator, language);
  const partners = REGULAR_PARTNERS.map((profile) => addPartner(generator, profile, language));

  generatePractices(generator, PRACTICE_COUNT);
  const reviews = generateRatings(generator, listPractices(generator, 'reviewed').length);
  generateThemes(generator, vocabulary, reviews);
  generateNotesAndJigeiko(generator, language, reviews, partners);

  const opponents = partners.filter((partner) => partner.dojoIndex > 0 && !isTeacher(partner));
  generateMatches(generator, MATCH_COUNT, opponents, vocabulary);

  const { kata, posture, center } = vocabulary.themes;
  addRecord('longTermThemes', { text: kata.text, source: 'manual', sourceId: null, status: 'archived' });
  addRecord('longTermThemes', { text: posture.text, source: 'manual', sourceId: null, status: 'active' });
  const rank = generateGradings(generator, vocabulary);
  addAdvisedLongTermTheme(generator, language, center.text);
  return { records, rank };
}
