import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { decodeBase64, encodeBase64 } from './base64';
import { CloudError, type CloudErrorReason, type CloudFile, type CloudFileStore } from './CloudFileStore';
import { runCloudRequest } from './runCloudRequest';

const { DIRECTORY_NOT_FOUND, FILE_NOT_DOWNLOADABLE, FILE_NOT_FOUND, READ_ERROR } = CloudStorageErrorCode;
const SCOPE = CloudStorageScope.AppData;

// Until iOS has downloaded a file, the directory holds a placeholder named `.<name>.icloud` instead.
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;
const PENDING_REVISION = 'pending';

/**
 * Reads and writes the local copy of the app's iCloud container; iOS transfers it in the background.
 * A file's id is its name. Content is stored as base64, because only the library's text write is atomic.
 */
export const iCloudFileStore: CloudFileStore = {
  provider: 'iCloud',

  requestAccess: assertSignedIn,

  async listFiles() {
    await assertSignedIn();
    const entryNames = await runRequest(() => CloudStorage.readdir('/', SCOPE));
    const names = new Set(entryNames.map((entryName) => entryName.replace(PLACEHOLDER_PATTERN, '$1')));
    const visibleNames = [...names].filter((name) => !name.startsWith('.'));
    const files = (await Promise.all(visibleNames.map(readFileMetadata))).filter((file) => file !== null);
    await Promise.all(files.map(startDownload));
    return files;
  },

  async readFile({ name, revision }) {
    if (revision === PENDING_REVISION) return null;
    const text = await runOptionalRequest(
      () => CloudStorage.readFile(name, SCOPE),
      [FILE_NOT_FOUND, READ_ERROR],
    );
    if (text === null) return null;
    // A corrupt file must not pause sync. Empty content fails the caller's validation, which ignores the file.
    return decodeBase64(text).catch(() => new Uint8Array());
  },

  async writeFile(name, content) {
    const text = await encodeBase64(content);
    await runRequest(() => CloudStorage.writeFile(name, text, SCOPE));
    const stat = await runRequest(() => CloudStorage.stat(name, SCOPE));
    return { id: name, name, revision: formatRevision(stat) };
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

/** Returns null when `name` is a directory, such as the container's `Documents`. */
async function readFileMetadata(name: string): Promise<CloudFile | null> {
  const stat = await runOptionalRequest(() => CloudStorage.stat(name, SCOPE), [FILE_NOT_FOUND]);
  if (stat?.isDirectory()) return null;
  return { id: name, name, revision: stat ? formatRevision(stat) : PENDING_REVISION };
}

function formatRevision(stat: { mtimeMs: number; size: number }): string {
  return `${stat.mtimeMs}:${stat.size}`;
}

async function startDownload({ name }: CloudFile): Promise<void> {
  await runOptionalRequest(() => CloudStorage.triggerSync(name, SCOPE), [FILE_NOT_DOWNLOADABLE]);
}

function runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return runCloudRequest(sendRequest, classifyError);
}

/** Returns null when the request fails with one of `ignoredCodes`. */
function runOptionalRequest<Result>(
  sendRequest: () => Promise<Result>,
  ignoredCodes: CloudStorageErrorCode[],
): Promise<Result | null> {
  return runRequest(() =>
    sendRequest().catch((error: unknown) => {
      if (error instanceof CloudStorageError && ignoredCodes.includes(error.code)) return null;
      throw error;
    }),
  );
}

function classifyError(error: unknown): CloudErrorReason {
  // DIRECTORY_NOT_FOUND means that iOS provides no container, as when iCloud Drive is off for this app.
  return error instanceof CloudStorageError && error.code === DIRECTORY_NOT_FOUND
    ? 'signedOut'
    : 'unavailable';
}
