export const CENTS_PER_OCTAVE = 1200;

export function centsToRatio(cents: number): number {
  return 2 ** (cents / CENTS_PER_OCTAVE);
}
