import { sumBy } from '@/lib/collections';
import { MAX_SUBURI_COUNT } from '@/lib/limits';

export function clampSuburiCount(count: number): number {
  return Math.min(MAX_SUBURI_COUNT, Math.max(0, count));
}

/**
 * Returns the entries whose count must change for `entries` to sum to `totalCount`. Two phones can each create
 * an entry for one day and type; the entries stay separate, so that a later sync cannot count one twice.
 */
export function distributeCount<Entry extends { count: number }>(
  entries: Entry[],
  totalCount: number,
): Entry[] {
  let remainingDelta = totalCount - sumBy(entries, (entry) => entry.count);
  const changedEntries: Entry[] = [];
  for (const entry of entries) {
    const count = clampSuburiCount(entry.count + remainingDelta);
    remainingDelta -= count - entry.count;
    if (count !== entry.count) changedEntries.push({ ...entry, count });
  }
  return changedEntries;
}
