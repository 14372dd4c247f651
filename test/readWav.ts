import { WaveFile } from 'wavefile';

import type { StereoAudio } from '@/src/dsp/stereoAudio';

export interface ReadWav extends StereoAudio {
  sampleRateHz: number;
  bitDepth: number;
}

/** Opens a stereo WAV with a reader that is not ours. */
export function readWav(bytes: Uint8Array): ReadWav {
  const wav = new WaveFile(bytes);
  const { sampleRate } = wav.fmt as { sampleRate: number };
  const bitDepth = Number(wav.bitDepth);
  const fullScale = 2 ** (bitDepth - 1) - 1;
  // The library's types leave out that it returns one array for each channel.
  const channels = wav.getSamples(false, Float32Array) as unknown as Float32Array[];
  const [left, right] = channels.map((channel) => channel.map((level) => level / fullScale));
  return { left, right, sampleRateHz: sampleRate, bitDepth };
}
