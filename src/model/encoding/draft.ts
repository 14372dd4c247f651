import { chordAtBar, type Progression } from '@/src/music/chords';
import { stepsPerBar } from '@/src/music/meter';

import type { Feature } from './feature';
import { isOnset, LANES, type Frame } from './frame';
import type { Setting } from './setting';

/** A part as far as it has been written. Training reads through one too, so it cannot see ahead. */
export interface Draft {
  barSteps: number;
  chords: Progression;
  row: Setting['row'];
  frames: Frame[];
  /** For each lane, the steps on which it has been struck. */
  onsetSteps: number[][];
}

/** A feature of a draft. If it is a value of a frame's `field`, the network can pick it outright. */
export interface Memory extends Feature<Draft> {
  field?: number;
}

export function startDraft({ meter, chords, row }: Setting): Draft {
  return { barSteps: stepsPerBar(meter), chords, row, frames: [], onsetSteps: LANES.map(() => []) };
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
