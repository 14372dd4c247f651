/** A tune's shape, note by note, in steps of the key's pentatonic scale from its home note. */
export type Contour = readonly number[];

/** Mostly by step, with one high point. */
export const TUNES: readonly Contour[] = [
  [0, 1, 2, 1, 0, -1],
  [2, 1, 0, 1, 0, -1],
  [0, 0, 1, 2, 1, 0],
  [0, 2, 1, 0, -1, 0],
  [-1, 0, 1, 0, 2, 1],
  [2, 2, 1, 0, 1, 0],
  [0, -1, 0, 2, 1, 1],
  [-2, 0, 1, 2, 1, 0],
  [1, 0, -1, 0, 1, 2],
  [0, 3, 2, 1, 0, 1],
];

/** Circling one repeated note. */
export const RIFFS: readonly Contour[] = [
  [0, 0, 1, 0, -1, 0],
  [0, 0, 0, 2, 1, 0],
  [1, 0, 0, -1, 0, 2],
  [0, 2, 0, 1, 0, -1],
  [2, 2, 0, 0, 1, 0],
  [0, -1, 0, 0, 2, 1],
  [0, 1, 0, -2, -1, 0],
];

/** Leaping away from a low note and back. */
export const PEDALS: readonly Contour[] = [
  [2, -1, -1, 1, -1, 0],
  [-1, -1, 2, -1, -1, 1],
  [0, 0, 2, 1, 1, 0],
  [2, 1, -1, 2, 1, 3],
  [-1, 1, 2, -1, 1, 0],
];

export const RUNS: readonly Contour[] = [
  [-2, -1, 0, 1, 2, 1, 0],
  [3, 2, 1, 0, -1, 0, 1],
  [0, 1, 2, 0, 1, 2, 3],
  [2, 1, 0, 2, 1, 0, -1],
];

/** Two notes at most: nothing that could be sung along to. */
export const SIGNALS: readonly Contour[] = [
  [0, 0, 2],
  [0, 2],
  [0, 0, 0, -2],
  [2, 0, 0],
  [0, -2, 0, 0],
  [0, 3, 0],
];
