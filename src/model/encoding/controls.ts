import { chordAtBar, chordDegrees, type Progression } from '@/src/music/chords';
import { beatStartSteps, STEPS_PER_QUARTER, stepsPerBar, type Meter } from '@/src/music/meter';
import { average, share, spread } from '@/src/music/statistics';

import { isDrumCategory } from './drumFrames';
import { countOnsets, measureForm, type BarForm } from './form';
import {
  FIRST_PITCH,
  GLIDE,
  isOnset,
  isPitch,
  LANES,
  LATEST,
  ON_TIME,
  REST,
  TOP_LANE,
  TOUCH_FIELD,
  VELOCITY_FIELD,
} from './frame';
import type { Part } from './part';
import { degreeOfEvent } from './pitchLadder';

/**
 * A part's character in a few numbers, none of which names a note. Training measures them on each
 * example, so the network learns to write a part that has the ones it is asked for.
 */
export interface Controls {
  /** For each lane, the share of steps on which it is struck. */
  density: number[];
  /** Syncopation: the share of onsets on an eighth between beats, and on a sixteenth between those. */
  offbeats: number;
  sixteenths: number;
  /** The share of steps in which the top lane sounds. */
  sustain: number;
  /** The top line's average rung, its span and its average move, in scale degrees. */
  register: number;
  range: number;
  leap: number;
  /** The average velocity value and its spread. */
  loudness: number;
  dynamics: number;
  /** The average distance from the grid, in timing values. */
  looseness: number;
  /** The share of onsets that glide or roll. */
  ornaments: number;
  /** Whether the last note is a chord tone, and whether it has a beat or more to itself. */
  endsOnChord: boolean;
  endsAtRest: boolean;
  form: BarForm[];
}

export interface Onset {
  step: number;
  event: number;
  velocity: number;
  touch: number;
}

/** The lanes that make a part's rhythm: a chord counts once, and every drum counts. */
export function rhythmLanes({ category }: Pick<Part, 'category'>): readonly number[] {
  return isDrumCategory(category) ? LANES : [TOP_LANE];
}

export function listOnsets(part: Omit<Part, 'ladder'>): Onset[] {
  const lanes = rhythmLanes(part);
  const onsets: Onset[] = [];
  part.frames.forEach((frame, step) => {
    for (const lane of lanes) {
      if (!isOnset(frame[lane])) continue;
      const velocity = frame[VELOCITY_FIELD + lane];
      onsets.push({ step, event: frame[lane], velocity, touch: frame[TOUCH_FIELD + lane] });
    }
  });
  return onsets;
}

function isChordTone({ step, event }: Onset, chords: Progression, barSteps: number): boolean {
  if (!isPitch(event) || chords.length === 0) return false;
  const chord = chordAtBar(chords, Math.floor(step / barSteps));
  return chordDegrees(chord).includes(degreeOfEvent(event));
}

export function measureControls(part: Part, meter: Meter, chords: Progression): Controls {
  const { frames } = part;
  const barSteps = stepsPerBar(meter);
  const beats = beatStartSteps(meter);
  const onsets = listOnsets(part);
  const rungs = onsets
    .filter(({ event }) => isPitch(event))
    .map(({ event }) => event - FIRST_PITCH);
  const velocities = onsets.map(({ velocity }) => velocity);
  const timings = onsets.map(({ touch }) => touch).filter((touch) => touch <= LATEST);
  const last = onsets.at(-1);
  return {
    density: LANES.map((lane) => countOnsets(frames, [lane]) / frames.length),
    offbeats: share(onsets, ({ step }) => step % 2 === 0 && !beats.includes(step % barSteps)),
    sixteenths: share(onsets, ({ step }) => step % 2 === 1),
    sustain: share(frames, (frame) => frame[TOP_LANE] !== REST),
    register: average(rungs),
    range: rungs.length > 0 ? Math.max(...rungs) - Math.min(...rungs) : 0,
    leap: average(rungs.slice(1).map((rung, index) => Math.abs(rung - rungs[index]))),
    loudness: average(velocities),
    dynamics: spread(velocities),
    looseness: average(timings.map((timing) => Math.abs(timing - ON_TIME))),
    ornaments: share(onsets, ({ touch }) => touch >= GLIDE),
    endsOnChord: last !== undefined && isChordTone(last, chords, barSteps),
    endsAtRest: last !== undefined && frames.length - last.step >= STEPS_PER_QUARTER,
    form: measureForm(frames, barSteps, rhythmLanes(part)),
  };
}
