import { SAMPLE_RATE_HZ } from '@/src/music/time';

import type { Signal } from './level';
import { bandEnergy } from './spectrum';

/** Energy this near counts as the tone itself: the analysis window and crossfades both widen it. */
const TONE_SPREAD_HZ = 60;
const DECIBELS_PER_POWER_DECADE = 10;

/** The level of everything in a signal that is not one tone, against that tone's. */
export function artefactsDb(signal: Signal, toneHz: number, sampleRateHz = SAMPLE_RATE_HZ): number {
  const tone = bandEnergy(signal, toneHz - TONE_SPREAD_HZ, toneHz + TONE_SPREAD_HZ, {
    sampleRateHz,
  });
  const all = bandEnergy(signal, 0, Infinity, { sampleRateHz });
  return DECIBELS_PER_POWER_DECADE * Math.log10((all - tone) / tone);
}
