import type { IsoDate } from '@/lib/dates';

import { generateGradings } from '@/dev/datasets/generateGradings';
import { generateMatches } from '@/dev/datasets/generateMatches';
import { generatePractices } from '@/dev/datasets/generatePractices';
import { generateDojos, getShortName, type Partner } from '@/dev/datasets/generateRegistry';
import { createLogGenerator, type GeneratedLog, type LogGenerator } from '@/dev/datasets/LogGenerator';
import { addJigeiko, addNote } from '@/dev/datasets/practiceChildren';
import {
  LANGUAGES,
  PARTNER_PLACEHOLDER,
  SENTENCE_SEPARATORS,
  VOCABULARIES,
  type Vocabulary,
} from '@/dev/datasets/vocabulary';
import { isTeacher } from '@/dev/datasets/vocabulary/registry';

import { generatePartners } from './generatePartners';
import { generateThemes } from './generateThemes';

const PRACTICE_COUNT = 1500;
const THEME_TEXT_COUNT = 600;
const JIGEIKO_COUNT = 12_000;
const PERSON_COUNT = 300;
const MATCH_COUNT = 150;
// The last sentence brings the mean length to about 200.
const MIN_NOTE_LENGTH = 180;
const ENTRIES_PER_ADVICE = 3;
const JIGEIKO_NOTE_RATE = 0.25;

function listSentences({ themes, homeRemarks, generalAdvice, peerNotes }: Vocabulary) {
  const themeTexts = Object.values(themes);
  return {
    practiceNotes: [
      ...homeRemarks,
      ...themeTexts.flatMap(({ achieved, soso, not }) => [...achieved, ...soso, ...not]),
    ],
    advice: [...generalAdvice, ...themeTexts.flatMap(({ advice }) => advice)],
    jigeikoNotes: peerNotes,
  };
}

const { en, ja } = VOCABULARIES;
const SENTENCES = { en: listSentences(en), ja: listSentences(ja) };

function generateNotes(generator: LogGenerator, partners: Partner[]): void {
  const { random, records } = generator;
  const peers = partners.filter((partner) => !isTeacher(partner));
  for (const practice of records.practices) {
    const language = random.pickItem(LANGUAGES);
    const partnerName = getShortName(random.pickItem(peers), language);
    let note = '';
    while (note.length < MIN_NOTE_LENGTH) {
      const sentence = random.pickItem(SENTENCES[language].practiceNotes);
      note += sentence.replace(PARTNER_PLACEHOLDER, partnerName) + SENTENCE_SEPARATORS[language];
    }
    addNote(generator, practice, note.trim());
  }
}

function generateJigeiko(generator: LogGenerator, entryCount: number, partners: Partner[]): void {
  const { random, records } = generator;
  const usedAdvice = new Set<string>();

  /** Appends sentences until the text differs from all earlier advice. */
  function composeDistinctAdvice(): string {
    const language = random.pickItem(LANGUAGES);
    const pickSentence = () => random.pickItem(SENTENCES[language].advice);
    let advice = pickSentence();
    while (usedAdvice.has(advice)) advice += SENTENCE_SEPARATORS[language] + pickSentence();
    usedAdvice.add(advice);
    return advice;
  }

  const pickNotes = () => random.pickItem(SENTENCES[random.pickItem(LANGUAGES)].jigeikoNotes);

  const pastPractices = records.practices.slice(0, -1);
  pastPractices.forEach((practice, practiceIndex) => {
    const addedCount = records.jigeiko.length;
    const partnerCount = Math.round((entryCount - addedCount) / (pastPractices.length - practiceIndex));
    const entries = random.pickDistinctItems(partners, partnerCount, 2).map((partner, order) => ({
      partner,
      notes: random.getBoolean(JIGEIKO_NOTE_RATE) ? pickNotes() : '',
      advice: (addedCount + order) % ENTRIES_PER_ADVICE === 0 ? composeDistinctAdvice() : '',
    }));
    addJigeiko(generator, practice, entries);
  });
}

/** Generates `scale` times ten years in both languages, ending on `today`. Equal arguments yield an equal log. */
export function generateLargeLog(today: IsoDate, seed: number, scale = 1): GeneratedLog {
  const generator = createLogGenerator(seed, today);
  const scaleCount = (count: number) => Math.round(count * scale);
  for (const language of LANGUAGES) generateDojos(generator, language);
  const partners = generatePartners(generator, scaleCount(PERSON_COUNT));

  generatePractices(generator, scaleCount(PRACTICE_COUNT));
  generateThemes(generator, scaleCount(THEME_TEXT_COUNT));
  generateNotes(generator, partners);
  generateJigeiko(generator, scaleCount(JIGEIKO_COUNT), partners);
  generateMatches(generator, scaleCount(MATCH_COUNT), partners, {
    tournaments: [...en.tournaments, ...ja.tournaments],
    matchPractices: [...en.matchPractices, ...ja.matchPractices],
    awards: [...en.awards, ...ja.awards],
  });

  for (const { text } of [en.themes.leftFoot, ja.themes.seme]) {
    generator.addRecord('longTermThemes', { text, source: 'manual', sourceId: null, status: 'active' });
  }
  return { records: generator.records, rank: generateGradings(generator, ja) };
}
