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

/** `dismiss` is Android Back or a tap on the backdrop. */
export type DialogChoice = 'confirm' | 'cancel' | 'dismiss';

export type DialogRequest = {
  id: number;
  content: DialogContent;
  resolveRequest(choice: DialogChoice): void;
};

export const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

let requestCount = 0;

/**
 * Shows a dialog and resolves once it is gone, so that the caller can safely navigate or open another modal.
 * While a dialog is showing, as after a double tap, a further request resolves to `dismiss` at once.
 */
export async function requestChoice(content: DialogContent): Promise<DialogChoice> {
  if (useDialogStore.getState().request) return 'dismiss';
  requestCount += 1;
  const choice = await new Promise<DialogChoice>((resolveRequest) =>
    useDialogStore.setState({ request: { id: requestCount, content, resolveRequest } }),
  );
  useDialogStore.setState({ request: null });
  return choice;
}

export async function requestConfirmation(content: DialogContent): Promise<boolean> {
  return (await requestChoice(content)) === 'confirm';
}
