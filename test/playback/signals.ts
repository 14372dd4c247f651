/** Loops whose samples say which clip is heard and where in it, and ways to read them. */
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { buildLoop, sineAt, toneLoop } from '@/test/loops';

type Loop = (frames: number) => StereoAudio;

const KICK_HZ = 55;
const KICK_DECAY_FRAMES = 3000;

export function framesIn(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

export function constant(level: number): Loop {
  return (frames) => buildLoop(frames, () => level);
}

/** Rises from 0 to `height` over the loop, so that a sample tells the place in the loop. */
export function ramp(height: number): Loop {
  return (frames) => buildLoop(frames, (frame) => (height * frame) / frames);
}

/** A sine at half of full scale. */
export function tone(hz: number): Loop {
  return (frames) => toneLoop(frames, hz);
}

/** A kick every half second, which is every beat at 120 BPM. */
export function kicks(level = 0.3): Loop {
  return (frames) =>
    buildLoop(frames, (frame) => {
      const age = frame % framesIn(0.5);
      return level * sineAt(age, KICK_HZ) * Math.exp(-age / KICK_DECAY_FRAMES);
    });
}

/** The left channel at each of these times, to three decimal places. */
export function levelsAt({ left }: StereoAudio, ...seconds: number[]): number[] {
  return seconds.map((time) => Math.abs(Number(left[framesIn(time)].toFixed(3))));
}

export function between(
  { left }: StereoAudio,
  fromSeconds: number,
  toSeconds: number,
): Float32Array {
  return left.subarray(framesIn(fromSeconds), framesIn(toSeconds));
}

export function largestDifference(first: Float32Array, second: Float32Array): number {
  let largest = 0;
  for (let frame = 0; frame < first.length; frame += 1) {
    largest = Math.max(largest, Math.abs(first[frame] - second[frame]));
  }
  return largest;
}

/** The largest jump between neighbouring samples. In a smooth signal, a click is a large one. */
export function largestStep(samples: Float32Array): number {
  return largestDifference(samples.subarray(1), samples);
}
