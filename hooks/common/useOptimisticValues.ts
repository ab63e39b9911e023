import { useState } from 'react';

/** Shows a value from the tap until its write settles; the stored value then takes over, also after a failure. */
export function useOptimisticValues<Value>() {
  const [pendingWrites, setPendingWrites] = useState<Record<string, { value: Value } | undefined>>({});

  return {
    getValue: (key: string, storedValue: Value): Value => pendingWrites[key]?.value ?? storedValue,

    async setValue(key: string, value: Value, write: Promise<unknown>): Promise<void> {
      const pendingWrite = { value };
      setPendingWrites((writes) => ({ ...writes, [key]: pendingWrite }));
      await write;
      setPendingWrites((writes) => (writes[key] === pendingWrite ? { ...writes, [key]: undefined } : writes));
    },
  };
}
