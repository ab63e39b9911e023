const BLOCK_TIMEOUT_MS = 15_000;
const BLOCK_BYTE_COUNT = 256 * 1024;

/** Returns the timeout of a request that transfers `byteCount` bytes: 15 s for each started 256 KB. */
export function getRequestTimeoutMs(byteCount = 0): number {
  return BLOCK_TIMEOUT_MS * Math.max(1, Math.ceil(byteCount / BLOCK_BYTE_COUNT));
}

export type CloudErrorReason =
  'offline' | 'signedOut' | 'refused' | 'timeout' | 'storageFull' | 'unavailable' | 'notConfigured';

export class CloudError extends Error {
  readonly reason: CloudErrorReason;

  constructor(reason: CloudErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CloudError';
    this.reason = reason;
  }
}

export type CloudFile = {
  /** Unique in the store. Google Drive allows several files with one `name`. */
  id: string;
  name: string;
  /** Changes whenever the content changes. */
  revision: string;
  /** The size in the store, or 0 while it is unknown. */
  byteCount: number;
};

/**
 * The files in the user's private cloud area. Every method rejects with a CloudError, and an implementation
 * applies getRequestTimeoutMs to each request that does not wait for the user.
 */
export interface CloudFileStore {
  provider: 'iCloud' | 'googleDrive';
  /**
   * May show an account or consent prompt, so only a user action calls it. Another method prompts only once,
   * after the user revokes Drive access: Google Sign-In has no silent token request.
   */
  requestAccess(): Promise<void>;
  /** Discards the account that requestAccess selected, if the app holds one. */
  signOut(): Promise<void>;
  listFiles(): Promise<CloudFile[]>;
  /** Returns null when `file` is listed but its content is not available yet. */
  readFile(file: CloudFile): Promise<Uint8Array | null>;
  /** Replaces the content of the file with `existingFileId`; creates a file when it is null or not found. */
  writeFile(name: string, content: Uint8Array, existingFileId: string | null): Promise<CloudFile>;
  deleteFile(file: CloudFile): Promise<void>;
}
