import type { Note } from '@/src/music/note';

import { HOLD, isSilent, isSoft } from './notation';

/** A note that has its place and strength, but no pitch yet. */
export interface Hit {
  step: number;
  lengthSteps: number;
  velocity: number;
  /** The character it was written with. */
  symbol: string;
}

const ACCENT = 'X';
const ACCENT_VELOCITY = 0.94;
const HIT_VELOCITY = 0.76;
const SOFT_VELOCITY = 0.5;

function velocityOf(symbol: string): number {
  if (symbol === ACCENT) return ACCENT_VELOCITY;
  return isSoft(symbol) ? SOFT_VELOCITY : HIT_VELOCITY;
}

export function newHit(step: number, lengthSteps: number, symbol = 'x'): Hit {
  return { step, lengthSteps, velocity: velocityOf(symbol), symbol };
}

/** The hits of one written bar, each as long as the holds that follow it. */
export function readHits(symbols: readonly string[]): Hit[] {
  return symbols.flatMap((symbol, step) => {
    if (isSilent(symbol)) return [];
    let lengthSteps = 1;
    while (symbols[step + lengthSteps] === HOLD) lengthSteps += 1;
    return [newHit(step, lengthSteps, symbol)];
  });
}

export function toNote({ step, lengthSteps, velocity }: Hit, pitch: number): Note {
  return { step, lengthSteps, pitch, velocity };
}

export function endOf({ step, lengthSteps }: Pick<Note, 'step' | 'lengthSteps'>): number {
  return step + lengthSteps;
}

export function inTimeOrder<Item extends Hit | Note>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.step - second.step);
}

/** Shortens a note by so many steps, but never by more than half. */
export function letGoEarly<Item extends Hit | Note>(note: Item, steps: number): Item {
  return { ...note, lengthSteps: Math.max(note.lengthSteps - steps, note.lengthSteps / 2) };
}
