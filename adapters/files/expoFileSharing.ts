import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing } from './FileSharing';
import { saveJsonFile } from './saveJsonFile';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file into this cache subdirectory.
const PICKED_FILE_DIRECTORY_NAME = 'DocumentPicker';

export const expoFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    // The receiving app may still be reading an earlier export with the same fileName.
    const outputDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
    outputDirectory.create({ intermediates: true });
    const file = new File(outputDirectory, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  saveJsonFile: Platform.select({ android: saveJsonFile }),

  async deleteCachedFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKED_FILE_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
