import type { ProgressListener } from '@/lib/progress';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { readSettings } from '@/services/settings/settings';

import { createDocument } from './createDocument';
import { exportedSettingsSchema, type LogDocument } from './LogDocument';
import { removeDeletedText } from './removeDeletedText';

/** Returns the whole log, without deleted text, as a file to share or save. */
export async function exportBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<{ fileName: string; json: string }> {
  const { records, ...header } = await createDocument(context, onProgress);
  const logDocument: LogDocument = {
    ...header,
    records: await removeDeletedText(records),
    settings: exportedSettingsSchema.parse(await readSettings(context)),
  };
  return { fileName: `keikocho-${getToday(context)}.json`, json: JSON.stringify(logDocument) };
}
