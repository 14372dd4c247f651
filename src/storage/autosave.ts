import { createTurnTaker } from '@/src/work/createTurnTaker';
import type { ReadonlyStore } from '@/src/work/stores';

/** A dragged fader changes the project every frame. This gathers those changes into a few writes. */
const REST_BETWEEN_SAVES_MS = 200;
const RETRY_AFTER_MS = 3000;

export interface Autosave {
  /** Resolves once every change so far is saved, and rejects if that fails. */
  flush(): Promise<void>;
  /** Resolves once no write is under way. Nothing is saved after it. */
  stop(): Promise<void>;
}

interface AutosaveOptions<State> {
  store: ReadonlyStore<State>;
  save(state: State): Promise<void>;
  /** Called once for each state that could not be saved, not for every retry. */
  onFailure(error: unknown): void;
}

/** Saves a change at once, later ones after a short rest, and keeps trying after a failure. */
export function startAutosave<State>({ store, save, onFailure }: AutosaveOptions<State>): Autosave {
  const takeTurn = createTurnTaker();
  let savedState = store.getState();
  let failedState: State | undefined;
  let isBusy = false;
  let isStopped = false;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function flush(): Promise<void> {
    return takeTurn(async () => {
      const state = store.getState();
      if (isStopped || state === savedState) return;
      await save(state);
      savedState = state;
    });
  }

  function restFor(restMs: number): void {
    if (isStopped) return;
    restTimer = setTimeout(() => {
      isBusy = false;
      void saveThenRest();
    }, restMs);
  }

  async function saveThenRest(): Promise<void> {
    if (isBusy || store.getState() === savedState) return;
    isBusy = true;
    try {
      await flush();
      restFor(REST_BETWEEN_SAVES_MS);
    } catch (error) {
      if (store.getState() !== failedState) onFailure(error);
      failedState = store.getState();
      restFor(RETRY_AFTER_MS);
    }
  }

  const unsubscribe = store.subscribe(() => void saveThenRest());

  return {
    flush,
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(restTimer);
      return takeTurn(() => Promise.resolve());
    },
  };
}
