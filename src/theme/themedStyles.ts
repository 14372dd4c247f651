import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './palettes';
import { usePalette } from './usePalette';

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[usePalette().scheme];
  };
}
