import { CloudError, type CloudFile, type CloudFileStore } from '@/adapters/sync/CloudFileStore';
import type { SyncFileNameStorage } from '@/adapters/sync/SyncFileNameStorage';
import { mergeDocument } from '@/services/backup/mergeDocument';
import type { ServiceContext } from '@/services/ServiceContext';

import { getFileStatus, loadCheckpoint, saveCheckpoint, type Checkpoint } from './checkpoint';
import { createCloudArea, type FileChange } from './CloudArea';
import { pushChanges } from './pushChanges';

export type SyncDependencies = {
  context: ServiceContext;
  cloudFileStore: CloudFileStore;
  syncFileNameStorage: SyncFileNameStorage;
  /** Called after a merge changed local records or the rank. */
  onMerge(): void;
};

/** `pending`: a listed file was not readable yet. `newerVersion`: a listed file needs an app update. */
export type SyncOutcome = 'complete' | 'pending' | 'newerVersion';

function getOutcome(files: CloudFile[], checkpoint: Checkpoint): SyncOutcome {
  const statuses = files.map((file) => getFileStatus(file, checkpoint));
  if (statuses.includes('newerVersion')) return 'newerVersion';
  return statuses.includes('pending') ? 'pending' : 'complete';
}

/** Mutates and saves `checkpoint` after the merge commits. */
async function mergeChange(
  { context, onMerge }: SyncDependencies,
  checkpoint: Checkpoint,
  { file, readContent }: FileChange,
): Promise<void> {
  const content = await readContent();
  if (content.status === 'pending') return;
  if (content.status === 'valid') {
    const hasChanged = await mergeDocument(context, content.logDocument);
    if (hasChanged) onMerge();
  }
  checkpoint.cursor[file.id] = { revision: file.revision, status: content.status };
  await saveCheckpoint(context, checkpoint);
}

/** Merges every changed cloud file, then writes this installation's files if they are out of date. */
export async function synchronizeLog(
  dependencies: SyncDependencies,
  signal: AbortSignal,
): Promise<SyncOutcome> {
  const { context, cloudFileStore, syncFileNameStorage } = dependencies;
  const cloudArea = createCloudArea(cloudFileStore, signal);
  const checkpoint = await loadCheckpoint(context, syncFileNameStorage);

  const { files, changes } = await cloudArea.pull(checkpoint.cursor);
  let downloadError: CloudError | undefined;
  for (const change of changes) {
    try {
      await mergeChange(dependencies, checkpoint, change);
    } catch (error) {
      // A failed download blocks neither the other files nor the upload, so the run rejects at its end.
      if (!(error instanceof CloudError)) throw error;
      downloadError ??= error;
    }
  }
  // The push replaces a listed revision in the cursor, which would then count as pending.
  const outcome = getOutcome(files, checkpoint);
  await pushChanges(context, cloudArea, checkpoint, files);
  if (downloadError) throw downloadError;
  return outcome;
}
