import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './FilePicker';

// iOS refuses to present a dialog while the picker is still animating out, and React Native does not retry.
const DISMISS_DURATION_MS = 500;

export const expoFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    await new Promise((resolve) => setTimeout(resolve, DISMISS_DURATION_MS));

    // asset.size is absent when an Android document provider does not report it.
    const cachedCopy = new File(asset.uri);
    return { byteCount: cachedCopy.size, readText: () => cachedCopy.text() };
  },
};
