import { blend, rise } from '@/src/dsp/curve';
import type { Formants } from '@/src/dsp/shaping/formants';
import { clamp } from '@/src/music/numbers';
import type { Tone } from '@/src/synth/voice';

/** A high voice's vowels, and the closed positions that its consonants open from. */
const MOUTHS = {
  ah: { firstHz: 800, secondHz: 1200, secondGain: 2.6, thirdHz: 3200, thirdGain: 1.7 },
  eh: { firstHz: 540, secondHz: 1950, secondGain: 3.4, thirdHz: 2950, thirdGain: 2 },
  ee: { firstHz: 330, secondHz: 2450, secondGain: 4, thirdHz: 3350, thirdGain: 3 },
  oh: { firstHz: 520, secondHz: 900, secondGain: 1.5, thirdHz: 3150, thirdGain: 1.1 },
  oo: { firstHz: 370, secondHz: 880, secondGain: 0.9, thirdHz: 2900, thirdGain: 0.5 },
  l: { firstHz: 340, secondHz: 1450, secondGain: 0.7, thirdHz: 3100, thirdGain: 0.5 },
  n: { firstHz: 270, secondHz: 1650, secondGain: 0.4, thirdHz: 2800, thirdGain: 0.3 },
  m: { firstHz: 260, secondHz: 1100, secondGain: 0.3, thirdHz: 2500, thirdGain: 0.25 },
} satisfies Record<string, Formants>;

type Mouth = keyof typeof MOUTHS;

/** Where the mouth starts, the vowel it opens to and the one it ends on: "my" is m, ah, ee. */
export type Syllable = readonly [start: Mouth | 'h', vowel: Mouth, ending: Mouth];

/** Low notes are sung by a larger throat, whose formants are lower. */
const LOW_VOICE = { hz: 130, size: 0.84 };
const HIGH_VOICE = { hz: 260, size: 1 };
/** Singers open the jaw on high notes, to keep the first formant above the fundamental. */
const LOWEST_FIRST_FORMANT_RATIO = 1.4;
/** The shares of a note after which its ending starts, and for which the change lasts. */
const ENDING_WAIT_SHARE = 0.45;
const ENDING_SHARE = 0.55;

function between(from: Formants, to: Formants, amount: number): Formants {
  if (amount === 0) return from;
  if (amount === 1) return to;
  return {
    firstHz: blend(from.firstHz, to.firstHz, amount),
    secondHz: blend(from.secondHz, to.secondHz, amount),
    secondGain: blend(from.secondGain, to.secondGain, amount),
    thirdHz: blend(from.thirdHz, to.thirdHz, amount),
    thirdGain: blend(from.thirdGain, to.thirdGain, amount),
  };
}

export interface Diction {
  /** How long the mouth takes to open on the vowel. */
  openSeconds: number;
  /** Multiplies every formant. Above 1 the voice sounds pitched up. */
  formantShift: number;
  /** Multiplies the upper formants' strength. */
  presence: number;
}

/** The formants through one sung syllable. */
export function pronounce(
  [start, vowel, ending]: Syllable,
  { hz, topHz, heldSeconds }: Tone,
  { openSeconds, formantShift, presence }: Diction,
): (seconds: number) => Formants {
  const height = clamp((hz - LOW_VOICE.hz) / (HIGH_VOICE.hz - LOW_VOICE.hz), 0, 1);
  const shift = formantShift * blend(LOW_VOICE.size, HIGH_VOICE.size, height);
  const [opening, held, closing] = [start === 'h' ? vowel : start, vowel, ending].map((name) => ({
    firstHz: Math.max(MOUTHS[name].firstHz * shift, topHz * LOWEST_FIRST_FORMANT_RATIO),
    secondHz: MOUTHS[name].secondHz * shift,
    secondGain: MOUTHS[name].secondGain * Math.sqrt(presence),
    thirdHz: MOUTHS[name].thirdHz * shift,
    thirdGain: MOUTHS[name].thirdGain * presence,
  }));
  const openAt = rise(openSeconds);
  const closeAt = rise(
    Math.max(openSeconds, heldSeconds * ENDING_SHARE),
    Math.max(openSeconds, heldSeconds * ENDING_WAIT_SHARE),
  );
  return (seconds) => between(between(opening, held, openAt(seconds)), closing, closeAt(seconds));
}
