import type { Curve } from '@/src/dsp/curve';
import type { MidSide } from '@/src/dsp/effects/midSide';
import type { Note } from '@/src/music/note';
import type { Work } from '@/src/work/work';

import type { Score } from './score';
import type { Studio } from './studio';

/** One note, or a run of notes joined by slides, as a voice is asked to play it. */
export interface Tone {
  /** The MIDI note number and frequency that it starts on. */
  pitch: number;
  hz: number;
  hzAt: Curve;
  /** The lowest and highest frequencies that it slides to. */
  bottomHz: number;
  topHz: number;
  /** Sets the timbre. The sequencer sets the loudness. */
  velocity: number;
  variant: number;
  heldSeconds: number;
  /** How much to render: the time held and the release. A one-shot chooses its own length. */
  frames: number;
}

/**
 * An instrument. It renders each distinct tone once, at any level, as if the key stayed down. The
 * sequencer plays copies of that as a sampler would, fading them in and out.
 */
export interface Voice {
  render(tone: Tone, studio: Studio): Work<Float32Array>;
  /** The fade after a note is let go. Left out, the voice is a one-shot, which always rings out. */
  releaseSeconds?: number;
  /** The fade-in of a long note. Short notes swell, and fade, in proportion. */
  swellSeconds?: number;
  /** Its tones have no attack or decay of their own, so a long one can be a shorter one looped. */
  isSteady?: boolean;
  /** Left out, the voice cannot slide. A legato one slides without striking the note again. */
  glide?: { seconds: number; isLegato: boolean };
  /** Notes of one pitch and velocity share a rendering unless this tells them apart. */
  variantOf?(note: Note, score: Score): number;
  /** Notes of one group cut each other off. */
  chokeGroupOf?(pitch: number): string | undefined;
  /** From -1 (left) to 1 (right). */
  panOf?(pitch: number): number;
  /** Whether a note has too little in the lows to need the low cut. */
  hasNoLows?(pitch: number): boolean;
  /** The level of a second rendering of each tone, which makes the speakers differ. */
  doubling?: number;
  /** The level of a drifting copy of the whole loop: the same job, done more cheaply. */
  width?: number;
  /** Sets it above or below its category's usual loudness. */
  trimDb?: number;
  /** Motion that runs through the whole loop instead of starting again with each note. */
  animate?(loop: MidSide, studio: Studio): Work<void>;
}
