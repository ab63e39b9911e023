import type { TFunction } from 'i18next';
import { create } from 'zustand';

export type Toast = {
  id: number;
  type: 'success' | 'error';
  /** Pass a function after an action that can change the language: the caller's `t` keeps the previous one. */
  message: string | ((t: TFunction) => string);
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(type: Toast['type'], message: Toast['message']): void {
  useToastStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, type, message } }));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Logs `error` on the device and shows `message` to the user. */
export function reportFailure(error: unknown, message: string): void {
  console.warn(error);
  showToast('error', message);
}
