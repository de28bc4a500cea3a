import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showSaveFailure(): void {
  showToast("Couldn't save. Free up some storage and try again.");
}
