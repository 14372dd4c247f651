/** One note or hit of a clip. Notes are stored with the clip, so these fields are a file format. */
export interface Note {
  /** Sixteenths from the start of the loop, before swing. Fractional only in rolls. */
  step: number;
  lengthSteps: number;
  /** A MIDI note number. Drums and Perc use those of `drumPieces.ts`; FX ignores it. */
  pitch: number;
  /** From 0 to 1. */
  velocity: number;
  /** How far behind (or, when negative, ahead of) its step the note is played. */
  lateSteps?: number;
  /** Slides from the note before it instead of starting afresh. */
  glide?: boolean;
}
