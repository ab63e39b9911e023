// Each setting is stored as JSON under its own key, so concurrent updates of different settings cannot conflict.
import { z } from 'zod';

import { DEFAULT_SETTINGS, rankSchema, settingsSchema, type Settings } from '@/lib/schemas/settings';
import type { ServiceContext } from '@/services/ServiceContext';

type SettingsContext = Pick<ServiceContext, 'settingsStorage'>;

/** One invalid field does not discard the rest of the rank. updatedAt 1 still wins over an unset rank. */
const storedRankSchema = z.object({
  currentDan: rankSchema.shape.currentDan,
  danDate: rankSchema.shape.danDate.catch(null),
  updatedAt: rankSchema.shape.updatedAt.catch(1),
});

const STORED_SCHEMAS: Record<keyof Settings, z.ZodType> = { ...settingsSchema.shape, rank: storedRankSchema };

/** Returns no field when the value of `key` is missing or unreadable. */
async function readSetting(
  { settingsStorage }: SettingsContext,
  key: string,
  schema: z.ZodType,
): Promise<Partial<Settings>> {
  try {
    // Without the retry, a transient failure could let a write replace the stored rank with an older one.
    const json = await settingsStorage.getItem(key).catch(() => settingsStorage.getItem(key));
    return json === null ? {} : { [key]: schema.parse(JSON.parse(json)) };
  } catch (error) {
    console.warn(new Error(`Setting ${key} is unreadable; using its default`, { cause: error }));
    return {};
  }
}

/** Never rejects. */
export async function readSettings(context: SettingsContext): Promise<Settings> {
  const storedSettings = await Promise.all(
    Object.entries(STORED_SCHEMAS).map(([key, schema]) => readSetting(context, key, schema)),
  );
  return Object.assign({}, DEFAULT_SETTINGS, ...storedSettings);
}

export async function updateSettings(
  { settingsStorage }: SettingsContext,
  changes: Partial<Settings>,
): Promise<void> {
  settingsSchema.parse(changes);
  await Promise.all(
    Object.entries(changes).map(([key, value]) => settingsStorage.setItem(key, JSON.stringify(value))),
  );
}
