import { create } from 'zustand';

import { hideToast } from './toastStore';

/** A bottom sheet is a native modal that covers the toast host, so it shows its own errors. */
export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Returns the function that unregisters the sheet, and discards the toast that the sheet covered. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () => {
    hideToast();
    useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
  };
}
