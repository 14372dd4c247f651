/** A source-filter voice: the buzz of the vocal folds, and breath, through a moving mouth. */
import { centsToRatio } from '@/src/dsp/cents';
import { blend, fall, rise, steady, sway, type Curve } from '@/src/dsp/curve';
import { applyFormants, levelThrough, type Formants } from '@/src/dsp/shaping/formants';
import { applyGain } from '@/src/dsp/shaping/gain';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { stepsPerBar } from '@/src/music/meter';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';
import type { Score } from '@/src/synth/score';
import type { Studio } from '@/src/synth/studio';
import type { Tone } from '@/src/synth/voice';
import { waveOf, type Wave } from '@/src/synth/waves';
import type { Work } from '@/src/work/work';

import { addUnison, withVibrato, type Vibrato } from './motion';
import { pronounce, type Diction, type Syllable } from './mouth';

export interface SingingPatch extends Diction {
  source: Wave;
  /** Above this the buzz gives way to breath. */
  throatTopHz: number;
  syllables: readonly Syllable[];
  attackSeconds: number;
  /** The level of the noise in the voice, against the fundamental's. Never 0. */
  breath: number;
  /** How far flat a note starts. */
  scoopCents: number;
  /** How far the pitch wanders, as no singer can help. */
  wanderCents: number;
  vibrato: Vibrato;
  /** Given, three singers share the note, this far apart. */
  sectionCents?: number;
}

/** The vocal folds as heard from the lips, falling about 8 dB an octave. */
export const GLOTTIS = waveOf((harmonic) => harmonic ** -1.3, 64);

/** The words come round again after this many bars, as a hook's do. */
const LYRIC_BARS = 2;
/** 24 dB an octave. */
const THROAT_SLOPE = 4;
const SCOOP = fall(0.3);
/** Unrelated rates, whose sum never settles into a pattern. */
const WANDER_HZ = [0.9, 3.7, 11.3];
/** An "h" is a puff of breath, with the voice coming in behind it. */
const ASPIRATION = { level: 0.9, fallAt: fall(0.22), voiceAt: rise(0.04, 0.015) };
const SOFTEST_PRESENCE = 0.55;
/** A long note eases off to this level. */
const SUSTAIN = { level: 0.75, fallAt: fall(9) };
/** The voice is this much quieter with the mouth still closed on a consonant. */
const CLOSED_MOUTH_LEVEL = 0.45;
/** The harmonics that carry nearly all of a voice's power. */
const LOUD_HARMONICS = 10;
const LOUDNESS_STEP_SECONDS = 0.015;

/** A note's place in the lyric, which picks its syllable. */
export function placeInLyric({ step }: Note, { meter }: Score): number {
  return Math.floor(step) % (LYRIC_BARS * stepsPerBar(meter));
}

function sungPitch(patch: SingingPatch, tone: Tone, studio: Studio): Curve {
  const hzAt = withVibrato(tone.hzAt, patch.vibrato, studio);
  const [slowAt, middleAt, fastAt] = WANDER_HZ.map((hz) => sway(hz, studio.random.next()));
  const wander = (centsToRatio(patch.wanderCents * studio.movement) - 1) / WANDER_HZ.length;
  const scoop = 1 - centsToRatio(-patch.scoopCents * studio.movement);
  return (seconds) => {
    const straying = wander * (slowAt(seconds) + middleAt(seconds) + fastAt(seconds));
    return hzAt(seconds) * (1 + straying - scoop * SCOOP(seconds));
  };
}

function* breathAndBuzz(
  patch: SingingPatch,
  isAspirated: boolean,
  tone: Tone,
  studio: Studio,
): Work<Float32Array> {
  const samples = yield* studio.noise(tone.frames);
  // The breath stays at full level and the buzz is scaled up to match, which saves a pass.
  const buzzLevel = 1 / patch.breath;
  const puff = isAspirated ? ASPIRATION.level * buzzLevel : 0;
  yield* applyGain(samples, (seconds) => 1 + puff * ASPIRATION.fallAt(seconds));

  const softened = patch.source.map(
    (amplitude, index) =>
      (amplitude * buzzLevel) /
      Math.hypot(1, ((tone.hz * (index + 1)) / patch.throatTopHz) ** THROAT_SLOPE),
  );
  const table = yield* studio.wavetable(softened, tone.topHz);
  const hzAt = sungPitch(patch, tone, studio);
  if (patch.sectionCents === undefined) {
    const gainAt = isAspirated ? ASPIRATION.voiceAt : steady(1);
    yield* addOscillator(samples, { table, hzAt, gainAt });
  } else {
    yield* addUnison(samples, { table, hzAt, detuneCents: patch.sectionCents }, studio);
  }
  return samples;
}

/** A harmonic that lands on a formant would leap out. This gain holds the voice level instead. */
function evenness(source: Wave, tone: Tone, formantsAt: (seconds: number) => Formants): Curve {
  const amplitudes = source.slice(0, LOUD_HARMONICS);
  const gains: number[] = [];
  const gainOfStep = (step: number): number => {
    const seconds = step * LOUDNESS_STEP_SECONDS;
    return (gains[step] ??= 1 / levelThrough(formantsAt(seconds), amplitudes, tone.hzAt(seconds)));
  };
  return (seconds) => {
    const steps = seconds / LOUDNESS_STEP_SECONDS;
    const step = Math.floor(steps);
    return blend(gainOfStep(step), gainOfStep(step + 1), steps - step);
  };
}

export function* sing(patch: SingingPatch, tone: Tone, studio: Studio): Work<Float32Array> {
  const syllable = createRandom(studio.seed, `syllable ${tone.variant}`).pick(patch.syllables);
  const samples = yield* breathAndBuzz(patch, syllable[0] === 'h', tone, studio);

  const presence = patch.presence * studio.brightness * blend(SOFTEST_PRESENCE, 1, tone.velocity);
  const formantsAt = pronounce(syllable, tone, { ...patch, presence });
  yield* applyFormants(samples, formantsAt);

  const evenAt = evenness(patch.source, tone, formantsAt);
  const attackAt = rise(patch.attackSeconds);
  const openAt = rise(patch.openSeconds);
  yield* applyGain(samples, (seconds) => {
    const opening = attackAt(seconds) * blend(CLOSED_MOUTH_LEVEL, 1, openAt(seconds));
    return evenAt(seconds) * opening * blend(SUSTAIN.level, 1, SUSTAIN.fallAt(seconds));
  });
  return samples;
}
