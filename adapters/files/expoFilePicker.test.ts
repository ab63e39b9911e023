import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { expoFilePicker } from './expoFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickFileWithText(text) {
  const file = new File(Paths.cache, 'picked.bin');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: 'picked.bin' }] });
  return expoFilePicker.pickFile();
}

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFilePicker.pickFile()).toBeNull();
});

it('reads the text of the picked file', async () => {
  const pickedFile = await pickFileWithText('稽古');
  expect(await pickedFile.readText()).toBe('稽古');
});

it('returns byteCount when the document provider reports no size', async () => {
  expect((await pickFileWithText('稽古')).byteCount).toBe(6);
});
