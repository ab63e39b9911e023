import {
  CloudError,
  getRequestTimeoutMs,
  type CloudFile,
  type CloudFileStore,
} from '@/adapters/sync/CloudFileStore';

type CloudFault = 'offline' | 'signedOut' | 'refused' | 'timeout';

type FakeCloudFileStore = CloudFileStore & {
  /** Every later request rejects with `fault` as its reason; `timeout` rejects after 15 s. */
  setFault(fault: CloudFault | null): void;
  /** True between requestAccess and signOut. */
  isSignedIn(): boolean;
};

/** An in-memory store. Like Google Drive, it allows several files with one name. */
export function createFakeCloudFileStore(
  provider: CloudFileStore['provider'] = 'iCloud',
): FakeCloudFileStore {
  const entriesById = new Map<string, { file: CloudFile; content: Uint8Array }>();
  let currentFault: CloudFault | null = null;
  let writeCount = 0;
  let hasAccount = false;

  async function simulateRequest(): Promise<void> {
    const fault = currentFault;
    if (fault === null) return;
    if (fault === 'timeout') await new Promise((resolve) => setTimeout(resolve, getRequestTimeoutMs()));
    throw new CloudError(fault, `Injected fault ${fault}`);
  }

  return {
    provider,
    async requestAccess() {
      await simulateRequest();
      hasAccount = true;
    },
    async signOut() {
      hasAccount = false;
    },
    isSignedIn: () => hasAccount,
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
      const file = { id, name, revision: `revision-${writeCount}`, byteCount: content.length };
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
