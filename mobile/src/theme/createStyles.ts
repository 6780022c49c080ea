import { StyleSheet } from 'react-native';

import { type Colors, palettes } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per color scheme and returns a hook that selects the current one. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
