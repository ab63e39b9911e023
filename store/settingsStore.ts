import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import type { SettingsStorage } from '@/adapters/storage/SettingsStorage';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/schemas/settings';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings } from '@/services/settings/settings';

/** A synchronous copy of the stored settings. Services write the storage; reloadSettings updates the copy. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export async function reloadSettings(context: Pick<ServiceContext, 'settingsStorage'>): Promise<void> {
  const settings = await readSettings(context);
  useSettingsStore.setState((previousSettings) => replaceEqualDeep(previousSettings, settings));
}

/** Returns `settingsStorage` with writes that also update the store. */
export function observeSettingsStorage(settingsStorage: SettingsStorage): SettingsStorage {
  const reloadStore = () => reloadSettings({ settingsStorage });
  return {
    getItem: (key) => settingsStorage.getItem(key),
    setItem: (key, value) => settingsStorage.setItem(key, value).then(reloadStore),
    removeAllItems: () => settingsStorage.removeAllItems().then(reloadStore),
  };
}
