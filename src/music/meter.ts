import { total } from './statistics';

export const METERS = ['3/4', '4/4', '6/8', '7/8'] as const;
export type Meter = (typeof METERS)[number];

/** A step is a sixteenth note. */
export const STEPS_PER_QUARTER = 4;
export const STEPS_PER_EIGHTH = 2;

/** How each meter groups its steps into felt beats. */
const BEAT_LENGTHS_STEPS: Record<Meter, readonly number[]> = {
  '3/4': [4, 4, 4],
  '4/4': [4, 4, 4, 4],
  '6/8': [6, 6],
  '7/8': [4, 4, 6],
};

export function stepsPerBar(meter: Meter): number {
  return total(BEAT_LENGTHS_STEPS[meter]);
}

/** The steps of a bar on which a felt beat starts: 7/8 gives [0, 4, 8]. */
export function beatStartSteps(meter: Meter): number[] {
  const lengths = BEAT_LENGTHS_STEPS[meter];
  return lengths.map((_, beat) => total(lengths.slice(0, beat)));
}
