import type { Adapters } from '@/adapters/Adapters';
import type { SqlDriver } from '@/adapters/storage/SqlDriver';
import { openDatabase } from '@/database/openDatabase';
import { resolveLanguage } from '@/lib/resolveLanguage';
import { getToday } from '@/services/ServiceContext';
import { updateSettings } from '@/services/settings/settings';
import { getLocales } from 'expo-localization';

import type { DevOptions } from '@/dev/options';

import { generateLargeLog } from './large/generateLargeLog';
import { generateSampleLog } from './sample/generateSampleLog';
import { seedDatabase } from './seedDatabase';

const LARGE_LOG_SEED = 31;

/** Opens the database and, when the file is new, fills it with `dataset`. The sample is in the device's language. */
export async function openDatasetDriver(
  adapters: Pick<Adapters, 'openSqlDriver' | 'settingsStorage' | 'getCurrentTime'>,
  dataset: DevOptions['dataset'],
): Promise<SqlDriver> {
  const sqlDriver = await adapters.openSqlDriver();
  const tables = await sqlDriver.executeStatement('select name from sqlite_master', []);
  if (dataset === 'empty' || tables.length > 0) return sqlDriver;

  const today = getToday(adapters);
  const language = resolveLanguage('system', [getLocales()[0].languageCode]);
  const { records, rank } =
    dataset === 'sample' ? generateSampleLog(today, language) : generateLargeLog(today, LARGE_LOG_SEED);
  await seedDatabase({ database: await openDatabase(sqlDriver) }, records);
  await updateSettings(adapters, { rank });
  return sqlDriver;
}
