import { compareStrings } from '@/lib/collections';
import { EMPTY_METRICS, fillMetrics } from '@/lib/fillMetrics';
import type { RecordMetadata } from '@/lib/schemas/entities';
import { REFERENCES } from '@/lib/schemas/relations';

/** One version of a record or of the rank. */
type Version = { updatedAt: number; deletedAt?: number | null; [fieldName: string]: unknown };

function isTombstone(version: Version): boolean {
  return typeof version.deletedAt === 'number';
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([keyA], [keyB]) => compareStrings(keyA, keyB)));
}

/**
 * Sorts the keys and moves each reference to its live field. reconcileReferences moves a reference in both
 * directions at one updatedAt, so both forms must count as the same version. So must a practice with and without
 * the metrics that an iCloud file omits.
 */
function toCanonicalJson(version: Version): string {
  const fields: Version = { ...version, ...EMPTY_METRICS };
  for (const { liveColumn, deletedColumn } of REFERENCES) {
    fields[liveColumn] ??= fields[deletedColumn];
    delete fields[deletedColumn];
  }
  return JSON.stringify(fields, sortObjectKeys);
}

/** Last writer wins. A tie in updatedAt goes to the tombstone, then to the greater canonical JSON. */
export function isNewerVersion(incoming: Version, current: Version): boolean {
  if (incoming.updatedAt !== current.updatedAt) return incoming.updatedAt > current.updatedAt;
  if (isTombstone(incoming) !== isTombstone(current)) return isTombstone(incoming);
  // Nearly every record of a sync file is unchanged, and this check spares serializing it.
  if (Object.keys(incoming).every((fieldName) => incoming[fieldName] === current[fieldName])) return false;
  return toCanonicalJson(incoming) > toCanonicalJson(current);
}

export type MergeRule = {
  /** Returns the version of a record to keep. */
  selectRecord(incoming: RecordMetadata, current: RecordMetadata): RecordMetadata;
  isNewerRank(incoming: Version, current: Version): boolean;
};

export const SYNC_RULE: MergeRule = {
  selectRecord: (incoming, current) => (isNewerVersion(incoming, current) ? incoming : current),
  isNewerRank: isNewerVersion,
};

/**
 * Unlike SYNC_RULE, a tie keeps `current`, because the file may be a damaged copy of it. A live record replaces a
 * tombstone, as a new write at `currentTime`.
 */
export function createRestoreRule(currentTime: number): MergeRule {
  const isLater = (incoming: Version, current: Version) => incoming.updatedAt > current.updatedAt;
  return {
    selectRecord(incoming, current) {
      if (isTombstone(current) && !isTombstone(incoming)) {
        return {
          ...incoming,
          updatedAt: Math.max(currentTime, incoming.updatedAt + 1, current.updatedAt + 1),
        };
      }
      return isLater(incoming, current) ? incoming : current;
    },
    isNewerRank: isLater,
  };
}

/** Returns the record to write, or null to keep `current`. A workout's metrics come from either version. */
export function mergeRecord(
  mergeRule: MergeRule,
  incoming: RecordMetadata,
  current: RecordMetadata | undefined,
): RecordMetadata | null {
  if (current === undefined) return incoming;
  const winner = mergeRule.selectRecord(incoming, current);
  const record = fillMetrics(winner, winner === current ? incoming : current);
  return record === current ? null : record;
}
