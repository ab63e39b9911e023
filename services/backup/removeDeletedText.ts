// Users share their exports, so an export holds no text that its author has deleted.
import type { RecordMetadata, RecordsByTable, TableName, Theme } from '@/lib/schemas/entities';
import { PARENT_RELATIONS } from '@/lib/schemas/relations';

import { forEachRecordBatch, mapTables } from './recordBatches';

type AnyRecord = RecordMetadata & Record<string, unknown>;

/** It sorts before letters and digits, so the original tombstone wins their tie in a sync. */
const PLACEHOLDER_TEXT = '(deleted)';

// A test checks that this lists every free-text field of every entity.
export const FREE_TEXT_FIELD_NAMES = [
  'advice',
  'area',
  'award',
  'eventName',
  'memo',
  'name',
  'notes',
  'phoneticName',
  'rank',
  'reflection',
  'text',
  'venue',
];

function replaceFreeText(record: AnyRecord): AnyRecord {
  const fields = { ...record };
  for (const fieldName of FREE_TEXT_FIELD_NAMES) {
    if (fields[fieldName]) fields[fieldName] = PLACEHOLDER_TEXT;
  }
  return fields;
}

/** Returns a predicate that is true for a record of `tableName` whose parent is a tombstone. */
function createDeletedParentPredicate(records: RecordsByTable, tableName: TableName) {
  const relation = PARENT_RELATIONS.find(({ childTable }) => childTable === tableName);
  if (!relation) return () => false;
  const parents: RecordMetadata[] = records[relation.parentTable];
  const deletedIds = new Set<unknown>(
    parents.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id),
  );
  return (record: AnyRecord) => deletedIds.has(record[relation.parentColumn]);
}

/**
 * Carry-over follows carriedFromId through deleted themes. Returns, by id, a tombstone for each such theme in the
 * chain of an exported one. It keeps its text only when a visible copy has the same text, which discloses nothing;
 * otherwise that copy would count as reworded.
 */
function createChainTombstones(themes: Theme[], hasDeletedParent: (theme: Theme) => boolean) {
  const themesById = new Map(themes.map((theme) => [theme.id, theme]));
  const findSource = ({ carriedFromId }: Theme) => themesById.get(carriedFromId ?? '');
  const isVisible = (theme: Theme) => theme.deletedAt === null && !hasDeletedParent(theme);
  const tombstones = new Map<string, Theme>();

  for (const theme of themes) {
    if (hasDeletedParent(theme)) continue;
    let link = findSource(theme);
    while (link && !isVisible(link) && !tombstones.has(link.id)) {
      // A theme that only its practice's deletion hides gets updatedAt 0, so that the real row wins any merge.
      const metadata = link.deletedAt === null && { updatedAt: 0, deletedAt: 0 };
      tombstones.set(link.id, { ...link, ...metadata, text: PLACEHOLDER_TEXT });
      link = findSource(link);
    }
    const tombstone = tombstones.get(theme.carriedFromId ?? '');
    if (tombstone && isVisible(theme) && findSource(theme)?.text === theme.text) tombstone.text = theme.text;
  }
  return tombstones;
}

/** Leaves out the children of tombstones, and replaces the free text of tombstones with a placeholder. */
export async function removeDeletedText(records: RecordsByTable): Promise<RecordsByTable> {
  const hasDeletedParent = mapTables((tableName) => createDeletedParentPredicate(records, tableName));
  const chainTombstones = createChainTombstones(records.themes, hasDeletedParent.themes);
  const usedSuburiTypeIds = new Set(
    records.suburiEntries
      .filter((entry) => entry.deletedAt === null && !hasDeletedParent.suburiEntries(entry))
      .map(({ typeId }) => typeId),
  );

  function toExportedRecord(tableName: TableName, record: AnyRecord): AnyRecord | null {
    const chainTombstone = tableName === 'themes' && chainTombstones.get(record.id);
    if (chainTombstone) return chainTombstone;
    if (hasDeletedParent[tableName](record)) return null;
    // The entries of a deleted suburi type still show its name.
    const isUsedSuburiType = tableName === 'suburiTypes' && usedSuburiTypeIds.has(record.id);
    return record.deletedAt === null || isUsedSuburiType ? record : replaceFreeText(record);
  }

  const exportedRecords = mapTables((): RecordMetadata[] => []);
  await forEachRecordBatch<AnyRecord>(records, undefined, (tableName, batch) => {
    exportedRecords[tableName].push(...batch.flatMap((record) => toExportedRecord(tableName, record) ?? []));
  });
  return exportedRecords as RecordsByTable;
}
