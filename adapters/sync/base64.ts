import { strFromU8, strToU8 } from 'fflate';

import { createTimeSlicer } from '@/lib/timeSlicer';

// Base64 maps 3 bytes to 4 characters, so chunks of these sizes convert independently.
const CHUNK_BYTE_COUNT = 3 * 65_536;
const CHUNK_CHARACTER_COUNT = 4 * 65_536;
// btoa and atob represent each byte as one Latin-1 character.
const USE_LATIN1 = true;

/** Yields between chunks, so that a large file does not block the JS thread. */
export async function encodeBase64(bytes: Uint8Array): Promise<string> {
  const timeSlicer = createTimeSlicer();
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(btoa(strFromU8(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), USE_LATIN1)));
    await timeSlicer.yieldIfExpired();
  }
  return chunks.join('');
}

/** Yields between chunks. Rejects when `text` is not base64. */
export async function decodeBase64(text: string): Promise<Uint8Array> {
  const timeSlicer = createTimeSlicer();
  const bytes = new Uint8Array(Math.ceil(text.length / 4) * 3);
  let byteCount = 0;
  for (let offset = 0; offset < text.length; offset += CHUNK_CHARACTER_COUNT) {
    const chunk = strToU8(atob(text.slice(offset, offset + CHUNK_CHARACTER_COUNT)), USE_LATIN1);
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
    await timeSlicer.yieldIfExpired();
  }
  return bytes.subarray(0, byteCount);
}
