import type { Category } from '@/src/music/categories';
import type { Note } from '@/src/music/note';
import type { Timing } from '@/src/music/time';

export const DRUM_KITS = ['kit808', 'kit909', 'kitAcoustic', 'kitDusty', 'kitGated'] as const;
export type DrumKit = (typeof DRUM_KITS)[number];

/** Any of these can play in any pitched column. */
export const PITCHED_VOICES = [
  'subBass',
  'bass808',
  'acidBass',
  'reeseBass',
  'fmBass',
  'sawBass',
  'pluckedBass',
  'supersaw',
  'square',
  'pluck',
  'flute',
  'bell',
  'brass',
  'electricPiano',
  'piano',
  'clavinet',
  'organ',
  'mallet',
  'guitar',
  'stab',
  'warmPad',
  'stringPad',
  'glassPad',
  'airPad',
  'singer',
  'choir',
  'hum',
  'vocalChop',
  'vocoder',
] as const;
export type PitchedVoice = (typeof PITCHED_VOICES)[number];

/** Unpitched. A note says when one starts and how long it lasts; a texture's note fills the loop. */
export const EFFECT_VOICES = [
  'riser',
  'downlifter',
  'impact',
  'reverseHit',
  'sweep',
  'metal',
  'zap',
  'scratch',
  'vinyl',
  'rain',
  'wind',
  'shimmer',
] as const;
export type EffectVoice = (typeof EFFECT_VOICES)[number];

export type VoiceName = DrumKit | 'handPercussion' | PitchedVoice | EffectVoice;

/** An instrument and how it is set. Amounts run from 0 to 1. */
export interface Sound {
  voice: VoiceName;
  /** 0.5 is the voice's own tone. */
  brightness: number;
  /** How long notes ring. 0.5 is the voice's own length. */
  decay: number;
  /** How slowly notes swell, up to 4 s or a third of the note. 0 is the voice's own attack. */
  attack: number;
  /** Detune, vibrato and filter motion. At 0 the voice holds a steady, exact pitch. */
  movement: number;
  drive: number;
  /** Worn tape: wobble and a dull top. */
  tape: number;
  chorus: number;
  delay: number;
  delaySteps: number;
  reverb: number;
  reverbSeconds: number;
}

/** A voice as it comes, with no effects. */
export const PLAIN_SOUND: Omit<Sound, 'voice'> = {
  brightness: 0.5,
  decay: 0.5,
  attack: 0,
  movement: 0.5,
  drive: 0,
  tape: 0,
  chorus: 0,
  delay: 0,
  delaySteps: 3,
  reverb: 0,
  reverbSeconds: 1.8,
};

/** Everything the synthesiser needs to render one loop. */
export interface Score extends Timing {
  category: Category;
  bars: number;
  /** Where every second sixteenth falls within its eighth: 0.5 is straight, 0.667 is triplets. */
  swing: number;
  notes: Note[];
  sound: Sound;
  /** Seeds noise, vowels and phases. */
  seed: number;
}
