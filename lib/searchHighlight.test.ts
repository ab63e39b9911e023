import * as fc from 'fast-check';

import { formatSegments } from '@/test/formatSegments';

import { createExcerpt, highlightWords, joinSegments } from './searchHighlight';
import { toProseKey, toSearchKey, toSearchWords } from './searchKey';

const ENGLISH_FILLER = 'We did kirikaeshi and uchikomi for a long time with everybody in the hall. '.repeat(
  2,
);
const JAPANESE_FILLER = '切り返しと打ち込みを全員で長く続けた。'.repeat(4);

const toProse = (text) => ({ text, searchKey: toProseKey(text) });
const formatExcerpt = (text, searchText) =>
  formatSegments(createExcerpt(toProse(text), toSearchWords(searchText)));

describe('highlightWords', () => {
  it.each([
    ['Seme, then seme again', 'SEME', '[Seme], then [seme] again'],
    ['ﾊﾞｯｸしてｻﾞﾝｼﾝを示す', 'ざんしん', 'ﾊﾞｯｸして[ｻﾞﾝｼﾝ]を示す'],
    ['𠮷田先生と𠮷川先生', '吉川', '𠮷田先生と[𠮷川]先生'],
    ['Großer Fuß vor', 'fuss', 'Großer [Fuß] vor'],
    ['先生 の 山田　太郎と', '山田太郎', '先生 の [山田　太郎]と'],
    ['Jose\u0301 and Sato\u0304 won', 'sato', 'Jose\u0301 and [Sato\u0304] won'],
    ['Wait… then zan\u00adshin', 'zanshin', 'Wait… then [zan\u00adshin]'],
    ['Snap the left foot up', 'foot left', 'Snap the [left foot] up'],
    ['Tenouchi', 'teno ouchi', '[Tenouchi]'],
  ])('marks in %j the search %j as %j', (text, searchText, expectedText) => {
    expect(formatSegments(highlightWords(toProse(text), toSearchWords(searchText)))).toBe(expectedText);
  });

  it('marks a match across the spaces of a name', () => {
    const name = { text: 'Jan van der Berg', searchKey: toSearchKey('Jan van der Berg') };
    expect(formatSegments(highlightWords(name, ['vanderberg']))).toBe('Jan [van der Berg]');
  });
});

describe('createExcerpt', () => {
  it('keeps a short text whole', () => {
    expect(formatExcerpt('Your hands rise before your feet move. Start from the hips.', 'hips')).toBe(
      'Your hands rise before your feet move. Start from the [hips].',
    );
  });

  it.each([
    ['English', `${ENGLISH_FILLER}Start from the hips. ${ENGLISH_FILLER}`, 'hips', '…Start from the [hips].'],
    [
      'Japanese',
      `${JAPANESE_FILLER}二人目は攻めがなかった。${JAPANESE_FILLER}`,
      '攻め',
      '…二人目は[攻め]がなかった。',
    ],
  ])('cuts %s text to the sentence with the match', (_, text, searchText, expectedText) => {
    expect(formatExcerpt(text, searchText)).toBe(expectedText);
  });

  it('cuts a long English sentence between words', () => {
    const filler = 'kirikaeshi '.repeat(10);
    expect(formatExcerpt(`${filler}seme ${filler}`, 'seme')).toBe(
      '…kirikaeshi kirikaeshi kirikaeshi [seme] kirikaeshi kirikaeshi kirikaeshi…',
    );
  });

  it('cuts a long Japanese sentence to half as many characters', () => {
    const filler = 'あ'.repeat(50);
    expect(formatExcerpt(`${filler}面${filler}`, '面')).toBe(`…${'あ'.repeat(18)}[面]${'あ'.repeat(17)}…`);
  });

  it('prefers the occurrence where the words are together', () => {
    expect(formatExcerpt(`Left hand. ${ENGLISH_FILLER}My left foot lags.`, 'left foot')).toBe(
      '…My [left foot] lags.',
    );
  });

  it('shows each of two words that are far apart', () => {
    expect(formatExcerpt(`Seme first. ${ENGLISH_FILLER}Then zanshin.`, 'seme zanshin')).toBe(
      '[Seme] first. … Then [zanshin].',
    );
  });

  it('shows the start of a text without a match', () => {
    expect(formatExcerpt(ENGLISH_FILLER, 'mori')).toBe(
      'We did kirikaeshi and uchikomi for a long time with everybody in the…',
    );
  });

  it('highlights any word that the key contains, and splits no surrogate pair', () => {
    const characters = [
      'a',
      'S',
      'ß',
      'é',
      ' ',
      '　',
      '. ',
      'ｶﾞ',
      'ｶ',
      'か',
      'あ゛',
      '𠮷',
      '面',
      '㈱',
      '…',
      '\u00ad',
      '🥋',
    ];
    const textArbitrary = fc.array(fc.constantFrom(...characters), {
      minLength: 1,
      maxLength: 200,
      size: 'max',
    });
    fc.assert(
      fc.property(textArbitrary, fc.nat(), (textCharacters, seed) => {
        const prose = toProse(textCharacters.join(''));
        const start = seed % textCharacters.length;
        const words = toSearchWords(textCharacters.slice(start, start + 3).join(''));
        fc.pre(words.length > 0 && words.every((word) => prose.searchKey.includes(word)));

        const segments = createExcerpt(prose, words);

        const highlightedKey = toSearchKey(joinSegments(segments.filter(({ isMatch }) => isMatch)));
        expect(words.filter((word) => !highlightedKey.includes(word))).toEqual([]);
        expect(segments.filter(({ text }) => !text.isWellFormed())).toEqual([]);
      }),
    );
  });
});
