export type PickedFile = {
  byteCount: number;
  /** Decodes the file as UTF-8. The result may start with a byte order mark. */
  readText(): Promise<string>;
};

export interface FilePicker {
  /** Accepts any file name and MIME type. Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
