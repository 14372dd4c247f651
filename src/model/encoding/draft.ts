import type { Category } from '@/src/music/categories';
import { chordAtBar, type Progression } from '@/src/music/chords';
import { stepsPerBar } from '@/src/music/meter';

import type { Feature } from './feature';
import { isOnset, LANES, TOP_LANE, type Frame } from './frame';
import { hearLine, type HeardLine } from './heardLine';
import type { Setting } from './setting';

/** The parts that a draft may keep time with. The top lane of Drums is the kick. */
export const PARTNERS: Category[] = ['Bass', 'Lead', 'Melody', 'Drums'];

/** A part as far as it has been written. Training reads through one too, so it cannot see ahead. */
export interface Draft {
  barSteps: number;
  chords: Progression;
  partners: Partial<Record<Category, HeardLine>>;
  frames: Frame[];
  /** For each lane, the steps on which it has been struck. */
  onsetSteps: number[][];
}

/** A feature of a draft. If it is a value of a frame's `field`, the network can pick it outright. */
export interface Memory extends Feature<Draft> {
  field?: number;
}

export function startDraft({ meter, bars, chords, row }: Setting): Draft {
  const barSteps = stepsPerBar(meter);
  const partners: Draft['partners'] = {};
  for (const category of PARTNERS) {
    const frames = row[category];
    partners[category] = frames && hearLine(frames, bars * barSteps);
  }
  return { barSteps, chords, partners, frames: [], onsetSteps: LANES.map(() => []) };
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

/** The last frame that struck the top lane, if it did so in the bar being written. */
export function lastStruckInBar({ frames, onsetSteps, barSteps }: Draft): Frame | undefined {
  const step = onsetSteps[TOP_LANE].at(-1) ?? -1;
  const barStart = frames.length - (frames.length % barSteps);
  return step >= barStart ? frames[step] : undefined;
}
