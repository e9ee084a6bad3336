import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './recordStore';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
}

export interface ToastStore extends ReadonlyStore<ToastState> {
  /** Replaces the visible toast. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

export function createToastStore(): ToastStore {
  const store = createStore<ToastState>(() => ({ toast: null }));
  return {
    ...store,
    showToast: (toast) => store.setState({ toast }),
    dismissToast: () => store.setState({ toast: null }),
  };
}
