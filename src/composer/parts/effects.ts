import { EFFECT_LINES } from '@/src/composer/figures/effectFigures';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { newHit, toNote, type Hit } from '@/src/composer/rhythm/hits';
import type { Line } from '@/src/composer/rhythm/notation';
import { playLines } from '@/src/composer/rhythm/playLines';
import { beatStartSteps } from '@/src/music/meter';
import type { Note } from '@/src/music/note';
import { createRandom, type Random } from '@/src/music/random';
import { EFFECT_VOICES, type EffectVoice } from '@/src/synth/score';

type Gesture = (plan: ClipPlan, random: Random) => Hit[];

/** Effects have no pitch, but a note must have one. */
const MIDDLE_C = 60;
/** Where in the loop a sweep may start, end and start again. */
const SWEEP_MARKS = [
  [0, 0.25],
  [0.45, 0.7],
  [0.45, 0.88],
];
const SECOND_GESTURE_CHANCE = 0.9;
const CHANCE_PER_DENSITY = 0.9;
const SWELL_STEPS = { shortest: 3, longest: 10 };

function wantsSecondGesture({ controls }: ClipPlan, random: Random): boolean {
  return random.chance(SECOND_GESTURE_CHANCE + controls.dials.density * CHANCE_PER_DENSITY);
}

const texture: Gesture = ({ loopSteps }) => [newHit(0, loopSteps)];

/** Once across the whole loop, or twice if the prompt is busy. */
const transition: Gesture = ({ loopSteps, controls }) => {
  const half = loopSteps / 2;
  if (controls.dials.density < 1) return [newHit(0, loopSteps, 'X')];
  return [newHit(0, half, 'X'), newHit(half, half, 'X')];
};

/** A long breath and, most times, a softer one after it. */
const sweep: Gesture = (plan, random) => {
  const { loopSteps } = plan;
  const [start, end, restart] = SWEEP_MARKS.map(([earliest, latest]) =>
    Math.round(loopSteps * random.between(earliest, latest)),
  );
  if (!wantsSecondGesture(plan, random)) return [newHit(start, loopSteps - start)];
  return [newHit(start, end - start), newHit(restart, loopSteps - restart, 'o')];
};

/** Swells into the top of the loop, and perhaps into a beat on the way there. */
const swell: Gesture = (plan, random) => {
  const { loopSteps, barSteps, context } = plan;
  const swellInto = (step: number, symbol: string): Hit => {
    const lengthSteps = Math.min(step, random.integer(SWELL_STEPS.shortest, SWELL_STEPS.longest));
    return newHit(step - lengthSteps, lengthSteps, symbol);
  };
  const last = swellInto(loopSteps, 'X');
  const beats = [...beatStartSteps(context.meter), barSteps, loopSteps / 2];
  const earlier = beats.filter((step) => step > 0 && step <= last.step);
  if (earlier.length === 0 || !wantsSecondGesture(plan, random)) return [last];
  return [swellInto(random.pick(earlier), 'o'), last];
};

function pattern(lines: readonly Line[]): Gesture {
  return (plan, random) =>
    playLines(lines, plan, { ...plan.controls.dials, canFill: false }, random);
}

const GESTURES: Record<EffectVoice, Gesture> = {
  riser: transition,
  downlifter: transition,
  impact: transition,
  reverseHit: swell,
  sweep,
  metal: pattern(EFFECT_LINES.metal),
  zap: pattern(EFFECT_LINES.zap),
  scratch: pattern(EFFECT_LINES.scratch),
  vinyl: texture,
  rain: texture,
  wind: texture,
  shimmer: texture,
};

/** Places the planned effect in the loop, in the way that suits it. */
export function writeEffects(plan: ClipPlan): Note[] {
  const voice = EFFECT_VOICES.find((effect) => effect === plan.sound.voice) ?? 'sweep';
  return GESTURES[voice](plan, createRandom(plan.seed, 'effects')).map((hit) =>
    toNote(hit, MIDDLE_C),
  );
}
