import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './FilePicker';

export const expoFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    // asset.size is absent when an Android document provider does not report it.
    const cachedCopy = new File(asset.uri);
    return { byteCount: cachedCopy.size, readText: () => cachedCopy.text() };
  },
};
