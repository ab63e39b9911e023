import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns a Buffer. `relativePath` starts at test/fixtures. */
export function readFixture(relativePath) {
  return readFileSync(path.join(__dirname, 'fixtures', relativePath));
}
