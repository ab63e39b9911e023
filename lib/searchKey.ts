import { STANDARD_FORM_BY_VARIANT } from '@/lib/characterVariants';
import { memoizeTransform } from '@/lib/memoizeTransform';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
// Soft hyphens, zero-width characters, direction marks and variation selectors.
const INVISIBLE_CHARACTER_PATTERN =
  /[\ufe00-\ufe0f\u{e0100}-\u{e01ef}\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]/gu;
const KATAKANA_PATTERN = /[ァ-ヶヽヾ]/g;
const VARIANT_PATTERN = new RegExp(`[${[...STANDARD_FORM_BY_VARIANT.keys()].join('')}]`, 'gu');
const SPACES_AFTER_JAPANESE_PATTERN = /([\u3001-\u9fff]) +/g;

/**
 * Folds width, diacritics, case, kana script and character variants, and drops invisible characters.
 * Spaces stay, so that `seme` is not found in "close men". Japanese does not separate words, so there they go.
 */
export function toProseKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(KATAKANA_PATTERN, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(VARIANT_PATTERN, (variant) => STANDARD_FORM_BY_VARIANT.get(variant) ?? variant)
    .replace(SPACES_AFTER_JAPANESE_PATTERN, '$1');
}

/** `toProseKey` for texts that recur on every keystroke and are few: single characters and themes. */
export const toCachedProseKey = memoizeTransform(toProseKey);

/** The key that matches, compares and sorts names: `toProseKey` without any whitespace. */
export function toSearchKey(text: string): string {
  return toProseKey(text).replace(/\s/g, '');
}

/** Returns the distinct keys of the words in `searchText`. A search without any matches everything. */
export function toSearchWords(searchText: string): string[] {
  return [...new Set(searchText.split(/\s+/).map(toSearchKey))].filter((word) => word !== '');
}
