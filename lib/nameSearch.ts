import { compareStrings } from '@/lib/collections';
import { toSearchKey, toSearchWords } from '@/lib/searchKey';

type NamedRecord = { name: string; phoneticName?: string | null };
type NameKeys = { nameKey: string; sortKey: string };

// A list is filtered again on each keystroke, and on Android every `normalize` is a call into Java.
const keysByRecord = new WeakMap<NamedRecord, NameKeys>();

function getNameKeys(record: NamedRecord): NameKeys {
  const cachedKeys = keysByRecord.get(record);
  if (cachedKeys) return cachedKeys;
  const nameKey = toSearchKey(record.name);
  const keys = { nameKey, sortKey: record.phoneticName ? toSearchKey(record.phoneticName) : nameKey };
  keysByRecord.set(record, keys);
  return keys;
}

/** Returns the records that have every word of `searchText` in `name` or `phoneticName`, in their original order. */
export function filterByName<Item extends NamedRecord>(records: Item[], searchText: string): Item[] {
  const words = toSearchWords(searchText);
  if (words.length === 0) return records;
  return records.filter((record) => {
    const { nameKey, sortKey } = getNameKeys(record);
    return words.every((word) => nameKey.includes(word) || sortKey.includes(word));
  });
}

/** Returns the records whose `name` has the same search key as `name`. */
export function listNamesakes<Item extends NamedRecord>(records: Item[], name: string): Item[] {
  const nameKey = toSearchKey(name);
  return records.filter((record) => getNameKeys(record).nameKey === nameKey);
}

/** Sorts by `phoneticName` where there is one, so that Japanese names are in kana order. */
export function sortByName<Item extends NamedRecord>(records: Item[]): Item[] {
  return records
    .map((record) => ({ record, sortKey: getNameKeys(record).sortKey }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ record }) => record);
}
