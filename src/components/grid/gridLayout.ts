import { GRID_COLUMNS } from '@/src/project/limits';
import { GUTTER, RADIUS } from '@/src/theme/sizes';

/** How much a pad has room for: its name beside its marks, its name above them, or no name. */
export type PadSize = 'large' | 'medium' | 'small';

export interface GridLayout {
  padSize: PadSize;
  gap: number;
  margin: number;
  cornerRadius: number;
  /** The width of a scene button, in pad widths. */
  sceneShare: number;
  stopsHeight: number;
}

const LARGE: GridLayout = {
  padSize: 'large',
  gap: 6,
  margin: GUTTER,
  cornerRadius: RADIUS.control,
  sceneShare: 1.08,
  stopsHeight: 44,
};
const MEDIUM: GridLayout = { ...LARGE, padSize: 'medium', sceneShare: 1.3 };
const SMALL: GridLayout = {
  padSize: 'small',
  gap: 3,
  margin: 6,
  cornerRadius: 8,
  sceneShare: 1.25,
  stopsHeight: 36,
};

const LARGE_PAD_WIDTH = 116;
const MEDIUM_PAD_WIDTH = 66;

function padWidth({ gap, margin, sceneShare }: GridLayout, gridWidth: number): number {
  return (gridWidth - 2 * margin - GRID_COLUMNS * gap) / (GRID_COLUMNS + sceneShare);
}

/** Always one of the same three objects, so a resize that keeps the layout re-renders no pad. */
export function gridLayoutFor(gridWidth: number): GridLayout {
  if (padWidth(LARGE, gridWidth) >= LARGE_PAD_WIDTH) return LARGE;
  return padWidth(MEDIUM, gridWidth) >= MEDIUM_PAD_WIDTH ? MEDIUM : SMALL;
}
