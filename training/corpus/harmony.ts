import { chordDegrees, type Chord, type ChordShape } from '@/src/music/chords';
import {
  DEGREES_PER_SCALE,
  KEY_MODES,
  KEY_ROOTS,
  scalePitchClasses,
  SEMITONES_PER_OCTAVE,
  type Key,
} from '@/src/music/key';
import type { Note } from '@/src/music/note';
import { bestOf, total } from '@/src/music/statistics';

/** How strongly time spent on each scale degree speaks for a key: the tonic triad most. */
const DEGREE_EVIDENCE = [1.5, 1, 1.15, 1, 1.25, 0.95, 0.95];
/** A minor key's raised seventh is outside its scale, but no sign of another key. */
const LEADING_NOTE_EVIDENCE = 0.6;

/** What a shape must gain over a triad, as a share of the bar's sound, to be preferred. */
const SHAPE_COSTS: [ChordShape, number][] = [
  ['triad', 0],
  ['fifth', -0.01],
  ['sus2', 0.14],
  ['sus4', 0.14],
  ['seventh', 0.13],
  ['add9', 0.17],
  ['ninth', 0.28],
];
const ROOT_IN_BASS_EVIDENCE = 0.35;

const KEYS = KEY_MODES.flatMap((mode) =>
  KEY_ROOTS.map((root) => ({ key: { root, mode }, scale: scalePitchClasses({ root, mode }) })),
);

const CHORDS = SHAPE_COSTS.flatMap(([shape, cost]) =>
  Array.from({ length: DEGREES_PER_SCALE }, (_, degree) => ({
    chord: { degree, shape },
    degrees: chordDegrees({ degree, shape }),
    cost,
  })),
);

/** Each pitch class's share of these pitches. */
function weighPitchClasses(pitches: readonly number[]): number[] {
  const weights = new Array<number>(SEMITONES_PER_OCTAVE).fill(0);
  for (const pitch of pitches) weights[pitch % SEMITONES_PER_OCTAVE] += 1 / pitches.length;
  return weights;
}

/** The pitches that sound during each step. */
export function listSounding(notes: readonly Note[], steps: number): number[][] {
  const sounding = Array.from({ length: steps }, (): number[] => []);
  for (const { step, lengthSteps, pitch } of notes) {
    const heldSteps = Math.max(1, Math.round(lengthSteps));
    for (const pitches of sounding.slice(step, step + heldSteps)) pitches.push(pitch);
  }
  return sounding;
}

export function inferKey(sounding: readonly number[][]): Key {
  const weights = weighPitchClasses(sounding.flat());
  return bestOf(KEYS, ({ key, scale }) => {
    const leadingNote = (scale[0] + SEMITONES_PER_OCTAVE - 1) % SEMITONES_PER_OCTAVE;
    const raised = key.mode === 'minor' ? LEADING_NOTE_EVIDENCE * weights[leadingNote] : 0;
    return raised + total(scale.map((tone, degree) => weights[tone] * DEGREE_EVIDENCE[degree]));
  }).key;
}

/** The chord of the scale that covers most of a bar's sound, with the bass voting for its root. */
export function inferChord(sounding: readonly number[][], scale: readonly number[]): Chord {
  const weights = weighPitchClasses(sounding.flat());
  const lowest = sounding.filter((pitches) => pitches.length > 0).map((all) => Math.min(...all));
  const bass = weighPitchClasses(lowest);
  return bestOf(CHORDS, ({ chord, degrees, cost }) => {
    const covered = total(degrees.map((degree) => weights[scale[degree]]));
    return covered + ROOT_IN_BASS_EVIDENCE * bass[scale[chord.degree]] - cost;
  }).chord;
}
