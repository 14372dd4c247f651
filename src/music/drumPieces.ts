/** The pieces of every drum kit, at their General MIDI note numbers. */
export const KIT_PIECES = {
  kick: 36,
  rim: 37,
  snare: 38,
  clap: 39,
  closedHat: 42,
  lowTom: 43,
  openHat: 46,
  midTom: 47,
  highTom: 50,
  ride: 51,
} as const;
export type KitPiece = keyof typeof KIT_PIECES;

/** The instruments of the Perc column, at their General MIDI note numbers. */
export const PERCUSSION_PIECES = {
  tambourine: 54,
  cowbell: 56,
  highBongo: 60,
  lowBongo: 61,
  congaSlap: 62,
  highConga: 63,
  lowConga: 64,
  highTimbale: 65,
  lowTimbale: 66,
  shaker: 70,
  clave: 75,
  woodblock: 76,
  triangle: 81,
} as const;
export type PercussionPiece = keyof typeof PERCUSSION_PIECES;
