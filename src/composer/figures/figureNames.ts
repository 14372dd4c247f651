import type { Category } from '@/src/music/categories';

import { BASS_FIGURES, type BassFigure, type BassFigureName } from './bassFigures';
import {
  KEYS_FIGURES,
  PAD_FIGURES,
  type KeysFigure,
  type KeysFigureName,
  type PadFigure,
  type PadFigureName,
} from './chordFigures';
import { DRUM_FIGURES, type DrumFigureName } from './drumFigures';
import {
  LEAD_FIGURES,
  VOCAL_FIGURES,
  type HookFigure,
  type LeadFigureName,
  type VocalFigureName,
} from './hookFigures';

/** A way of playing, such as `offbeat` or `arpeggio`. Each column has its own idea of it. */
export type FigureName =
  | DrumFigureName
  | BassFigureName
  | LeadFigureName
  | KeysFigureName
  | PadFigureName
  | VocalFigureName;

export interface FigureByColumn {
  Bass: BassFigure;
  Lead: HookFigure;
  Melody: KeysFigure;
  Pad: PadFigure;
  Vocal: HookFigure;
}

export const FIGURES: { [Column in keyof FigureByColumn]: Record<string, FigureByColumn[Column]> } =
  {
    Bass: BASS_FIGURES,
    Lead: LEAD_FIGURES,
    Melody: KEYS_FIGURES,
    Pad: PAD_FIGURES,
    Vocal: VOCAL_FIGURES,
  };

const ALL_FIGURES: Record<Category, object> = { ...FIGURES, Drums: DRUM_FIGURES, FX: {}, Perc: {} };

export function playsFigure(category: Category, figure: FigureName): boolean {
  return figure in ALL_FIGURES[category];
}
