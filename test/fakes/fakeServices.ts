import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HapticKind, Services } from '@/src/core/services';

import { FakeAudioEngine } from './fakeAudioEngine';
import { createFakeBundleNetwork, type FakeBundleNetwork } from './fakeBundleNetwork';
import { FakeMidiDriver } from './fakeMidiDriver';
import { FakeShare } from './fakeShare';
import { MemoryFileStore } from './memoryFileStore';

export interface FakeServices extends Services {
  documents: MemoryFileStore;
  cache: MemoryFileStore;
  audio: FakeAudioEngine;
  bundleNetwork: FakeBundleNetwork;
  midi: FakeMidiDriver;
  share: FakeShare;
  isInForeground: StoreApi<boolean>;
  isBatteryLow: StoreApi<boolean>;
  isKeptAwake: StoreApi<boolean>;
  playedHaptics: HapticKind[];
}

/** A fresh install, in a build with no address for the model and nothing to run one on. */
export function createFakeServices(): FakeServices {
  const isKeptAwake = createStore<boolean>(() => false);
  const playedHaptics: HapticKind[] = [];
  return {
    documents: new MemoryFileStore(),
    cache: new MemoryFileStore(),
    audio: new FakeAudioEngine(),
    bufferSize: null,
    inference: { load: () => Promise.reject(new Error('No runtime was handed in')) },
    bundleNetwork: createFakeBundleNetwork(null),
    midi: new FakeMidiDriver(),
    share: new FakeShare(),
    isInForeground: createStore<boolean>(() => true),
    isBatteryLow: createStore<boolean>(() => false),
    yieldToScreen: () => Promise.resolve(),
    haptics: (kind) => playedHaptics.push(kind),
    keepAwake: (isNeeded) => isKeptAwake.setState(isNeeded),
    setSystemAppearance: () => undefined,
    isKeptAwake,
    playedHaptics,
  };
}
