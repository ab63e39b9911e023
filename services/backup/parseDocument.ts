import { z } from 'zod';

import type { ProgressListener } from '@/lib/progress';
import {
  ENTITY_SCHEMAS,
  type RecordMetadata,
  type RecordsByTable,
  type TableName,
} from '@/lib/schemas/entities';
import { rankSchema } from '@/lib/schemas/settings';

import { DocumentError } from './DocumentError';
import { exportedSettingsSchema, FORMAT_NAME, FORMAT_VERSION, type LogDocument } from './LogDocument';
import { forEachRecordBatch, mapTables } from './recordBatches';
import { upgradeDocument, versionedDocumentSchema } from './upgradeDocument';

const BYTE_ORDER_MARK = /^\uFEFF/;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().positive() });

// The records are validated separately, in batches.
const envelopeSchema = headerSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  rank: rankSchema,
  settings: exportedSettingsSchema.optional(),
  records: z.object(mapTables(() => z.custom<unknown[]>(Array.isArray, 'Expected an array'))),
});

function createInvalidRecordError(path: string, error: z.ZodError): DocumentError {
  return new DocumentError('invalidRecord', `Invalid ${path}: ${z.prettifyError(error)}`, { cause: error });
}

function parseEnvelope<Envelope>(schema: z.ZodType<Envelope>, value: unknown): Envelope {
  const { data: envelope, error } = schema.safeParse(value);
  if (error) throw createInvalidRecordError('document', error);
  return envelope;
}

function assertSupportedFormat(value: unknown): void {
  const header = headerSchema.safeParse(value);
  if (!header.success) {
    throw new DocumentError('foreignFile', `Expected format "${FORMAT_NAME}" and an integer formatVersion`);
  }
  const { formatVersion } = header.data;
  if (formatVersion > FORMAT_VERSION) {
    throw new DocumentError(
      'newerVersion',
      `Unsupported formatVersion ${formatVersion}; expected at most ${FORMAT_VERSION}`,
    );
  }
}

async function validateRecords(
  values: Record<TableName, unknown[]>,
  onProgress?: ProgressListener,
): Promise<RecordsByTable> {
  const records = mapTables((): RecordMetadata[] => []);
  const ids = mapTables(() => new Set<string>());
  await forEachRecordBatch(values, onProgress, (tableName, batch) => {
    for (const value of batch) {
      const { data: record, error } = ENTITY_SCHEMAS[tableName].safeParse(value);
      if (error) throw createInvalidRecordError(`records.${tableName}[${records[tableName].length}]`, error);
      if (ids[tableName].has(record.id)) {
        throw new DocumentError('invalidRecord', `Duplicate id "${record.id}" in records.${tableName}`);
      }
      ids[tableName].add(record.id);
      records[tableName].push(record);
    }
  });
  return records as RecordsByTable;
}

/** Upgrades an older format and drops unknown fields. Rejects with a DocumentError. */
export async function validateDocument(value: unknown, onProgress?: ProgressListener): Promise<LogDocument> {
  assertSupportedFormat(value);
  const envelope = parseEnvelope(
    envelopeSchema,
    upgradeDocument(parseEnvelope(versionedDocumentSchema, value)),
  );
  return { ...envelope, records: await validateRecords(envelope.records, onProgress) };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json.replace(BYTE_ORDER_MARK, ''));
  } catch (error) {
    throw new DocumentError('invalidJson', `Text of length ${json.length} is not JSON`, { cause: error });
  }
}

/** Rejects with a DocumentError. */
export async function parseDocument(json: string, onProgress?: ProgressListener): Promise<LogDocument> {
  return validateDocument(parseJson(json), onProgress);
}
