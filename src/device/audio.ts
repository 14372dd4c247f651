import { AudioContext, GainNode } from 'react-native-audio-api';

import type { AudioEngine } from '@/src/audio/audioEngine';
import { createLiveEngine } from '@/src/audio/liveEngine';

import { createDeviceAudioSession } from './audioSession';

export function createDeviceAudio(): AudioEngine {
  return createLiveEngine((sampleRate) => {
    const context = new AudioContext({ sampleRate });
    return { context, createGain: (options) => new GainNode(context, options) };
  }, createDeviceAudioSession());
}
