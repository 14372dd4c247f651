import { STEPS_PER_EIGHTH } from '@/src/music/meter';
import type { Note } from '@/src/music/note';
import { SAMPLE_RATE_HZ, secondsPerStep } from '@/src/music/time';

/** The tempo and swing that turn steps into time. */
interface Groove {
  bpm: number;
  swing: number;
}

/** Where a step is heard, in straight steps. Swing stretches each eighth's first half. */
function swungStep(step: number, swing: number): number {
  const eighthStart = Math.floor(step / STEPS_PER_EIGHTH) * STEPS_PER_EIGHTH;
  const intoEighth = step - eighthStart;
  const offbeat = swing * STEPS_PER_EIGHTH;
  if (intoEighth <= 1) return eighthStart + intoEighth * offbeat;
  return eighthStart + offbeat + (intoEighth - 1) * (STEPS_PER_EIGHTH - offbeat);
}

function stepToFrame(step: number, lateSteps: number, { bpm, swing }: Groove): number {
  return Math.round((swungStep(step, swing) + lateSteps) * secondsPerStep(bpm) * SAMPLE_RATE_HZ);
}

/** The frame at which a note is heard. A note played early on step 0 gives a negative frame. */
export function noteStartFrame(note: Note, groove: Groove): number {
  return stepToFrame(note.step, note.lateSteps ?? 0, groove);
}

/** The frame at which a note is let go. It may lie past the end of the loop. */
export function noteEndFrame(note: Note, groove: Groove): number {
  return stepToFrame(note.step + note.lengthSteps, note.lateSteps ?? 0, groove);
}
