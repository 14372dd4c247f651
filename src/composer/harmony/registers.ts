import type { Category } from '@/src/music/categories';
import { SEMITONES_PER_OCTAVE } from '@/src/music/key';
import { clamp, wrap } from '@/src/music/numbers';

/** MIDI note numbers, both included. */
export interface Register {
  low: number;
  high: number;
}

/** From the bottom: Bass (roots from 41 to 78 Hz), Pad, Melody, Vocal, and the Lead on top. */
const REGISTERS: Partial<Record<Category, Register>> = {
  Bass: { low: 28, high: 51 },
  Pad: { low: 50, high: 71 },
  Melody: { low: 54, high: 76 },
  Vocal: { low: 60, high: 77 },
  Lead: { low: 70, high: 88 },
};
const NO_PITCHES: Register = { low: 0, high: -1 };

const LOWEST_BASS_PITCH = 28;
/** 147 Hz: only the kick and the Bass carry weight below that. */
const LOWEST_UPPER_PITCH = 50;
const HIGHEST_PITCH = 96;
const NARROWEST_SEMITONES = 16;
const SEMITONES_PER_TURN = 7;
export const TURNS_PER_OCTAVE = SEMITONES_PER_OCTAVE / SEMITONES_PER_TURN;

/** A column's register, moved by a prompt's "low" or "high". */
export function registerOf(category: Category, registerDial: number): Register {
  const usual = REGISTERS[category];
  if (!usual) return NO_PITCHES;
  const shift = Math.round(registerDial * SEMITONES_PER_TURN);
  const floor = category === 'Bass' ? LOWEST_BASS_PITCH : LOWEST_UPPER_PITCH;
  return {
    low: clamp(usual.low + shift, floor, HIGHEST_PITCH - NARROWEST_SEMITONES),
    high: clamp(usual.high + shift, floor + NARROWEST_SEMITONES, HIGHEST_PITCH),
  };
}

export function pitchClassOf(pitch: number): number {
  return wrap(pitch, SEMITONES_PER_OCTAVE);
}

/** Every pitch of these classes within the register, from the bottom up. */
export function pitchesIn({ low, high }: Register, pitchClasses: readonly number[]): number[] {
  return Array.from({ length: high - low + 1 }, (_, offset) => low + offset).filter((pitch) =>
    pitchClasses.includes(pitchClassOf(pitch)),
  );
}
