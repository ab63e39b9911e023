import {
  CloudError,
  SYNC_TIMEOUT_MS,
  type CloudFile,
  type CloudFileStore,
} from '@/adapters/sync/CloudFileStore';

type CloudFault = 'offline' | 'signedOut' | 'refused' | 'timeout';

type FakeCloudFileStore = CloudFileStore & {
  /** Every later request rejects with `fault` as its reason; `timeout` rejects after SYNC_TIMEOUT_MS. */
  setFault(fault: CloudFault | null): void;
};

/** An in-memory store. Like Google Drive, it allows several files with one name. */
export function createFakeCloudFileStore(): FakeCloudFileStore {
  const entriesById = new Map<string, { file: CloudFile; content: Uint8Array }>();
  let currentFault: CloudFault | null = null;
  let writeCount = 0;

  async function simulateRequest(): Promise<void> {
    const fault = currentFault;
    if (fault === null) return;
    if (fault === 'timeout') await new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS));
    throw new CloudError(fault, `Injected fault ${fault}`);
  }

  return {
    provider: 'iCloud',
    requestAccess: simulateRequest,
    async listFiles() {
      await simulateRequest();
      return [...entriesById.values()].map(({ file }) => file);
    },
    async readFile({ id }) {
      await simulateRequest();
      return entriesById.get(id)?.content ?? null;
    },
    async writeFile(name, content, existingFileId) {
      await simulateRequest();
      writeCount += 1;
      const id =
        existingFileId !== null && entriesById.has(existingFileId) ? existingFileId : `file-${writeCount}`;
      const file = { id, name, revision: `revision-${writeCount}` };
      entriesById.set(id, { file, content });
      return file;
    },
    async deleteFile({ id }) {
      await simulateRequest();
      entriesById.delete(id);
    },
    setFault(fault) {
      currentFault = fault;
    },
  };
}
