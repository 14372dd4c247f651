import { probeLevel } from '@/src/dsp/shaping/probe';
import { saturate } from '@/src/dsp/shaping/saturate';
import type { Work } from '@/src/work/work';

const FULL_HARDNESS = 6;
/** Higher notes are driven less, since their new overtones would have nowhere to go but alias. */
const HIGHEST_FULLY_DRIVEN_HZ = 220;

/** Overdrives a tone by an amount from 0 to 1, keeping its peak where it was. */
export function* addDrive(samples: Float32Array, amount: number, toneHz = 0): Work<void> {
  if (amount === 0) return;
  const { peak } = probeLevel(samples);
  const mostAmount = HIGHEST_FULLY_DRIVEN_HZ / toneHz;
  if (peak > 0) yield* saturate(samples, FULL_HARDNESS * Math.min(amount, mostAmount), peak);
}
