import { blend, fall, rise, type Curve } from '@/src/dsp/curve';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { addKnock, addModes } from '@/src/synth/engines/layers';
import { autoPan } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';
import type { Work } from '@/src/work/work';

/** How long a tine rings at 220 Hz. Shorter tines die sooner. */
const DECAY = { hz: 220, seconds: 9, slope: 0.75 };
/** How far a tine swings, in pickup widths. The wider the swing, the more it barks. */
const SWING = { softest: 0.25, hardest: 1.25, most: 2 };
/** Above this, tines are stiff and swing less. */
const WIDEST_SWING_HZ = 330;
/** How far the tine rests from the pickup's centre. Dead centre would sound an octave up. */
const PICKUP_OFFSET = 0.62;
/** The tine's own clang, heard only as the hammer leaves it. */
const CLANG_MODES = [
  { ratio: 7.02, level: 0.09, decaySeconds: 0.7 },
  { ratio: 17.9, level: 0.035, decaySeconds: 0.16 },
];
const HAMMER = { hz: 450, level: 0.06, decaySeconds: 0.04 };
const STRIKE = rise(0.003);
const BLOCK_FRAMES = 8192;

/** Turns the tine's position into the pickup's voltage: the rate at which its magnetic flux changes. */
function pickUp(samples: Float32Array, gain: number): Work<void> {
  let lastFlux = gain / (1 + PICKUP_OFFSET ** 2);
  return inFrameBlocks(samples.length, BLOCK_FRAMES, (start, end) => {
    let previous = lastFlux;
    for (let frame = start; frame < end; frame++) {
      const distance = samples[frame] - PICKUP_OFFSET;
      const flux = gain / (1 + distance * distance);
      samples[frame] = flux - previous;
      previous = flux;
    }
    lastFlux = previous;
  });
}

/** A tine swinging past a magnetic pickup: it barks when hit hard and mellows to a sine. */
export const electricPiano: Voice = {
  releaseSeconds: 0.12,
  animate: autoPan({ depth: 0.3, stepsPerCycle: 4 }),
  *render({ frames, hz, hzAt, velocity }, studio) {
    const samples = new Float32Array(frames);
    const force = blend(SWING.softest, SWING.hardest, velocity ** 2) * studio.brightness;
    const swing = Math.min(SWING.most, force) * Math.min(1, WIDEST_SWING_HZ / hz);
    const fallAt = fall(DECAY.seconds * (DECAY.hz / hz) ** DECAY.slope * studio.ring);
    const gainAt: Curve = (seconds) => swing * STRIKE(seconds) * fallAt(seconds);
    yield* addOscillator(samples, { table: studio.sine, hzAt, gainAt });

    // Evens out the level, which would otherwise grow with both pitch and swing.
    const radiansPerFrame = (2 * Math.PI * hz) / SAMPLE_RATE_HZ;
    yield* pickUp(samples, (2 * Math.hypot(1, swing)) / (swing * radiansPerFrame));

    const clang = CLANG_MODES.map(({ ratio, level, decaySeconds }) => ({
      hz: hz * ratio,
      level: level * velocity * studio.brightness,
      decaySeconds,
    }));
    yield* addModes(samples, clang, studio);
    yield* addKnock(samples, HAMMER, studio);
    return samples;
  },
};
