import type { Random } from '@/src/music/random';

import { HOLD, REST, isDefining, isOptional, isSilent, isSoft } from './notation';

export interface Variation {
  density: number;
  syncopation: number;
  /** Whether a high density may add hits where the line has none. */
  canFill: boolean;
}

/** The luck of one step, from 0 to 1. It is drawn apart from the dials, so "busy" only adds. */
interface Luck {
  toPlay: number;
  toMove: number;
}

const OPTIONAL_HIT_CHANCE = 0.42;
/** How far one turn of a dial moves each chance. */
const OPTIONAL_PER_DENSITY = 0.4;
const OPTIONAL_PER_SYNCOPATION = 0.3;
const SOFT_LOSS_PER_DENSITY = 0.65;
const HIT_LOSS_PER_DENSITY = 0.35;
const EIGHTH_FILL_PER_DENSITY = 0.45;
const SIXTEENTH_FILL_PER_DENSITY = 0.18;
const MOVE_PER_SYNCOPATION = 0.6;

const FILLER_HIT = 'o';

export function drawLuck(random: Random, steps: number): Luck[] {
  return Array.from({ length: steps }, () => ({ toPlay: random.next(), toMove: random.next() }));
}

function isBetweenEighths(step: number): boolean {
  return step % 2 === 1;
}

function chanceToPlay(symbol: string, step: number, variation: Variation): number {
  const { density, syncopation, canFill } = variation;
  if (isDefining(symbol)) return 1;
  if (isSilent(symbol)) {
    if (!canFill) return 0;
    return (
      density * (isBetweenEighths(step) ? SIXTEENTH_FILL_PER_DENSITY : EIGHTH_FILL_PER_DENSITY)
    );
  }
  if (isOptional(symbol)) {
    const lean = isBetweenEighths(step) ? syncopation : -syncopation;
    return OPTIONAL_HIT_CHANCE + density * OPTIONAL_PER_DENSITY + lean * OPTIONAL_PER_SYNCOPATION;
  }
  return 1 + density * (isSoft(symbol) ? SOFT_LOSS_PER_DENSITY : HIT_LOSS_PER_DENSITY);
}

/** Syncopating pulls hits a sixteenth ahead of their eighths; straightening pulls them onto one. */
function moveHits(symbols: string[], luck: Luck[], syncopation: number): string[] {
  const moved = [...symbols];
  const isStraightening = syncopation < 0;
  for (let step = 1; step < moved.length; step += 1) {
    const symbol = moved[step];
    if (isSilent(symbol) || isDefining(symbol)) continue;
    if (isBetweenEighths(step) !== isStraightening) continue;
    if (luck[step].toMove >= Math.abs(syncopation) * MOVE_PER_SYNCOPATION) continue;
    const hasRoom = isSilent(moved[step - 1]);
    if (hasRoom) moved[step - 1] = symbol;
    if (hasRoom || isStraightening) moved[step] = HOLD;
  }
  return moved;
}

/** Settles which hits of a written bar are played, and where. */
export function varyBar(bar: string, luck: Luck[], variation: Variation): string[] {
  const played = [...bar].map((symbol, step) => {
    const isPlayed = luck[step].toPlay < chanceToPlay(symbol, step, variation);
    if (isSilent(symbol)) return isPlayed ? FILLER_HIT : symbol;
    return isPlayed ? symbol : REST;
  });
  return moveHits(played, luck, variation.syncopation);
}
