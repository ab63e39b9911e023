import { useOptimisticValues } from '@/hooks/common/useOptimisticValues';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import type { Settings } from '@/lib/schemas/settings';
import { updateSettings } from '@/services/settings/settings';
import { useSettingsStore } from '@/store/settingsStore';

/** Returns the value of a setting and the function that stores a new one. */
export function useSetting<Key extends 'language' | 'appearance' | 'workoutTypes'>(key: Key) {
  const storedValue = useSettingsStore((settings) => settings[key]);
  const values = useOptimisticValues<Settings[Key]>();
  const writeSettings = useServiceMutation(updateSettings);
  const setValue = (value: Settings[Key]) => values.setValue(key, value, writeSettings({ [key]: value }));
  return [values.getValue(key, storedValue), setValue] as const;
}
