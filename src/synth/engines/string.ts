/**
 * A plucked or hammered string. Its harmonics are played in a few bands, each from a wavetable of
 * its own, so that the high ones can die first and run sharp for the price of a few oscillators.
 */
import { centsToRatio } from '@/src/dsp/cents';
import { along, blend, decayShare, fall, rise, type Curve } from '@/src/dsp/curve';
import type { Mode } from '@/src/dsp/sources/modes';
import { addOscillators, type Oscillator } from '@/src/dsp/sources/oscillator';
import { createWavetable, HIGHEST_PARTIAL_HZ } from '@/src/dsp/sources/wavetable';
import { clamp } from '@/src/music/numbers';
import type { Studio } from '@/src/synth/studio';
import type { Tone } from '@/src/synth/voice';
import { waveOf, type Wave } from '@/src/synth/waves';
import type { Work } from '@/src/work/work';

import { addKnock } from './layers';

export interface StringPatch {
  /** The harmonics as the string is let go. */
  wave: Wave;
  /** Harmonics above this are softened, at full velocity. A gentler touch lowers it. */
  toneHz: number;
  /** How long a partial rings at 100 Hz and at 2 kHz. The rest follow the same slope. */
  bassDecaySeconds: number;
  trebleDecaySeconds: number;
  /** The share of the sound that dies quickly, before the long aftersound. */
  promptShare: number;
  /** The inharmonicity coefficient: how sharp a stiff string's overtones run. */
  stiffness: number;
  /** The detune of a second string, which beats against the first. */
  unisonCents?: number;
  knock: Mode;
}

/** The harmonic on which each band starts. The last entry ends the last band. */
const BAND_EDGES = [1, 3, 6, 12, 49];
const BASS_HZ = 100;
const TREBLE_HZ = 2000;
const LONGEST_DECAY_SECONDS = 20;
const PROMPT_DECAY_SHARE = 0.15;
const SOFTEST_TONE = 0.3;
/** A band with no harmonic above this is left out. */
const FAINTEST_AMPLITUDE = 0.002;
/** A band ends at this, 70 dB under the fundamental's start: less than a 16-bit step in a clip. */
const UNHEARD_AMPLITUDE = 0.0003;
/** The band that the second string doubles, where beating is heard best, and how loudly. */
const UNISON_BAND = 1;
const UNISON_LEVEL = 0.45;
const LET_GO = rise(0.002);

/** A string set off at `position` along its length, whose harmonics fall with this `slope`. */
export function pluckedAt(position: number, slope: number): Wave {
  const amplitudeOf = (harmonic: number): number =>
    Math.sin(Math.PI * harmonic * position) / harmonic ** slope;
  // In step, the harmonics would add up to one tall spike. Mixed signs sound the same and peak lower.
  const signOf = (harmonic: number): number => Math.sign(Math.sin(harmonic * harmonic));
  return waveOf((harmonic) => (signOf(harmonic) * amplitudeOf(harmonic)) / amplitudeOf(1));
}

function harmonicsOf(patch: StringPatch, tone: Tone, { brightness }: Studio): number[] {
  const toneHz = patch.toneHz * brightness * blend(SOFTEST_TONE, 1, tone.velocity ** 2);
  const softening = (harmonic: number): number => 1 / (1 + ((harmonic * tone.hz) / toneHz) ** 2);
  const count = Math.max(1, Math.floor(HIGHEST_PARTIAL_HZ / tone.topHz));
  return patch.wave
    .slice(0, count)
    .map((amplitude, index) => (amplitude * softening(index + 1)) / softening(1));
}

function decaySecondsAt(patch: StringPatch, hz: number): number {
  const towardsTreble = Math.log(hz / BASS_HZ) / Math.log(TREBLE_HZ / BASS_HZ);
  const decays = { from: patch.bassDecaySeconds, to: patch.trebleDecaySeconds };
  return Math.min(LONGEST_DECAY_SECONDS, along(decays, towardsTreble));
}

function dyingAway(decaySeconds: number, promptShare: number, level: number): Curve {
  const afterAt = fall(decaySeconds);
  const promptAt = fall(decaySeconds * PROMPT_DECAY_SHARE);
  return (seconds) =>
    level * LET_GO(seconds) * blend(afterAt(seconds), promptAt(seconds), promptShare);
}

/** A faint band is silent long before it has fallen 60 dB. This is the share of its decay that is not. */
function audibleShare(amplitudes: number[], promptShare: number): number {
  const aftersound = Math.hypot(...amplitudes) * (1 - promptShare);
  return clamp(decayShare(aftersound, UNHEARD_AMPLITUDE), PROMPT_DECAY_SHARE, 1);
}

function* bandsOf(patch: StringPatch, tone: Tone, studio: Studio): Work<Oscillator[]> {
  const oscillators: Oscillator[] = [];
  const harmonics = harmonicsOf(patch, tone, studio);

  for (let band = 0; band < BAND_EDGES.length - 1; band++) {
    const [first, next] = BAND_EDGES.slice(band);
    const amplitudes = harmonics.slice(0, next - 1).fill(0, 0, first - 1);
    if (amplitudes.every((amplitude) => Math.abs(amplitude) < FAINTEST_AMPLITUDE)) continue;

    const table = yield* createWavetable(amplitudes);
    const middle = Math.sqrt(first * (next - 1));
    const decaySeconds = decaySecondsAt(patch, middle * tone.hz) * studio.ring;
    const stretch = Math.sqrt(1 + patch.stiffness * (first * first - 1));
    const strings = [{ ratio: stretch, level: 1 }];
    if (band === UNISON_BAND && patch.unisonCents !== undefined) {
      const ratio = stretch * centsToRatio(patch.unisonCents * studio.movement);
      strings.push({ ratio, level: UNISON_LEVEL });
    }
    for (const { ratio, level } of strings) {
      oscillators.push({
        table,
        hzAt: (seconds) => tone.hzAt(seconds) * ratio,
        gainAt: dyingAway(decaySeconds, patch.promptShare, level),
        lengthSeconds: decaySeconds * audibleShare(amplitudes, patch.promptShare),
      });
    }
  }
  return oscillators;
}

export function* playString(patch: StringPatch, tone: Tone, studio: Studio): Work<Float32Array> {
  const samples = new Float32Array(tone.frames);
  yield* addOscillators(samples, yield* bandsOf(patch, tone, studio));
  const knockLevel = patch.knock.level * tone.velocity * Math.sqrt(studio.brightness);
  yield* addKnock(samples, { ...patch.knock, level: knockLevel }, studio);
  return samples;
}
