import { playsFigure, type FigureName } from '@/src/composer/figures/figureNames';
import type { Piece } from '@/src/composer/rhythm/notation';
import { piecesOf } from '@/src/composer/rhythm/pieces';
import type { StyleId } from '@/src/composer/styleNames';
import type { Category } from '@/src/music/categories';
import type { VoiceName } from '@/src/synth/score';

import { DIAL_COLUMNS, DIALS, type Dial, type Dials } from './controls';

/** One meaning in the prompt vocabulary. Each term has exactly one of the optional effects. */
export interface Term {
  /** Ways of saying it. Letter case, hyphens and plurals need no entries of their own. */
  words: readonly string[];
  /** Narrows the columns in which the words have this meaning. */
  columns?: readonly Category[];
  /** Gives way to any other voice, as in "synth brass" and "noise riser". */
  isGeneric?: boolean;
  /** Does not describe a clip, so it stays out of the clip's name. */
  isNoun?: boolean;
  /** Asks for its pieces to be left out, as "top loop" does the kick. */
  isRemoval?: boolean;
  dials?: Partial<Dials>;
  voice?: VoiceName;
  figure?: FigureName;
  pieces?: readonly Piece[];
  style?: StyleId;
  stepScale?: number;
}

/** The dials that a term turns in this column. */
export function dialsTurned({ dials }: Term, category: Category): Dial[] {
  return DIALS.filter(
    (dial) => dials?.[dial] && DIAL_COLUMNS[dial].some((column) => column === category),
  );
}

/** The column beats the prompt: "kick" does nothing to a Bass, and "piano" nothing to a Vocal. */
export function actsIn(term: Term, category: Category): boolean {
  if (term.columns && !term.columns.includes(category)) return false;
  if (term.dials) return dialsTurned(term, category).length > 0;
  if (term.figure) return playsFigure(category, term.figure);
  if (term.pieces) return term.pieces.every((piece) => piecesOf(category).includes(piece));
  return true;
}
