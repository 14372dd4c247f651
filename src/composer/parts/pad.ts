import type { BarHarmony } from '@/src/composer/harmony/barHarmony';
import { pitchClassOf } from '@/src/composer/harmony/registers';
import { leadVoices, topOf, type Voicing } from '@/src/composer/harmony/voicings';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { barAt } from '@/src/composer/rhythm/grid';
import { newHit, toNote } from '@/src/composer/rhythm/hits';
import { scalePitchClasses, type Key } from '@/src/music/key';
import { beatStartSteps } from '@/src/music/meter';
import type { Note } from '@/src/music/note';
import { clamp } from '@/src/music/numbers';
import { createRandom } from '@/src/music/random';

import { figureFor } from './figureFor';
import { playFigure, restrikeOnChanges } from './phrasing';

const VOICES = { fewest: 2, usual: 4, most: 5 };
const OPEN_SPACING_SEMITONES = { least: 4, most: 6.5 };
const DEEPEST_TOP_NOTE_SEMITONES = 6;
const BARS_PER_PHRASE = 4;
/** In the first and the second of every two bars. */
const TURN_CHANCES = [0.22, 0.55];
const TURN_CHANCE_PER_DENSITY = 0.4;
const WIDEST_TURN_SEMITONES = 5;
const NARROWEST_GAP_SEMITONES = 3;

/** Open voicings. Each four-bar phrase finds its own, so that eight bars are not four twice. */
function voiceChords({ harmony, register, controls, seed }: ClipPlan): Voicing[] {
  const random = createRandom(seed, 'pad voicing');
  const size = clamp(Math.round(VOICES.usual + controls.dials.density), VOICES.fewest, VOICES.most);
  return [harmony.slice(0, BARS_PER_PHRASE), harmony.slice(BARS_PER_PHRASE)].flatMap((phrase) =>
    leadVoices(phrase, {
      size,
      topPitch: register.high - random.integer(0, DEEPEST_TOP_NOTE_SEMITONES),
      spacingSemitones: random.between(OPEN_SPACING_SEMITONES.least, OPEN_SPACING_SEMITONES.most),
    }),
  );
}

/** Where the top voice can go and stay: a near chord tone, or a suspension that rubs on nothing. */
function turnsFrom(
  voicing: Voicing,
  { chordPitches, passingPitches }: BarHarmony,
  key: Key,
): number[] {
  const scale = scalePitchClasses(key);
  const top = topOf(voicing);
  const lowest = (voicing.at(-2) ?? 0) + NARROWEST_GAP_SEMITONES;
  const canRub = (pitch: number): boolean =>
    [pitch - 1, pitch + 1].some((next) => scale.includes(pitchClassOf(next)));
  return passingPitches
    .filter(
      (pitch) => pitch !== top && pitch >= lowest && Math.abs(pitch - top) <= WIDEST_TURN_SEMITONES,
    )
    .filter((pitch) => chordPitches.includes(pitch) || !canRub(pitch));
}

/** Holds a chord for a bar. In some bars the top voice moves on or, if it cannot, comes in late. */
function holdChord(voicing: Voicing, bar: number, plan: ClipPlan): Note[] {
  const { barSteps, harmony, controls, context } = plan;
  const notes = voicing.map((pitch) => toNote(newHit(bar * barSteps, barSteps), pitch));
  const random = createRandom(plan.seed, `turn in bar ${bar}`);
  const isTurning = random.chance(
    TURN_CHANCES[bar % 2] + controls.dials.density * TURN_CHANCE_PER_DENSITY,
  );
  if (!isTurning) return notes;

  const top = notes[notes.length - 1];
  const turnStep = random.pick(beatStartSteps(context.meter).slice(1));
  const restOfBar = newHit(top.step + turnStep, barSteps - turnStep);
  const turns = turnsFrom(voicing, harmony[bar], context.key);
  const lower = notes.slice(0, -1);
  if (turns.length === 0) return [...lower, toNote(restOfBar, top.pitch)];
  return [...lower, { ...top, lengthSteps: turnStep }, toNote(restOfBar, random.pick(turns))];
}

/** The chords as a bed under everything else: held, or chopped by a gate. */
export function writePad(plan: ClipPlan): Note[] {
  const figure = figureFor('Pad', plan);
  const voicings = voiceChords(plan).map((voicing) =>
    figure.isTopNoteOnly ? [topOf(voicing)] : voicing,
  );
  if (!figure.lines) return voicings.flatMap((voicing, bar) => holdChord(voicing, bar, plan));
  return restrikeOnChanges(playFigure(figure.lines, plan), plan).flatMap((hit) =>
    voicings[barAt(hit.step, plan)].map((pitch) => toNote(hit, pitch)),
  );
}
