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

/** Counted apart, so that passing news never pushes out a problem that has not been read. */
const MOST_OF_ONE_TONE = 3;

export function createNotices(): Notices {
  const store = createStore<Notice[]>(() => []);
  return {
    store,
    show(notice) {
      const others = store.getState().filter(({ message }) => message !== notice.message);
      const all = [...others, notice];
      const surplus = all.filter(({ tone }) => tone === notice.tone).slice(0, -MOST_OF_ONE_TONE);
      store.setState(
        all.filter((shown) => !surplus.includes(shown)),
        true,
      );
    },
    dismiss(notice) {
      store.setState((shown) => shown.filter((other) => other !== notice), true);
    },
  };
}
