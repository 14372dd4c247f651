import type { KitPiece, PercussionPiece } from '@/src/music/drumPieces';
import type { Meter } from '@/src/music/meter';

/**
 * One bar of rhythm, written out in 4/4, 3/4, 6/8 and 7/8, with one character to a sixteenth:
 *
 *     X  accent     x  hit     o  soft hit    r  roll     -  hold     .  rest
 *     +  a hit that the seed may play         ?  a soft hit that the seed may play
 *
 * Capitals (X, O and R) define the pattern: no seed or density moves or removes them.
 * Bass lines also use * for a leap from the root, 8 for its octave, and > for a possible
 * approach to the next chord.
 */
export type Line = string;

export type Piece = KitPiece | PercussionPiece;

/** A line of a drum chart. The piece comes last so that the steps line up on the page. */
export type Lane = readonly [line: Line, piece: Piece];

export const REST = '.';
export const HOLD = '-';

const WRITTEN_ORDER: readonly Meter[] = ['4/4', '3/4', '6/8', '7/8'];

export function barOf(line: Line, meter: Meter): string {
  return line.split(' ')[WRITTEN_ORDER.indexOf(meter)];
}

export function isSilent(symbol: string): boolean {
  return symbol === REST || symbol === HOLD;
}

export function isDefining(symbol: string): boolean {
  return 'XOR'.includes(symbol);
}

export function isOptional(symbol: string): boolean {
  return '+?r>'.includes(symbol);
}

export function isSoft(symbol: string): boolean {
  return 'oO?'.includes(symbol);
}

export function isRoll(symbol: string): boolean {
  return 'rR'.includes(symbol);
}
