export type DocumentErrorReason =
  'tooLarge' | 'invalidJson' | 'foreignFile' | 'newerVersion' | 'invalidRecord';

/** An export or sync file was refused. `invalidJson` includes empty and truncated files. */
export class DocumentError extends Error {
  readonly reason: DocumentErrorReason;

  constructor(reason: DocumentErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DocumentError';
    this.reason = reason;
  }
}
