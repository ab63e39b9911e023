// A word is found in a search key, but shown in the text, and folding changes lengths: ｶﾞ, 𠮷 and ß.
// Every index here therefore counts the characters of the text, each with its combining marks.
import { toCachedProseKey } from '@/lib/searchKey';

// Widths count a Latin character as 1 and a Japanese one as 2. A line of a result holds about 40.
const EXCERPT_WIDTH = 72;
const LEADING_CONTEXT_WIDTH = 36;
const MAX_UNCUT_WIDTH = 100;

const CHARACTER_PATTERN = /[^][\u0300-\u036f\u3099\u309a\ufe00-\ufe0f\u{e0100}-\u{e01ef}ﾞﾟ]*/gu;
const WIDE_CHARACTERS_PATTERN = /[\u3000-\u9fff\uff01-\uff60]+/g;
const WORD_BREAK_PATTERN = /[\s\u3000-\uffff]/;
const SENTENCE_END_PATTERN = /[。！？.!?] ?$/;

export type TextSegment = { text: string; isMatch: boolean };
export type SearchableText = { text: string; searchKey: string };

/** `end` is exclusive. */
type Range = { start: number; end: number };
type WordMatch = Range & { word: string };

function splitIntoCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** Returns, for each UTF-16 unit of `searchKey`, the index of the character that it was folded from. */
function mapKeyToCharacters(searchKey: string, characters: string[]): number[] {
  const characterIndexes: number[] = [];
  characters.forEach((character, characterIndex) => {
    const characterKey = toCachedProseKey(character);
    for (let unitIndex = 0; unitIndex < characterKey.length; unitIndex += 1) {
      const unit = characterKey.charAt(unitIndex);
      const isDroppedSpace = unit !== searchKey[characterIndexes.length] && unit.trim() === '';
      if (!isDroppedSpace) characterIndexes.push(characterIndex);
    }
  });
  return characterIndexes;
}

/** Returns every occurrence of each word, in the order of the text. */
function findMatches(characters: string[], searchKey: string, words: string[]): WordMatch[] {
  const characterIndexes = mapKeyToCharacters(searchKey, characters);
  const matches: WordMatch[] = [];
  for (const word of words) {
    for (let offset = searchKey.indexOf(word); offset >= 0; offset = searchKey.indexOf(word, offset + 1)) {
      const start = characterIndexes[offset] ?? 0;
      matches.push({ word, start, end: (characterIndexes[offset + word.length - 1] ?? start) + 1 });
    }
  }
  return matches.sort((left, right) => left.start - right.start);
}

