import type { FileSharing } from '@/adapters/files/FileSharing';
import type { ProgressListener } from '@/lib/progress';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { readSettings } from '@/services/settings/settings';

import { createDocument } from './createDocument';
import type { LogDocument } from './LogDocument';

/** Opens the share sheet with the whole log as a JSON file. Progress reaches 1 before the sheet opens. */
export async function exportBackup(
  context: ServiceContext,
  fileSharing: FileSharing,
  onProgress?: ProgressListener,
): Promise<void> {
  const { language, workoutTypes } = await readSettings(context);
  const logDocument: LogDocument = {
    ...(await createDocument(context, onProgress)),
    settings: { language, workoutTypes },
  };
  await fileSharing.shareJsonFile(`keikocho-${getToday(context)}.json`, JSON.stringify(logDocument));
}
