import { createNoiseSource, type NoiseSource } from '@/src/dsp/sources/noise';
import { createWavetable, HIGHEST_PARTIAL_HZ, type Wavetable } from '@/src/dsp/sources/wavetable';
import { createRandom, type Random } from '@/src/music/random';
import { barsToFrames, SAMPLE_RATE_HZ, secondsPerStep } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import type { Score } from './score';
import { SINE, type Wave } from './waves';

/** What a voice has to hand while one score is rendered. */
export interface Studio {
  /** Multiplies cutoffs and the strength of overtones. 1 is the voice's own tone. */
  brightness: number;
  /** Multiplies decay times. 1 is the voice's own length. */
  ring: number;
  /** Multiplies detune, vibrato and sweeps. 1 is the voice's own amount. */
  movement: number;
  stepSeconds: number;
  loopSeconds: number;
  seed: number;
  random: Random;
  noise: NoiseSource;
  sine: Wavetable;
  /** A wave with only the harmonics that can be played up to `topHz` without aliasing. */
  wavetable(wave: Wave, topHz: number): Work<Wavetable>;
}

/** How many doublings lie between a knob's two ends. */
const KNOB_OCTAVES = 3;
const KNOB_CENTRE = 0.5;
/** Harmonic counts are rounded down to this many an octave, so that nearby notes share a table. */
const TABLES_PER_OCTAVE = 3;

function knobToFactor(amount: number): number {
  return 2 ** ((amount - KNOB_CENTRE) * KNOB_OCTAVES);
}

function playableHarmonics(topHz: number): number {
  const octaves = Math.max(0, Math.log2(HIGHEST_PARTIAL_HZ / topHz));
  return Math.floor(2 ** (Math.floor(octaves * TABLES_PER_OCTAVE) / TABLES_PER_OCTAVE));
}

export function* createStudio(score: Score): Work<Studio> {
  const { sound, seed } = score;
  const shelf: { wave: Wave; harmonics: number; table: Wavetable }[] = [];

  function* wavetable(wave: Wave, topHz: number): Work<Wavetable> {
    const harmonics = Math.min(wave.length, playableHarmonics(topHz));
    const made = shelf.find((entry) => entry.wave === wave && entry.harmonics === harmonics);
    if (made) return made.table;
    const table = yield* createWavetable(wave.slice(0, harmonics));
    shelf.push({ wave, harmonics, table });
    return table;
  }

  return {
    brightness: knobToFactor(sound.brightness),
    ring: knobToFactor(sound.decay),
    movement: sound.movement / KNOB_CENTRE,
    stepSeconds: secondsPerStep(score.bpm),
    loopSeconds: barsToFrames(score.bars, score) / SAMPLE_RATE_HZ,
    seed,
    random: createRandom(seed, 'voice'),
    noise: createNoiseSource(createRandom(seed, 'noise')),
    sine: yield* createWavetable(SINE),
    wavetable,
  };
}
