import './preview.css';

import type { Adapters } from '@/adapters/Adapters';
import type { PickedFile } from '@/adapters/files/FilePicker';
import type { FileSharing } from '@/adapters/files/FileSharing';
import { renderPrivacyPolicy } from '@/plugins/renderPrivacyPolicy';

import { BrowserPicker } from './BrowserPicker';

async function downloadJsonFile(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** Fakes for the parts of a phone that a browser lacks. */
export const browserAdapters = {
  setColorScheme: () => {},
  dateTimePicker: { presentation: 'inline', InlinePicker: BrowserPicker },
  fileSharing: { shareJsonFile: downloadJsonFile, deleteCachedFiles: async () => {} },
  filePicker: { pickFile },
  systemSettings: {
    openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
  },
  storeReview: { requestReview: async () => console.info('requestReview was called') },
  privacyPolicyUrl: URL.createObjectURL(new Blob([renderPrivacyPolicy()], { type: 'text/html' })),
} satisfies Partial<Adapters>;

/** Like Android's adapter, it can also save a file. */
export const androidFileSharing: FileSharing = {
  ...browserAdapters.fileSharing,
  saveJsonFile: (fileName, json) => downloadJsonFile(fileName, json).then(() => true),
};
