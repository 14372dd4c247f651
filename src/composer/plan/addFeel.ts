import { STYLES } from '@/src/composer/styles/styles';
import { KIT_PIECES } from '@/src/music/drumPieces';
import type { Note } from '@/src/music/note';
import { clamp } from '@/src/music/numbers';
import { createRandom } from '@/src/music/random';
import { MS_PER_SECOND, secondsPerStep } from '@/src/music/time';

import type { ClipPlan } from './clipPlan';
import { swingShiftSteps } from './swing';

const BACKBEAT_PITCHES: readonly number[] = [KIT_PIECES.snare, KIT_PIECES.clap, KIT_PIECES.rim];
const VELOCITY_SPREAD = { sequenced: 0.03, played: 0.08 };
const QUIETEST_VELOCITY = 0.1;
/** Notes are stored as text, and nobody hears a fourth decimal. */
const THOUSANDTHS = 1000;

function rounded(value: number): number {
  return Math.round(value * THOUSANDTHS) / THOUSANDTHS;
}

/** Plays notes as the style's musicians would: a little uneven and, in some styles, a little late. */
export function addFeel(plan: ClipPlan, notes: Note[]): Note[] {
  const { style, category, bpm } = plan.context;
  const { loosenessSteps, Drums } = STYLES[style];
  const isDrums = category === 'Drums';
  const random = createRandom(plan.seed, `${category} feel`);
  const [leastMs, mostMs] = Drums.lateBackbeatMs ?? [0, 0];
  const backbeatSteps = random.between(leastMs, mostMs) / MS_PER_SECOND / secondsPerStep(bpm);
  const spread = loosenessSteps > 0 ? VELOCITY_SPREAD.played : VELOCITY_SPREAD.sequenced;
  const force = isDrums ? (Drums.force ?? 1) : 1;

  /** The kick and the Bass keep time for the rest. The notes of a chord drift together. */
  function dragSteps({ step, pitch }: Note): number {
    if (category === 'Bass' || category === 'FX' || category === 'Pad') return 0;
    if (isDrums && pitch === KIT_PIECES.kick) return 0;
    if (isDrums && BACKBEAT_PITCHES.includes(pitch)) return backbeatSteps;
    if (loosenessSteps === 0) return 0;
    return createRandom(plan.seed, `drift ${step}`).between(0, loosenessSteps);
  }

  return notes.map(({ lateSteps: writtenLateSteps = 0, ...note }) => {
    const struck = note.velocity * force * (1 + random.between(-spread, spread));
    const velocity = rounded(clamp(struck, QUIETEST_VELOCITY, 1));
    const lateSteps = rounded(writtenLateSteps + swingShiftSteps(plan, note) + dragSteps(note));
    return lateSteps === 0 ? { ...note, velocity } : { ...note, velocity, lateSteps };
  });
}
