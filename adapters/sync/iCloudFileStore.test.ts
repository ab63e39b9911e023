import { CloudStorage, CloudStorageError } from 'react-native-cloud-storage';

import { iCloudFileStore } from './iCloudFileStore';

jest.mock('react-native-cloud-storage', () => ({
  ...jest.requireActual('react-native-cloud-storage'),
  CloudStorage: {},
}));

const GZIP_HEADER = Uint8Array.of(0x1f, 0x8b, 0x08, 0x00);
const FILE = { id: 'a.gz', name: 'a.gz', revision: '1772400600:8', byteCount: 8 };
const PENDING_FILE = { ...FILE, revision: 'pending', byteCount: 0 };

/** The container's local directory: each entry's text by name, or null for a subdirectory. */
let entries;

function createError(code) {
  return new CloudStorageError('Native call failed', code);
}

function readEntry(name) {
  if (!entries.has(name)) throw createError('ERR_FILE_NOT_FOUND');
  return entries.get(name);
}

beforeEach(() => {
  entries = new Map();
  Object.assign(CloudStorage, {
    isCloudAvailable: jest.fn(async () => true),
    readdir: jest.fn(async () => [...entries.keys()]),
    exists: jest.fn(async (name) => entries.has(name)),
    readFile: jest.fn(async (name) => readEntry(name)),
    writeFile: jest.fn(async (name, text) => void entries.set(name, text)),
    triggerSync: jest.fn(async () => undefined),
    unlink: jest.fn(async (name) => {
      if (!entries.delete(name)) throw createError('ERR_DELETE_ERROR');
    }),
    stat: jest.fn(async (name) => {
      const text = readEntry(name);
      return { size: text?.length ?? 64, mtimeMs: 1772400600123.5, isDirectory: () => text === null };
    }),
  });
});

afterEach(() => jest.useRealTimers());

it.each(['requestAccess', 'listFiles'])(
  '%s rejects with signedOut without an iCloud account',
  async (method) => {
    CloudStorage.isCloudAvailable.mockResolvedValue(false);
    await expect(iCloudFileStore[method]()).rejects.toMatchObject({ reason: 'signedOut' });
  },
);

describe('listFiles', () => {
  it('derives the revision from the modification time and the size', async () => {
    entries.set('a.gz', 'H4sIAA==');
    expect(await iCloudFileStore.listFiles()).toEqual([FILE]);
  });

  it('keeps the revision when the modification time loses its fraction of a second', async () => {
    const writtenFile = await iCloudFileStore.writeFile('a.gz', GZIP_HEADER, null);
    CloudStorage.stat.mockResolvedValue({ size: 8, mtimeMs: 1772400600000 });
    expect(await iCloudFileStore.listFiles()).toEqual([writtenFile]);
  });

  it('omits directories and hidden files', async () => {
    entries.set('Documents', null).set('.DS_Store', '');
    expect(await iCloudFileStore.listFiles()).toEqual([]);
  });

  it('lists a placeholder under the name of its file', async () => {
    entries.set('.a.gz.icloud', '');
    expect(await iCloudFileStore.listFiles()).toEqual([PENDING_FILE]);
  });

  it('starts the download of a placeholder', async () => {
    entries.set('.a.gz.icloud', '');
    await iCloudFileStore.listFiles();
    expect(CloudStorage.triggerSync).toHaveBeenCalledWith('a.gz', 'app_data');
  });

  it('lists a file once when its placeholder also exists', async () => {
    entries.set('.a.gz.icloud', '').set('a.gz', 'H4sIAA==');
    expect(await iCloudFileStore.listFiles()).toEqual([FILE]);
  });

  it('lists a file whose download cannot start', async () => {
    entries.set('a.gz', 'H4sIAA==');
    CloudStorage.triggerSync.mockRejectedValue(createError('ERR_FILE_NOT_DOWNLOADABLE'));
    expect(await iCloudFileStore.listFiles()).toEqual([FILE]);
  });

  it.each([
    ['ERR_DIRECTORY_NOT_FOUND', 'signedOut'],
    ['ERR_NETWORK_ERROR', 'timeout'],
    ['ERR_READ_ERROR', 'unavailable'],
  ])('maps %s to the reason %s', async (code, reason) => {
    CloudStorage.readdir.mockRejectedValue(createError(code));
    await expect(iCloudFileStore.listFiles()).rejects.toMatchObject({ name: 'CloudError', reason });
  });

  it('rejects with timeout after 45 seconds', async () => {
    jest.useFakeTimers();
    CloudStorage.readdir.mockReturnValue(new Promise(() => {}));
    const result = iCloudFileStore.listFiles().catch((error) => error);
    await jest.advanceTimersByTimeAsync(45_000);
    expect(await result).toMatchObject({ reason: 'timeout' });
  });
});

