/** Evenly spaced positions in some audio, which may lie between its samples. */
export interface Reading {
  firstPosition: number;
  /** Input frames per output frame. */
  speed: number;
  frames: number;
}
