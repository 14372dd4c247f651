import { groupBy } from '@/src/composer/groupBy';
import { barAt } from '@/src/composer/rhythm/grid';
import { endOf } from '@/src/composer/rhythm/hits';
import { isPitched, type Category } from '@/src/music/categories';
import { KIT_PIECES } from '@/src/music/drumPieces';
import type { Note } from '@/src/music/note';

import type { ClipPlan } from './clipPlan';

const ONE_NOTE_AT_A_TIME: readonly Category[] = ['Bass', 'Lead', 'Vocal'];
const LENGTH_PER_TURN = 2;

function sorted(notes: Note[]): Note[] {
  return [...notes].sort((first, second) => first.step - second.step || first.pitch - second.pitch);
}

function tidyHits({ definingHits, allowedPieces }: ClipPlan, notes: Note[]): Note[] {
  const hits = new Map<string, Note>();
  for (const note of [...notes, ...definingHits]) {
    if (allowedPieces.includes(note.pitch)) hits.set(`${note.pitch} at ${note.step}`, note);
  }
  // One hi-hat cannot be open and closed at once.
  for (const { pitch, step } of [...hits.values()]) {
    if (pitch === KIT_PIECES.openHat) hits.delete(`${KIT_PIECES.closedHat} at ${step}`);
  }
  return sorted([...hits.values()]);
}

/** A passing note is never lengthened: held, it would no longer be passing. */
function articulate(plan: ClipPlan, note: Note): Note {
  const stretch = LENGTH_PER_TURN ** plan.controls.dials.length;
  const canBeHeld = plan.harmony[barAt(note.step, plan)].chordPitches.includes(note.pitch);
  const isSustained = note.lengthSteps > plan.barSteps;
  if (isSustained || (stretch > 1 && !canBeHeld)) return note;
  return { ...note, lengthSteps: note.lengthSteps * stretch };
}

/** A note rings over a bar line only if it belongs to the next chord too. */
function stopAtClash(plan: ClipPlan, note: Note): Note {
  const { harmony, barSteps } = plan;
  for (let bar = barAt(note.step, plan) + 1; bar * barSteps < endOf(note); bar += 1) {
    if (!harmony[bar % harmony.length].chordPitches.includes(note.pitch)) {
      return { ...note, lengthSteps: bar * barSteps - note.step };
    }
  }
  return note;
}

/** Ends each note of one voice by the time the next starts, round the loop. */
function stopAtNext(voice: Note[], loopSteps: number): Note[] {
  const notes = voice.filter((note, index) => note.step !== voice[index + 1]?.step);
  return notes.map((note, index) => {
    const nextStep = notes[index + 1]?.step ?? notes[0].step + loopSteps;
    return { ...note, lengthSteps: Math.min(note.lengthSteps, nextStep - note.step) };
  });
}

function tidyPitches(plan: ClipPlan, written: Note[]): Note[] {
  const notes = sorted(written).map((note) => stopAtClash(plan, articulate(plan, note)));
  if (ONE_NOTE_AT_A_TIME.includes(plan.context.category)) return stopAtNext(notes, plan.loopSteps);
  const voices = [...groupBy(notes, ({ pitch }) => pitch).values()];
  return sorted(voices.flatMap((voice) => stopAtNext(voice, plan.loopSteps)));
}

/** Holds notes to what their column and their plan allow, and puts them in order. */
export function tidyNotes(plan: ClipPlan, notes: Note[]): Note[] {
  const { category } = plan.context;
  if (category === 'FX') return sorted(notes);
  return isPitched(category) ? tidyPitches(plan, notes) : tidyHits(plan, notes);
}
