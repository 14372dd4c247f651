import type { AudioEngine } from '@/src/audio/audioEngine';
import { createLiveEngine } from '@/src/audio/liveEngine';

/** The phone's own graph on the browser's Web Audio, where no call can interrupt it. */
export function createBrowserAudio(): AudioEngine {
  return createLiveEngine((sampleRate) => {
    const context = new AudioContext({ sampleRate });
    return { context, createGain: (options) => new GainNode(context, options) };
  });
}
