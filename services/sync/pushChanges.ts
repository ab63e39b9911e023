import type { CloudFile } from '@/adapters/sync/CloudFileStore';
import { markDeltaRecords, readSyncState } from '@/database/syncState';
import { createDocument } from '@/services/backup/createDocument';
import type { LogDocument } from '@/services/backup/LogDocument';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings } from '@/services/settings/settings';

import { getFileStatus, saveCheckpoint, type Checkpoint } from './checkpoint';
import type { CloudArea } from './CloudArea';
import { createDelta } from './delta';

/** `listedFile` is undefined when the cloud has no file called `name`. */
type OwnFile = { name: string; listedFile: CloudFile | undefined };

/** A retried upload can leave two files with one name on Google Drive; the one with `confirmedId` is preferred. */
function findOwnFile(files: CloudFile[], name: string, confirmedId: string | undefined): OwnFile {
  const namedFiles = files.filter((file) => file.name === name);
  return { name, listedFile: namedFiles.find(({ id }) => id === confirmedId) ?? namedFiles[0] };
}

/** An own file that could not be merged may hold records that the database lacks. */
function isReplaceable({ listedFile }: OwnFile, checkpoint: Checkpoint): boolean {
  return !listedFile || ['valid', 'invalid'].includes(getFileStatus(listedFile, checkpoint));
}

/** Returns whether a confirmed `upload` is missing from the cloud or was replaced by another revision. */
function isUploadLost({ listedFile }: OwnFile, upload: { revision: string } | null): boolean {
  return upload !== null && upload.revision !== listedFile?.revision;
}

/** Writes the own delta or snapshot if the listed `files` are out of date. Mutates and saves `checkpoint`. */
export async function pushChanges(
  context: ServiceContext,
  cloudArea: CloudArea,
  checkpoint: Checkpoint,
  files: CloudFile[],
): Promise<void> {
  const { fileName, snapshot, delta } = checkpoint;
  const snapshotFile = findOwnFile(files, fileName, snapshot?.id);
  const deltaFile = findOwnFile(files, `delta-${fileName}`, delta?.id);
  if (!isReplaceable(snapshotFile, checkpoint) || !isReplaceable(deltaFile, checkpoint)) return;

  // These are read before the records, so that an edit during the push causes another push.
  const { changeCount } = await readSyncState(context.database);
  const { rank } = await readSettings(context);
  const logVersion = JSON.stringify({ changeCount, rank });
  const isSnapshotLost = isUploadLost(snapshotFile, snapshot);
  if (logVersion === checkpoint.logVersion && !isSnapshotLost && !isUploadLost(deltaFile, delta)) return;

  async function uploadDocument(logDocument: LogDocument, { name, listedFile }: OwnFile) {
    const { id, revision } = await cloudArea.push(logDocument, name, listedFile?.id ?? null);
    checkpoint.cursor[id] = { revision, status: 'valid' };
    return { id, revision };
  }

  const deltaDocument = isSnapshotLost ? null : await createDelta(context, checkpoint);
  if (deltaDocument) {
    await markDeltaRecords(context.database, changeCount);
    const upload = await uploadDocument(deltaDocument, deltaFile);
    checkpoint.delta = { ...upload, firstUploadedAt: delta?.firstUploadedAt ?? context.getCurrentTime() };
  } else {
    // A first upload that times out may still create the file, so hasEverSynced must already be true.
    await saveCheckpoint(context, checkpoint);
    const upload = await uploadDocument(await createDocument(context), snapshotFile);
    checkpoint.snapshot = { ...upload, changeCount, uploadedAt: context.getCurrentTime() };
    checkpoint.delta = null;
  }
  checkpoint.logVersion = logVersion;
  await saveCheckpoint(context, checkpoint);
}
