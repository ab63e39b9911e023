import { create } from 'zustand';

/** A bottom sheet is a native modal that covers the toast host, so a toast waits while one is open. */
export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () => useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
