import { once } from 'node:events';

import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

import { sendDriveError, sendJson, startFakeDriveServer } from '@/test/fakes/fakeDriveServer';

import { CloudError } from './CloudFileStore';
import { createGoogleDriveFileStore } from './googleDriveFileStore';

// expo/fetch needs its native module. Node's fetch is outside the sandbox, whose global fetch is Expo's.
jest.mock('expo/fetch', () => ({ fetch: jest.requireActual('node:vm').runInThisContext('fetch') }));

const CONTENT = strToU8('abc');
const CONTENT_MD5 = '900150983cd24fb0d6963f7d28e17f72';

let server;
let tokenProvider;
let store;

function createFakeTokenProvider() {
  let validTokens = ['token-1', 'token-2'];
  return {
    async requestAccess() {
      validTokens = ['token-3'];
    },
    async signOut() {
      validTokens = [];
    },
    async getAccessToken() {
      if (validTokens.length === 0) throw new CloudError('signedOut', 'validTokens is empty');
      return validTokens[0];
    },
    async invalidateAccessToken(accessToken) {
      validTokens = validTokens.filter((token) => token !== accessToken);
    },
  };
}

function queueError(status, driveReason) {
  server.interceptNextRequest((response) => sendDriveError(response, status, driveReason));
}

function queueJson(body) {
  server.interceptNextRequest((response) => sendJson(response, 200, body));
}

function queueUploadLocation(location) {
  server.interceptNextRequest((response) => response.writeHead(200, { Location: location }).end());
}

beforeEach(async () => {
  server = await startFakeDriveServer();
  tokenProvider = createFakeTokenProvider();
  store = createGoogleDriveFileStore(server.baseUrl, tokenProvider);
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stopServer();
});

