import type { PickedFile } from '@/adapters/files/FilePicker';
import { pickFields } from '@/lib/collections';
import { createRestoreRule } from '@/lib/mergeRule';
import { scaleProgress, type ProgressListener } from '@/lib/progress';
import type { RecordMetadata, TableName } from '@/lib/schemas/entities';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/schemas/settings';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings } from '@/services/settings/settings';

import { DocumentError } from './DocumentError';
import { assertDocumentSize, exportedSettingsSchema, type LogDocument } from './LogDocument';
import { mergeDocument } from './mergeDocument';
import { parseDocument } from './parseDocument';
import { mapTables } from './recordBatches';

export type Backup = {
  logDocument: LogDocument;
  /** Tombstones are not counted. */
  recordCounts: Record<TableName, number>;
};

function countLiveRecords(records: RecordMetadata[]): number {
  return records.filter(({ deletedAt }) => deletedAt === null).length;
}

/** Validates `file` and changes nothing. Rejects with a DocumentError. */
export async function readBackupFile(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  assertDocumentSize(file.byteCount);
  const json = await file.readText().catch((error: unknown) => {
    throw new DocumentError('invalidJson', 'file is not readable as UTF-8 text', { cause: error });
  });
  const logDocument = await parseDocument(json, onProgress);
  const recordCounts = mapTables((tableName) => countLiveRecords(logDocument.records[tableName]));
  return { logDocument, recordCounts };
}

/** These settings have no updatedAt, so the file replaces only a value that is still the default. */
function getRestorableSettings({ settings }: LogDocument, current: Settings): Partial<Settings> {
  const defaultKeys: string[] = exportedSettingsSchema
    .keyof()
    .options.filter((key) => String(current[key]) === String(DEFAULT_SETTINGS[key]));
  return pickFields(settings ?? {}, (key) => defaultKeys.includes(key));
}

/** Merges `backup` into the log, all or nothing. */
export async function restoreBackup(
  context: ServiceContext,
  { logDocument }: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  await mergeDocument(context, logDocument, {
    mergeRule: createRestoreRule(context.getCurrentTime()),
    settings: getRestorableSettings(logDocument, await readSettings(context)),
    onProgress: scaleProgress(onProgress, 0, 0.95),
  });
  onProgress?.(1);
}
