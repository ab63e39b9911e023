import { gunzipSync, gzipSync } from 'node:zlib';

import { compressText, decompressText } from './gzip';

// Supplementary characters at odd offsets put a chunk boundary inside a surrogate pair.
const LONG_TEXT = `a${Array.from({ length: 30_000 }, (_, index) => String.fromCodePoint(0x20000 + index)).join('')}`;

it('writes standard gzip with characters intact across chunks', async () => {
  expect(gunzipSync(await compressText(LONG_TEXT)).toString()).toBe(LONG_TEXT);
});

it('reads standard gzip with characters intact across chunks', async () => {
  expect(await decompressText(gzipSync(LONG_TEXT))).toBe(LONG_TEXT);
});

it.each([
  ['empty content', Buffer.alloc(0)],
  ['plain text', Buffer.from('{"format":"keikocho"}')],
  ['truncated gzip', gzipSync(LONG_TEXT).subarray(0, 5000)],
])('refuses %s', async (_title, content) => {
  await expect(decompressText(content)).rejects.toMatchObject({ name: 'DocumentError' });
});

describe('with content that expands past 40 MB', () => {
  const content = gzipSync(Buffer.alloc(40_000_001), { level: 1 });

  it('refuses it with reason tooLarge', async () => {
    await expect(decompressText(content)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  it('stops at the declared size when the size field is too small', async () => {
    const corruptContent = Buffer.from(content);
    corruptContent.writeUInt32LE(1000, content.length - 4);
    await expect(decompressText(corruptContent)).rejects.toHaveProperty(
      'cause.message',
      expect.stringContaining('exceeds declaredByteCount 1000'),
    );
  });
});
