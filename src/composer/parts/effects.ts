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
const STEPS_PER_EIGHTH = 2;
const SECOND_GESTURE_CHANCE = 0.65;
const CHANCE_PER_DENSITY = 0.6;
const SWELL_STEPS = { shortest: 3, longest: 10 };

/** Two bars each: a mark or two in the first, and a flurry that leads out of the second. */
const METAL_LINES: readonly Line[] = [
  '..?...X....?..+. ..?..X..?.+. ..?.X...?.+. ..?...X..?..+.',
  '...?...+..X..?.? ...?.+..X?.? ...?.+..X?.? ...?...+..X?.?',
];
const ZAP_LINES: readonly Line[] = [
  '...X..?...?...?. ...X..?...?. ...X.?..?.?. ...X..?...?.?.',
  '.......?..+X.++? .....?.X.++? .....?.+X.+? .......?.X.++?',
];
const SCRATCH_LINES: readonly Line[] = [
  'X-?+......?..... X-?+....?... X-?+....?... X-?+.....?....',
  '......?.X+x-?+x- ....?.X+x-?+ ....?.X+x-?+ ......?.X+x-?+',
];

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

/** A long breath, and perhaps a softer one after it. */
const sweep: Gesture = (plan, random) => {
  const eighths = plan.loopSteps / STEPS_PER_EIGHTH;
  const start = random.integer(0, Math.floor(eighths / 4)) * STEPS_PER_EIGHTH;
  const turn = random.integer(Math.ceil(plan.loopSteps * 0.45), Math.floor(plan.loopSteps * 0.85));
  if (!wantsSecondGesture(plan, random)) return [newHit(start, plan.loopSteps - start)];
  return [newHit(start, turn - start), newHit(turn, plan.loopSteps - turn, 'o')];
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
  metal: pattern(METAL_LINES),
  zap: pattern(ZAP_LINES),
  scratch: pattern(SCRATCH_LINES),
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