describe('listFiles', () => {
  it('keeps files with duplicate names apart by id', async () => {
    server.addFile('a.gz', CONTENT);
    server.addFile('a.gz', CONTENT);
    expect(await store.listFiles()).toEqual([
      { id: 'file-1', name: 'a.gz', revision: CONTENT_MD5, byteCount: 3 },
      { id: 'file-2', name: 'a.gz', revision: CONTENT_MD5, byteCount: 3 },
    ]);
  });

  it('follows nextPageToken through an empty page', async () => {
    queueJson({
      files: [{ id: 'first', name: 'a.gz', md5Checksum: '1', size: '3' }],
      nextPageToken: '~!page+2=',
    });
    queueJson({ files: [], nextPageToken: 'page-3' });
    queueJson({ files: [{ id: 'last', name: 'b.gz', md5Checksum: '2', size: '3' }] });

    expect((await store.listFiles()).map(({ id }) => id)).toEqual(['first', 'last']);
    expect(server.requests.map(({ query }) => query.get('pageToken'))).toEqual([null, '~!page+2=', 'page-3']);
  });

  it('rejects instead of returning a partial list when a later page fails', async () => {
    queueJson({
      files: [{ id: 'first', name: 'a.gz', md5Checksum: '1', size: '3' }],
      nextPageToken: 'page-2',
    });
    queueError(500, 'backendError');
    await expect(store.listFiles()).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it.each(['<html></html>', '{}'])('rejects with unavailable for the body %s', async (body) => {
    server.interceptNextRequest((response) => response.end(body));
    await expect(store.listFiles()).rejects.toMatchObject({ reason: 'unavailable' });
  });
});

describe('readFile', () => {
  it('selects the file by id', async () => {
    server.addFile('a.gz', 'first');
    server.addFile('a.gz', 'second');
    expect(strFromU8(await store.readFile({ id: 'file-2', name: 'a.gz' }))).toBe('second');
  });

  it('returns null for a file that was deleted after the listing', async () => {
    expect(await store.readFile({ id: 'deleted', name: 'a.gz' })).toBeNull();
  });
});

describe('writeFile', () => {
  it.each([null, 'deleted'])('creates a file when existingFileId is %p', async (existingFileId) => {
    const file = await store.writeFile('a.gz', CONTENT, existingFileId);
    expect(file).toEqual({ id: 'file-1', name: 'a.gz', revision: CONTENT_MD5, byteCount: 3 });
  });

  it('replaces the content of existingFileId only', async () => {
    server.addFile('a.gz', 'first');
    server.addFile('a.gz', 'second');
    await store.writeFile('a.gz', CONTENT, 'file-2');
    expect([...server.files.values()].map(({ content }) => String(content))).toEqual(['first', 'abc']);
  });

  it('preserves a Japanese file name', async () => {
    expect((await store.writeFile('稽古帳.gz', CONTENT, null)).name).toBe('稽古帳.gz');
  });

  it('preserves compressed Japanese content', async () => {
    const file = await store.writeFile('a.gz', gzipSync(strToU8('𠮷田先生と地稽古')), null);
    expect(strFromU8(gunzipSync(await store.readFile(file)))).toBe('𠮷田先生と地稽古');
  });

  it('creates no second file when an update fails with status 503', async () => {
    server.addFile('a.gz', 'first');
    queueError(503, 'backendError');
    await expect(store.writeFile('a.gz', CONTENT, 'file-1')).rejects.toMatchObject({ reason: 'unavailable' });
    expect(server.files.size).toBe(1);
  });

  it('rejects with unavailable when the upload URL has expired', async () => {
    queueUploadLocation(`${server.baseUrl}/expired`);
    await expect(store.writeFile('a.gz', CONTENT, null)).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('sends nothing to an upload URL outside baseUrl', async () => {
    store = createGoogleDriveFileStore(`${server.baseUrl}/api`, tokenProvider);
    queueUploadLocation(`${server.baseUrl}/api-other/upload`);
    await expect(store.writeFile('a.gz', CONTENT, null)).rejects.toMatchObject({ reason: 'unavailable' });
    expect(server.requests).toHaveLength(1);
  });
});

describe('deleteFile', () => {
  it('deletes the file by id', async () => {
    server.addFile('a.gz', CONTENT);
    server.addFile('a.gz', CONTENT);
    await store.deleteFile({ id: 'file-1', name: 'a.gz' });
    expect([...server.files.keys()]).toEqual(['file-2']);
  });

  it('resolves when the file does not exist', async () => {
    await expect(store.deleteFile({ id: 'deleted', name: 'a.gz' })).resolves.toBeUndefined();
  });
});

describe('authorization', () => {
  it('rejects with signedOut after signOut', async () => {
    await store.signOut();
    await expect(store.listFiles()).rejects.toMatchObject({ reason: 'signedOut' });
  });

  it('lists the files of a signed-out user after requestAccess', async () => {
    server.addFile('a.gz', CONTENT);
    await store.signOut();
    await store.requestAccess();
    expect(await store.listFiles()).toHaveLength(1);
  });

  it('retries with a new token after status 401', async () => {
    queueError(401, 'authError');
    await store.listFiles();
    expect(server.requests.map(({ authorization }) => authorization)).toEqual([
      'Bearer token-1',
      'Bearer token-2',
    ]);
  });

  it('rejects with signedOut after a second status 401', async () => {
    queueError(401, 'authError');
    queueError(401, 'authError');
    await expect(store.listFiles()).rejects.toMatchObject({ reason: 'signedOut' });
  });
});

describe('a 3 MB file at 0.3 Mbit/s', () => {
  const byteCount = 3_000_000;
  const transferDurationMs = 80_000;

  /** Resolves with the next response, once transferDurationMs has passed since its request. */
  async function delayNextResponse() {
    const response = await new Promise((resolve) => server.interceptNextRequest(resolve));
    jest.advanceTimersByTime(transferDurationMs);
    return response;
  }

  beforeEach(() => jest.useFakeTimers());

  it('uploads', async () => {
    queueUploadLocation(`${server.baseUrl}/upload`);
    const result = store.writeFile('a.gz', new Uint8Array(byteCount), null);
    sendJson(await delayNextResponse(), 200, { id: 'a', name: 'a.gz', md5Checksum: '1', size: '3000000' });
    expect(await result).toMatchObject({ byteCount });
  });

  it('downloads', async () => {
    const result = store.readFile({ id: 'a', byteCount });
    (await delayNextResponse()).end(Buffer.alloc(byteCount));
    expect((await result).length).toBe(byteCount);
  });
});

describe('failures', () => {
  it.each([
    [403, 'storageQuotaExceeded', 'storageFull'],
    [403, 'rateLimitExceeded', 'unavailable'],
    [403, 'userRateLimitExceeded', 'unavailable'],
    [403, 'dailyLimitExceeded', 'unavailable'],
    [403, 'accessNotConfigured', 'notConfigured'],
    [403, 'insufficientPermissions', 'refused'],
    [404, 'notFound', 'unavailable'],
    [429, 'rateLimitExceeded', 'unavailable'],
    [500, 'internalError', 'unavailable'],
    [503, 'backendError', 'unavailable'],
  ])('maps status %d with %s to the reason %s', async (status, driveReason, reason) => {
    queueError(status, driveReason);
    await expect(store.listFiles()).rejects.toMatchObject({ name: 'CloudError', reason });
  });

  it('rejects with offline when the connection is reset', async () => {
    server.interceptNextRequest((response) => response.destroy());
    await expect(store.listFiles()).rejects.toMatchObject({ reason: 'offline' });
  });

  it.each([
    ['no response', () => undefined],
    ['an incomplete body', (response) => new Promise((resolve) => response.write('{"files":', resolve))],
  ])('aborts the request and rejects with timeout after 15 seconds of %s', async (_description, respond) => {
    jest.useFakeTimers();
    const pendingResponse = new Promise((resolve) => server.interceptNextRequest(resolve));
    const result = store.listFiles().catch((error) => error);
    const response = await pendingResponse;
    await respond(response);

    jest.advanceTimersByTime(15_000);

    await once(response, 'close');
    expect(await result).toMatchObject({ reason: 'timeout' });
  });
});
