// fflate's asynchronous API needs Worker, which React Native lacks, so its streaming classes run in time slices.
import { Gunzip, Gzip } from 'fflate';

import { sumBy } from '@/lib/collections';
import { createTimeSlicer } from '@/lib/timeSlicer';
import { DocumentError } from '@/services/backup/DocumentError';
import { assertDocumentSize } from '@/services/backup/LogDocument';

// Either chunk is about 16 KB of JSON.
const TEXT_CHUNK_LENGTH = 16_384;
const GZIP_CHUNK_BYTE_COUNT = 4096;
const SIZE_FIELD_BYTE_COUNT = 4;

/** Keeps each surrogate pair in one chunk, because half of a pair is encoded as U+FFFD. */
function findChunkEnd(text: string, startIndex: number): number {
  const endIndex = startIndex + TEXT_CHUNK_LENGTH;
  const lastCodePoint = text.codePointAt(endIndex - 1) ?? 0;
  return lastCodePoint > 0xffff ? endIndex + 1 : endIndex;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Rejects with a DocumentError when `text` is too large for decompressText to accept. */
export async function compressText(text: string): Promise<Uint8Array> {
  const timeSlicer = createTimeSlicer();
  const textEncoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  let byteCount = 0;
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = findChunkEnd(text, startIndex);
    const bytes = textEncoder.encode(text.slice(startIndex, endIndex));
    byteCount += bytes.length;
    assertDocumentSize(byteCount);
    gzip.push(bytes);
    // Without a flush, fflate buffers the first 96 KB and then compresses them in one long call.
    gzip.flush();
    startIndex = endIndex;
    await timeSlicer.yieldIfExpired();
  }
  gzip.push(new Uint8Array(), true);
  return concatenateChunks(chunks);
}

/** A gzip file ends with its uncompressed size, as a little-endian uint32. */
function readDeclaredByteCount({ buffer, byteOffset, byteLength }: Uint8Array): number {
  return new DataView(buffer, byteOffset, byteLength).getUint32(byteLength - SIZE_FIELD_BYTE_COUNT, true);
}

async function inflateText(content: Uint8Array): Promise<string> {
  const declaredByteCount = readDeclaredByteCount(content);
  assertDocumentSize(declaredByteCount);
  const timeSlicer = createTimeSlicer();
  const textDecoder = new TextDecoder();
  const textChunks: string[] = [];
  let byteCount = 0;
  const gunzip = new Gunzip((chunk, isFinal) => {
    byteCount += chunk.length;
    if (byteCount > declaredByteCount) {
      throw new Error(`byteCount ${byteCount} exceeds declaredByteCount ${declaredByteCount}`);
    }
    textChunks.push(textDecoder.decode(chunk, { stream: !isFinal }));
  });
  for (let startIndex = 0; startIndex < content.length; startIndex += GZIP_CHUNK_BYTE_COUNT) {
    const endIndex = startIndex + GZIP_CHUNK_BYTE_COUNT;
    gunzip.push(content.subarray(startIndex, endIndex), endIndex >= content.length);
    await timeSlicer.yieldIfExpired();
  }
  return textChunks.join('');
}

/** Rejects with a DocumentError when `content` is not gzip or expands past the document size limit. */
export async function decompressText(content: Uint8Array): Promise<string> {
  try {
    return await inflateText(content);
  } catch (error) {
    if (error instanceof DocumentError) throw error;
    throw new DocumentError('invalidJson', `content of ${content.length} bytes is not valid gzip`, {
      cause: error,
    });
  }
}
