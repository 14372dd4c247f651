/** A drum is layers of ringing tones and shaped noise, written as data. */
import { blend, fall, rise, secondsToFrames, type Curve } from '@/src/dsp/curve';
import { highPass, lowPass, steepHighPass } from '@/src/dsp/shaping/filter';
import { mixInto } from '@/src/dsp/shaping/gain';
import { probeLevel } from '@/src/dsp/shaping/probe';
import { addOscillators } from '@/src/dsp/sources/oscillator';
import type { Studio } from '@/src/synth/studio';
import type { Work } from '@/src/work/work';

import { addDrive } from './drive';
import { bronzeNoise, circuitNoise } from './metalNoise';

interface Layer {
  /** A tone's peak, or a noise's RMS. A kick's body is about 1. */
  level: number;
  attackSeconds?: number;
  holdSeconds?: number;
  decaySeconds: number;
}

interface DrumTone extends Layer {
  hz: number;
  /** A struck skin starts tight and sharp: each bend adds this much, and dies away. */
  bends?: readonly { hz: number; decaySeconds: number }[];
}

export interface DrumNoise extends Layer {
  /** White if left out. Bronze rings like a cymbal; circuit is a drum machine's six square waves. */
  colour?: 'bronze' | 'circuit';
  lowHz: number;
  highHz: number;
  /** A peak at `lowHz`, with a steeper cut below it. */
  resonance?: number;
  /** Starts again at each of these times, as the hands of a clap do. */
  startsSeconds?: readonly number[];
}

export interface Drum {
  /** The first is the body. The rest are overtones, which a soft hit leaves out. */
  tones?: readonly DrumTone[];
  noises?: readonly DrumNoise[];
  drive?: number;
}

/** How one hit differs from the drum as written. Each is a factor. */
interface Touch {
  overtones: number;
  top: number;
  bend: number;
  length: number;
}

const SOFTEST_TOUCH: Touch = { overtones: 0.5, top: 0.55, bend: 0.5, length: 0.7 };
const SHORTEST_ATTACK_SECONDS = 0.0005;

function lengthSeconds(layer: DrumTone | DrumNoise, touch: Touch): number {
  const { attackSeconds = 0, holdSeconds = 0, decaySeconds } = layer;
  const lastStartSeconds = 'startsSeconds' in layer ? Math.max(...(layer.startsSeconds ?? [0])) : 0;
  return lastStartSeconds + attackSeconds + (holdSeconds + decaySeconds) * touch.length;
}

function envelopeOf(layer: Layer, level: number, touch: Touch): Curve {
  const { attackSeconds = 0, holdSeconds = 0, decaySeconds } = layer;
  const riseAt = rise(Math.max(attackSeconds, SHORTEST_ATTACK_SECONDS));
  const fallAt = fall(decaySeconds * touch.length, attackSeconds + holdSeconds * touch.length);
  return (seconds) => level * riseAt(seconds) * fallAt(seconds);
}

function bentPitch({ hz, bends = [] }: DrumTone, touch: Touch): Curve {
  const falls = bends.map((bend) => ({ hz: bend.hz * touch.bend, at: fall(bend.decaySeconds) }));
  return (seconds) => falls.reduce((total, bend) => total + bend.hz * bend.at(seconds), hz);
}

function rawNoise({ colour }: DrumNoise, frames: number, studio: Studio): Work<Float32Array> {
  if (colour === undefined) return studio.noise(frames);
  return colour === 'circuit' ? circuitNoise(frames, studio) : bronzeNoise(frames, studio);
}

function* addNoise(hit: Float32Array, layer: DrumNoise, touch: Touch, studio: Studio): Work<void> {
  const { lowHz, highHz, resonance, startsSeconds = [0] } = layer;
  const noise = yield* rawNoise(layer, secondsToFrames(lengthSeconds(layer, touch)), studio);
  // The whole band moves with the touch, its top more than its bottom.
  const bottomHz = lowHz * touch.top ** (1 / 4);
  if (resonance === undefined) yield* highPass(noise, bottomHz);
  else yield* steepHighPass(noise, bottomHz, resonance);
  yield* lowPass(noise, highHz * touch.top);

  const level = (layer.level * Math.sqrt(touch.overtones)) / probeLevel(noise).rms;
  const levelAt = envelopeOf(layer, level, touch);
  yield* mixInto(hit, noise, (seconds) =>
    startsSeconds.reduce((total, start) => total + levelAt(seconds - start), 0),
  );
}

function touchOf(velocity: number, { brightness, ring }: Studio): Touch {
  return {
    overtones: blend(SOFTEST_TOUCH.overtones, 1, velocity) * Math.sqrt(brightness),
    top: blend(SOFTEST_TOUCH.top, 1, velocity) * brightness,
    bend: blend(SOFTEST_TOUCH.bend, 1, velocity),
    length: blend(SOFTEST_TOUCH.length, 1, velocity) * ring,
  };
}

export function lowestHz({ tones = [], noises = [] }: Drum): number {
  return Math.min(...tones.map(({ hz }) => hz), ...noises.map(({ lowHz }) => lowHz));
}

export function* playDrum(drum: Drum, velocity: number, studio: Studio): Work<Float32Array> {
  const { tones = [], noises = [], drive = 0 } = drum;
  const touch = touchOf(velocity, studio);
  const seconds = Math.max(...[...tones, ...noises].map((layer) => lengthSeconds(layer, touch)));
  const hit = new Float32Array(secondsToFrames(seconds));

  const oscillators = tones.map((tone, index) => ({
    table: studio.sine,
    hzAt: bentPitch(tone, touch),
    gainAt: envelopeOf(tone, tone.level * (index === 0 ? 1 : touch.overtones), touch),
    lengthSeconds: lengthSeconds(tone, touch),
  }));
  if (tones.length > 0) yield* addOscillators(hit, oscillators);
  for (const noise of noises) yield* addNoise(hit, noise, touch, studio);
  yield* addDrive(hit, drive * velocity);
  return hit;
}
