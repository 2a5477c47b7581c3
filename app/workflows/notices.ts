import { createStore, type StoreApi } from 'zustand/vanilla';
import { messageFor } from '../../core/userError';
import { logFailure } from './logFailure';

export interface Notice {
  id: number;
  message: string;
  action?: { label: string; run: () => unknown };
}

/** Passing messages, shown one at a time at the foot of any screen. */
export interface Notices {
  store: StoreApi<{ current: Notice | null }>;
  show(message: string, action?: Notice['action']): void;
  /** Shows a `UserError` as it stands, and `fallback` for anything else. */
  showFailure(error: unknown, fallback?: string): void;
  dismiss(): void;
}

export function createNotices(): Notices {
  const store: Notices['store'] = createStore(() => ({ current: null as Notice | null }));
  let shown = 0;
  const show: Notices['show'] = (message, action) =>
    store.setState({ current: { id: ++shown, message, action } });
  return {
    store,
    show,
    showFailure(error, fallback) {
      logFailure(error);
      show(messageFor(error, fallback));
    },
    dismiss: () => store.setState({ current: null }),
  };
}
