import { clamp } from '@/src/music/numbers';
import type { Range } from '@/src/project/limits';

/** How values are spread along a slider, whose positions run from 0 to 1. */
export interface Taper {
  positionOf(value: number): number;
  valueAt(position: number): number;
}

/** Drops the noise that multiplying by a step such as 0.1 leaves. */
const KEPT_DECIMALS = 6;

export function evenTaper({ min, max }: Range): Taper {
  return {
    positionOf: (value) => (value - min) / (max - min),
    valueAt: (position) => min + position * (max - min),
  };
}

export function snapToStep(value: number, step: number, { min, max }: Range): number {
  return clamp(Number((Math.round(value / step) * step).toFixed(KEPT_DECIMALS)), min, max);
}
