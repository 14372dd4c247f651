import { nearest } from '@/src/composer/cheapest';
import { BASS_FIGURES, type BassFigure } from '@/src/composer/figures/bassFigures';
import type { BarHarmony } from '@/src/composer/harmony/barHarmony';
import { pitchClassOf } from '@/src/composer/harmony/registers';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { barAt } from '@/src/composer/rhythm/grid';
import { endOf, letGoEarly, toNote, type Hit } from '@/src/composer/rhythm/hits';
import { isSoft } from '@/src/composer/rhythm/notation';
import { STYLES } from '@/src/composer/styles/styles';
import { SEMITONES_PER_OCTAVE } from '@/src/music/key';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import { writeBassRhythm } from './bassRhythm';
import { chooseFigure } from './chooseFigure';
import { addGlides, harmonyAt, needsChordTone } from './phrasing';

/** A breath before the next note keeps a line from smearing; a muted note is mostly breath. */
const BREATH_STEPS = 0.25;
const MUTED_BREATH_STEPS = 0.45;
/** Of two approach notes equally near, the one from below pulls harder. */
const APPROACH_FROM_BELOW_SEMITONES = 0.5;

function rootPitchOf({ root, chordPitches }: BarHarmony): number {
  return chordPitches.find((pitch) => pitchClassOf(pitch) === root) ?? chordPitches[0];
}

/** The pitch that a written symbol asks for, before the beat has its say. */
function wishedPitch(hit: Hit, leap: number, plan: ClipPlan): number {
  const harmony = harmonyAt(hit.step, plan);
  const root = rootPitchOf(harmony);
  const nextRoot = rootPitchOf(harmonyAt(endOf(hit) + plan.stepScale, plan));
  if (hit.symbol === '>' && nextRoot !== root) {
    const others = harmony.passingPitches.filter((pitch) => pitch !== nextRoot);
    return nearest(others, nextRoot - APPROACH_FROM_BELOW_SEMITONES);
  }
  if (hit.symbol === '8') return nearest(harmony.chordPitches, root + SEMITONES_PER_OCTAVE);
  return '*+>'.includes(hit.symbol) ? nearest(harmony.passingPitches, root + leap) : root;
}

function choosePitch(hit: Hit, opensBar: boolean, leap: number, plan: ClipPlan): number {
  const harmony = harmonyAt(hit.step, plan);
  const wished = wishedPitch(hit, leap, plan);
  const isOutOfPlace = needsChordTone(hit, plan) && !harmony.chordPitches.includes(wished);
  return opensBar || isOutOfPlace ? rootPitchOf(harmony) : wished;
}

function withBreath(hit: Hit, { stepScale, barSteps }: ClipPlan): Hit {
  if (hit.lengthSteps >= barSteps) return hit;
  return letGoEarly(hit, (isSoft(hit.symbol) ? MUTED_BREATH_STEPS : BREATH_STEPS) * stepScale);
}

/** One riff that follows the chords: each bar opens on its root, and leaps in the same places. */
export function writeBass(plan: ClipPlan): Note[] {
  const figure: BassFigure = chooseFigure(
    BASS_FIGURES,
    STYLES[plan.context.style].Bass.plays,
    plan,
  );
  const random = createRandom(plan.seed, 'bass leaps');
  const favourites = [random.pick(figure.leaps), random.pick(figure.leaps)];
  const leaps = Array.from({ length: plan.barSteps }, () => random.pick(favourites));
  const notes = writeBassRhythm(figure, plan).map((hit, index, hits) => {
    const opensBar = index === 0 || barAt(hits[index - 1].step, plan) !== barAt(hit.step, plan);
    const leap = leaps[Math.floor((hit.step % plan.passSteps) / plan.stepScale)];
    return toNote(withBreath(hit, plan), choosePitch(hit, opensBar, leap, plan));
  });
  return addGlides(notes, figure.glideChance ?? 0, plan);
}
