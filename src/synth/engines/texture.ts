/** What the FX voices share: noises that last exactly as long as their note. */
import { rise, secondsToFrames, type Curve } from '@/src/dsp/curve';
import { applyGain } from '@/src/dsp/shaping/gain';
import { viewOf } from '@/src/dsp/viewOf';
import { clamp } from '@/src/music/numbers';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Studio } from '@/src/synth/studio';
import type { Voice } from '@/src/synth/voice';
import type { Work } from '@/src/work/work';

/** Fills `samples`. `progressAt` runs from 0 at the note's start to 1 at its end. */
type Paint = (samples: Float32Array, studio: Studio, progressAt: Curve) => Work<void>;

const EDGE_SECONDS = 0.008;
const CROSSFADE_SECONDS = 0.25;
/** A noise that never stops belongs further back than one that comes and goes. */
const BED_TRIM_DB = -5;
const SIDE_LEVEL = 0.7;

function paintedVoice(paint: Paint, fadeSeconds: number): Voice {
  return {
    variantOf: (note) => note.lengthSteps,
    *render({ heldSeconds }, studio) {
      const samples = new Float32Array(secondsToFrames(heldSeconds + fadeSeconds));
      yield* paint(samples, studio, (seconds) => clamp(seconds / heldSeconds, 0, 1));
      const inAt = rise(fadeSeconds);
      const outAt = rise(fadeSeconds, heldSeconds);
      // The root makes it an equal-power fade, which is what two noises need to cross evenly.
      yield* applyGain(samples, (seconds) => Math.sqrt(inAt(seconds) * (1 - outAt(seconds))));
      return samples;
    },
  };
}

/** A sound with a shape, which starts and stops with its note. */
export function gesture(paint: Paint): Voice {
  return { ...paintedVoice(paint, EDGE_SECONDS), width: SIDE_LEVEL };
}

/** A bed of sound, whose end fades into the next note's start, or round into its own. */
export function texture(paint: Paint): Voice {
  return { ...paintedVoice(paint, CROSSFADE_SECONDS), doubling: SIDE_LEVEL, trimDb: BED_TRIM_DB };
}

/** Calls `addGrain` at random moments, with the samples from that moment on. */
export function* scatter(
  samples: Float32Array,
  grainsPerSecond: number,
  { random }: Studio,
  addGrain: (fromMoment: Float32Array) => Work<void>,
): Work<void> {
  const grains = Math.ceil((grainsPerSecond * samples.length) / SAMPLE_RATE_HZ);
  for (let grain = 0; grain < grains; grain++) {
    yield* addGrain(viewOf(samples, random.integer(0, samples.length - 1)));
  }
}
