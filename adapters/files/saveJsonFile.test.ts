import { Directory, File, Paths } from 'expo-file-system';

import { saveJsonFile } from './saveJsonFile';

const pickDirectoryAsync = jest.spyOn(Directory, 'pickDirectoryAsync');

const buildCodedError = (code) => Object.assign(new Error(code), { code });

it('writes the file into the picked directory', async () => {
  pickDirectoryAsync.mockResolvedValue(Paths.document);
  expect(await saveJsonFile('keikocho.json', '{"text":"面"}')).toBe(true);
  expect(await new File(Paths.document, 'keikocho.json').text()).toBe('{"text":"面"}');
});

it('returns false when the user cancels', async () => {
  pickDirectoryAsync.mockRejectedValue(buildCodedError('ERR_PICKER_CANCELLED'));
  expect(await saveJsonFile('keikocho.json', '{}')).toBe(false);
});

it('rejects when the picker fails', async () => {
  pickDirectoryAsync.mockRejectedValue(buildCodedError('ERR_UNEXPECTED'));
  await expect(saveJsonFile('keikocho.json', '{}')).rejects.toThrow('ERR_UNEXPECTED');
});
