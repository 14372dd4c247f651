/** The raw sounds that cymbals are filtered from. */
import { secondsToFrames, steady } from '@/src/dsp/curve';
import { createDelayLine, type DelayLine } from '@/src/dsp/delayLine';
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { viewOf } from '@/src/dsp/viewOf';
import type { Studio } from '@/src/synth/studio';
import { waveOf } from '@/src/synth/waves';
import type { Work } from '@/src/work/work';

const CIRCUIT_HZ = [205.3, 304.4, 369.6, 522.7, 540, 800];
/** A square wave with its top lifted, since only that is used. */
const CIRCUIT_WAVE = waveOf((harmonic) => (harmonic % 2) / Math.sqrt(harmonic));
/** Noise rings at the multiples of each. They are unrelated, so together they clang like a plate. */
const BRONZE_HZ = [317, 463, 739];
const BRONZE_FEEDBACK = 0.86;

/** A drum machine's six square waves. */
export function* circuitNoise(frames: number, studio: Studio): Work<Float32Array> {
  const squares = new Float32Array(frames);
  for (const hz of CIRCUIT_HZ) {
    const table = yield* studio.wavetable(CIRCUIT_WAVE, hz);
    // The machine's oscillators run freely, so each hit catches them at another point.
    const late = viewOf(squares, secondsToFrames(studio.random.next() / (2 * hz)));
    yield* addOscillator(late, { table, hzAt: steady(hz), gainAt: steady(1) });
  }
  return squares;
}

function ringCombs(plate: Float32Array, start: number, end: number, combs: DelayLine[]): void {
  const [ring1, ring2, ring3] = combs.map(({ written }) => written);
  const [echo1, echo2, echo3] = combs.map(({ delayed }) => delayed);
  const feedback = BRONZE_FEEDBACK;
  for (let frame = start; frame < end; frame++) {
    const first = (ring1[frame] += feedback * echo1[frame]);
    const second = (ring2[frame] += feedback * echo2[frame]);
    const third = (ring3[frame] += feedback * echo3[frame]);
    plate[frame] = first + second + third;
  }
}

/** Three noises, each through a comb filter of its own. */
export function* bronzeNoise(frames: number, studio: Studio): Work<Float32Array> {
  const combs = BRONZE_HZ.map((hz) => createDelayLine(frames, secondsToFrames(1 / hz)));
  for (const { written } of combs) written.set(yield* studio.noise(frames));
  const plate = new Float32Array(frames);
  yield* inFrameBlocks(frames, BLOCK_FRAMES, (start, end) => ringCombs(plate, start, end, combs));
  return plate;
}
