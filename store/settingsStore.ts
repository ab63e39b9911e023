import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/schemas/settings';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings } from '@/services/settings/settings';

/** A synchronous copy of the stored settings. Services write the storage; reloadSettings updates the copy. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export async function reloadSettings(context: Pick<ServiceContext, 'settingsStorage'>): Promise<void> {
  const settings = await readSettings(context);
  useSettingsStore.setState((previousSettings) => replaceEqualDeep(previousSettings, settings));
}
