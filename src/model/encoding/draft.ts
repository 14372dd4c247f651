import { chordAtBar, type Progression } from '@/src/music/chords';
import { stepsPerBar } from '@/src/music/meter';

import { isOnset, LANES, type Frame } from './frame';
import type { Setting } from './setting';

/** A part as far as it has been written. Training reads through one too, so it cannot see ahead. */
export interface Draft {
  barSteps: number;
  chords: Progression;
  frames: Frame[];
  /** For each lane, the steps on which it has been struck. */
  onsetSteps: number[][];
}

export function startDraft({ meter, chords }: Setting): Draft {
  return { barSteps: stepsPerBar(meter), chords, frames: [], onsetSteps: LANES.map(() => []) };
}

export function extendDraft(draft: Draft, frame: Frame): void {
  for (const lane of LANES) {
    if (isOnset(frame[lane])) draft.onsetSteps[lane].push(draft.frames.length);
  }
  draft.frames.push(frame);
}

/** The scale degree of the chord's root at a step. */
export function rootAt({ chords, barSteps }: Draft, step: number): number {
  return chordAtBar(chords, Math.floor(step / barSteps)).degree;
}
