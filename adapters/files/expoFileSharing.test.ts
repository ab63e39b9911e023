import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileSharing } from './expoFileSharing';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareExport(json) {
  await expoFileSharing.shareJsonFile('keikocho.json', json);
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

it('shares a file with the given name and content', async () => {
  const file = await shareExport('{"text":"面"}');
  expect(file.name).toBe('keikocho.json');
  expect(await file.text()).toBe('{"text":"面"}');
});

it('does not overwrite an earlier export with the same name', async () => {
  const firstFile = await shareExport('[1]');
  await shareExport('[2]');
  expect(await firstFile.text()).toBe('[1]');
});

describe('deleteCachedFiles', () => {
  it('deletes shared exports', async () => {
    const file = await shareExport('{}');
    await expoFileSharing.deleteCachedFiles();
    expect(file.exists).toBe(false);
  });

  it('deletes the copies of picked files', async () => {
    new Directory(Paths.cache, 'DocumentPicker').create();
    const file = new File(Paths.cache, 'DocumentPicker', 'picked.json');
    file.write('{}');
    await expoFileSharing.deleteCachedFiles();
    expect(file.exists).toBe(false);
  });

  it('resolves when nothing is cached', async () => {
    await expoFileSharing.deleteCachedFiles();
    await expect(expoFileSharing.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
