import { useRef } from 'react';

/** Returns a function that runs an action unless an earlier one is still running, so a double tap acts once. */
export function useExclusiveAction() {
  const isRunningRef = useRef(false);

  return async (action: () => Promise<unknown>): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action();
    } finally {
      isRunningRef.current = false;
    }
  };
}
