// Each setting is stored as JSON under its own key, so concurrent updates of different settings cannot conflict.
import { settingsSchema, type Settings } from '@/lib/schemas/settings';
import type { ServiceContext } from '@/services/ServiceContext';

type SettingsContext = Pick<ServiceContext, 'settingsStorage'>;

export async function readSettings({ settingsStorage }: SettingsContext): Promise<Settings> {
  const entries = await Promise.all(
    Object.keys(settingsSchema.shape).map(async (key) => {
      const json = await settingsStorage.getItem(key);
      return [key, json === null ? undefined : JSON.parse(json)];
    }),
  );
  return settingsSchema.parse(Object.fromEntries(entries));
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
