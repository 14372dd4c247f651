import { SCOPE_FRAMES } from '@/src/audio/audioEngine';
import { clamp } from '@/src/music/numbers';
import { SAMPLE_RATE_HZ } from '@/src/music/time';

const LOWEST_HZ = 25;
const HIGHEST_HZ = 20_000;
const HZ_PER_BIN = SAMPLE_RATE_HZ / SCOPE_FRAMES;

const FLOOR_DB = -90;
const CEILING_DB = -30;

/** Music has less energy in each higher bin. With this tilt a balanced mix looks about level. */
const TILT_DB_PER_OCTAVE = 3;
const TILT_PIVOT_HZ = 1000;

/** Where a frequency lies across the scope, from 0 to 1. Every octave is equally wide. */
export function positionOfHz(hz: number): number {
  return Math.log(hz / LOWEST_HZ) / Math.log(HIGHEST_HZ / LOWEST_HZ);
}

function hzAt(position: number): number {
  return LOWEST_HZ * (HIGHEST_HZ / LOWEST_HZ) ** position;
}

/** The stretch of the spectrum that one bar shows, in bins with fractions. */
interface Band {
  fromBin: number;
  toBin: number;
  tiltDb: number;
}

export function bandsFor(barCount: number): Band[] {
  return Array.from({ length: barCount }, (_, bar) => {
    const fromHz = hzAt(bar / barCount);
    const tiltDb = TILT_DB_PER_OCTAVE * Math.log2(fromHz / TILT_PIVOT_HZ);
    return { fromBin: fromHz / HZ_PER_BIN, toBin: hzAt((bar + 1) / barCount) / HZ_PER_BIN, tiltDb };
  });
}

/** A bar's height, from 0 to 1: its loudest bin or, in the bass where it has none, its neighbours. */
export function barHeight(decibels: Float32Array, { fromBin, toBin, tiltDb }: Band): number {
  const heightOf = (levelDb: number): number =>
    clamp((levelDb + tiltDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB), 0, 1);

  let loudestDb = -Infinity;
  for (let bin = Math.ceil(fromBin); bin < toBin; bin += 1) {
    if (decibels[bin] > loudestDb) loudestDb = decibels[bin];
  }
  const below = Math.floor(fromBin);
  const nearness = fromBin - below;
  const between =
    heightOf(decibels[below]) * (1 - nearness) + heightOf(decibels[below + 1]) * nearness;
  return Math.max(between, heightOf(loudestDb));
}
