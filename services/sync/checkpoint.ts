import { z } from 'zod';

import type { CloudFile } from '@/adapters/sync/CloudFileStore';
import type { SyncFileNameStorage } from '@/adapters/sync/SyncFileNameStorage';
import { readSyncState, updateSyncState } from '@/database/syncState';
import { FORMAT_VERSION } from '@/services/backup/LogDocument';
import type { ServiceContext } from '@/services/ServiceContext';

import { syncCursorSchema } from './CloudArea';

const uploadSchema = z.object({ id: z.string(), revision: z.string() });

const checkpointSchema = z.object({
  // A new format discards the checkpoint, so an updated app reads the files that it had to skip.
  formatVersion: z.literal(FORMAT_VERSION),
  /** The name of the snapshot file. */
  fileName: z.string(),
  cursor: syncCursorSchema,
  /** The last confirmed upload of the snapshot, which holds every change up to `changeCount`. */
  snapshot: uploadSchema.extend({ changeCount: z.int(), uploadedAt: z.number() }).nullable(),
  /** The last confirmed upload of the delta since that snapshot. */
  delta: uploadSchema.extend({ firstUploadedAt: z.number() }).nullable(),
  /** The version of the log that the two files hold together. */
  logVersion: z.string().nullable(),
});

/** What this installation has merged and pushed. It is stored with the records, so an OS restore rewinds both. */
export type Checkpoint = z.infer<typeof checkpointSchema>;

async function getOrCreateFileName(context: ServiceContext, storage: SyncFileNameStorage): Promise<string> {
  const storedFileName = await storage.readFileName();
  if (storedFileName) return storedFileName;
  const fileName = `keikocho-${context.generateId()}.json.gz`;
  await storage.writeFileName(fileName);
  return fileName;
}

function parseCheckpoint(checkpointJson: string | null): Checkpoint | undefined {
  try {
    return checkpointSchema.safeParse(JSON.parse(checkpointJson ?? 'null')).data;
  } catch (error) {
    console.warn(new Error('checkpointJson is not JSON; using an empty checkpoint', { cause: error }));
    return undefined;
  }
}

/**
 * Returns an empty checkpoint when the stored one is unreadable, or when the file name is new, as after an OS
 * restore or a purge of the cache.
 */
export async function loadCheckpoint(
  context: ServiceContext,
  syncFileNameStorage: SyncFileNameStorage,
): Promise<Checkpoint> {
  const fileName = await getOrCreateFileName(context, syncFileNameStorage);
  const { checkpointJson } = await readSyncState(context.database);
  const checkpoint = parseCheckpoint(checkpointJson);
  if (checkpoint?.fileName === fileName) return checkpoint;
  return {
    formatVersion: FORMAT_VERSION,
    fileName,
    cursor: {},
    snapshot: null,
    delta: null,
    logVersion: null,
  };
}

export function saveCheckpoint({ database }: ServiceContext, checkpoint: Checkpoint): Promise<void> {
  return updateSyncState(database, { checkpointJson: JSON.stringify(checkpoint) });
}

/** Returns whether this installation has merged a cloud file or started an upload, even if sync is now off. */
export async function hasEverSynced({ database }: ServiceContext): Promise<boolean> {
  return (await readSyncState(database)).checkpointJson !== null;
}

/** `pending`: this revision of `file` has not been read. */
export function getFileStatus(file: CloudFile, { cursor }: Checkpoint) {
  const entry = cursor[file.id];
  return entry?.revision === file.revision ? entry.status : 'pending';
}
