import { z } from 'zod';

import type { CloudFile, CloudFileStore } from '@/adapters/sync/CloudFileStore';
import { EMPTY_METRICS } from '@/lib/fillMetrics';
import { runAbortable } from '@/lib/runAbortable';
import { DocumentError } from '@/services/backup/DocumentError';
import type { LogDocument } from '@/services/backup/LogDocument';
import { parseDocument } from '@/services/backup/parseDocument';

import { compressText, decompressText } from './gzip';

/** Maps a file id to the revision that was last processed. */
export const syncCursorSchema = z.record(
  z.string(),
  z.object({ revision: z.string(), status: z.enum(['valid', 'invalid', 'newerVersion']) }),
);

type SyncCursor = z.infer<typeof syncCursorSchema>;

/** `pending`: the file is listed, but the store has not downloaded it yet. */
type FileContent =
  { status: 'valid'; logDocument: LogDocument } | { status: 'invalid' | 'newerVersion' | 'pending' };

/** A file whose revision is not in the cursor. It is read on demand, to hold one file in memory at a time. */
export type FileChange = { file: CloudFile; readContent(): Promise<FileContent> };

/** The log documents in the user's private cloud area. A failed request rejects with its CloudError. */
export type CloudArea = {
  pull(since: SyncCursor): Promise<{ files: CloudFile[]; changes: FileChange[] }>;
  push(logDocument: LogDocument, fileName: string, existingFileId: string | null): Promise<CloudFile>;
  /** Calls `onDeleteRequest` before the request for each file. */
  deleteAllFiles(onDeleteRequest: () => void): Promise<void>;
};

async function decodeContent(file: CloudFile, content: Uint8Array | null): Promise<FileContent> {
  if (content === null) return { status: 'pending' };
  try {
    return { status: 'valid', logDocument: await parseDocument(await decompressText(content)) };
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    console.warn(new Error(`Ignoring the cloud file ${file.name}: ${error.message}`, { cause: error }));
    return { status: error.reason === 'newerVersion' ? 'newerVersion' : 'invalid' };
  }
}

/** App Review Guideline 5.1.3 forbids health values in iCloud. */
export function omitMetrics({ records, ...header }: LogDocument): LogDocument {
  const practices = records.practices.map((practice) => ({ ...practice, ...EMPTY_METRICS }));
  return { ...header, records: { ...records, practices } };
}

/**
 * When `signal` aborts, a read rejects at once and no upload starts. An upload in progress is awaited, so that
 * it cannot recreate a file that is deleted next.
 */
export function createCloudArea(
  cloudFileStore: CloudFileStore,
  signal = new AbortController().signal,
): CloudArea {
  function readContent(file: CloudFile): Promise<FileContent> {
    return runAbortable(signal, async () => decodeContent(file, await cloudFileStore.readFile(file)));
  }

  return {
    async pull(since) {
      const files = await runAbortable(signal, () => cloudFileStore.listFiles());
      const changes = files
        .filter((file) => since[file.id]?.revision !== file.revision)
        .map((file) => ({ file, readContent: () => readContent(file) }));
      return { files, changes };
    },
    async push(logDocument, fileName, existingFileId) {
      const cloudDocument = cloudFileStore.provider === 'iCloud' ? omitMetrics(logDocument) : logDocument;
      const content = await runAbortable(signal, () => compressText(JSON.stringify(cloudDocument)));
      return cloudFileStore.writeFile(fileName, content, existingFileId);
    },
    async deleteAllFiles(onDeleteRequest) {
      for (const file of await cloudFileStore.listFiles()) {
        onDeleteRequest();
        await cloudFileStore.deleteFile(file);
      }
    },
  };
}
