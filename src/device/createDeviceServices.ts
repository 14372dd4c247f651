import { Paths } from 'expo-file-system';
import { Appearance } from 'react-native';

import { findAudioBufferSize } from '@/modules/audio-buffer-size';
import type { Services } from '@/src/core/services';

import { createDeviceAudio } from './audio';
import { watchLowBattery } from './battery';
import { createDeviceBundleNetwork } from './bundleNetwork';
import { createDeviceDocuments } from './documents';
import { createDeviceFileStore } from './fileStore';
import { watchForeground } from './foreground';
import { playHaptic } from './haptics';
import { createDeviceInference } from './inference';
import { keepAwake } from './keepAwake';
import { createDeviceMidiDriver } from './midiDriver';
import { createDeviceShare } from './share';
import { yieldToScreen } from './yieldToScreen';

export function createDeviceServices(): Services {
  return {
    documents: createDeviceDocuments(),
    cache: createDeviceFileStore(Paths.cache),
    audio: createDeviceAudio(),
    bufferSize: findAudioBufferSize(),
    inference: createDeviceInference(),
    bundleNetwork: createDeviceBundleNetwork(),
    midi: createDeviceMidiDriver(),
    share: createDeviceShare(),
    isInForeground: watchForeground(),
    isBatteryLow: watchLowBattery(),
    yieldToScreen,
    haptics: playHaptic,
    keepAwake,
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
