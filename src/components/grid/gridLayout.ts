import { GRID_COLUMNS } from '@/src/project/limits';
import { GUTTER, RADIUS } from '@/src/theme/sizes';

/** How much a pad has room for: its name beside its marks, its name above them, or no name. */
export type PadSize = 'large' | 'medium' | 'small';

export interface GridLayout {
  padSize: PadSize;
  nameLines: number;
  gap: number;
  margin: number;
  cornerRadius: number;
  /** The width of a scene button, in pad widths. */
  sceneShare: number;
  stopsHeight: number;
}

const LARGE: GridLayout = {
  padSize: 'large',
  nameLines: 1,
  gap: 6,
  margin: GUTTER,
  cornerRadius: RADIUS.control,
  sceneShare: 1.08,
  stopsHeight: 44,
};
const MEDIUM: GridLayout = { ...LARGE, padSize: 'medium', sceneShare: 1.3 };
const MEDIUM_AND_TALL: GridLayout = { ...MEDIUM, nameLines: 2 };
const SMALL: GridLayout = {
  padSize: 'small',
  nameLines: 0,
  gap: 3,
  margin: 6,
  cornerRadius: 8,
  sceneShare: 1.25,
  stopsHeight: 36,
};

const LARGE_PAD_WIDTH = 116;
const MEDIUM_PAD_WIDTH = 66;
const TALL_GRID_HEIGHT = 860;

function padWidth({ gap, margin, sceneShare }: GridLayout, gridWidth: number): number {
  return (gridWidth - 2 * margin - GRID_COLUMNS * gap) / (GRID_COLUMNS + sceneShare);
}

/** Always one of the same few objects, so a resize that keeps the layout re-renders no pad. */
export function gridLayoutFor(gridWidth: number, gridHeight: number): GridLayout {
  if (padWidth(LARGE, gridWidth) >= LARGE_PAD_WIDTH) return LARGE;
  if (padWidth(MEDIUM, gridWidth) < MEDIUM_PAD_WIDTH) return SMALL;
  return gridHeight >= TALL_GRID_HEIGHT ? MEDIUM_AND_TALL : MEDIUM;
}
