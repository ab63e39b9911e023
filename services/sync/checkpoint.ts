import { z } from 'zod';

import type { SyncFileNameStorage } from '@/adapters/sync/SyncFileNameStorage';
import { readSyncState, writeCheckpointJson } from '@/database/syncState';
import { FORMAT_VERSION } from '@/services/backup/LogDocument';
import type { ServiceContext } from '@/services/ServiceContext';

import { syncCursorSchema } from './CloudArea';

const checkpointSchema = z.object({
  // A new format discards the checkpoint, so an updated app reads the files that it had to skip.
  formatVersion: z.literal(FORMAT_VERSION),
  fileName: z.string(),
  cursor: syncCursorSchema,
  lastPush: z.object({ fileId: z.string(), revision: z.string(), logVersion: z.string() }).nullable(),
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

/** Returns an empty checkpoint when the file name is new, as after an OS restore or a purge of the cache. */
export async function loadCheckpoint(
  context: ServiceContext,
  syncFileNameStorage: SyncFileNameStorage,
): Promise<Checkpoint> {
  const fileName = await getOrCreateFileName(context, syncFileNameStorage);
  const { checkpointJson } = await readSyncState(context.database);
  const { data: checkpoint } = checkpointSchema.safeParse(JSON.parse(checkpointJson ?? 'null'));
  if (checkpoint?.fileName === fileName) return checkpoint;
  return { formatVersion: FORMAT_VERSION, fileName, cursor: {}, lastPush: null };
}

export function saveCheckpoint({ database }: ServiceContext, checkpoint: Checkpoint): Promise<void> {
  return writeCheckpointJson(database, JSON.stringify(checkpoint));
}
