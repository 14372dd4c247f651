import { pitchClassOf, pitchesIn } from '@/src/composer/harmony/registers';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { passAt } from '@/src/composer/rhythm/grid';
import { endOf, toNote } from '@/src/composer/rhythm/hits';
import { scalePitchClasses, type KeyMode } from '@/src/music/key';
import type { Note } from '@/src/music/note';
import { clamp } from '@/src/music/numbers';
import { createRandom } from '@/src/music/random';
import { cheapest, nearest } from '@/src/music/statistics';

import type { Sketch } from './motif';
import { harmonyAt, needsChordTone } from './phrasing';

const PENTATONIC_DEGREES: Record<KeyMode, readonly number[]> = {
  major: [0, 1, 2, 4, 5],
  minor: [0, 2, 3, 4, 6],
};

const HOME_SPREAD_SEMITONES = 3;
const WIDEST_EASY_LEAP_SEMITONES = 7;

/** What a pitch pays, on top of one for each semitone that it lies from the sketch. */
const COST = {
  wrongDirection: 3.5,
  passingNote: 0.8,
  wrongEnding: 7,
  cutShort: 4,
  perSemitoneOfStrain: 1.5,
};

/** The pitch that each sketched note would have if there were no chords to mind. */
function idealPitches(sketches: readonly Sketch[], scale: number[], plan: ClipPlan): number[] {
  const { register, harmony, context, seed } = plan;
  const ladder = pitchesIn(
    register,
    PENTATONIC_DEGREES[context.key.mode].map((degree) => scale[degree]),
  );
  const offset =
    createRandom(seed, `${context.category} home`).between(-1, 1) * HOME_SPREAD_SEMITONES;
  // Tunes reach further above their home note than below it.
  const centre = (register.low + register.high) / 2 - 1 + offset;
  const home = ladder.indexOf(nearest(ladder, nearest(harmony[0].chordPitches, centre)));
  return sketches.map(({ height }) => ladder[clamp(home + height, 0, ladder.length - 1)]);
}

function costInHarmony(pitch: number, sketch: Sketch, tonic: number, plan: ClipPlan): number {
  const { chordPitches, tones, root } = harmonyAt(sketch.step, plan);
  if (!chordPitches.includes(pitch)) return COST.passingNote;
  const lastChord = harmonyAt(endOf(sketch) - plan.stepScale / 2, plan);
  const costOfHolding = lastChord.chordPitches.includes(pitch) ? 0 : COST.cutShort;
  if (!sketch.ending) return costOfHolding;
  const isAtRest = pitchClassOf(pitch) === (tones.includes(tonic) ? tonic : root);
  return costOfHolding + (isAtRest === (sketch.ending === 'closed') ? 0 : COST.wrongEnding);
}

/** Where a note would go if the chords allowed, and where the tune has just been. */
interface Aim {
  ideal: number;
  previous?: { pitch: number; ideal: number };
}

function costInTune(pitch: number, { ending }: Sketch, { ideal, previous }: Aim): number {
  if (!previous) return Math.abs(pitch - ideal);
  const move = pitch - previous.pitch;
  // A final note takes the shortest way home, wherever the sketch would have gone.
  if (ending === 'closed') return move === 0 ? COST.wrongDirection : Math.abs(move);
  const strain =
    Math.max(0, Math.abs(move) - WIDEST_EASY_LEAP_SEMITONES) * COST.perSemitoneOfStrain;
  const isSameWay = Math.sign(move) === Math.sign(ideal - previous.ideal);
  return Math.abs(pitch - ideal) + strain + (isSameWay ? 0 : COST.wrongDirection);
}

/**
 * Gives a sketch its pitches. The tune stays where it is while the chords move under it, and
 * bends only the notes that would clash, so that it is still known when it comes round again.
 */
export function fitToChords(sketches: readonly Sketch[], plan: ClipPlan): Note[] {
  const scale = scalePitchClasses(plan.context.key);
  const ideals = idealPitches(sketches, scale, plan);
  const passes = sketches.map(({ step }) => passAt(step, plan));
  const notes: Note[] = [];
  for (const [index, sketch] of sketches.entries()) {
    const { chordPitches, passingPitches } = harmonyAt(sketch.step, plan);
    const endsPhrase = passes[index + 1] !== passes[index];
    const choices = endsPhrase || needsChordTone(sketch, plan) ? chordPitches : passingPitches;
    const aim: Aim = { ideal: ideals[index] };
    if (passes[index - 1] === passes[index] || (index > 0 && sketch.ending)) {
      aim.previous = { pitch: notes[index - 1].pitch, ideal: ideals[index - 1] };
    }
    const costOf = (pitch: number): number =>
      costInTune(pitch, sketch, aim) + costInHarmony(pitch, sketch, scale[0], plan);
    notes.push(toNote(sketch, cheapest(choices, costOf)));
  }
  return notes;
}
