import { NORMAL_TIME, stepScaleAt } from '@/src/composer/rhythm/pace';
import { STYLES } from '@/src/composer/styles/styles';
import type { Note } from '@/src/music/note';
import { SAMPLE_RATE_HZ, secondsPerStep } from '@/src/music/time';
import { noteStartFrame } from '@/src/synth/noteTiming';

import type { ClipPlan } from './clipPlan';

const STRAIGHT = 1 / 2;
const TRIPLETS = 2 / 3;
const SWING_PER_TURN = 0.75;

/** A turn up goes most of the way to triplets, and a turn down all the way to straight. */
function turnSwing(swing: number, dial: number): number {
  if (dial < 0) return swing + (STRAIGHT - swing) * Math.min(1, -dial);
  return swing + (TRIPLETS - swing) * Math.min(1, dial * SWING_PER_TURN);
}

/**
 * How far a note moves from where the row's swing, on the counted sixteenths, would put it. A
 * prompt may ask for another swing, and in half or double time it belongs on the sixteenths that
 * are felt. The row says which those are, or a clip at a pace of its own would flam against the rest.
 */
export function swingShiftSteps({ context, controls, barSteps }: ClipPlan, note: Note): number {
  const { bpm, swing, style, rowStyle = style } = context;
  const rowScale = stepScaleAt(bpm, STYLES[rowStyle].usualBpm);
  if (rowScale === NORMAL_TIME && controls.dials.swing === 0) return 0;
  const step = note.step % barSteps;
  const feltFrame = noteStartFrame(
    { ...note, step: step / rowScale },
    { bpm: bpm / rowScale, swing: turnSwing(swing, controls.dials.swing) },
  );
  const countedFrame = noteStartFrame({ ...note, step }, { bpm, swing });
  return (feltFrame - countedFrame) / SAMPLE_RATE_HZ / secondsPerStep(bpm);
}
