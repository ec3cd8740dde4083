import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Builds a style sheet per palette and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(defineStyles(DARK_PALETTE));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}

/** The bordered surface of rows, tiles and fields. */
export function getSurfaceStyle(palette: Palette, borderRadius: number) {
  return {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius,
  };
}
