import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/src/work/stores';

/** A short message shown over whichever screen is open. */
export interface Notice {
  tone: 'info' | 'problem';
  message: string;
  action?: { label: string; run(): void };
}

export interface Notices {
  /** Oldest first. */
  store: ReadonlyStore<Notice[]>;
  /** A message that is already showing is replaced, so that a repeating failure does not pile up. */
  show(notice: Notice): void;
  dismiss(notice: Notice): void;
}

const MAX_NOTICES = 3;

export function createNotices(): Notices {
  const store = createStore<Notice[]>(() => []);
  return {
    store,
    show(notice) {
      const others = store.getState().filter(({ message }) => message !== notice.message);
      store.setState([...others, notice].slice(-MAX_NOTICES), true);
    },
    dismiss(notice) {
      store.setState((shown) => shown.filter((other) => other !== notice), true);
    },
  };
}
