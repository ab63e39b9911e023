import type { Connectivity } from '@/adapters/sync/Connectivity';

export function createFakeConnectivity(): Connectivity & { setOnline(isOnline: boolean): void } {
  const listeners = new Set<() => void>();
  let isCurrentlyOnline = true;
  return {
    isOnline: async () => isCurrentlyOnline,
    addOnlineListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      if (isOnline) listeners.forEach((listener) => listener());
    },
  };
}
