import { Buffer } from 'node:buffer';

import { decodeBase64, encodeBase64 } from './base64';

// 196,608 bytes are exactly one chunk.
describe.each([0, 1, 2, 3, 196_608, 196_609, 500_000])('with %d bytes', (byteCount) => {
  const bytes = Uint8Array.from({ length: byteCount }, (_, index) => index % 257);
  const text = Buffer.from(bytes).toString('base64');

  it('encodes as Buffer does', async () => {
    expect(await encodeBase64(bytes)).toBe(text);
  });

  it('decodes to the original bytes', async () => {
    expect(Buffer.compare(await decodeBase64(text), bytes)).toBe(0);
  });
});
