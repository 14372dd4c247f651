/** Subtractive synthesis: oscillators, a low-pass with its envelope, then the amplifier. */
import { centsToRatio } from '@/src/dsp/cents';
import { blend, fall, rise, steady, type Curve } from '@/src/dsp/curve';
import { applyFilter } from '@/src/dsp/shaping/filter';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import type { Studio } from '@/src/synth/studio';
import type { Tone } from '@/src/synth/voice';
import type { Wave } from '@/src/synth/waves';
import type { Work } from '@/src/work/work';

import { amplify, type Amplifier } from './amplifier';
import { addDrive } from './drive';
import { addUnison, withVibrato, type Vibrato } from './motion';

interface EnvelopeFilter {
  /** Where the cutoff settles, for a note on middle C. */
  cutoffHz: number;
  /** How far above that the envelope throws it, at full velocity. */
  envelopeOctaves: number;
  attackSeconds?: number;
  decaySeconds: number;
  resonance: number;
  /** 24 dB an octave instead of 12. */
  isSteep?: boolean;
}

export interface AnalogPatch {
  wave: Wave;
  /** One entry for each stack of three oscillators. A detune of 0 is a single oscillator. */
  detuneCents: readonly number[];
  /** A steady sine on the fundamental, added after the filter and the drive. */
  subLevel?: number;
  /** How far flat a note starts. */
  scoopCents?: number;
  vibrato?: Vibrato;
  filter: EnvelopeFilter;
  drive?: number;
  amplifier: Amplifier;
}

const MIDDLE_C_HZ = 261.63;
/** The cutoff rises half an octave for each octave of pitch. */
const KEY_TRACKING = 0.5;
/** The cutoff stays this far above the fundamental, so that no setting silences a note. */
const LOWEST_CUTOFF_RATIO = 1.5;
/** The share of the filter's envelope that the softest note still gets. */
const SOFTEST_ENVELOPE = 0.4;
const SCOOP = fall(0.15);

function pitchOf(patch: AnalogPatch, tone: Tone, studio: Studio): Curve {
  const { scoopCents, vibrato } = patch;
  const hzAt = vibrato ? withVibrato(tone.hzAt, vibrato, studio) : tone.hzAt;
  if (scoopCents === undefined) return hzAt;
  return (seconds) => hzAt(seconds) * centsToRatio(-scoopCents * studio.movement * SCOOP(seconds));
}

function cutoffOf(filter: EnvelopeFilter, tone: Tone, { brightness, ring }: Studio): Curve {
  const { attackSeconds = 0 } = filter;
  const restingHz = filter.cutoffHz * brightness * (tone.hz / MIDDLE_C_HZ) ** KEY_TRACKING;
  const lowestHz = tone.topHz * LOWEST_CUTOFF_RATIO;
  const octaves = filter.envelopeOctaves * blend(SOFTEST_ENVELOPE, 1, tone.velocity);
  const riseAt = rise(attackSeconds);
  const fallAt = fall(filter.decaySeconds * ring, attackSeconds);
  return (seconds) =>
    Math.max(lowestHz, restingHz * 2 ** (octaves * riseAt(seconds) * fallAt(seconds)));
}

export function* playAnalog(patch: AnalogPatch, tone: Tone, studio: Studio): Work<Float32Array> {
  const samples = new Float32Array(tone.frames);
  const table = yield* studio.wavetable(patch.wave, tone.topHz);
  const hzAt = pitchOf(patch, tone, studio);
  for (const detuneCents of patch.detuneCents) {
    yield* addUnison(samples, { table, hzAt, detuneCents }, studio);
  }

  const cutoffAt = cutoffOf(patch.filter, tone, studio);
  yield* applyFilter(samples, { kind: 'lowPass', cutoffAt, resonance: patch.filter.resonance });
  if (patch.filter.isSteep) yield* applyFilter(samples, { kind: 'lowPass', cutoffAt });
  yield* addDrive(samples, patch.drive ?? 0, tone.topHz);

  if (patch.subLevel !== undefined) {
    yield* addOscillator(samples, { table: studio.sine, hzAt, gainAt: steady(patch.subLevel) });
  }
  yield* amplify(samples, patch.amplifier, studio);
  return samples;
}
