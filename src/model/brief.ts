import { writeNotes } from '@/src/composer/composeByRules';
import { listenTo } from '@/src/composer/parts/listen';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { CLIP_LENGTHS_BARS, type Category } from '@/src/music/categories';
import { chordAtBar } from '@/src/music/chords';
import type { Note } from '@/src/music/note';
import { EFFECT_VOICES } from '@/src/synth/score';

import { measureControls, type Controls } from './encoding/controls';
import { encodePart, type Part } from './encoding/part';
import type { Setting } from './encoding/setting';

/** A clip's plan, put in the network's terms. */
export interface Brief {
  plan: ClipPlan;
  /** How many of the clip's steps a frame lasts: half of one in double time. */
  stepsPerFrame: number;
  /**
   * What the style's tables make of the plan. These notes are not among the network's features.
   * They are measured, which turns the style and any prompt into its controls and limits.
   */
  sketch: Part;
  /** How long the sketch's last note rings, in the clip's steps. Frames stop at the loop's end. */
  closingSteps: number;
  setting: Setting & { controls: Controls };
}

export function scaleNotes(notes: readonly Note[], factor: number): Note[] {
  return notes.map((note) => ({
    ...note,
    step: note.step * factor,
    lengthSteps: note.lengthSteps * factor,
    lateSteps: (note.lateSteps ?? 0) * factor,
  }));
}

export function writeBrief(plan: ClipPlan): Brief {
  const { category, meter, key, style, rowParts } = plan.context;
  const stepsPerFrame = category === 'FX' ? 1 : Math.min(1, plan.stepScale);
  // Eight bars of double time are more than the network writes, so it writes half of them.
  const bars =
    CLIP_LENGTHS_BARS.find((length) => length * stepsPerFrame === plan.context.bars) ??
    plan.context.bars;
  const chords = Array.from({ length: bars }, (_, bar) =>
    chordAtBar(plan.context.chords, Math.floor(bar * stepsPerFrame)),
  );

  function encode(column: Category, notes: Note[]): Part {
    return encodePart(column, scaleNotes(notes, 1 / stepsPerFrame), key, bars * plan.barSteps);
  }

  const notes = writeNotes(plan);
  const sketch = encode(category, notes);
  const closingSteps = notes.at(-1)?.lengthSteps ?? 0;
  const row = Object.fromEntries(
    rowParts
      .filter((part) => part.category !== category)
      .map((part) => [part.category, encode(part.category, listenTo(part.category, plan)).frames]),
  );
  const effect = EFFECT_VOICES.find((voice) => voice === plan.sound.voice);
  const controls = measureControls(sketch, meter, chords);
  const setting = { category, meter, bars, mode: key.mode, chords, row, effect, style, controls };
  return { plan, stepsPerFrame, sketch, closingSteps, setting };
}
