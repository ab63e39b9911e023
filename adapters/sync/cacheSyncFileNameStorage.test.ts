import { cacheSyncFileNameStorage as storage } from './cacheSyncFileNameStorage';

beforeEach(() => storage.deleteFileName());

it('returns null before the first write', async () => {
  expect(await storage.readFileName()).toBeNull();
});

it('returns the last written name', async () => {
  await storage.writeFileName('first.json.gz');
  await storage.writeFileName('last.json.gz');
  expect(await storage.readFileName()).toBe('last.json.gz');
});

it('returns null when the storage file is empty', async () => {
  await storage.writeFileName('');
  expect(await storage.readFileName()).toBeNull();
});

it('returns null after deleteFileName', async () => {
  await storage.writeFileName('first.json.gz');
  await storage.deleteFileName();
  expect(await storage.readFileName()).toBeNull();
});
