import { getRequestTimeoutMs } from './CloudFileStore';

it.each([
  [0, 15_000],
  [262_144, 15_000],
  [262_145, 30_000],
  [3_000_000, 180_000],
])('gives a request of %i bytes a timeout of %i ms', (byteCount, expectedTimeoutMs) => {
  expect(getRequestTimeoutMs(byteCount)).toBe(expectedTimeoutMs);
});
