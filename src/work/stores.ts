import type { StoreApi } from 'zustand/vanilla';

/** A store as everyone but its owner sees it. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export type Unsubscribe = () => void;

export function subscribeToAll(
  stores: readonly ReadonlyStore<unknown>[],
  listener: () => void,
): Unsubscribe {
  const subscriptions = stores.map((store) => store.subscribe(listener));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
