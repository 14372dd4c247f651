import type { ReadonlyStore, Unsubscribe } from '@/src/work/stores';

import type { Session } from './session';

/** Keeps a listener on whichever project is open, and also calls it when that changes. */
export function followSession(
  session: ReadonlyStore<Session | null>,
  subscribe: (open: Session, listener: () => void) => Unsubscribe,
  listener: () => void,
): void {
  let unsubscribe: Unsubscribe | undefined;

  function follow(open: Session | null): void {
    unsubscribe?.();
    unsubscribe = open ? subscribe(open, listener) : undefined;
    listener();
  }

  session.subscribe(follow);
  follow(session.getState());
}
