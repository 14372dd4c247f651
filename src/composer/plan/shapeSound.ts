import type { ClipContext } from '@/src/composer/clipContext';
import type { Dials } from '@/src/composer/prompt/controls';
import type { Settings } from '@/src/composer/styles/style';
import { STYLES } from '@/src/composer/styles/styles';
import type { Category } from '@/src/music/categories';
import { clamp } from '@/src/music/numbers';
import { createRandom } from '@/src/music/random';
import { PLAIN_SOUND, type Sound } from '@/src/synth/score';

/** Where each column sits in a mix, before its style has a say. */
const COLUMN_SETTINGS: Record<Category, Settings> = {
  Drums: { reverbSeconds: 0.9 },
  Bass: {},
  Lead: { delay: 0.2, reverb: 0.25, reverbSeconds: 2 },
  Melody: { reverb: 0.2, reverbSeconds: 1.8 },
  Pad: { chorus: 0.3, reverb: 0.35, reverbSeconds: 3.2 },
  FX: { reverb: 0.3, reverbSeconds: 2.5 },
  Vocal: { delay: 0.2, reverb: 0.32, reverbSeconds: 2.4 },
  Perc: { reverb: 0.12, reverbSeconds: 1.1 },
};

/** No two takes are set quite alike. */
const SEEDED_SPREAD = 0.05;
const TONE_PER_TURN = 0.22;
const EFFECT_PER_TURN = 0.4;
const REVERB_TIME_PER_TURN = 1.5;
const LONGEST_REVERB_SECONDS = 12;

/** A turn up goes part of the way to full; one whole turn down switches the effect off. */
function turnEffect(amount: number, dial: number): number {
  const turned = dial < 0 ? amount * (1 + dial) : amount + (1 - amount) * EFFECT_PER_TURN * dial;
  return clamp(turned, 0, 1);
}

/** The style's settings for this column, turned by the prompt's dials. */
export function shapeSound(
  { style, category }: ClipContext,
  dials: Dials,
  seed: number,
): Omit<Sound, 'voice'> {
  const usual = { ...PLAIN_SOUND, ...COLUMN_SETTINGS[category], ...STYLES[style][category].sound };
  const random = createRandom(seed, `${category} sound`);
  const turnTone = (amount: number, dial: number): number =>
    clamp(amount + random.between(-SEEDED_SPREAD, SEEDED_SPREAD) + dial * TONE_PER_TURN, 0, 1);
  const reverbSeconds = usual.reverbSeconds * REVERB_TIME_PER_TURN ** dials.reverb;
  return {
    brightness: turnTone(usual.brightness, dials.brightness),
    decay: turnTone(usual.decay, dials.length),
    attack: turnEffect(usual.attack, dials.attack),
    movement: turnEffect(usual.movement, dials.movement),
    drive: turnEffect(usual.drive, dials.drive),
    tape: turnEffect(usual.tape, dials.tape),
    chorus: turnEffect(usual.chorus, dials.chorus),
    delay: turnEffect(usual.delay, dials.delay),
    delaySteps: usual.delaySteps,
    reverb: turnEffect(usual.reverb, dials.reverb),
    reverbSeconds: Math.min(reverbSeconds, LONGEST_REVERB_SECONDS),
  };
}
