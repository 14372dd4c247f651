import type { Sound } from '@/src/audio/audioEngine';
import { bakeKey } from '@/src/audio/bakeClip';
import { DRUMS_COL } from '@/src/audio/mixRules';
import type { Timing } from '@/src/music/time';
import type { LoadedClip } from '@/src/project/queries';

import type { LoadSound } from './loadSound';

/** For sounds that nothing needs at the moment. */
export const CACHE_BUDGET_BYTES = 128_000_000;

/** Loads sounds one at a time, and keeps those that were needed last. */
interface SoundCache {
  get(clip: LoadedClip, timing: Timing): Sound | undefined;
  /**
   * Names the clips that are sounding or pending. They load in this order and are never dropped.
   * The `likely` ones, which must fit the budget, load when there is nothing else to load.
   */
  need(clips: readonly LoadedClip[], timing: Timing, likely?: readonly LoadedClip[]): void;
  /** Loads the clips under a finger, after those that are needed. */
  preload(clips: readonly LoadedClip[], timing: Timing): void;
  /** Drops the sounds made from a take that no longer exists. */
  forget(audioPath: string): void;
  clear(): void;
}

interface SoundCacheOptions {
  load: LoadSound;
  onLoaded(): void;
  onFailed(clip: LoadedClip, error: unknown): void;
}

interface Order {
  key: string;
  clip: LoadedClip;
  timing: Timing;
}

/** Every tap looks each sounding clip up several times, so a record's order is worked out once. */
function createOrderBook(): (clip: LoadedClip, timing: Timing) => Order {
  const orders = new WeakMap<LoadedClip, Order>();
  return (clip, timing) => {
    const known = orders.get(clip);
    if (known?.timing.bpm === timing.bpm) return known;
    // A take's sound in Drums differs from its sound elsewhere: it carries the duck envelope.
    const order = { key: `${bakeKey(clip, timing)}|${clip.col === DRUMS_COL}`, clip, timing };
    orders.set(clip, order);
    return order;
  };
}

export function createSoundCache({ load, onLoaded, onFailed }: SoundCacheOptions): SoundCache {
  /** In the order in which they were last asked for. */
  const sounds = new Map<string, { sound: Sound; audioPath: string }>();
  const orderFor = createOrderBook();
  let needed: Order[] = [];
  let preloads: Order[] = [];
  let guesses: Order[] = [];
  const failedGuessKeys = new Set<string>();
  let loading: { key: string; controller: AbortController } | null = null;

  function keepAsNewest(key: string, entry = sounds.get(key)): void {
    sounds.delete(key);
    if (entry) sounds.set(key, entry);
  }

  function dropOldest(): void {
    const spare = new Map(sounds);
    needed.forEach(({ key }) => spare.delete(key));
    let spareBytes = [...spare.values()].reduce((total, { sound }) => total + sound.bytes, 0);
    for (const [key, { sound }] of spare) {
      if (spareBytes <= CACHE_BUDGET_BYTES) return;
      sounds.delete(key);
      spareBytes -= sound.bytes;
    }
  }

  /** A clip that nobody has asked for fails in silence, and is left until somebody does. */
  function fail(key: string, clip: LoadedClip, error: unknown): void {
    const isAskedFor = [...needed, ...preloads].some((order) => order.key === key);
    needed = needed.filter((order) => order.key !== key);
    if (isAskedFor) onFailed(clip, error);
    else failedGuessKeys.add(key);
  }

  /** What is still missing of the most urgent kind. */
  function openOrders(): Order[] {
    const isMissing = ({ key }: Order): boolean => !sounds.has(key);
    if (needed.some(isMissing)) return needed.filter(isMissing);
    if (preloads.some(isMissing)) return preloads.filter(isMissing);
    return guesses.filter((order) => isMissing(order) && !failedGuessKeys.has(order.key));
  }

  async function fulfil({ key, clip, timing }: Order, signal: AbortSignal): Promise<void> {
    try {
      const sound = await load(clip, timing, signal);
      if (!signal.aborted) keepAsNewest(key, { sound, audioPath: clip.audioPath });
    } catch (error) {
      if (!signal.aborted) fail(key, clip, error);
    }
    loading = null;
    preloads = preloads.filter((order) => order.key !== key);
    tidyAndLoad();
    if (sounds.has(key)) onLoaded();
  }

  function tidyAndLoad(): void {
    dropOldest();
    const open = openOrders();
    if (loading) {
      if (!open.some(({ key }) => key === loading?.key)) loading.controller.abort();
    } else if (open.length > 0) {
      loading = { key: open[0].key, controller: new AbortController() };
      void fulfil(open[0], loading.controller.signal);
    }
  }

  return {
    get: (clip, timing) => sounds.get(orderFor(clip, timing).key)?.sound,
    need(clips, timing, likely = []) {
      needed = clips.map((clip) => orderFor(clip, timing));
      guesses = likely.map((clip) => orderFor(clip, timing));
      [...guesses, ...needed].forEach(({ key }) => keepAsNewest(key));
      tidyAndLoad();
    },
    preload(clips, timing) {
      const orders = clips.map((clip) => orderFor(clip, timing));
      orders.forEach(({ key }) => keepAsNewest(key));
      preloads = [...orders.filter(({ key }) => !sounds.has(key)), ...preloads];
      tidyAndLoad();
    },
    forget(audioPath) {
      for (const [key, entry] of sounds) if (entry.audioPath === audioPath) sounds.delete(key);
    },
    clear() {
      needed = [];
      preloads = [];
      guesses = [];
      sounds.clear();
      loading?.controller.abort();
    },
  };
}
