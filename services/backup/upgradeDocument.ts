// Each step takes one format version and returns the next. A version's schema describes only what its step
// reads; the result of the last step is validated in full.
import { z } from 'zod';

import type { FORMAT_VERSION } from './LogDocument';

// Checking each record here would block the JS thread on a long log.
const recordArraySchema = z.custom<object[]>(Array.isArray, 'Expected an array');

const version1Schema = z.looseObject({
  formatVersion: z.literal(1),
  records: z.looseObject({ themes: recordArraySchema }),
});
const version2Schema = z.looseObject({ formatVersion: z.literal(2) });

export const versionedDocumentSchema = z.discriminatedUnion('formatVersion', [
  version1Schema,
  version2Schema,
]);

type VersionedDocument = z.infer<typeof versionedDocumentSchema>;
type DocumentOfVersion<Version> = Extract<VersionedDocument, { formatVersion: Version }>;

function upgradeToVersion2({ records, ...fields }: DocumentOfVersion<1>): DocumentOfVersion<2> {
  const themes = records.themes.map((theme) => ({ ...theme, isDeferred: false }));
  return { ...fields, formatVersion: 2, records: { ...records, themes, practiceNotes: [] } };
}

/** Fails the type check when FORMAT_VERSION is incremented without a step that leads to it. */
export function upgradeDocument(logDocument: VersionedDocument): DocumentOfVersion<typeof FORMAT_VERSION> {
  switch (logDocument.formatVersion) {
    case 1:
      return upgradeDocument(upgradeToVersion2(logDocument));
    case 2:
      return logDocument;
  }
}
