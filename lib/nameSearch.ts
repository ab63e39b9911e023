import { compareStrings } from '@/lib/collections';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const STANDARD_CHARACTERS: Record<string, string> = { 髙: '高', 﨑: '崎', '𠮷': '吉', '’': "'" };
const VARIANT_PATTERN = new RegExp(Object.keys(STANDARD_CHARACTERS).join('|'), 'g');

type NamedRecord = { name: string; phoneticName?: string | null };

/** Folds width, diacritics, case, kana script, spaces and common kanji variants. */
function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
    .replace(/\s/g, '')
    .replace(VARIANT_PATTERN, (variant) => STANDARD_CHARACTERS[variant] ?? variant);
}

/** Returns the records whose `name` or `phoneticName` contains `searchText`, in their original order. */
export function filterByName<Item extends NamedRecord>(records: Item[], searchText: string): Item[] {
  const searchKey = toSearchKey(searchText);
  if (searchKey === '') return records;
  return records.filter(
    ({ name, phoneticName }) =>
      toSearchKey(name).includes(searchKey) || toSearchKey(phoneticName ?? '').includes(searchKey),
  );
}

/** Sorts by `phoneticName` where there is one, so that Japanese names are in kana order. */
export function sortByName<Item extends NamedRecord>(records: Item[]): Item[] {
  return records
    .map((record) => ({ record, sortKey: toSearchKey(record.phoneticName ?? record.name) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ record }) => record);
}
