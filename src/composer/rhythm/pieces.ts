import type { Category } from '@/src/music/categories';
import { KIT_PIECES, PERCUSSION_PIECES } from '@/src/music/drumPieces';

import type { Piece } from './notation';

export const PIECE_PITCHES: Record<Piece, number> = { ...KIT_PIECES, ...PERCUSSION_PIECES };

/** The pieces that a column can play: none, unless it is Drums or Perc. */
export function piecesOf(category: Category): Piece[] {
  if (category === 'Drums') return Object.keys(KIT_PIECES) as Piece[];
  if (category === 'Perc') return Object.keys(PERCUSSION_PIECES) as Piece[];
  return [];
}