describe('with version 3.1.1 of the library', () => {
  const resolveAfter = (delayMs, value) => new Promise((resolve) => setTimeout(resolve, delayMs, value));

  it('waits for a listing that takes 30 seconds', async () => {
    jest.useFakeTimers();
    entries.set('a.gz', 'H4sIAA==');
    CloudStorage.readdir.mockReturnValue(resolveAfter(30_000, ['a.gz']));
    const result = iCloudFileStore.listFiles();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await result).toEqual([FILE]);
  });

  it.each(['ERR_FILE_NOT_FOUND', 'ERR_STAT_ERROR'])(
    'lists a file that is not on the disk as pending when stat fails with %s',
    async (code) => {
      CloudStorage.readdir.mockResolvedValue(['Documents', 'a.gz']);
      CloudStorage.stat.mockRejectedValue(createError(code));
      expect(await iCloudFileStore.listFiles()).toEqual([PENDING_FILE]);
    },
  );

  it('lists a file that is deleted before its download starts', async () => {
    CloudStorage.readdir.mockResolvedValue(['a.gz']);
    CloudStorage.triggerSync.mockRejectedValue(createError('ERR_FILE_NOT_FOUND'));
    expect(await iCloudFileStore.listFiles()).toEqual([PENDING_FILE]);
  });

  it('waits for a read that downloads 3 MB in 80 seconds', async () => {
    jest.useFakeTimers();
    CloudStorage.readFile.mockReturnValue(resolveAfter(80_000, 'H4sIAA=='));
    const result = iCloudFileStore.readFile({ ...FILE, byteCount: 3_000_000 });
    await jest.advanceTimersByTimeAsync(80_000);
    expect(await result).toEqual(GZIP_HEADER);
  });
});

describe('readFile', () => {
  it('decodes the stored base64', async () => {
    entries.set('a.gz', 'H4sIAA==');
    expect(await iCloudFileStore.readFile(FILE)).toEqual(GZIP_HEADER);
  });

  it('returns null for a file that was listed as a placeholder', async () => {
    entries.set('a.gz', 'H4sIAA==');
    expect(await iCloudFileStore.readFile(PENDING_FILE)).toBeNull();
  });

  it.each(['ERR_FILE_NOT_FOUND', 'ERR_READ_ERROR'])('returns null on %s', async (code) => {
    CloudStorage.readFile.mockRejectedValue(createError(code));
    expect(await iCloudFileStore.readFile(FILE)).toBeNull();
  });

  it('returns empty content when the file is not base64', async () => {
    entries.set('a.gz', '{"稽古":1}');
    expect(await iCloudFileStore.readFile(FILE)).toEqual(new Uint8Array());
  });
});

describe('writeFile', () => {
  it('stores the content as base64 in the app data scope', async () => {
    await iCloudFileStore.writeFile('a.gz', GZIP_HEADER, null);
    expect(CloudStorage.writeFile).toHaveBeenCalledWith('a.gz', 'H4sIAA==', 'app_data');
  });

  it('returns the revision of the written file', async () => {
    expect(await iCloudFileStore.writeFile('a.gz', GZIP_HEADER, null)).toEqual(FILE);
  });

  it('rejects with unavailable when the write fails', async () => {
    CloudStorage.writeFile.mockRejectedValue(createError('ERR_WRITE_ERROR'));
    await expect(iCloudFileStore.writeFile('a.gz', GZIP_HEADER, null)).rejects.toMatchObject({
      reason: 'unavailable',
    });
  });
});

describe('deleteFile', () => {
  it.each(['a.gz', '.a.gz.icloud'])('removes the entry %s only', async (entryName) => {
    entries.set(entryName, '').set('b.gz', '');
    await iCloudFileStore.deleteFile(FILE);
    expect([...entries.keys()]).toEqual(['b.gz']);
  });

  it('resolves when the file does not exist', async () => {
    await expect(iCloudFileStore.deleteFile(FILE)).resolves.toBeUndefined();
  });
});
