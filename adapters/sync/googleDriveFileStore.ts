import { z } from 'zod';

import type { AccessTokenProvider } from './AccessTokenProvider';
import { CloudError, type CloudFile, type CloudFileStore } from './CloudFileStore';
import { parseJsonBody, sendDriveRequest } from './sendDriveRequest';

const APP_DATA_FOLDER_ID = 'appDataFolder';
const FILE_FIELDS = 'id,name,md5Checksum,size';

// Drive returns `size`, an int64, as a string.
const fileSchema = z
  .object({ id: z.string(), name: z.string(), md5Checksum: z.string(), size: z.coerce.number() })
  .transform(({ id, name, md5Checksum, size }): CloudFile => ({
    id,
    name,
    revision: md5Checksum,
    byteCount: size,
  }));

const filePageSchema = z.object({ files: z.array(fileSchema), nextPageToken: z.string().optional() });

/** Stores files in the Drive app data folder through REST v3. `baseUrl` is the API origin. */
export function createGoogleDriveFileStore(
  baseUrl: string,
  tokenProvider: AccessTokenProvider,
): CloudFileStore {
  const filesUrl = `${baseUrl}/drive/v3/files`;
  const uploadsUrl = `${baseUrl}/upload/drive/v3/files`;

  async function fetchFilePage(pageToken: string | undefined) {
    const query = new URLSearchParams({
      spaces: APP_DATA_FOLDER_ID,
      fields: `nextPageToken,files(${FILE_FIELDS})`,
    });
    if (pageToken) query.set('pageToken', pageToken);

    const response = await sendDriveRequest(tokenProvider, { method: 'GET', url: `${filesUrl}?${query}` });
    const page = response && parseJsonBody(response, filePageSchema);
    if (!page) throw new CloudError('unavailable', 'Google Drive returned no valid file list');
    return page;
  }

  /** Returns the URL that receives the content, or null when the file at `url` does not exist. */
  async function startUpload(
    method: 'POST' | 'PATCH',
    url: string,
    metadata: object,
  ): Promise<string | null> {
    const response = await sendDriveRequest(tokenProvider, {
      method,
      // The other upload types are for files of 5 MB or less.
      url: `${url}?${new URLSearchParams({ uploadType: 'resumable', fields: FILE_FIELDS })}`,
      headers: { 'Content-Type': 'application/json; charset=UTF-8' },
      body: JSON.stringify(metadata),
    });
    if (!response) return null;

    const location = response.headers.get('Location');
    if (!location?.startsWith(`${baseUrl}/`)) {
      throw new CloudError('unavailable', `The Location header is missing or outside baseUrl ${baseUrl}`);
    }
    return location;
  }

  async function uploadContent(url: string, content: Uint8Array): Promise<CloudFile> {
    const response = await sendDriveRequest(tokenProvider, {
      method: 'PUT',
      url,
      headers: { 'Content-Type': 'application/octet-stream' },
      body: new Uint8Array(content),
      byteCount: content.length,
    });
    const file = response && parseJsonBody(response, fileSchema);
    if (!file) throw new CloudError('unavailable', 'Google Drive returned no valid file for the upload');
    return file;
  }

  return {
    provider: 'googleDrive',

    requestAccess: () => tokenProvider.requestAccess(),

    signOut: () => tokenProvider.signOut(),

    async listFiles() {
      const files: CloudFile[] = [];
      let pageToken: string | undefined;
      do {
        // A page can be empty and still have a nextPageToken.
        const page = await fetchFilePage(pageToken);
        files.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return files;
    },

    async readFile({ id, byteCount }) {
      const response = await sendDriveRequest(tokenProvider, {
        method: 'GET',
        url: `${filesUrl}/${id}?alt=media`,
        byteCount,
      });
      return response?.body ?? null;
    },

    async writeFile(name, content, existingFileId) {
      const updateUrl = existingFileId
        ? await startUpload('PATCH', `${uploadsUrl}/${existingFileId}`, {})
        : null;
      const uploadUrl =
        updateUrl ?? (await startUpload('POST', uploadsUrl, { name, parents: [APP_DATA_FOLDER_ID] }));
      if (!uploadUrl) throw new CloudError('unavailable', `Creating the file ${name} returned status 404`);
      return uploadContent(uploadUrl, content);
    },

    async deleteFile({ id }) {
      await sendDriveRequest(tokenProvider, { method: 'DELETE', url: `${filesUrl}/${id}` });
    },
  };
}
