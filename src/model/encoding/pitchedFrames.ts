import type { Category } from '@/src/music/categories';
import type { Note } from '@/src/music/note';

import {
  CLIPPED,
  createSilentFrame,
  decodeVelocity,
  encodeVelocity,
  FIRST_PITCH,
  GLIDE,
  HOLD,
  isOnset,
  LANES,
  ON_TIME,
  TOP_LANE,
  TOUCH_FIELD,
  VELOCITY_FIELD,
  type Frame,
} from './frame';
import { encodePitch, pitchEventsOf, type PitchLadder } from './pitchLadder';

/** A note that runs no further than this into a step is not held through it. */
const OVERHANG_STEPS = 0.25;
/** A note that ends this much before its last step does is clipped. */
const LEAST_CLIP_STEPS = 0.15;
/** How much of its last step a clipped note leaves silent when it is played. */
const CLIP_STEPS = 0.35;

export function playsChords(category: Category): boolean {
  return category === 'Melody' || category === 'Pad';
}

export function playsHooks(category: Category): boolean {
  return category === 'Lead' || category === 'Vocal';
}

function heldSteps({ lengthSteps }: Note): number {
  return Math.max(1, Math.ceil(lengthSteps - OVERHANG_STEPS));
}

function endStep(note: Note): number {
  return Math.floor(note.step) + heldSteps(note);
}

function touchOf(note: Note): number {
  if (note.glide) return GLIDE;
  return heldSteps(note) - note.lengthSteps > LEAST_CLIP_STEPS ? CLIPPED : ON_TIME;
}

/** The events of notes struck together, top first. A single line keeps one of them. */
function voice(notes: readonly Note[], category: Category, ladder: PitchLadder): number[] {
  const events = [...new Set(notes.map(({ pitch }) => encodePitch(pitch, ladder)))];
  events.sort((low, high) => high - low);
  if (playsChords(category)) return events.slice(0, LANES.length);
  return category === 'Bass' ? events.slice(-1) : events.slice(0, 1);
}

/** Each onset ends the notes before it, but a Pad strikes again the ones it was still holding. */
export function encodePitched(
  notes: readonly Note[],
  category: Category,
  steps: number,
  ladder: PitchLadder,
): Frame[] {
  const struckAt = Array.from({ length: steps }, (): Note[] => []);
  for (const note of notes) struckAt[Math.floor(note.step)]?.push(note);

  let sounding: Note[] = [];
  return struckAt.map((struck, step) => {
    const frame = createSilentFrame();
    sounding = sounding.filter((note) => endStep(note) > step);
    if (struck.length === 0) {
      if (sounding.length > 0) frame[TOP_LANE] = HOLD;
      return frame;
    }
    const kept = category === 'Pad' ? sounding.filter((note) => endStep(note) > step + 1) : [];
    sounding = [...struck, ...kept];
    voice(sounding, category, ladder).forEach((event, lane) => (frame[lane] = event));
    frame[VELOCITY_FIELD] = encodeVelocity(Math.max(...struck.map(({ velocity }) => velocity)));
    frame[TOUCH_FIELD] = touchOf(struck[0]);
    return frame;
  });
}

export function decodePitched(frames: readonly Frame[], ladder: PitchLadder): Note[] {
  return frames.flatMap((frame, step) => {
    if (!isOnset(frame[TOP_LANE])) return [];
    let held = 1;
    while (frames[step + held]?.[TOP_LANE] === HOLD) held += 1;
    const events = new Set(pitchEventsOf(frame));
    return [...events].map((event) => ({
      step,
      lengthSteps: frame[TOUCH_FIELD] === CLIPPED ? held - CLIP_STEPS : held,
      pitch: ladder[event - FIRST_PITCH],
      velocity: decodeVelocity(frame[VELOCITY_FIELD]),
      ...(frame[TOUCH_FIELD] === GLIDE && { glide: true }),
    }));
  });
}
