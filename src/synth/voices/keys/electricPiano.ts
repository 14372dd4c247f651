import { blend } from '@/src/dsp/curve';
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { addModes, strike, type Resonator } from '@/src/dsp/sources/modes';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { addKnock, softenStrike } from '@/src/synth/engines/layers';
import { autoPan } from '@/src/synth/engines/motion';
import type { Voice } from '@/src/synth/voice';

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
const CONTACT_SECONDS = 0.005;

/** Writes the pickup's voltage, which is the rate at which the tine changes its magnetic flux. */
function pickUp(
  samples: Float32Array,
  start: number,
  end: number,
  tine: Resonator,
  gain: number,
): void {
  const offset = PICKUP_OFFSET;
  const { pull, loss } = tine;
  let { last, beforeLast } = tine;
  let lastFlux = gain / (1 + (last - offset) ** 2);
  for (let frame = start; frame < end; frame++) {
    const position = pull * last - loss * beforeLast;
    const distance = position - offset;
    const flux = gain / (1 + distance * distance);
    samples[frame] = flux - lastFlux;
    lastFlux = flux;
    beforeLast = last;
    last = position;
  }
  tine.last = last;
  tine.beforeLast = beforeLast;
}

/** A tine swinging past a magnetic pickup: it barks when hit hard and mellows to a sine. */
export const electricPiano: Voice = {
  releaseSeconds: 0.12,
  animate: autoPan({ depth: 0.3, stepsPerCycle: 4 }),
  *render({ frames, hz, velocity }, studio) {
    const samples = new Float32Array(frames);
    const force = blend(SWING.softest, SWING.hardest, velocity ** 2) * studio.brightness;
    const swing = Math.min(SWING.most, force) * Math.min(1, WIDEST_SWING_HZ / hz);
    const ringSeconds = DECAY.seconds * (DECAY.hz / hz) ** DECAY.slope * studio.ring;
    const tine = strike({ hz, level: swing, decaySeconds: ringSeconds });

    // Evens out the level, which would otherwise grow with both pitch and swing.
    const radiansPerFrame = (2 * Math.PI * hz) / SAMPLE_RATE_HZ;
    const gain = (2 * Math.hypot(1, swing)) / (swing * radiansPerFrame);
    yield* inFrameBlocks(frames, BLOCK_FRAMES, (start, end) =>
      pickUp(samples, start, end, tine, gain),
    );

    const clang = CLANG_MODES.map(({ ratio, level, decaySeconds }) => ({
      hz: hz * ratio,
      level: level * velocity * studio.brightness,
      decaySeconds,
    }));
    yield* addModes(samples, clang);
    yield* softenStrike(samples, CONTACT_SECONDS);
    yield* addKnock(samples, HAMMER, studio);
    return samples;
  },
};
