import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'keikocho-test-'));

afterAll(() => rmSync(databaseDirectory, { recursive: true }));

/** Returns a new file path in a directory that is removed after the tests of the importing file. */
export function createTemporaryDatabasePath() {
  return path.join(databaseDirectory, `${randomUUID()}.db`);
}
