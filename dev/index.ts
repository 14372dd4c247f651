import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createStore } from 'zustand/vanilla';

import { createApp } from '@/src/createApp';
import { watchForeground } from '@/src/device/foreground';

import { createBrowserAudio } from './standIns/audio';
import { createBrowserBundleNetwork } from './standIns/bundleNetwork';
import { createBrowserFileStore } from './standIns/fileStore';
import { createBrowserInference } from './standIns/inference';
import { createBrowserMidiDriver } from './standIns/midiDriver';
import { createBrowserShare } from './standIns/share';
import { createDatabaseShelf, createMemoryShelf } from './standIns/shelves';
import './standIns/switch.css';
import { yieldToScreen } from './standIns/yieldToScreen';

const cache = createBrowserFileStore(createMemoryShelf());

registerRootComponent(
  createApp({
    documents: createBrowserFileStore(createDatabaseShelf('padbloom-documents')),
    cache,
    audio: createBrowserAudio(),
    bufferSize: null,
    inference: createBrowserInference(),
    bundleNetwork: createBrowserBundleNetwork(),
    midi: createBrowserMidiDriver(),
    share: createBrowserShare(cache),
    isInForeground: watchForeground(),
    yieldToScreen,
    setSystemAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    // A desk has mains power, nothing to buzz, and a screen that stays on.
    isBatteryLow: createStore(() => false),
    haptics: () => undefined,
    keepAwake: () => undefined,
  }),
);
