/** The small sounds that voices are layered from. */
import { fall, rise, secondsToFrames, steady, type Curve } from '@/src/dsp/curve';
import { keepBand } from '@/src/dsp/shaping/filter';
import { applyGain, mixInto } from '@/src/dsp/shaping/gain';
import { probeLevel } from '@/src/dsp/shaping/probe';
import type { Mode } from '@/src/dsp/sources/modes';
import { viewOf } from '@/src/dsp/viewOf';
import type { Studio } from '@/src/synth/studio';
import type { Work } from '@/src/work/work';

interface NoiseBand {
  hzAt: Curve;
  resonance: number;
  /** The band's RMS, however wide it is. */
  levelAt: Curve;
}

const STRIKE = rise(0.001);
const KNOCK_RESONANCE = 0.9;

export function firstSeconds(samples: Float32Array, seconds: number): Float32Array {
  return viewOf(samples, 0, secondsToFrames(seconds));
}

/** Fades a struck sound in over the time for which the hammer touches it. */
export function softenStrike(samples: Float32Array, contactSeconds: number): Work<void> {
  return applyGain(firstSeconds(samples, contactSeconds), rise(contactSeconds));
}

export function* addNoiseBand(
  samples: Float32Array,
  { hzAt, resonance, levelAt }: NoiseBand,
  studio: Studio,
): Work<void> {
  const noise = yield* studio.noise(samples.length);
  yield* keepBand(noise, hzAt, resonance);
  const { rms } = probeLevel(noise);
  yield* mixInto(samples, noise, (seconds) => levelAt(seconds) / rms);
}

/** Adds the short noise of a hammer, pick or key. */
export function addKnock(
  samples: Float32Array,
  { hz, level, decaySeconds }: Mode,
  studio: Studio,
): Work<void> {
  const fallAt = fall(decaySeconds);
  const levelAt: Curve = (seconds) => level * STRIKE(seconds) * fallAt(seconds);
  const band = { hzAt: steady(hz), resonance: KNOCK_RESONANCE, levelAt };
  return addNoiseBand(firstSeconds(samples, decaySeconds), band, studio);
}
