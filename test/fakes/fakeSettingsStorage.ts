import type { SettingsStorage } from '@/adapters/storage/SettingsStorage';

export function createFakeSettingsStorage(initialItems: Record<string, string> = {}): SettingsStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeAllItems: async () => items.clear(),
  };
}
