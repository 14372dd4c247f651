import { viewOf } from '@/src/dsp/viewOf';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { playDrum } from '@/src/synth/engines/drum';
import { gesture } from '@/src/synth/engines/texture';

const CRASH = { colour: 'bronze', lowHz: 2400, highHz: 8000, level: 1 } as const;
const BODY = { lowHz: 250, highHz: 1400, level: 0.9 };
/** Decay times against the note's length. The crash is cut while it can still just be heard. */
const CRASH_LENGTH = 1.4;
const BODY_LENGTH = 0.6;

/** A cymbal crash played backwards, so that it lands as the note ends. */
export const reverseHit = gesture(function* paint(samples, studio) {
  const seconds = samples.length / SAMPLE_RATE_HZ;
  const noises = [
    { ...CRASH, decaySeconds: seconds * CRASH_LENGTH },
    { ...BODY, decaySeconds: seconds * Math.min(CRASH_LENGTH, BODY_LENGTH * studio.ring) },
  ];
  const crash = yield* playDrum({ noises }, 1, { ...studio, ring: 1 });
  samples.set(viewOf(crash, 0, samples.length));
  samples.reverse();
});
