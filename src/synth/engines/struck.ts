/** Modal synthesis, for bars and bells: a handful of dying sines that need not be harmonic. */
import { blend } from '@/src/dsp/curve';
import { addModes, type Mode } from '@/src/dsp/sources/modes';
import type { Studio } from '@/src/synth/studio';
import type { Tone } from '@/src/synth/voice';
import type { Work } from '@/src/work/work';

import { addKnock, softenStrike } from './layers';

export interface StruckPatch {
  /** Frequencies are multiples of the note's. Decays are those of a note at 440 Hz. */
  modes: readonly { ratio: number; level: number; decaySeconds: number }[];
  knock: Mode;
}

const REFERENCE_HZ = 440;
const CONTACT_SECONDS = 0.001;
/** How much of its overtones the softest blow still brings out. */
const SOFTEST_BLOW = 0.35;

export function* playStruck(patch: StruckPatch, tone: Tone, studio: Studio): Work<Float32Array> {
  const samples = new Float32Array(tone.frames);
  const hardness = studio.brightness * blend(SOFTEST_BLOW, 1, tone.velocity);
  // Small things ring for less time than large ones.
  const ring = studio.ring * Math.sqrt(REFERENCE_HZ / tone.hz);
  const modes = patch.modes.map(({ ratio, level, decaySeconds }, index) => ({
    hz: tone.hz * ratio,
    level: index === 0 ? level : level * hardness,
    decaySeconds: decaySeconds * ring,
  }));
  yield* addModes(samples, modes);
  yield* softenStrike(samples, CONTACT_SECONDS);
  yield* addKnock(samples, { ...patch.knock, level: patch.knock.level * hardness }, studio);
  return samples;
}
