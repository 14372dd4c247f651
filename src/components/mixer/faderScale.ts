import { clamp } from '@/src/music/numbers';
import { FADER_DB } from '@/src/project/limits';

import { formatDecibels } from '../format';
import { evenTaper, type Taper } from '../sliderValues';

const EVEN = evenTaper(FADER_DB);

/** Gives half of the travel to the top 19 dB, where mixing is done. Meters share it. */
export const FADER_TAPER: Taper = {
  positionOf: (decibels) => clamp(EVEN.positionOf(decibels), 0, 1) ** 2,
  valueAt: (position) => EVEN.valueAt(Math.sqrt(position)),
};

export function formatFader(decibels: number): string {
  return decibels <= FADER_DB.min ? '−∞ dB' : formatDecibels(decibels);
}
