/** The ways in which the movement knob stirs a voice. */
import { centsToRatio } from '@/src/dsp/cents';
import { fitToLoop, rise, steady, sway, type Curve } from '@/src/dsp/curve';
import { channelsInUse, sideOf } from '@/src/dsp/effects/midSide';
import { filterLoop } from '@/src/dsp/shaping/filter';
import { mixInto } from '@/src/dsp/shaping/gain';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { addTrio } from '@/src/dsp/sources/trio';
import type { Wavetable } from '@/src/dsp/sources/wavetable';
import type { Studio } from '@/src/synth/studio';
import type { Voice } from '@/src/synth/voice';
import type { Work } from '@/src/work/work';

export interface Vibrato {
  hz: number;
  cents: number;
  /** Players hold a note straight before they let it waver. */
  waitSeconds: number;
}

interface Unison {
  table: Wavetable;
  hzAt: Curve;
  /** How far the outer two of the three oscillators are from the middle one. */
  detuneCents: number;
}

interface FilterSweep {
  /** The cutoff with no movement, and how far it swings each way from there. */
  centreHz: number;
  octaves: number;
  resonance: number;
}

interface Panning {
  /** At 1 the sound reaches each speaker. */
  depth: number;
  stepsPerCycle: number;
}

const VIBRATO_GROWTH_SECONDS = 0.4;
/** No two notes waver at quite the same rate. */
const VIBRATO_RATE_SPREAD = 0.07;
const OSCILLATORS_IN_UNISON = 3;
/** Uneven detuning keeps the beats from falling into one regular throb. */
const DETUNE_SPREAD = 0.3;
/** The oscillators start within this much of a cycle, so that a note never starts hollow. */
const START_SPREAD_CYCLES = 0.3;
/** Starts a sine at its lowest point. */
const TROUGH_CYCLES = -0.25;

export function withVibrato(hzAt: Curve, vibrato: Vibrato, { movement, random }: Studio): Curve {
  const swayAt = sway(vibrato.hz * (1 + random.between(-1, 1) * VIBRATO_RATE_SPREAD));
  const depthAt = rise(VIBRATO_GROWTH_SECONDS, vibrato.waitSeconds);
  const depth = centsToRatio(vibrato.cents * movement) - 1;
  return (seconds) => hzAt(seconds) * (1 + depth * depthAt(seconds) * swayAt(seconds));
}

/** Adds three detuned oscillators, or one as loud when there is no detune. */
export function addUnison(
  samples: Float32Array,
  { table, hzAt, detuneCents }: Unison,
  { movement, random }: Studio,
): Work<void> {
  // The root keeps a full movement knob short of sounding out of tune.
  const cents = detuneCents * Math.sqrt(movement);
  if (cents === 0) {
    const gainAt = steady(Math.sqrt(OSCILLATORS_IN_UNISON));
    return addOscillator(samples, { table, hzAt, gainAt });
  }
  const detune = (): number => centsToRatio(cents * (1 + random.between(-1, 1) * DETUNE_SPREAD));
  const startCycles = random.next();
  const offset = (): number => random.between(0, START_SPREAD_CYCLES);
  return addTrio(samples, {
    table,
    hzAt,
    ratios: [1 / detune(), 1, detune()],
    startCycles: [startCycles + 1 - offset(), startCycles, startCycles + offset()],
  });
}

/** A low-pass that opens and closes once in the loop. */
export function sweepFilter({ centreHz, octaves, resonance }: FilterSweep): Voice['animate'] {
  return function* sweep(loop, { brightness, movement, loopSeconds }) {
    const swayAt = sway(1 / loopSeconds, TROUGH_CYCLES);
    const cutoffAt: Curve = (seconds) =>
      centreHz * brightness * 2 ** (octaves * movement * swayAt(seconds));
    for (const channel of channelsInUse(loop)) {
      yield* filterLoop(channel, { kind: 'lowPass', cutoffAt, resonance });
    }
  };
}

/** Rocks the sound from side to side, in time. */
export function autoPan({ depth, stepsPerCycle }: Panning): Voice['animate'] {
  return (loop, { movement, stepSeconds, loopSeconds }) => {
    const swayAt = sway(fitToLoop(1 / (stepsPerCycle * stepSeconds), loopSeconds));
    return mixInto(sideOf(loop), loop.mid, (seconds) => depth * movement * swayAt(seconds));
  };
}
