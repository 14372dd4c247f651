import { createContext, use } from 'react';

import { PALETTES, type Palette } from './palettes';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
