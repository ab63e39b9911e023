import type { z } from 'zod';

import type { RecordsByTable } from '@/lib/schemas/entities';
import { settingsSchema, type Rank } from '@/lib/schemas/settings';

import { DocumentError } from './DocumentError';

export const FORMAT_NAME = 'keikocho';
export const FORMAT_VERSION = 2;

export const MAX_DOCUMENT_BYTE_COUNT = 40_000_000;

export const exportedSettingsSchema = settingsSchema.pick({
  language: true,
  appearance: true,
  workoutTypes: true,
});

/** The content of an export or sync file. */
export type LogDocument = {
  format: typeof FORMAT_NAME;
  formatVersion: typeof FORMAT_VERSION;
  rank: Rank;
  /** Present in an export only. */
  settings?: z.infer<typeof exportedSettingsSchema>;
  /** Includes tombstones. */
  records: RecordsByTable;
};

/** `byteCount` is the size of the uncompressed JSON. */
export function assertDocumentSize(byteCount: number): void {
  if (byteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw new DocumentError(
      'tooLarge',
      `byteCount is ${byteCount}; expected at most ${MAX_DOCUMENT_BYTE_COUNT}`,
    );
  }
}
