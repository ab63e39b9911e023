import type { CloudFile, CloudFileStore } from '@/adapters/sync/CloudFileStore';
import type { SyncFileNameStorage } from '@/adapters/sync/SyncFileNameStorage';
import { readSyncState } from '@/database/syncState';
import { createDocument } from '@/services/backup/createDocument';
import { mergeDocument } from '@/services/backup/mergeDocument';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings } from '@/services/settings/settings';

import { loadCheckpoint, saveCheckpoint, type Checkpoint } from './checkpoint';
import { createCloudArea, type CloudArea, type FileChange } from './CloudArea';

export type SyncDependencies = {
  context: ServiceContext;
  cloudFileStore: CloudFileStore;
  syncFileNameStorage: SyncFileNameStorage;
  /** Called after a merge changed local records or the rank. */
  onMerge(): void;
};

/** `pending`: a listed file was not readable yet. `newerVersion`: a listed file needs an app update. */
export type SyncOutcome = 'complete' | 'pending' | 'newerVersion';

/** Returns a value that changes with every write to a record or to the rank. */
async function readLogVersion(context: ServiceContext): Promise<string> {
  const { changeCount } = await readSyncState(context.database);
  const { rank } = await readSettings(context);
  return JSON.stringify({ changeCount, rank });
}

/** A retried upload can leave two files with one name on Google Drive; the confirmed one is preferred. */
function findOwnFile(files: CloudFile[], { fileName, lastPush }: Checkpoint): CloudFile | undefined {
  const ownFiles = files.filter(({ name }) => name === fileName);
  return ownFiles.find(({ id }) => id === lastPush?.fileId) ?? ownFiles[0];
}

function getFileStatus(file: CloudFile, { cursor }: Checkpoint) {
  const entry = cursor[file.id];
  return entry?.revision === file.revision ? entry.status : 'pending';
}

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

async function pushIfChanged(
  context: ServiceContext,
  cloudArea: CloudArea,
  checkpoint: Checkpoint,
  ownFile: CloudFile | undefined,
): Promise<void> {
  const { fileName, cursor, lastPush } = checkpoint;
  // Read before the records, so that an edit during the push causes another push.
  const logVersion = await readLogVersion(context);
  if (lastPush?.logVersion === logVersion && lastPush.revision === ownFile?.revision) return;
  const { id, revision } = await cloudArea.push(await createDocument(context), fileName, ownFile?.id ?? null);
  await saveCheckpoint(context, {
    ...checkpoint,
    cursor: { ...cursor, [id]: { revision, status: 'valid' } },
    lastPush: { fileId: id, revision, logVersion },
  });
}

/** Merges every changed cloud file, then writes this installation's file if it is out of date. */
export async function synchronizeLog(
  dependencies: SyncDependencies,
  signal: AbortSignal,
): Promise<SyncOutcome> {
  const { context, cloudFileStore, syncFileNameStorage } = dependencies;
  const cloudArea = createCloudArea(cloudFileStore, signal);
  const checkpoint = await loadCheckpoint(context, syncFileNameStorage);

  const { files, changes } = await cloudArea.pull(checkpoint.cursor);
  for (const change of changes) await mergeChange(dependencies, checkpoint, change);

  // An own file that could not be merged may hold records that the database lacks, so it is not replaced.
  const ownFile = findOwnFile(files, checkpoint);
  if (ownFile === undefined || getOutcome([ownFile], checkpoint) === 'complete') {
    await pushIfChanged(context, cloudArea, checkpoint, ownFile);
  }
  return getOutcome(files, checkpoint);
}
