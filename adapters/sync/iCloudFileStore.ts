import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { decodeBase64, encodeBase64 } from './base64';
import {
  CloudError,
  getRequestTimeoutMs,
  type CloudErrorReason,
  type CloudFile,
  type CloudFileStore,
} from './CloudFileStore';
import { runCloudRequest } from './runCloudRequest';

const { DIRECTORY_NOT_FOUND, FILE_NOT_DOWNLOADABLE, FILE_NOT_FOUND, NETWORK_ERROR, READ_ERROR, STAT_ERROR } =
  CloudStorageErrorCode;
const SCOPE = CloudStorageScope.AppData;

// Until iOS has downloaded a file, the directory holds a placeholder named `.<name>.icloud` instead. Version 3.1.0
// of the library lists that name; 3.1.1 lists `<name>`, also before the placeholder exists.
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;
const PENDING_REVISION = 'pending';
const SYNC_FILE_EXTENSION = '.gz';

// From 3.1.1, a listing and each call on a file that is not on the disk first wait this long for a metadata query.
const METADATA_QUERY_TIMEOUT_MS = 30_000;

/**
 * Reads and writes the local copy of the app's iCloud container; iOS transfers it in the background.
 * A file's id is its name. Content is stored as base64, because only the library's text write is atomic.
 */
export const iCloudFileStore: CloudFileStore = {
  provider: 'iCloud',

  requestAccess: assertSignedIn,

  // The iCloud account belongs to the system.
  signOut: async () => {},

  async listFiles() {
    await assertSignedIn();
    const entryNames = await runRequest(() => CloudStorage.readdir('/', SCOPE));
    const names = new Set(entryNames.map((entryName) => entryName.replace(PLACEHOLDER_PATTERN, '$1')));
    // The container also holds the directory `Documents`, for which `stat` can fail.
    const fileNames = [...names].filter((name) => name.endsWith(SYNC_FILE_EXTENSION));
    const files = await Promise.all(fileNames.map(readFileMetadata));
    await Promise.all(files.map(startDownload));
    return files;
  },

  async readFile({ name, revision, byteCount }) {
    if (revision === PENDING_REVISION) return null;
    const text = await runOptionalRequest(
      () => CloudStorage.readFile(name, SCOPE),
      [FILE_NOT_FOUND, READ_ERROR],
      byteCount,
    );
    if (text === null) return null;
    // A corrupt file must not pause sync. Empty content fails the caller's validation, which ignores the file.
    return decodeBase64(text).catch(() => new Uint8Array());
  },

  async writeFile(name, content) {
    const text = await encodeBase64(content);
    await runRequest(() => CloudStorage.writeFile(name, text, SCOPE), text.length);
    return toCloudFile(name, await runRequest(() => CloudStorage.stat(name, SCOPE)));
  },

  async deleteFile({ name }) {
    for (const entryName of [name, `.${name}.icloud`]) {
      const exists = await runRequest(() => CloudStorage.exists(entryName, SCOPE));
      if (exists) await runRequest(() => CloudStorage.unlink(entryName, SCOPE));
    }
  },
};

async function assertSignedIn(): Promise<void> {
  const isAvailable = await runRequest(() => CloudStorage.isCloudAvailable());
  if (!isAvailable) throw new CloudError('signedOut', 'CloudStorage.isCloudAvailable returned false');
}

async function readFileMetadata(name: string): Promise<CloudFile> {
  const stat = await runOptionalRequest(() => CloudStorage.stat(name, SCOPE), [FILE_NOT_FOUND, STAT_ERROR]);
  return stat ? toCloudFile(name, stat) : { id: name, name, revision: PENDING_REVISION, byteCount: 0 };
}

/**
 * The revision uses whole seconds. If iCloud dropped the fraction of `mtimeMs` after an upload, the own file would
 * look replaced, and every run would upload it again.
 */
function toCloudFile(name: string, { mtimeMs, size }: { mtimeMs: number; size: number }): CloudFile {
  return { id: name, name, revision: `${Math.floor(mtimeMs / 1000)}:${size}`, byteCount: size };
}

async function startDownload({ name }: CloudFile): Promise<void> {
  await runOptionalRequest(
    () => CloudStorage.triggerSync(name, SCOPE),
    [FILE_NOT_DOWNLOADABLE, FILE_NOT_FOUND],
  );
}

/** `byteCount` is the size of the file that the request transfers: from 3.1.1, a read waits for the download. */
function runRequest<Result>(sendRequest: () => Promise<Result>, byteCount = 0): Promise<Result> {
  return runCloudRequest(
    sendRequest,
    classifyError,
    METADATA_QUERY_TIMEOUT_MS + getRequestTimeoutMs(byteCount),
  );
}

/** Returns null when the request fails with one of `ignoredCodes`. */
function runOptionalRequest<Result>(
  sendRequest: () => Promise<Result>,
  ignoredCodes: CloudStorageErrorCode[],
  byteCount = 0,
): Promise<Result | null> {
  return runRequest(
    () =>
      sendRequest().catch((error: unknown) => {
        if (error instanceof CloudStorageError && ignoredCodes.includes(error.code)) return null;
        throw error;
      }),
    byteCount,
  );
}

function classifyError(error: unknown): CloudErrorReason {
  const code = error instanceof CloudStorageError ? error.code : null;
  // iOS provides no container, as when iCloud Drive is off for this app.
  if (code === DIRECTORY_NOT_FOUND) return 'signedOut';
  // The metadata query timed out.
  if (code === NETWORK_ERROR) return 'timeout';
  return 'unavailable';
}
