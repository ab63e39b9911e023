import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { create } from 'zustand';

export type DialogContent = {
  icon: keyof typeof MaterialIcons.glyphMap;
  tone: 'accent' | 'warning' | 'danger';
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel"; null omits the button. */
  cancelLabel?: string | null;
};

type DialogState = {
  /** Kept after the dialog closes, for its exit animation. */
  content: DialogContent | null;
  /** Set while the dialog is open. */
  resolveDialog: ((isConfirmed: boolean) => void) | null;
};

export const useDialogStore = create<DialogState>(() => ({ content: null, resolveDialog: null }));

export function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().resolveDialog?.(isConfirmed);
  useDialogStore.setState({ resolveDialog: null });
}

/** Shows a dialog and resolves to true when the user confirms. An open dialog is canceled first. */
export function requestConfirmation(content: DialogContent): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolveDialog) => useDialogStore.setState({ content, resolveDialog }));
}
