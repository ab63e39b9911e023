import { countDaysBetween, type IsoDate } from '@/lib/dates';
import type { Practice } from '@/lib/schemas/entities';
import type { Language } from '@/lib/schemas/settings';

import { getShortName, type Partner } from '@/dev/datasets/generateRegistry';
import type { LogGenerator } from '@/dev/datasets/LogGenerator';
import { PARTNER_PLACEHOLDER, SENTENCE_SEPARATORS, VOCABULARIES } from '@/dev/datasets/vocabulary';
import { isTeacher } from '@/dev/datasets/vocabulary/registry';

import type { RatedTheme } from './generateRatings';

/** How likely a text is written, and how many days must pass before the same sentence appears again. */
type TextFrequency = { probability: number; minRepeatDays: number };

const REMARK_FREQUENCY: TextFrequency = { probability: 0.3, minRepeatDays: 240 };
const THEME_NOTE_FREQUENCY: TextFrequency = { probability: 0.6, minRepeatDays: 150 };
const JIGEIKO_NOTE_FREQUENCY: TextFrequency = { probability: 0.1, minRepeatDays: 150 };
const THEME_ADVICE_FREQUENCY: TextFrequency = { probability: 0.6, minRepeatDays: Infinity };
const GENERAL_ADVICE_FREQUENCY: TextFrequency = { probability: 0.1, minRepeatDays: Infinity };

/** Composes the notes and advice of each practice. */
export function createTextComposer({ random }: LogGenerator, language: Language) {
  const vocabulary = VOCABULARIES[language];
  const lastUseDates = new Map<string, IsoDate>();

  /** Returns the first of `sentences` that may appear in `practice`, or ''. */
  function pickSentence(sentences: string[], practice: Practice, frequency: TextFrequency): string {
    if (!random.getBoolean(frequency.probability)) return '';
    const sentence = sentences.find((candidate) => {
      const lastUseDate = lastUseDates.get(candidate);
      return (
        !lastUseDate || Math.abs(countDaysBetween(lastUseDate, practice.date)) >= frequency.minRepeatDays
      );
    });
    if (sentence) lastUseDates.set(sentence, practice.date);
    return sentence ?? '';
  }

  function composeNote(practice: Practice, themes: RatedTheme[], partners: Partner[]): string {
    const peer = partners.find((partner) => !isTeacher(partner) && !partner.stance);
    const remarks = practice.isVisiting ? vocabulary.visitingRemarks : vocabulary.homeRemarks;
    const themeSentences = themes.map(({ name, rating }) => {
      const sentences = vocabulary.themes[name][rating].filter(
        (sentence) => peer || !sentence.includes(PARTNER_PLACEHOLDER),
      );
      return pickSentence(sentences, practice, THEME_NOTE_FREQUENCY);
    });
    return [pickSentence(remarks, practice, REMARK_FREQUENCY), ...themeSentences]
      .filter(Boolean)
      .join(SENTENCE_SEPARATORS[language])
      .replaceAll(PARTNER_PLACEHOLDER, peer ? getShortName(peer, language) : '');
  }

  function composeAdvice(practice: Practice, themes: RatedTheme[], partner: Partner): string {
    if (!isTeacher(partner)) return '';
    const themeAdvice = random
      .pickDistinctItems(themes, 2)
      .flatMap(({ name }) => vocabulary.themes[name].advice);
    return (
      pickSentence(themeAdvice, practice, THEME_ADVICE_FREQUENCY) ||
      pickSentence(vocabulary.generalAdvice, practice, GENERAL_ADVICE_FREQUENCY)
    );
  }

  function listJigeikoNotes(partner: Partner): string[] {
    if (partner.stance === 'jodan') return vocabulary.jodanNotes;
    if (partner.stance === 'nito') return vocabulary.nitoNotes;
    return isTeacher(partner) ? vocabulary.teacherNotes : vocabulary.peerNotes;
  }

  function composeJigeikoNotes(practice: Practice, partner: Partner): string {
    return pickSentence(listJigeikoNotes(partner), practice, JIGEIKO_NOTE_FREQUENCY);
  }

  return { composeNote, composeAdvice, composeJigeikoNotes };
}
