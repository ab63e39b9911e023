import type { Adapters } from '@/adapters/Adapters';
import type { SqlDriver } from '@/adapters/storage/SqlDriver';
import { openDatabase } from '@/database/openDatabase';
import { resolveLanguage } from '@/lib/resolveLanguage';
import { getToday } from '@/services/ServiceContext';
import { updateSettings } from '@/services/settings/settings';
import { getLocales } from 'expo-localization';

import type { DevOptions } from '@/dev/options';

import { generateLog, LARGE_LOG_SIZE, SAMPLE_LOG_SIZE } from './generateLog';
import { seedDatabase } from './seedDatabase';
import { VOCABULARIES } from './vocabulary';

const DATASET_SEED = 31;
const LOG_SIZES = { sample: SAMPLE_LOG_SIZE, large: LARGE_LOG_SIZE };

/** Opens the database and, when the file is new, fills it with `dataset` in the device's language. */
export async function openDatasetDriver(
  adapters: Pick<Adapters, 'openSqlDriver' | 'settingsStorage' | 'getCurrentTime'>,
  dataset: DevOptions['dataset'],
): Promise<SqlDriver> {
  const sqlDriver = await adapters.openSqlDriver();
  const tables = await sqlDriver.executeStatement('select name from sqlite_master', []);
  if (dataset === 'empty' || tables.length > 0) return sqlDriver;

  const vocabulary = VOCABULARIES[resolveLanguage('system', [getLocales()[0].languageCode])];
  const { records, rank } = generateLog({
    ...LOG_SIZES[dataset],
    seed: DATASET_SEED,
    today: getToday(adapters),
    vocabulary,
  });
  await seedDatabase({ database: await openDatabase(sqlDriver) }, records);
  await updateSettings(adapters, { rank });
  return sqlDriver;
}
