/** Seamless test loops whose every property is known. */
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { createRandom } from '@/src/music/random';
import { SAMPLE_RATE_HZ } from '@/src/music/time';

const TONE_LEVEL = 0.5;

export function buildLoop(frames: number, sampleAt: (frame: number) => number): StereoAudio {
  const left = new Float32Array(frames);
  for (let frame = 0; frame < frames; frame += 1) left[frame] = sampleAt(frame);
  return { left, right: left.slice() };
}

export function sineAt(frame: number, hz: number): number {
  return Math.sin((2 * Math.PI * hz * frame) / SAMPLE_RATE_HZ);
}

/** Sines of equal level. The loop is seamless if each has a whole number of cycles in it. */
export function toneLoop(frames: number, ...pitchesHz: number[]): StereoAudio {
  const level = TONE_LEVEL / pitchesHz.length;
  return buildLoop(frames, (frame) =>
    pitchesHz.reduce((sum, hz) => sum + level * sineAt(frame, hz), 0),
  );
}

/** Bursts of noise that die away like closed hats, with tails that ring on round the seam. */
export function hitLoop(frames: number, hitFrames: number[], decayFrames = 400): StereoAudio {
  const random = createRandom(1);
  const left = new Float32Array(frames);
  for (const hitFrame of hitFrames) {
    for (let age = 0; age < 12 * decayFrames; age += 1) {
      const level = TONE_LEVEL * Math.exp(-age / decayFrames);
      left[(frames + hitFrame + age) % frames] += random.between(-level, level);
    }
  }
  return { left, right: left.slice() };
}
