// fflate's asynchronous API needs Worker, which React Native lacks, so its streaming classes run in time slices.
import { Gunzip, Gzip } from 'fflate';

import { sumBy } from '@/lib/collections';
import { createTimeSlicer } from '@/lib/timeSlicer';
import { DocumentError } from '@/services/backup/DocumentError';
import { assertDocumentSize } from '@/services/backup/LogDocument';

const COMPRESS_CHUNK_SIZE = 16_384;
const DECOMPRESS_CHUNK_SIZE = 4096;
const SIZE_FIELD_BYTE_COUNT = 4;

async function pushInChunks(stream: Gzip | Gunzip, bytes: Uint8Array, chunkSize: number): Promise<void> {
  const timeSlicer = createTimeSlicer();
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    stream.push(bytes.subarray(offset, offset + chunkSize), offset + chunkSize >= bytes.length);
    await timeSlicer.yieldIfExpired();
  }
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
  const bytes = new TextEncoder().encode(text);
  assertDocumentSize(bytes.length);
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  await pushInChunks(gzip, bytes, COMPRESS_CHUNK_SIZE);
  return concatenateChunks(chunks);
}

/** A gzip file ends with its uncompressed size, as a little-endian uint32. */
function readDeclaredByteCount({ buffer, byteOffset, byteLength }: Uint8Array): number {
  return new DataView(buffer, byteOffset, byteLength).getUint32(byteLength - SIZE_FIELD_BYTE_COUNT, true);
}

async function inflateText(content: Uint8Array): Promise<string> {
  const declaredByteCount = readDeclaredByteCount(content);
  assertDocumentSize(declaredByteCount);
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
  await pushInChunks(gunzip, content, DECOMPRESS_CHUNK_SIZE);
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
