import {
  DEGREES_PER_SCALE,
  scalePitchClasses,
  SEMITONES_PER_OCTAVE,
  type Key,
} from '@/src/music/key';
import type { Note } from '@/src/music/note';
import { clamp, wrap } from '@/src/music/numbers';

import { FIRST_PITCH, isPitch, LANES, PITCH_COUNT, TOP_LANE, type Frame } from './frame';

/**
 * The MIDI pitches that a part's pitch events stand for: four octaves of the key's scale, upward
 * from a tonic. The network sees only rungs, so it knows no key or octave and cannot leave the scale.
 */
export type PitchLadder = readonly number[];

/** In scale degrees: a third from its neighbours is as clear as a voice needs to be. */
export const CLEAR_GAP = 2;

/** A ladder starts at least this far under the middle of its part, and under an octave more. */
const SEMITONES_UNDER_MIDDLE = 18;

export function buildLadder(key: Key, notes: readonly Note[]): PitchLadder {
  const pitches = notes.map(({ pitch }) => pitch).sort((low, high) => low - high);
  const highestStart = (pitches[Math.floor(pitches.length / 2)] ?? 0) - SEMITONES_UNDER_MIDDLE;
  const scale = scalePitchClasses(key);
  const start = highestStart - wrap(highestStart - scale[0], SEMITONES_PER_OCTAVE);
  return Array.from(
    { length: PITCH_COUNT },
    (_, rung) =>
      start +
      Math.floor(rung / DEGREES_PER_SCALE) * SEMITONES_PER_OCTAVE +
      wrap(scale[rung % DEGREES_PER_SCALE] - scale[0], SEMITONES_PER_OCTAVE),
  );
}

/**
 * The scale degree of each semitone above the tonic, in either mode. A note outside the key becomes
 * the degree it alters: the leading note of a minor key is its seventh.
 */
const DEGREE_OF_SEMITONE = [0, 1, 1, 2, 2, 3, 3, 4, 5, 5, 6, 6];
const LADDER_OCTAVES = PITCH_COUNT / DEGREES_PER_SCALE;

/** A pitch beyond either end of the ladder moves to the nearest octave on it. */
export function encodePitch(pitch: number, ladder: PitchLadder): number {
  const semitones = pitch - ladder[0];
  const octave = Math.floor(semitones / SEMITONES_PER_OCTAVE);
  return (
    FIRST_PITCH +
    clamp(octave, 0, LADDER_OCTAVES - 1) * DEGREES_PER_SCALE +
    DEGREE_OF_SEMITONE[wrap(semitones, SEMITONES_PER_OCTAVE)]
  );
}

/** The scale degree (0 to 6) of a pitch event. */
export function degreeOfEvent(event: number): number {
  return (event - FIRST_PITCH) % DEGREES_PER_SCALE;
}

/** The pitches that a frame strikes. The lower lanes count only under a top note. */
export function pitchEventsOf(frame: Frame): number[] {
  return isPitch(frame[TOP_LANE]) ? frame.slice(0, LANES.length).filter(isPitch) : [];
}

/** How many different scale degrees these frames strike. */
export function countDegrees(frames: readonly Frame[]): number {
  return new Set(frames.flatMap(pitchEventsOf).map(degreeOfEvent)).size;
}
