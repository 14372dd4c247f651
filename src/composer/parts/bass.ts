import type { BarHarmony } from '@/src/composer/harmony/barHarmony';
import { pitchClassOf } from '@/src/composer/harmony/registers';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { barAt } from '@/src/composer/rhythm/grid';
import { endOf, letGoEarly, toNote, type Hit } from '@/src/composer/rhythm/hits';
import { isSoft } from '@/src/composer/rhythm/notation';
import { SEMITONES_PER_OCTAVE } from '@/src/music/key';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';
import { nearest } from '@/src/music/statistics';

import { writeBassRhythm } from './bassRhythm';
import { figureFor } from './figureFor';
import { harmonyAt, needsChordTone } from './phrasing';

/** A breath before the next note keeps a line from smearing; a muted note is mostly breath. */
const BREATH_STEPS = 0.25;
const MUTED_BREATH_STEPS = 0.45;
/** Of two approach notes equally near, the one from below pulls harder. */
const APPROACH_FROM_BELOW_SEMITONES = 0.5;

const PASSES_PER_RIFF = 2;

function rootPitchOf({ root, chordPitches }: BarHarmony): number {
  return chordPitches.find((pitch) => pitchClassOf(pitch) === root) ?? chordPitches[0];
}

/** Where the key lacks the very interval, as a maj7 chord lacks a flat seventh, a chord tone serves. */
function leapFrom(root: number, semitones: number, harmony: BarHarmony): number {
  const target = root + semitones;
  const exact = harmony.passingPitches.find((pitch) => Math.abs(pitch - target) < 1);
  return exact ?? nearest(harmony.chordPitches, target);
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
  if (hit.symbol === '8') return leapFrom(root, SEMITONES_PER_OCTAVE, harmony);
  return '*+>'.includes(hit.symbol) ? leapFrom(root, leap, harmony) : root;
}

/** A bar opens on its root, and a leap comes back to it rather than being played twice. */
function choosePitch(hit: Hit, previous: Note | undefined, leap: number, plan: ClipPlan): number {
  const harmony = harmonyAt(hit.step, plan);
  const root = rootPitchOf(harmony);
  if (!previous || barAt(previous.step, plan) !== barAt(hit.step, plan)) return root;
  const wished = wishedPitch(hit, leap, plan);
  const isOutOfPlace = needsChordTone(hit, plan) && !harmony.chordPitches.includes(wished);
  return isOutOfPlace || wished === previous.pitch ? root : wished;
}

function withBreath(hit: Hit, { stepScale, barSteps }: ClipPlan): Hit {
  if (hit.lengthSteps >= barSteps) return hit;
  return letGoEarly(hit, (isSoft(hit.symbol) ? MUTED_BREATH_STEPS : BREATH_STEPS) * stepScale);
}

/** A two-bar riff that follows the chords and minds the row's kicks. */
export function writeBass(plan: ClipPlan): Note[] {
  const figure = figureFor('Bass', plan);
  const random = createRandom(plan.seed, 'bass leaps');
  const favourites = [random.pick(figure.leaps), random.pick(figure.leaps)];
  const leaps = Array.from({ length: plan.barSteps * PASSES_PER_RIFF }, () =>
    random.pick(favourites),
  );
  const notes: Note[] = [];
  for (const hit of writeBassRhythm(figure, plan)) {
    const leap = leaps[Math.floor(hit.step / plan.stepScale) % leaps.length];
    notes.push(toNote(withBreath(hit, plan), choosePitch(hit, notes.at(-1), leap, plan)));
  }
  return notes;
}