/** Sorts `ranges` and joins those that overlap, touch, or have only one space between them. */
function mergeRanges(characters: string[], ranges: Range[]): Range[] {
  const mergedRanges: Range[] = [];
  for (const { start, end } of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges.at(-1);
    const joinIndex = characters[start - 1] === ' ' ? start - 1 : start;
    if (previous && joinIndex <= previous.end) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

function toSegments(characters: string[], { start, end }: Range, matches: Range[]): TextSegment[] {
  const visibleMatches = matches.filter((match) => start <= match.start && match.end <= end);
  const boundaries = [
    start,
    ...mergeRanges(characters, visibleMatches).flatMap((range) => [range.start, range.end]),
  ];
  return boundaries
    .map((boundary, index) => ({
      text: characters.slice(boundary, boundaries[index + 1] ?? end).join(''),
      isMatch: index % 2 === 1,
    }))
    .filter(({ text }) => text !== '');
}

/** Returns whether the text can be cut before `index` without splitting a Latin word. */
function isWordBreak(characters: string[], index: number): boolean {
  return WORD_BREAK_PATTERN.test((characters[index - 1] ?? ' ') + (characters[index] ?? ' '));
}

/** Returns whether a sentence ends before `index`, with at most one space between them. */
function isSentenceBreak(characters: string[], index: number): boolean {
  const precedingText = characters.slice(Math.max(0, index - 2), index).join('');
  return SENTENCE_END_PATTERN.test(precedingText) && isWordBreak(characters, index);
}

/** Widens `match` to its sentence, or to the whole words of it that fit. */
function addContext(characters: string[], match: Range, characterWidth: number): Range {
  const minStart = Math.max(0, match.start - Math.round(LEADING_CONTEXT_WIDTH / characterWidth));
  let start = match.start;
  while (start > minStart && !isSentenceBreak(characters, start)) start -= 1;
  while (start < match.start && (!isWordBreak(characters, start) || characters[start] === ' ')) start += 1;

  const maxEnd = Math.min(characters.length, start + Math.round(EXCERPT_WIDTH / characterWidth));
  let end = match.end;
  while (end < maxEnd && !isSentenceBreak(characters, end)) end += 1;
  while (end > match.end && (!isWordBreak(characters, end) || characters[end - 1] === ' ')) end -= 1;
  return { start, end };
}

/** Returns the first of the runs of matches, each within `maxLength` characters, that have the most distinct words. */
function findDensestRange(matches: WordMatch[], maxLength: number): Range {
  const maxWordCount = new Set(matches.map(({ word }) => word)).size;
  let densest = { start: 0, end: 0, wordCount: 0 };
  let run: WordMatch[] = [];
  for (const match of matches) {
    run = [...run.filter(({ word, start }) => word !== match.word && match.end - start <= maxLength), match];
    if (run.length <= densest.wordCount) continue;
    const end = Math.max(...run.map((runMatch) => runMatch.end));
    densest = { start: (run[0] ?? match).start, end, wordCount: run.length };
    if (run.length === maxWordCount) break;
  }
  return densest;
}

/** Returns ranges that together show each matched word at least once. Without a match, that is the text's start. */
function selectExcerptRanges(characters: string[], matches: WordMatch[], characterWidth: number): Range[] {
  const densestRange = findDensestRange(matches, (EXCERPT_WIDTH - LEADING_CONTEXT_WIDTH) / characterWidth);
  const range = addContext(characters, densestRange, characterWidth);
  const shownWords = new Set(
    matches.filter(({ start, end }) => range.start <= start && end <= range.end).map(({ word }) => word),
  );
  const otherMatches = matches.filter(({ word }) => !shownWords.has(word));
  return otherMatches.length === 0
    ? [range]
    : [range, ...selectExcerptRanges(characters, otherMatches, characterWidth)];
}

/** Splits the whole text into the parts that match one of `words` and the parts between them. */
export function highlightWords({ text, searchKey }: SearchableText, words: string[]): TextSegment[] {
  const characters = splitIntoCharacters(text);
  return toSegments(
    characters,
    { start: 0, end: characters.length },
    findMatches(characters, searchKey, words),
  );
}

/** Like highlightWords, but cuts a long text down to the sentences with the matches. */
export function createExcerpt({ text, searchKey }: SearchableText, words: string[]): TextSegment[] {
  const textWidth = 2 * text.length - text.replace(WIDE_CHARACTERS_PATTERN, '').length;
  if (textWidth <= MAX_UNCUT_WIDTH) return highlightWords({ text, searchKey }, words);

  const characters = splitIntoCharacters(text);
  const matches = findMatches(characters, searchKey, words);
  const ranges = mergeRanges(
    characters,
    selectExcerptRanges(characters, matches, textWidth / characters.length),
  );
  const segments = ranges.flatMap((range, index) => [
    ...(range.start > 0 ? toPlainSegments(index === 0 ? '…' : ' … ') : []),
    ...toSegments(characters, range, matches),
  ]);
  const end = ranges.at(-1)?.end ?? 0;
  return end === characters.length || isSentenceBreak(characters, end)
    ? segments
    : [...segments, ...toPlainSegments('…')];
}

export function toPlainSegments(text: string): TextSegment[] {
  return [{ text, isMatch: false }];
}

export function joinSegments(segments: TextSegment[]): string {
  return segments.map(({ text }) => text).join('');
}
