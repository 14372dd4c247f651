const DECIBELS_PER_DECADE = 20;

export function decibelsToGain(decibels: number): number {
  return 10 ** (decibels / DECIBELS_PER_DECADE);
}

export function gainToDecibels(gain: number): number {
  return DECIBELS_PER_DECADE * Math.log10(gain);
}
