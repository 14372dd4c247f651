import { clamp, wrap } from '@/src/music/numbers';

import { FRAMES_PER_MS } from './frames';

/** What is known of a loop from the notes that made it. */
export interface Rhythm {
  /** Where each note starts, as a share of the loop's length. */
  noteStarts: readonly number[];
  isPitched: boolean;
}

/** The notes of a strum, or the bursts of a clap, that fall within this are heard as one. */
const ONE_EVENT_FRAMES = 40 * FRAMES_PER_MS;
/** Hits struck almost together share an anchor, if the later one then strays no more than this. */
const STRAY_FRAMES = 2.5 * FRAMES_PER_MS;
const CLOSEST_HITS_FRAMES = FRAMES_PER_MS;
const WIDEST_FLAM_FRAMES = 15 * FRAMES_PER_MS;

/** Keeps the first of each group of frames that are closer than `gapFrames`, round the seam too. */
function thinOut(frames: number[], gapFrames: number, loopFrames: number): number[] {
  const kept: number[] = [];
  for (const frame of [...frames].sort((first, second) => first - second)) {
    if (kept.length === 0 || frame - kept[kept.length - 1] >= gapFrames) kept.push(frame);
  }
  while (kept.length > 1 && kept[0] + loopFrames - kept[kept.length - 1] < gapFrames) kept.shift();
  return kept;
}

/** The frames of a loop that must land exactly in their place: in order, and at least one. */
export function chooseAnchors(
  { noteStarts, isPitched }: Rhythm,
  attacks: readonly number[],
  loopFrames: number,
  stretchedFrames: number,
): number[] {
  const strayPerFrame = Math.abs(stretchedFrames / loopFrames - 1);
  const gapFrames = isPitched
    ? ONE_EVENT_FRAMES
    : clamp(STRAY_FRAMES / strayPerFrame, CLOSEST_HITS_FRAMES, WIDEST_FLAM_FRAMES);
  const noteFrames = noteStarts.map((start) => wrap(Math.round(start * loopFrames), loopFrames));
  const notes = thinOut(noteFrames, gapFrames, loopFrames);

  function isOwnEvent(attack: number): boolean {
    return notes.every((note) => {
      const distance = Math.abs(attack - note);
      return distance >= ONE_EVENT_FRAMES && loopFrames - distance >= ONE_EVENT_FRAMES;
    });
  }

  const anchors = thinOut([...notes, ...attacks.filter(isOwnEvent)], gapFrames, loopFrames);
  return anchors.length > 0 ? anchors : [0];
}
