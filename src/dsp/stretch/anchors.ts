import { clamp, wrap } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

import { loopSlice } from '../loopSlice';
import type { StereoAudio } from '../stereoAudio';
import { findMatch } from './findMatch';
import { FRAMES_PER_MS, LONGEST_CYCLE_FRAMES } from './frames';
import { correlation } from './similarity';

/** What is known of a loop from the notes that made it. */
export interface Rhythm {
  /** Where each note starts, as a share of the loop's length. */
  noteStarts: readonly number[];
  isPitched: boolean;
}

/** The start of a note, or of several played as one, which must land exactly in its place. */
export interface Anchor {
  frame: number;
  /** From the first of its notes to the last. */
  spreadFrames: number;
}

/** How close together starts must be to share an anchor. */
interface Grouping {
  gapFrames: number;
  spreadFrames: number;
}

const STRUM: Grouping = { gapFrames: 30 * FRAMES_PER_MS, spreadFrames: 150 * FRAMES_PER_MS };
const FLAM_STRAY_FRAMES = 2.5 * FRAMES_PER_MS;
const NARROWEST_FLAM_FRAMES = FRAMES_PER_MS;
const WIDEST_FLAM_FRAMES = 30 * FRAMES_PER_MS;
/** An attack this near a note's start belongs to the note, like the later bursts of a clap. */
const NOTE_REACH_FRAMES = 40 * FRAMES_PER_MS;
const SAME_TONE_CORRELATION = 0.995;

/** Hits share an anchor only if the later one then strays by no more than `FLAM_STRAY_FRAMES`. */
function flamGrouping(lengthRatio: number): Grouping {
  const harmlessFrames = FLAM_STRAY_FRAMES / Math.abs(lengthRatio - 1);
  const frames = clamp(harmlessFrames, NARROWEST_FLAM_FRAMES, WIDEST_FLAM_FRAMES);
  return { gapFrames: frames, spreadFrames: frames };
}

function groupStarts(frames: readonly number[], grouping: Grouping, loopFrames: number): Anchor[] {
  const anchors: Anchor[] = [];

  function joinLast({ frame, spreadFrames }: Anchor): boolean {
    const last = anchors[anchors.length - 1];
    const gapFrames = frame - last.frame - last.spreadFrames;
    const joinedFrames = frame + spreadFrames - last.frame;
    if (gapFrames >= grouping.gapFrames || joinedFrames >= grouping.spreadFrames) return false;
    last.spreadFrames = joinedFrames;
    return true;
  }

  for (const frame of [...frames].sort((first, second) => first - second)) {
    const start = { frame, spreadFrames: 0 };
    if (anchors.length === 0 || !joinLast(start)) anchors.push(start);
  }
  const [first] = anchors;
  const crossesSeam = anchors.length > 1 && joinLast({ ...first, frame: first.frame + loopFrames });
  return crossesSeam ? anchors.slice(1) : anchors;
}

/** Whether one tone runs on unchanged through a frame, as it does where two notes are tied. */
function isHeldThrough(loop: StereoAudio, frame: number): boolean {
  const cycle = LONGEST_CYCLE_FRAMES;
  const around = loopSlice(loop, frame - 2 * cycle, frame + cycle);
  const across = { startFrame: cycle, frames: 2 * cycle };
  const earlierFrame = findMatch(around, across, 0, cycle / 2);
  return correlation(around, across, earlierFrame) > SAME_TONE_CORRELATION;
}

function belongsToNote(attack: number, notes: readonly number[], loopFrames: number): boolean {
  return notes.some((note) => {
    const distance = Math.abs(attack - note);
    return distance < NOTE_REACH_FRAMES || loopFrames - distance < NOTE_REACH_FRAMES;
  });
}

/** A loop's anchors, in order. There is always at least one. */
export function* chooseAnchors(
  loop: StereoAudio,
  { noteStarts, isPitched }: Rhythm,
  attacks: readonly number[],
  stretchedFrames: number,
): Work<Anchor[]> {
  const loopFrames = loop.left.length;
  const notes = noteStarts.map((start) => wrap(Math.round(start * loopFrames), loopFrames));
  const echoes = attacks.filter((attack) => !belongsToNote(attack, notes, loopFrames));
  const grouping = isPitched ? STRUM : flamGrouping(stretchedFrames / loopFrames);

  const anchors: Anchor[] = [];
  for (const anchor of groupStarts([...notes, ...echoes], grouping, loopFrames)) {
    if (!isPitched || !isHeldThrough(loop, anchor.frame)) anchors.push(anchor);
    yield;
  }
  return anchors.length > 0 ? anchors : [{ frame: 0, spreadFrames: 0 }];
}
