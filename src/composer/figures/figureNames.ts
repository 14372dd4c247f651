import type { Category } from '@/src/music/categories';

import { BASS_FIGURES, type BassFigureName } from './bassFigures';
import { KEYS_FIGURES, PAD_FIGURES, type KeysFigureName, type PadFigureName } from './chordFigures';
import { DRUM_FIGURES, type DrumFigureName } from './drumFigures';
import {
  LEAD_FIGURES,
  VOCAL_FIGURES,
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

const FIGURES: Record<Category, object> = {
  Drums: DRUM_FIGURES,
  Bass: BASS_FIGURES,
  Lead: LEAD_FIGURES,
  Melody: KEYS_FIGURES,
  Pad: PAD_FIGURES,
  FX: {},
  Vocal: VOCAL_FIGURES,
  Perc: {},
};

export function playsFigure(category: Category, figure: FigureName): boolean {
  return figure in FIGURES[category];
}
